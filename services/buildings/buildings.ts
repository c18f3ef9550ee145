import { deleteBuildingRow } from "@/database/buildings";
import type { Services } from "@/services/services";
import { deleteWithFiles } from "@/services/storage/stored-files";

export function deleteBuilding(services: Services, buildingId: string): void {
  deleteWithFiles(services, (transaction) => deleteBuildingRow(transaction, buildingId));
}
