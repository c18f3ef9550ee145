import type { CapturedRoom } from "@/domain/capture/capture-schema";
import { convertToPlanPoint, getElementSegment } from "@/domain/capture/element-coordinates";
import { offsetPolygons, offsetSegments, unitePolygons } from "@/domain/geometry/clipping";
import { findNearest } from "@/domain/geometry/nearest";
import { computeDistance, computeMidpoint } from "@/domain/geometry/points";
import {
  computeSignedArea,
  isPointInPolygon,
  orientCounterClockwise,
  removeCollinearCorners,
} from "@/domain/geometry/polygons";
import { sumLengths } from "@/domain/geometry/segments";
import type { Point, Segment } from "@/domain/geometry/types";

/** Wall ends this close count as joined. A larger value collapses real, short walls. */
const SNAP_TOLERANCE_M = 0.02;
/** A loop that holds less of the total wall length is only a closet of an unfinished room. */
const MIN_ENCLOSED_WALL_FRACTION = 0.75;

function findLargestPolygon(polygons: Point[][]): Point[] {
  return polygons.reduce(
    (largest, polygon) =>
      computeSignedArea(polygon) > computeSignedArea(largest) ? polygon : largest,
    [],
  );
}

/** Returns the outer boundary of walls, or no points if they do not close. */
function traceClosedWalls(walls: Segment[]): Point[] {
  const boundary = findLargestPolygon(offsetSegments(walls, SNAP_TOLERANCE_M / 2));
  // Shrinking removes the walls that enclose nothing.
  const interior = findLargestPolygon(offsetPolygons([boundary], -SNAP_TOLERANCE_M));
  const [surroundings = []] = offsetPolygons([interior], SNAP_TOLERANCE_M * 2);
  const loopWalls = walls.filter(({ start, end }) =>
    isPointInPolygon(computeMidpoint(start, end), surroundings),
  );
  if (sumLengths(loopWalls) < sumLengths(walls) * MIN_ENCLOSED_WALL_FRACTION) return [];

  const wallEnds = loopWalls.flatMap(({ start, end }) => [start, end]);
  return findLargestPolygon(offsetPolygons([interior], SNAP_TOLERANCE_M / 2)).map(
    ({ x, y }) =>
      findNearest(wallEnds, (end) => computeDistance(end, { x, y }), SNAP_TOLERANCE_M) ?? { x, y },
  );
}

/** Returns the floor polygon, or the boundary of walls if room has none. */
export function readOutline(room: CapturedRoom): Point[] {
  const floors = room.floors
    .filter((floor) => floor.polygonCorners.length > 0)
    .map((floor) => floor.polygonCorners.map((corner) => convertToPlanPoint(floor, corner)))
    .map(orientCounterClockwise);
  if (floors.length === 0) {
    return removeCollinearCorners(traceClosedWalls(room.walls.map(getElementSegment)));
  }
  // A union would repair a self-intersecting polygon, which must be rejected instead.
  const outline = floors.length === 1 ? floors[0] : findLargestPolygon(unitePolygons(floors));
  return removeCollinearCorners(outline);
}
