import { useTranslation } from "react-i18next";
import HandoverCard from "@/components/handover/handover-card";
import { SectionHeader } from "@/components/ui/section-header";
import { listEventHandovers } from "@/database/handovers";
import { useDatabaseQuery } from "@/hooks/use-database-query";

/** Renders nothing unless finishing a handover added the event. */
export function HandoverEventSection({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const [handover] = useDatabaseQuery(listEventHandovers, [eventId]);
  if (!handover) return null;
  return (
    <>
      <SectionHeader title={t("timeline.categories.handover")} />
      <HandoverCard handover={handover} />
    </>
  );
}
