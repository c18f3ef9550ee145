import {
  buildCapturedRoom,
  buildRectangleOutline,
  type RoomSpecification,
} from "@/dev/fakes/roomplan-json";
import { parseCapture } from "@/domain/capture/parse-capture";
import type { ParsedRoom } from "@/domain/capture/types";
import { IDENTITY_PLACEMENT } from "@/domain/geometry/placements";
import { measureGeometry, type RoomRecord } from "@/domain/rooms";

/** Parses a synthetic scan. The default outline is 4 × 3 m, with a corner at the origin. */
export function buildParsedRoom(specification: Partial<RoomSpecification> = {}): ParsedRoom {
  const capture = buildCapturedRoom({ outline: buildRectangleOutline(4, 3), ...specification });
  return parseCapture(JSON.stringify(capture)).rooms[0];
}

/** Returns a scanned room whose name is its id. */
export function buildRoomRecord(id: string, specification: Partial<RoomSpecification>): RoomRecord {
  const { geometry, roomType } = buildParsedRoom(specification);
  return {
    ...measureGeometry(geometry),
    id,
    name: id,
    roomType,
    placement: IDENTITY_PLACEMENT,
    isEstimate: false,
  };
}
