import type { CapturedElement } from "@/domain/capture/capture-schema";
import { getElementSegment } from "@/domain/capture/element-coordinates";
import { computeBounds, expandBounds } from "@/domain/geometry/bounds";
import { findNeighbors } from "@/domain/geometry/neighbors";
import { computeCrossProduct, computeDistance } from "@/domain/geometry/points";
import { isPointInPolygon } from "@/domain/geometry/polygons";
import {
  computeDirection,
  computeLength,
  getPointAlong,
  intersectLines,
} from "@/domain/geometry/segments";
import type { Point, RoomWall, Segment } from "@/domain/geometry/types";

const MIN_WALL_LENGTH_M = 0.005;
const CORNER_TOLERANCE_M = 0.02;
const MIN_CORNER_SINE = 0.25;
const MAX_CORNER_SHIFT_M = 0.3;
/** Larger than the distance by which merging moves a wall away from its floor polygon. */
const SIDE_PROBE_DISTANCE_M = 0.25;

interface CapturedWall {
  centerLine: Segment;
  face: RoomWall;
}

export function getWallId(wallIndex: number): string {
  return `wall-${wallIndex}`;
}

function countFloorSamples(segment: Segment, leftDistance: number, outline: Point[]): number {
  const length = computeLength(segment);
  return [0.25, 0.5, 0.75].filter((fraction) =>
    isPointInPolygon(getPointAlong(segment, length * fraction, leftDistance), outline),
  ).length;
}

/** A wall of a structure can face either of its rooms, so the outline decides its direction. */
function orientTowardRoom(segment: Segment, outline: Point[]): Segment {
  const leftCount = countFloorSamples(segment, SIDE_PROBE_DISTANCE_M, outline);
  const rightCount = countFloorSamples(segment, -SIDE_PROBE_DISTANCE_M, outline);
  return rightCount > leftCount ? { start: segment.end, end: segment.start } : segment;
}

function readWall(element: CapturedElement, index: number, outline: Point[]): CapturedWall {
  const [, heightM, depthM] = element.dimensions;
  const centerLine = orientTowardRoom(getElementSegment(element), outline);
  const start = getPointAlong(centerLine, 0, depthM / 2);
  const end = getPointAlong(centerLine, computeLength(centerLine), depthM / 2);
  return { centerLine, face: { id: getWallId(index), start, end, heightM } };
}

/** Where two center lines meet, returns the point at which the two faces meet. */
function findFaceCorner(wall: CapturedWall, side: keyof Segment, neighbors: CapturedWall[]): Point {
  const endpoint = wall.centerLine[side];
  for (const neighbor of neighbors) {
    const neighborEndpoint = neighbor.centerLine[side === "start" ? "end" : "start"];
    if (computeDistance(endpoint, neighborEndpoint) > CORNER_TOLERANCE_M) continue;
    const sine = computeCrossProduct(computeDirection(wall.face), computeDirection(neighbor.face));
    if (Math.abs(sine) < MIN_CORNER_SINE) continue;
    const corner = intersectLines(wall.face, neighbor.face);
    if (corner && computeDistance(corner, endpoint) < MAX_CORNER_SHIFT_M) return corner;
  }
  return wall.face[side];
}

/** Returns the inner faces. RoomPlan gives a wall that has a depth by its center line. */
export function readWalls(elements: CapturedElement[], outline: Point[]): RoomWall[] {
  const walls = elements.map((element, index) => readWall(element, index, outline));
  const neighbors = findNeighbors(walls, ({ centerLine }) =>
    expandBounds(computeBounds([centerLine.start, centerLine.end]), CORNER_TOLERANCE_M),
  );
  return walls
    .map((wall, index) => ({
      ...wall.face,
      start: findFaceCorner(wall, "start", neighbors[index]),
      end: findFaceCorner(wall, "end", neighbors[index]),
    }))
    .filter((wall) => computeLength(wall) >= MIN_WALL_LENGTH_M && wall.heightM > 0);
}
