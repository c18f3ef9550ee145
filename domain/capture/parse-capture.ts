import { z } from "zod";
import { type CapturedRoom, capturedRoomSchema } from "@/domain/capture/capture-schema";
import { readRoomGeometry, readRoomType } from "@/domain/capture/read-room";
import { assessScanQuality } from "@/domain/capture/scan-quality";
import { CaptureError, type ParsedCapture, type ParsedRoom } from "@/domain/capture/types";

export const MAX_CAPTURE_ELEMENTS = 5000;
/** The work on one room grows with the square of its walls. Real rooms have under 50. */
export const MAX_ROOM_WALLS = 500;

const BYTE_ORDER_MARK = /^\uFEFF/;

// These only recognize a capture, so that its size is checked before its elements are read.
const roomDocumentSchema = z.looseObject({ walls: z.custom<unknown[]>(Array.isArray) });
const structureDocumentSchema = z.object({ rooms: z.array(roomDocumentSchema).min(1) });
type RoomDocument = z.infer<typeof roomDocumentSchema>;

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json.replace(BYTE_ORDER_MARK, ""));
  } catch (error) {
    throw new CaptureError("invalidJson", `Capture is not valid JSON: ${String(error)}`);
  }
}

function assertElementCount(lists: unknown[][]): void {
  const elementCount = lists.reduce((sum, list) => sum + list.length, 0);
  if (elementCount > MAX_CAPTURE_ELEMENTS) {
    throw new CaptureError(
      "tooManyElements",
      `elementCount=${elementCount} exceeds ${MAX_CAPTURE_ELEMENTS}`,
    );
  }
}

function assertWallCount({ walls, floors }: CapturedRoom): void {
  const cornerCount = floors.flatMap((floor) => floor.polygonCorners).length;
  if (Math.max(walls.length, cornerCount) > MAX_ROOM_WALLS) {
    throw new CaptureError(
      "tooManyWalls",
      `wallCount=${walls.length} or cornerCount=${cornerCount} exceeds ${MAX_ROOM_WALLS}`,
    );
  }
}

function listElementArrays(document: RoomDocument): unknown[][] {
  return Object.keys(capturedRoomSchema.shape)
    .map((key) => document[key])
    .filter(Array.isArray);
}

function parseRoom(document: RoomDocument, rawJson: string): ParsedRoom {
  const { data: room, error } = capturedRoomSchema.safeParse(document);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new CaptureError("invalidElement", `Invalid value at ${path.join(".")}: ${message}`);
  }
  assertWallCount(room);
  const geometry = readRoomGeometry(room);
  return {
    geometry,
    roomType: readRoomType(room),
    quality: assessScanQuality(geometry),
    floorIdentifier: room.floors[0]?.identifier ?? null,
    story: room.story,
    rawJson,
  };
}

/** Reads RoomPlan's CapturedRoom or CapturedStructure JSON. Throws CaptureError. */
export function parseCapture(json: string): ParsedCapture {
  const document = parseJson(json);

  const structure = structureDocumentSchema.safeParse(document).data;
  if (structure) {
    assertElementCount([structure.rooms, ...structure.rooms.flatMap(listElementArrays)]);
    const rooms = structure.rooms.map((room) => parseRoom(room, JSON.stringify(room)));
    return { kind: "structure", rooms };
  }

  const room = roomDocumentSchema.safeParse(document).data;
  if (!room) throw new CaptureError("notCapture", 'Document has no "walls" or "rooms" array');
  assertElementCount(listElementArrays(room));
  return { kind: "room", rooms: [parseRoom(room, json)] };
}
