import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import CompletionForm from "@/components/upkeep/completion-form";
import { findMaintenanceTask } from "@/database/maintenance-tasks";
import { useServices } from "@/hooks/use-services";

export default function CompleteTaskScreen() {
  const { database } = useServices();
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  // Read once: saving moves or deletes the task while the form is still sliding out.
  const [task] = useState(() => findMaintenanceTask(database, taskId));
  return task ? <CompletionForm task={task} /> : <MissingRecordScreen />;
}
