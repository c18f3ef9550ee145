import { findRoom, listRooms, updateRoomPlacements } from "@/database/rooms";
import type { Room } from "@/database/schema/rooms";
import { parseCapture } from "@/domain/capture/parse-capture";
import { findGroupPlacement } from "@/domain/floor-plan/free-placement";
import { composePlacements } from "@/domain/geometry/placements";
import { fitPlacement } from "@/domain/geometry/rigid-fit";
import { readRawCapture } from "@/services/rooms/raw-capture";
import type { Services } from "@/services/services";

/**
 * Moves the rooms of one floor to their positions in structureJson, which RoomPlan merged from their
 * captures, and puts them beside the floor's other rooms. A room that the structure lacks stays.
 */
export async function alignRoomsToStructure(
  services: Services,
  roomIds: readonly string[],
  structureJson: string,
): Promise<void> {
  const { database } = services;
  const structure = parseCapture(structureJson);
  const group: Room[] = [];
  for (const room of roomIds.flatMap((roomId) => findRoom(database, roomId) ?? [])) {
    const { floorIdentifier, geometry } = await readRawCapture(services, room);
    // Merging moves a floor polygon, but keeps its identifier and its corners.
    const merged = structure.rooms.find((entry) => entry.floorIdentifier === floorIdentifier);
    if (floorIdentifier && merged?.geometry.outline.length === geometry.outline.length) {
      group.push({ ...room, placement: fitPlacement(geometry.outline, merged.geometry.outline) });
    }
  }
  if (group.length === 0) return;

  const otherRooms = listRooms(database, group[0].floorId).filter((room) =>
    group.every(({ id }) => id !== room.id),
  );
  const groupPlacement = findGroupPlacement(group, otherRooms);
  updateRoomPlacements(
    database,
    group.map(({ id, placement }) => ({
      id,
      placement: composePlacements(placement, groupPlacement),
    })),
  );
}
