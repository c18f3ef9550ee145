import { computeUprightPlacement } from "@/domain/floor-plan/floor-geometry";
import {
  computeBounds,
  doBoundsOverlap,
  expandBounds,
  getBoundsSize,
} from "@/domain/geometry/bounds";
import { findNearest } from "@/domain/geometry/nearest";
import {
  composePlacements,
  IDENTITY_PLACEMENT,
  invertPlacement,
  transformPoints,
} from "@/domain/geometry/placements";
import type { Bounds, Placement, Point, RoomGeometry } from "@/domain/geometry/types";
import type { RoomRecord } from "@/domain/rooms";

/** Wider than a shared wall, so that the rooms do not look connected. */
const GAP_M = 0.8;

type PlacedShape = Pick<RoomRecord, "outline" | "walls" | "placement">;

function listCorners({ outline, walls, placement }: PlacedShape, upright: Placement): Point[] {
  const corners = [...outline, ...walls.flatMap(({ start, end }) => [start, end])];
  return transformPoints(corners, composePlacements(placement, upright));
}

/** Returns a top left corner for bounds, beside occupied, that keeps the plan nearest to a square. */
function findFreeCorner(bounds: Bounds, occupied: Bounds[]): Point {
  const { width, height } = getBoundsSize(bounds);
  const planLeft = Math.min(...occupied.map(({ minX }) => minX));
  const planTop = Math.max(...occupied.map(({ maxY }) => maxY));
  const freeCorners = occupied
    .flatMap(({ minX, minY, maxX, maxY }) => [
      { x: maxX + GAP_M, y: maxY },
      { x: minX, y: minY - GAP_M },
    ])
    .filter(({ x, y }) => {
      const required = expandBounds(
        { minX: x, minY: y - height, maxX: x + width, maxY: y },
        GAP_M * 0.9,
      );
      return !occupied.some((other) => doBoundsOverlap(required, other));
    });
  const getPlanExtent = ({ x, y }: Point): number =>
    Math.max(x + width - planLeft, planTop - y + height);
  return findNearest(freeCorners, getPlanExtent, Infinity) ?? { x: 0, y: height };
}

/** Returns the placement that turns group upright as a whole and puts it beside existingRooms. */
export function findGroupPlacement(
  group: readonly PlacedShape[],
  existingRooms: readonly PlacedShape[],
): Placement {
  const groupUpright = computeUprightPlacement(group);
  const floorUpright = computeUprightPlacement(existingRooms);
  const bounds = computeBounds(group.flatMap((room) => listCorners(room, groupUpright)));
  const occupied = existingRooms.map((room) => computeBounds(listCorners(room, floorUpright)));
  const { x, y } = findFreeCorner(bounds, occupied);
  const placement = { x: x - bounds.minX, y: y - bounds.maxY, rotation: groupUpright.rotation };
  return composePlacements(placement, invertPlacement(floorUpright));
}

/** Like findGroupPlacement, for geometries that share one coordinate system. */
export function findFreePlacement(
  geometries: readonly RoomGeometry[],
  existingRooms: readonly PlacedShape[],
): Placement {
  const group = geometries.map((geometry) => ({ ...geometry, placement: IDENTITY_PLACEMENT }));
  return findGroupPlacement(group, existingRooms);
}
