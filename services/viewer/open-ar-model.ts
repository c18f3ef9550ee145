import { createExport } from "@/services/export/create-export";
import { createRoomModel } from "@/services/export/create-room-model";
import type { Services } from "@/services/services";
import type { TaskControl } from "@/services/tasks/progress-tracker";

export interface ArScope {
  buildingId: string;
  floorId: string;
  /** null selects the whole floor. */
  roomId: string | null;
}

/** Writes the scope's USDZ file and presents it in AR Quick Look, unless `control` was aborted. */
export async function openArModel(
  services: Services,
  { buildingId, floorId, roomId }: ArScope,
  control: TaskControl,
): Promise<void> {
  const file =
    roomId === null
      ? await createExport(services, { buildingId, floorId, format: "usdz", sections: [] }, control)
      : await createRoomModel(services, roomId);
  if (!control.signal.aborted) await services.roomScanner.openQuickLook(file.uri);
}
