import { useLocalSearchParams } from "expo-router";
import EventDetail from "@/components/timeline/event-detail";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import TaskDetail from "@/components/upkeep/task-detail";
import { findMaintenanceTask } from "@/database/maintenance-tasks";
import { findTimelineEvent } from "@/database/timeline-events";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function TaskScreen() {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const task = useDatabaseQuery(findMaintenanceTask, taskId);
  // Completing a task that does not repeat replaces it with an event of the same id.
  const event = useDatabaseQuery(findTimelineEvent, taskId);
  if (task) return <TaskDetail task={task} />;
  return event ? <EventDetail event={event} /> : <MissingRecordScreen />;
}
