import { useLocalSearchParams } from "expo-router";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import TaskForm from "@/components/upkeep/task-form";
import { findMaintenanceTask, updateMaintenanceTask } from "@/database/maintenance-tasks";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";

export default function EditTaskScreen() {
  const { database } = useServices();
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const task = useDatabaseQuery(findMaintenanceTask, taskId);
  if (!task) return <MissingRecordScreen />;

  return (
    <TaskForm
      initialTask={task}
      onSave={(input) => updateMaintenanceTask(database, taskId, input)}
    />
  );
}
