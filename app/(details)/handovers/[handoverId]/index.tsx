import { useLocalSearchParams } from "expo-router";
import DraftReview from "@/components/handover/draft-review";
import FinishedHandover from "@/components/handover/finished-handover";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findHandover } from "@/database/handovers";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function HandoverScreen() {
  const { handoverId } = useLocalSearchParams<{ handoverId: string }>();
  const handover = useDatabaseQuery(findHandover, handoverId);
  if (!handover) return <MissingRecordScreen />;

  const { finishedAt, pdfPath } = handover;
  if (!finishedAt || !pdfPath) return <DraftReview handover={handover} />;
  return <FinishedHandover handover={handover} finishedAt={finishedAt} pdfPath={pdfPath} />;
}
