import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui/status-badge";
import type { Tone } from "@/components/ui/tones";
import type { InquiryStatus } from "@/domain/trades/inquiries";

const STATUS_TONES: Record<InquiryStatus, Tone> = {
  draft: "neutral",
  queued: "warning",
  sent: "info",
  accepted: "info",
  scheduled: "info",
  done: "success",
  declined: "danger",
};

export default function InquiryStatusBadge({ status }: { status: InquiryStatus }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`inquiries.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
