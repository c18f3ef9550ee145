import { findNearest } from "@/domain/geometry/nearest";
import { computeCrossProduct } from "@/domain/geometry/points";
import { listEdges } from "@/domain/geometry/polygons";
import {
  computeDirection,
  computeDistanceToSegment,
  computeLength,
  getPointAlong,
  projectPoint,
} from "@/domain/geometry/segments";
import type { RoomGeometry, RoomWall, Segment } from "@/domain/geometry/types";

/**
 * What the user measures as one wall: an outline edge from corner to corner, or a wall that does
 * not follow the outline. A scan may have no wall, one or several along an edge.
 */
export interface RoomSide extends Segment {
  id: string;
  /** null for a wall that does not follow the outline. */
  edgeIndex: number | null;
  walls: RoomWall[];
}

export type SegmentEnd = keyof Segment;

/** Merging a structure moves walls up to this distance from the room's floor polygon. */
export const CONTACT_TOLERANCE_M = 0.15;
const MAX_PARALLEL_SINE = Math.sin(Math.PI / 12);

export function areNearlyParallel(a: Segment, b: Segment): boolean {
  const sine = computeCrossProduct(computeDirection(a), computeDirection(b));
  return Math.abs(sine) < MAX_PARALLEL_SINE;
}

/** Returns the gap between wall and edge where they run side by side, or Infinity. */
function computeGapToEdge(wall: Segment, edge: Segment): number {
  if (!areNearlyParallel(wall, edge)) return Infinity;
  const offsets = [wall.start, wall.end].map((point) => projectPoint(edge, point).offset);
  const fromM = Math.max(Math.min(...offsets), 0);
  const toM = Math.min(Math.max(...offsets), computeLength(edge));
  if (toM - fromM < Math.min(computeLength(wall), computeLength(edge)) / 2) return Infinity;
  return computeDistanceToSegment(getPointAlong(edge, (fromM + toM) / 2), wall);
}

/** Returns the outline's edges in order, followed by the walls that do not follow the outline. */
export function listSides({ outline, walls }: RoomGeometry): RoomSide[] {
  const edgeSides = listEdges(outline).map((edge, edgeIndex): RoomSide => ({
    ...edge,
    id: `edge-${edgeIndex}`,
    edgeIndex,
    walls: [],
  }));
  const innerSides: RoomSide[] = [];
  for (const wall of walls) {
    const { id, start, end } = wall;
    const side = findNearest(
      edgeSides,
      (edge) => computeGapToEdge(wall, edge),
      CONTACT_TOLERANCE_M,
    );
    if (side) side.walls.push(wall);
    else innerSides.push({ id, start, end, edgeIndex: null, walls: [wall] });
  }
  return [...edgeSides, ...innerSides];
}

export function getOppositeEnd(segmentEnd: SegmentEnd): SegmentEnd {
  return segmentEnd === "start" ? "end" : "start";
}
