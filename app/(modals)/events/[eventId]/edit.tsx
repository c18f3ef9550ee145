import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import EventForm from "@/components/timeline/event-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findTimelineEvent, updateTimelineEvent } from "@/database/timeline-events";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";

export default function EditEventScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useDatabaseQuery(findTimelineEvent, eventId);
  if (!event) return <MissingRecordScreen />;

  return (
    <EventForm
      heading={t("timeline.form.editHeading")}
      initialEvent={event}
      onSave={(input) => updateTimelineEvent(database, eventId, input)}
    />
  );
}
