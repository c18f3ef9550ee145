import { Redirect, useLocalSearchParams } from "expo-router";
import SignatureForm from "@/components/handover/signature-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findHandover } from "@/database/handovers";
import { PARTIES } from "@/domain/handover/types";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function SignHandoverScreen() {
  const params = useLocalSearchParams<{ handoverId: string; party: string }>();
  const handover = useDatabaseQuery(findHandover, params.handoverId);
  const party = PARTIES.find((candidate) => candidate === params.party);
  if (!handover || !party) return <MissingRecordScreen />;
  if (handover.finishedAt) return <Redirect href={`/handovers/${handover.id}`} />;
  return <SignatureForm key={party} handover={handover} party={party} />;
}
