import { buildCapturedRoom, type RoomSpecification } from "@/dev/fakes/roomplan-json";
import { parseCapture } from "@/domain/capture/parse-capture";
import type { ParsedRoom } from "@/domain/capture/types";
import { IDENTITY_PLACEMENT } from "@/domain/geometry/placements";
import { measureGeometry, type RoomRecord } from "@/domain/rooms";

export function buildParsedRoom(specification: RoomSpecification): ParsedRoom {
  return parseCapture(JSON.stringify(buildCapturedRoom(specification))).rooms[0];
}

/** Returns a scanned room whose name is its id. */
export function buildRoomRecord(id: string, specification: RoomSpecification): RoomRecord {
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
