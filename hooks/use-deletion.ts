import { useTranslation } from "react-i18next";
import { countInquiries } from "@/database/inquiries";
import {
  countBuildingContents,
  countFloorContents,
  type RecordCounts,
} from "@/database/record-counts";
import type { Building } from "@/database/schema/buildings";
import type { Floor } from "@/database/schema/floors";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useCountLabels } from "@/hooks/use-count-labels";
import { useServices } from "@/hooks/use-services";
import { deleteBuilding } from "@/services/buildings/buildings";
import { deleteFloor } from "@/services/buildings/floors";

/** Returns a function that asks before a deletion and counts what goes with it. */
function useDeletionPrompt(): (
  name: string,
  counts: Partial<RecordCounts>,
  remark?: string | false,
) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getCountLabels = useCountLabels();
  return (name, counts, remark) => {
    const contents = getCountLabels(counts).join(", ");
    const sentences = [
      contents && t("buildings.deletion.contents", { contents }),
      remark,
      t("buildings.deletion.irreversible"),
    ];
    return confirm({
      title: t("buildings.deletion.title", { name }),
      message: sentences.filter(Boolean).join(" "),
    });
  };
}

export function useDeleteBuilding(onDeleted?: () => void): (building: Building) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const confirmDeletion = useDeletionPrompt();
  const [run] = useAction(async ({ id, name }: Building) => {
    const remark = countInquiries(services.database, id) > 0 && t("inquiries.deletionRemark");
    if (!(await confirmDeletion(name, countBuildingContents(services.database, id), remark)))
      return;
    deleteBuilding(services, id);
    onDeleted?.();
  });
  return run;
}

export function useDeleteFloor(onDeleted: () => void): (floor: Floor) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const confirmDeletion = useDeletionPrompt();
  const [run] = useAction(async ({ id, buildingId, label }: Floor) => {
    const { photo, ...counts } = countFloorContents(services.database, buildingId)[id];
    if (!(await confirmDeletion(label, counts, photo > 0 && t("buildings.deletion.photosStay"))))
      return;
    deleteFloor(services, id);
    onDeleted();
  });
  return run;
}
