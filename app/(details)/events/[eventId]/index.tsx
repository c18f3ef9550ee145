import { useLocalSearchParams } from "expo-router";
import EventDetail from "@/components/timeline/event-detail";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findTimelineEvent } from "@/database/timeline-events";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function EventScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useDatabaseQuery(findTimelineEvent, eventId);
  return event ? <EventDetail event={event} /> : <MissingRecordScreen />;
}
