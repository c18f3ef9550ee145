import { computeBounds, getBoundsCenter } from "@/domain/geometry/bounds";
import { computeDominantAngle } from "@/domain/geometry/dominant-angle";
import {
  IDENTITY_PLACEMENT,
  composePlacements,
  invertPlacement,
  transformPoints,
} from "@/domain/geometry/placements";
import { rotatePoint } from "@/domain/geometry/points";
import { listEdges } from "@/domain/geometry/polygons";
import type { Placement } from "@/domain/geometry/types";
import type { RoomRecord } from "@/domain/rooms";

interface StackedFloor {
  level: number;
  /** Maps floor coordinates to building coordinates. null selects automatic alignment. */
  placement: Placement | null;
  rooms: readonly Pick<RoomRecord, "outline" | "placement">[];
}

/** Returns the frame whose origin is the floor's center and whose axes are its dominant walls. */
function computeFloorFrame({ rooms }: StackedFloor): Placement {
  const outlines = rooms.map((room) => transformPoints(room.outline, room.placement));
  const rotation = computeDominantAngle(outlines.flatMap(listEdges));
  const uprightCorners = outlines.flat().map((corner) => rotatePoint(corner, -rotation));
  return { ...rotatePoint(getBoundsCenter(computeBounds(uprightCorners)), rotation), rotation };
}

/**
 * The ground floor, turned upright, defines the building's coordinates, so that adding a basement
 * later moves no other floor.
 */
function computeBuildingFrame(sortedFloors: readonly StackedFloor[]): Placement {
  const floorsWithRooms = sortedFloors.filter((floor) => floor.rooms.length > 0);
  if (floorsWithRooms.length === 0) return IDENTITY_PLACEMENT;
  const groundFloor = floorsWithRooms.find((floor) => floor.level >= 0) ?? floorsWithRooms[0];
  const frame = computeFloorFrame(groundFloor);
  return composePlacements(frame, { x: 0, y: 0, rotation: -frame.rotation });
}

/**
 * Takes all floors of one building and returns them, lowest first, each with its stored placement
 * or with the one that aligns its dominant walls and its center with those of the floor below.
 */
export function resolveFloorPlacements<T extends StackedFloor>(
  floors: readonly T[],
): (T & { placement: Placement })[] {
  const sortedFloors = [...floors].sort((a, b) => a.level - b.level);
  let frameBelow = computeBuildingFrame(sortedFloors);
  return sortedFloors.map((floor) => {
    if (floor.rooms.length === 0) {
      return { ...floor, placement: floor.placement ?? IDENTITY_PLACEMENT };
    }
    const frame = computeFloorFrame(floor);
    const placement = floor.placement ?? composePlacements(invertPlacement(frame), frameBelow);
    frameBelow = composePlacements(frame, placement);
    return { ...floor, placement };
  });
}
