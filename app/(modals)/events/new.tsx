import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import EventForm from "@/components/timeline/event-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { listBuildings } from "@/database/buildings";
import { createTimelineEvent } from "@/database/timeline-events";
import { eventPrefillSchema } from "@/domain/timeline-events";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";

export default function NewEventScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const prefill = eventPrefillSchema.parse(useLocalSearchParams());
  const buildings = useDatabaseQuery(listBuildings);
  if (buildings.length === 0) return <MissingRecordScreen />;

  const building =
    buildings.length === 1 ? buildings[0] : buildings.find(({ id }) => id === prefill.buildingId);
  return (
    <EventForm
      heading={t("timeline.form.newHeading")}
      initialEvent={{ ...prefill, buildingId: building?.id ?? "", costMinor: null, currency: null }}
      onSave={(input) => createTimelineEvent(database, input)}
    />
  );
}
