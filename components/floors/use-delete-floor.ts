import { useTranslation } from "react-i18next";
import { countFloorContents } from "@/database/record-counts";
import type { Floor } from "@/database/schema/floors";
import { useAction } from "@/hooks/use-action";
import { useDeletionPrompt } from "@/hooks/use-deletion-prompt";
import { useServices } from "@/hooks/use-services";
import { deleteFloor } from "@/services/buildings/floors";

/** Returns a function that deletes a floor after confirmation. */
export function useDeleteFloor(onDeleted: () => void): (floor: Floor) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const confirmDeletion = useDeletionPrompt();
  const [confirmAndDelete] = useAction(async ({ id, buildingId, label }: Floor) => {
    const { photo, ...counts } = countFloorContents(services.database, buildingId)[id];
    if (!(await confirmDeletion(label, counts, photo > 0 && t("buildings.deletion.photosStay"))))
      return;
    deleteFloor(services, id);
    onDeleted();
  });
  return confirmAndDelete;
}
