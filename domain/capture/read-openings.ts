import type { CapturedElement, CapturedRoom } from "@/domain/capture/capture-schema";
import { getElementBottom, getElementCenter } from "@/domain/capture/element-coordinates";
import { getWallId } from "@/domain/capture/read-walls";
import { clamp } from "@/domain/geometry/intervals";
import { findNearest } from "@/domain/geometry/nearest";
import { computeDistanceToSegment, computeLength, projectPoint } from "@/domain/geometry/segments";
import type { Opening, OpeningKind, RoomWall } from "@/domain/geometry/types";

const MAX_WALL_DISTANCE_M = 0.3;
/** RoomPlan reports slivers of a few centimeters at the ends of walls. */
const MIN_OPENING_SIZE_M = 0.05;

type OpeningExtent = Pick<Opening, "offsetM" | "widthM" | "sillM" | "heightM">;

/** Returns element's extent, limited to wall. */
function measureOpening(
  element: CapturedElement,
  wall: RoomWall,
  floorElevation: number,
): OpeningExtent {
  const [width, height] = element.dimensions;
  const { offset } = projectPoint(wall, getElementCenter(element));
  const from = clamp(offset - width / 2, 0, computeLength(wall));
  const to = clamp(offset + width / 2, 0, computeLength(wall));
  const bottom = getElementBottom(element) - floorElevation;
  // Rounding to millimeters removes the single-precision noise under a door.
  const sillM = Math.max(0, Math.round(bottom * 1000) / 1000);
  const heightM = Math.min(bottom + height, wall.heightM) - sillM;
  return { offsetM: from, widthM: to - from, sillM, heightM };
}

/** An element without a valid parentIdentifier goes to the nearest wall. */
export function readOpenings(
  room: CapturedRoom,
  walls: RoomWall[],
  floorElevation: number,
): Opening[] {
  const wallsById = new Map(walls.map((wall) => [wall.id, wall]));
  const wallsByIdentifier = new Map(
    room.walls.map(({ identifier }, index) => [identifier, wallsById.get(getWallId(index))]),
  );

  function findWall(element: CapturedElement): RoomWall | null {
    const center = getElementCenter(element);
    return (
      wallsByIdentifier.get(element.parentIdentifier ?? "") ??
      findNearest(walls, (wall) => computeDistanceToSegment(center, wall), MAX_WALL_DISTANCE_M)
    );
  }

  function readElements(kind: OpeningKind, elements: CapturedElement[]): Opening[] {
    return elements.flatMap((element, index) => {
      const wall = findWall(element);
      if (!wall) return [];
      const extent = measureOpening(element, wall, floorElevation);
      if (Math.min(extent.widthM, extent.heightM) < MIN_OPENING_SIZE_M) return [];
      return { id: `${kind}-${index}`, wallId: wall.id, kind, ...extent, swing: null };
    });
  }

  return [
    ...readElements("door", room.doors),
    ...readElements("window", room.windows),
    ...readElements("opening", room.openings),
  ];
}
