import { type Interval, subtractIntervals } from "@/domain/geometry/intervals";
import { computeDistance } from "@/domain/geometry/points";
import { listEdges } from "@/domain/geometry/polygons";
import { computeLength, getPointAlong, projectPoint } from "@/domain/geometry/segments";
import type { Point, Segment } from "@/domain/geometry/types";

/** A wall covers the parts of an outline within this distance of it, ends included. */
export const WALL_COVERAGE_DISTANCE_M = 0.2;

/** Returns the offsets along edge's line that wall covers, or null if there are none. */
function findCoveredInterval(edge: Segment, wall: Segment): Interval | null {
  const radius = WALL_COVERAGE_DISTANCE_M;
  // The covered region is convex. Its boundary is a circle at each end and a line on each side.
  const crossings: number[] = [];
  for (const endpoint of [wall.start, wall.end]) {
    const { offset, leftDistance } = projectPoint(edge, endpoint);
    if (Math.abs(leftDistance) > radius) continue;
    const halfChord = Math.sqrt(radius ** 2 - leftDistance ** 2);
    crossings.push(offset - halfChord, offset + halfChord);
  }
  for (const side of [radius, -radius]) {
    const start = projectPoint(edge, getPointAlong(wall, 0, side));
    const end = projectPoint(edge, getPointAlong(wall, computeLength(wall), side));
    if (start.leftDistance * end.leftDistance >= 0) continue;
    const fraction = start.leftDistance / (start.leftDistance - end.leftDistance);
    crossings.push(start.offset + (end.offset - start.offset) * fraction);
  }
  if (crossings.length === 0) return null;
  return { from: Math.min(...crossings), to: Math.max(...crossings) };
}

function hasMatchingEnds(edge: Segment, wall: Segment): boolean {
  return (
    computeDistance(edge.start, wall.start) <= WALL_COVERAGE_DISTANCE_M &&
    computeDistance(edge.end, wall.end) <= WALL_COVERAGE_DISTANCE_M
  );
}

/** Returns the parts of outline that no wall covers. */
export function findOpenEdges(outline: readonly Point[], walls: readonly Segment[]): Segment[] {
  return listEdges(outline)
    .filter((edge) => !walls.some((wall) => hasMatchingEnds(edge, wall)))
    .flatMap((edge) => {
      const covered = walls.flatMap((wall) => findCoveredInterval(edge, wall) ?? []);
      return subtractIntervals({ from: 0, to: computeLength(edge) }, covered).map(
        ({ from, to }) => ({ start: getPointAlong(edge, from), end: getPointAlong(edge, to) }),
      );
    });
}
