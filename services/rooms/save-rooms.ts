import { findFloor } from "@/database/floors";
import { createId } from "@/database/ids";
import { createRoom, listRooms } from "@/database/rooms";
import type { NewRoom, Room } from "@/database/schema/rooms";
import type { ParsedRoom } from "@/domain/capture/types";
import { getCurrentInstant } from "@/domain/dates";
import { findFreePlacement } from "@/domain/floor-plan/free-placement";
import type { RoomGeometry, RoomPlacement } from "@/domain/geometry/types";
import { measureGeometry, type RoomType } from "@/domain/rooms";
import { UserFacingError } from "@/services/errors";
import type { Services } from "@/services/services";
import { buildFilePath, type NewFile, storeFiles } from "@/services/storage/stored-files";

interface CapturedRoomInput {
  parsedRoom: ParsedRoom;
  name: string;
  /** The scanner's USDZ file, which is copied. */
  modelUri?: string | null;
}

export interface PlacedRoomInput extends CapturedRoomInput {
  placement: RoomPlacement;
}

interface DrawnRoomInput {
  name: string;
  roomType: RoomType;
  geometry: RoomGeometry;
  /** Default: beside the floor's other rooms. */
  placement?: RoomPlacement;
}

/** Saves all of inputs with their files, or none. A low-coverage room becomes an estimate. */
export function savePlacedRooms(
  services: Services,
  floorId: string,
  inputs: PlacedRoomInput[],
): Room[] {
  const floor = findFloor(services.database, floorId);
  if (!floor) throw new UserFacingError("common.missingRecord.message");

  const files: NewFile[] = [];
  const newRooms = inputs.map(({ parsedRoom, name, modelUri, placement }): NewRoom => {
    if (parsedRoom.quality === "incomplete") throw new UserFacingError("capture.incomplete");
    const id = createId();
    const rawCapturePath = buildFilePath(floor.buildingId, "rooms", `${id}.json`);
    const modelPath = buildFilePath(floor.buildingId, "rooms", `${id}.usdz`);
    files.push({ path: rawCapturePath, content: parsedRoom.rawJson });
    if (modelUri) files.push({ path: modelPath, sourceUri: modelUri });
    return {
      ...measureGeometry(parsedRoom.geometry),
      id,
      floorId,
      name,
      placement,
      roomType: parsedRoom.roomType,
      captureMethod: "scanned",
      isEstimate: parsedRoom.quality === "lowCoverage",
      rawCapturePath,
      modelPath: modelUri ? modelPath : null,
      scannedAt: getCurrentInstant(),
    };
  });
  return storeFiles(services, files, (transaction) =>
    newRooms.map((room) => createRoom(transaction, room)),
  );
}

/** Saves rooms that share one coordinate system. Default placement: beside the floor's rooms. */
export function saveCapturedRooms(
  services: Services,
  floorId: string,
  inputs: CapturedRoomInput[],
  placement: RoomPlacement = findFreePlacement(
    inputs.map(({ parsedRoom }) => parsedRoom.geometry),
    listRooms(services.database, floorId),
  ),
): Room[] {
  return savePlacedRooms(
    services,
    floorId,
    inputs.map((input) => ({ ...input, placement })),
  );
}

export function saveDrawnRoom(
  { database }: Services,
  floorId: string,
  { name, roomType, geometry, placement }: DrawnRoomInput,
): Room {
  return createRoom(database, {
    ...measureGeometry(geometry),
    floorId,
    name,
    roomType,
    captureMethod: "drawn",
    placement: placement ?? findFreePlacement([geometry], listRooms(database, floorId)),
  });
}
