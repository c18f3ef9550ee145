import { loadExportData } from "@/database/export-data";
import { findFloor } from "@/database/floors";
import { findRoom } from "@/database/rooms";
import { EXPORT_MIME_TYPES } from "@/domain/export/export-options";
import { createFileName } from "@/domain/file-names";
import { createExportFile, type ExportFile } from "@/services/export/export-cache";
import { writeFormatFile } from "@/services/export/format-writers";
import type { Services } from "@/services/services";
import { getFileUri } from "@/services/storage/stored-files";
import { createProgressTracker } from "@/services/tasks/progress-tracker";

/** Returns the scanner's own USDZ while it still matches the room, and otherwise a generated one. */
export async function createRoomModel(services: Services, roomId: string): Promise<ExportFile> {
  const { database, fileStore } = services;
  const room = findRoom(database, roomId);
  const floor = room && findFloor(database, room.floorId);
  if (!room || !floor) throw new Error(`No room has roomId=${roomId}.`);

  const fileName = createFileName([floor.building.name, room.name], "usdz");
  return createExportFile(
    fileStore,
    { fileName, mimeType: EXPORT_MIME_TYPES.usdz },
    async (uri) => {
      if (room.captureMethod === "scanned" && room.modelPath !== null) {
        fileStore.copy(getFileUri(services, room.modelPath), uri);
        return;
      }
      const data = loadExportData(
        database,
        { buildingId: floor.buildingId, floorId: floor.id },
        [],
      );
      const floors = [{ ...data.building.floors[0], rooms: [room] }];
      const roomData = { ...data, building: { ...data.building, floors } };
      await writeFormatFile(services, roomData, "usdz", uri, createProgressTracker(1));
    },
  );
}
