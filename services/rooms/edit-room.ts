import { deleteRoomRow, findRoom, updateRoom } from "@/database/rooms";
import type { Room } from "@/database/schema/rooms";
import type { RoomGeometry } from "@/domain/geometry/types";
import { measureGeometry } from "@/domain/rooms";
import { UserFacingError } from "@/services/errors";
import { readRawCapture } from "@/services/rooms/raw-capture";
import type { Services } from "@/services/services";
import { deleteWithFiles } from "@/services/storage/stored-files";

function getRoom({ database }: Services, roomId: string): Room {
  const room = findRoom(database, roomId);
  if (!room) throw new UserFacingError("common.missingRecord.message");
  return room;
}

/** Replaces the geometry and the area. A scanned room becomes a corrected one. */
export function updateRoomGeometry(
  services: Services,
  roomId: string,
  geometry: RoomGeometry,
): void {
  const captureMethod = getRoom(services, roomId).captureMethod === "drawn" ? "drawn" : "corrected";
  updateRoom(services.database, roomId, { ...measureGeometry(geometry), captureMethod });
}

/** Restores the scanned geometry. The name, type and placement stay. */
export async function resetRoomToScan(services: Services, roomId: string): Promise<void> {
  const { geometry } = await readRawCapture(services, getRoom(services, roomId));
  updateRoom(services.database, roomId, { ...measureGeometry(geometry), captureMethod: "scanned" });
}

export function deleteRoom(services: Services, roomId: string): void {
  deleteWithFiles(services, (transaction) => deleteRoomRow(transaction, roomId));
}
