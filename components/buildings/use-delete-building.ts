import { useTranslation } from "react-i18next";
import { countInquiries } from "@/database/inquiries";
import { countBuildingContents } from "@/database/record-counts";
import type { Building } from "@/database/schema/buildings";
import { useAction } from "@/hooks/use-action";
import { useDeletionPrompt } from "@/hooks/use-deletion-prompt";
import { useServices } from "@/hooks/use-services";
import { deleteBuilding } from "@/services/buildings/buildings";

/** Returns a function that deletes a building after confirmation. */
export function useDeleteBuilding(onDeleted?: () => void): (building: Building) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const confirmDeletion = useDeletionPrompt();
  const [confirmAndDelete] = useAction(async ({ id, name }: Building) => {
    const remark = countInquiries(services.database, id) > 0 && t("inquiries.deletionRemark");
    if (!(await confirmDeletion(name, countBuildingContents(services.database, id), remark)))
      return;
    deleteBuilding(services, id);
    onDeleted?.();
  });
  return confirmAndDelete;
}
