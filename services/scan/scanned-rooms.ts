import { deleteScanNotes, linkScanNotes } from "@/database/notes";
import { deleteScanPhotoRows, linkScanPhotos } from "@/database/photos";
import { listRooms } from "@/database/rooms";
import type { Room } from "@/database/schema/rooms";
import { parseCapture } from "@/domain/capture/parse-capture";
import { CaptureError, type ParsedRoom } from "@/domain/capture/types";
import type { RoomPlacement } from "@/domain/geometry/types";
import { suggestRoomName } from "@/domain/room-names";
import { RoomScanError } from "@/services/device/room-scanner";
import { alignRoomsToStructure } from "@/services/rooms/align-rooms";
import { saveCapturedRooms } from "@/services/rooms/save-rooms";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { deleteWithFiles, getFileUri } from "@/services/storage/stored-files";

/** The columns that tie a note or a photo to the scan of one room. */
export interface ScanScope {
  buildingId: string;
  floorId: string;
  scanSessionId: string;
}

export interface FinishedCapture {
  parsedRoom: ParsedRoom;
  /** A temporary file that the caller removes. */
  modelUri: string;
}

async function consumeTextFile({ fileStore }: Services, uri: string): Promise<string> {
  const text = await fileStore.readText(uri);
  fileStore.remove(uri);
  return text;
}

/** Ends the running capture. Rejects with code "insufficientInput" if it holds no usable room. */
export async function finishCapture(services: Services): Promise<FinishedCapture> {
  const { captureUri, modelUri } = await services.roomScanner.finishRoom();
  try {
    const [parsedRoom] = parseCapture(await consumeTextFile(services, captureUri)).rooms;
    if (parsedRoom.quality === "incomplete") throw new RoomScanError("insufficientInput");
    return { parsedRoom, modelUri };
  } catch (error) {
    services.fileStore.remove(modelUri);
    throw error instanceof CaptureError
      ? new RoomScanError("insufficientInput", { cause: error })
      : error;
  }
}

/** Saves capture as "Room n" and links the notes and photos of scope to it. */
export function saveScannedRoom(
  services: Services,
  { floorId, scanSessionId }: ScanScope,
  capture: FinishedCapture,
  placement?: RoomPlacement,
): Room {
  const { database } = services;
  const usedNames = listRooms(database, floorId).map((room) => room.name);
  const name = suggestRoomName(getLocalization(services).t, "other", usedNames);
  return database.transaction((transaction) => {
    const [room] = saveCapturedRooms(
      { ...services, database: transaction },
      floorId,
      [{ ...capture, name }],
      placement,
    );
    linkScanNotes(transaction, scanSessionId, room.id);
    linkScanPhotos(transaction, scanSessionId, room.id);
    return room;
  });
}

/** Moves rooms of one AR session to the positions that RoomPlan's StructureBuilder finds. */
export async function mergeScannedRooms(services: Services, rooms: Room[]): Promise<void> {
  const captureUris = rooms.flatMap(({ rawCapturePath }) =>
    rawCapturePath ? [getFileUri(services, rawCapturePath)] : [],
  );
  const structureUri = await services.roomScanner.mergeRooms(captureUris);
  const roomIds = rooms.map((room) => room.id);
  await alignRoomsToStructure(services, roomIds, await consumeTextFile(services, structureUri));
}

export function discardScanAttachments(services: Services, scanSessionId: string): void {
  deleteWithFiles(services, (transaction) => {
    deleteScanNotes(transaction, scanSessionId);
    deleteScanPhotoRows(transaction, scanSessionId);
  });
}
