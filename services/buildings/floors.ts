import { createFloor, deleteFloorRow } from "@/database/floors";
import type { Floor } from "@/database/schema/floors";
import { getDefaultFloorLabel } from "@/domain/floors";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { deleteWithFiles } from "@/services/storage/stored-files";

/** Adds a floor with the default label of its level, in the user's language. */
export function addFloor(services: Services, buildingId: string, level: number): Floor {
  const label = getDefaultFloorLabel(getLocalization(services).t, level);
  return createFloor(services.database, { buildingId, level, label });
}

export function deleteFloor(services: Services, floorId: string): void {
  deleteWithFiles(services, (transaction) => deleteFloorRow(transaction, floorId));
}
