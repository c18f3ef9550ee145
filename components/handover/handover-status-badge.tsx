import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui/status-badge";
import type { Tone } from "@/components/ui/tones";
import { getHandoverStatus, type HandoverStatus } from "@/domain/handover/signatures";
import type { HandoverRecord } from "@/domain/handover/types";

const STATUS_TONES: Record<HandoverStatus, Tone> = {
  draft: "neutral",
  signed: "success",
  declined: "warning",
};

export default function HandoverStatusBadge({ handover }: { handover: HandoverRecord }) {
  const { t } = useTranslation();
  const status = getHandoverStatus(handover);
  return <StatusBadge tone={STATUS_TONES[status]} label={t(`handover.statuses.${status}`)} />;
}
