import { useTranslation } from "react-i18next";
import HandoverCard from "@/components/handover/handover-card";
import HandoverStatusBadge from "@/components/handover/handover-status-badge";
import { SectionHeader } from "@/components/ui/section-header";
import { findHandoverByEvent } from "@/database/handovers";
import { useDatabaseQuery } from "@/hooks/use-database-query";

/** Renders nothing unless finishing a handover added the event. */
export function HandoverEventBadge({ eventId }: { eventId: string }) {
  const handover = useDatabaseQuery(findHandoverByEvent, eventId);
  return handover && <HandoverStatusBadge handover={handover} />;
}

/** Renders nothing unless finishing a handover added the event. */
export function HandoverEventSection({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const handover = useDatabaseQuery(findHandoverByEvent, eventId);
  if (!handover) return null;
  return (
    <>
      <SectionHeader title={t("timeline.categories.handover")} />
      <HandoverCard handover={handover} />
    </>
  );
}
