import type { FloorRoom } from "@/domain/floor-plan/types";
import {
  createAxis,
  getAxisBounds,
  getAxisDepth,
  getAxisOffset,
  getAxisPoint,
  projectOntoAxis,
  type WallAxis,
} from "@/domain/floor-plan/wall-axis";
import { convertToRadians } from "@/domain/geometry/angles";
import { findNeighbors } from "@/domain/geometry/neighbors";
import { computeDotProduct } from "@/domain/geometry/points";
import type { Point } from "@/domain/geometry/types";
import { WALL_COVERAGE_DISTANCE_M } from "@/domain/geometry/wall-coverage";

const MAX_GAP_M = 0.5;
const MIN_PARALLEL_COSINE = Math.cos(convertToRadians(10));

/** Returns the quadrilateral between two open edges that face away from each other, or null. */
function findGap(edge: WallAxis, other: WallAxis): Point[] | null {
  if (computeDotProduct(edge.direction, other.direction) > -MIN_PARALLEL_COSINE) return null;
  const projection = projectOntoAxis(edge, other);
  const from = Math.max(projection.from, 0);
  const to = Math.min(projection.to, edge.length);
  if (to <= from) return null;

  // An open edge stops short of the walls at its ends.
  const start = getAxisPoint(edge, from - WALL_COVERAGE_DISTANCE_M, 0);
  const end = getAxisPoint(edge, to + WALL_COVERAGE_DISTANCE_M, 0);
  const gaps = [start, end].map((point) => getAxisDepth(other, point));
  if (gaps.some((gap) => gap <= 0 || gap > MAX_GAP_M)) return null;
  const opposite = [start, end].map((point) => getAxisPoint(other, getAxisOffset(other, point), 0));
  return [start, ...opposite, end];
}

/** Adds floor strips where two scans of an open-plan space leave a gap between them. */
export function bridgeOpenEdges(rooms: readonly FloorRoom[]): void {
  const edges = rooms.flatMap((room) =>
    room.openEdges.map(({ start, end }) => ({ room, axis: createAxis(start, end) })),
  );
  const neighbors = findNeighbors(edges, ({ axis }) => getAxisBounds(axis, MAX_GAP_M / 2));
  edges.forEach(({ room, axis }, index) => {
    for (const other of neighbors[index]) {
      const gap = room.number < other.room.number && findGap(axis, other.axis);
      if (gap) room.floorStrips.push(gap);
    }
  });
}
