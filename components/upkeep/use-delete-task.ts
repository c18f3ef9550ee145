import { useTranslation } from "react-i18next";
import { deleteMaintenanceTask } from "@/database/maintenance-tasks";
import type { MaintenanceTask } from "@/database/schema/maintenance-tasks";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useServices } from "@/hooks/use-services";

type NamedTask = Pick<MaintenanceTask, "id" | "title">;

/** Returns a function that deletes a task after confirmation. */
export function useDeleteTask(onDeleted?: () => void): (task: NamedTask) => Promise<void> {
  const { t } = useTranslation();
  const { database } = useServices();
  const confirm = useConfirm();
  const [confirmAndDelete] = useAction(async ({ id, title }: NamedTask) => {
    const confirmation = {
      title: t("timeline.delete.title", { title }),
      message: t("upkeep.delete.message"),
    };
    if (!(await confirm(confirmation))) return;
    deleteMaintenanceTask(database, id);
    onDeleted?.();
  });
  return confirmAndDelete;
}
