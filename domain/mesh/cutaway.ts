import type { FloorRoom, FloorWall } from "@/domain/floor-plan/types";
import { computeBounds, doBoundsOverlap, expandBounds } from "@/domain/geometry/bounds";
import { transformPoint } from "@/domain/geometry/placements";
import { getLeftNormal } from "@/domain/geometry/points";
import { isPointInPolygon } from "@/domain/geometry/polygons";
import {
  computeDirection,
  computeDistanceToSegment,
  computeLength,
  getPointAlong,
} from "@/domain/geometry/segments";
import type { Furniture, Point } from "@/domain/geometry/types";

/** The heights at which a wall is cut, depending on the side from which it is seen. */
export interface WallCutaway {
  /** Points into the wall's own room. */
  innerNormal: Point;
  heightFromInsideM: number;
  heightFromOutsideM: number;
}

export const NEAR_WALL_HEIGHT_M = 0.15;
/** A partition hides a room from either side, so it is always cut. */
export const PARTITION_HEIGHT_M = 1;

const MAX_PROBE_DISTANCE_M = 2.2;
/** Samples of the area that a wall can hide: straight and diagonally behind it. */
const PROBE_OFFSETS = [0.1, 0.8, 1.5, MAX_PROBE_DISTANCE_M].flatMap((behindM) =>
  [0, -behindM, behindM].map((alongM) => ({ alongM, behindM })),
);
const PROBE_FRACTIONS = [0.2, 0.5, 0.8];
/** A wall changes height while the sine of its angle to the view direction is below this value. */
const TRANSITION_SINE = 0.15;

const MOUNTABLE_CATEGORIES = ["storage", "television"];
const MIN_MOUNTING_HEIGHT_M = 0.5;
const MAX_MOUNTING_GAP_M = 0.4;

/** True if a room lies behind most of the wall, even across a closet that was not captured. */
function isPartition(wall: FloorWall, rooms: FloorRoom[]): boolean {
  const lengthM = computeLength(wall);
  const reach = expandBounds(computeBounds(wall.footprint), 2 * MAX_PROBE_DISTANCE_M);
  const nearbyRooms = rooms.filter((room) => doBoundsOverlap(reach, computeBounds(room.outline)));
  const coveredFractions = PROBE_FRACTIONS.filter((fraction) =>
    PROBE_OFFSETS.some(({ alongM, behindM }) => {
      const probe = getPointAlong(wall, fraction * lengthM + alongM, -wall.thicknessM - behindM);
      return nearbyRooms.some((room) => isPointInPolygon(probe, room.outline));
    }),
  );
  return coveredFractions.length > PROBE_FRACTIONS.length / 2;
}

export function buildWallCutaway(wall: FloorWall, rooms: FloorRoom[]): WallCutaway {
  const innerNormal = getLeftNormal(computeDirection(wall));
  const partitionHeightM = Math.min(PARTITION_HEIGHT_M, wall.heightM);
  return isPartition(wall, rooms)
    ? { innerNormal, heightFromInsideM: partitionHeightM, heightFromOutsideM: partitionHeightM }
    : { innerNormal, heightFromInsideM: wall.heightM, heightFromOutsideM: NEAR_WALL_HEIGHT_M };
}

/** Returns the wall that `item` hangs on. It is cut with that wall, or it would float in the air. */
export function findMountingWallIndex(item: Furniture, walls: FloorWall[]): number | null {
  if (item.elevationM < MIN_MOUNTING_HEIGHT_M || !MOUNTABLE_CATEGORIES.includes(item.category)) {
    return null;
  }
  const placement = { ...item.center, rotation: item.rotation };
  const backCenter = transformPoint({ x: 0, y: -item.depthM / 2 }, placement);
  const distances = walls.map((wall) => computeDistanceToSegment(backCenter, wall));
  const minDistance = Math.min(...distances);
  return minDistance <= MAX_MOUNTING_GAP_M ? distances.indexOf(minDistance) : null;
}

/** Continuous in `cameraDirection`, so a wall sinks gradually while the camera orbits. */
export function computeCutHeight(cutaway: WallCutaway, cameraDirection: Point): number {
  "worklet";
  const { innerNormal, heightFromInsideM, heightFromOutsideM } = cutaway;
  const sine = innerNormal.x * cameraDirection.x + innerNormal.y * cameraDirection.y;
  const insideWeight = Math.min(1, Math.max(0, 0.5 + sine / (2 * TRANSITION_SINE)));
  return insideWeight * heightFromInsideM + (1 - insideWeight) * heightFromOutsideM;
}
