import type { Database } from "@/database/database";
import { findFloor, listFloors } from "@/database/floors";
import { listRooms } from "@/database/rooms";
import type { Floor } from "@/database/schema/floors";
import type { Room } from "@/database/schema/rooms";
import { resolveFloorPlacements } from "@/domain/arrange/floor-placements";
import type { Placement } from "@/domain/geometry/types";

interface PlacedFloor extends Floor {
  placement: Placement;
  /** null if placement is automatic. */
  storedPlacement: Placement | null;
  rooms: Room[];
}

export interface FloorStack {
  floor: PlacedFloor;
  /** The nearest lower floor that has rooms. */
  floorBelow: PlacedFloor | undefined;
}

export function findFloorStack(database: Database, floorId: string): FloorStack | undefined {
  const buildingId = findFloor(database, floorId)?.buildingId;
  if (!buildingId) return undefined;
  const floors = resolveFloorPlacements(
    listFloors(database, buildingId).map((floor) => ({
      ...floor,
      storedPlacement: floor.placement,
      rooms: listRooms(database, floor.id),
    })),
  );
  const floorIndex = floors.findIndex(({ id }) => id === floorId);
  const floorsBelow = floors.slice(0, floorIndex).filter(({ rooms }) => rooms.length > 0);
  return { floor: floors[floorIndex], floorBelow: floorsBelow.pop() };
}
