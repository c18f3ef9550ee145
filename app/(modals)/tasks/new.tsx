import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import TaskForm from "@/components/upkeep/task-form";
import { listBuildings } from "@/database/buildings";
import { createMaintenanceTask } from "@/database/maintenance-tasks";
import { createInitialTask } from "@/domain/upkeep/maintenance-tasks";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";

export default function NewTaskScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const { buildingId, suggestionName } = useLocalSearchParams<{
    buildingId?: string;
    suggestionName?: string;
  }>();
  const buildings = useDatabaseQuery(listBuildings);
  if (buildings.length === 0) return <MissingRecordScreen />;

  const building =
    buildings.length === 1 ? buildings[0] : buildings.find(({ id }) => id === buildingId);
  return (
    <TaskForm
      isNew
      initialTask={createInitialTask(t, building?.id ?? "", suggestionName)}
      onSave={(input) => createMaintenanceTask(database, input)}
    />
  );
}
