import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import { z } from "zod";
import HandoverForm from "@/components/handover/handover-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findHandover } from "@/database/handovers";
import { HANDOVER_STEPS } from "@/domain/handover/types";
import { useDatabaseQuery } from "@/hooks/use-database-query";

const stepSchema = z.enum(HANDOVER_STEPS).catch("details");

export default function EditHandoverScreen() {
  const router = useRouter();
  const { handoverId, step, origin } = useLocalSearchParams<{
    handoverId: string;
    step?: string;
    origin?: "review";
  }>();
  const handover = useDatabaseQuery(findHandover, handoverId);
  if (!handover) return <MissingRecordScreen />;
  if (handover.finishedAt) return <Redirect href={`/handovers/${handoverId}`} />;

  function openReview(): void {
    if (origin === "review" && router.canGoBack()) router.back();
    else router.replace(`/handovers/${handoverId}`);
  }

  return (
    <HandoverForm
      key={handoverId}
      handover={handover}
      step={stepSchema.parse(step)}
      onStepChange={(nextStep) => router.setParams({ step: nextStep })}
      onReview={openReview}
    />
  );
}
