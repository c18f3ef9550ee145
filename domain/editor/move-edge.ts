import { EditError } from "@/domain/editor/edit-error";
import { LENGTH_EPSILON_M, MIN_WALL_LENGTH_M } from "@/domain/editor/limits";
import { translateSegment } from "@/domain/editor/segment-transforms";
import { type SegmentEnd, areNearlyParallel } from "@/domain/editor/sides";
import { computeLength, intersectLines, projectPoint } from "@/domain/geometry/segments";
import type { Point, Segment } from "@/domain/geometry/types";

/** Returns the new start of nextEdge on movedEdge's line, or null if nextEdge would collapse. */
function trimEdge(nextEdge: Segment, movedEdge: Segment): Point | null {
  const corner = intersectLines(nextEdge, movedEdge);
  if (!corner) return null;
  const remainingLengthM = computeLength(nextEdge) - projectPoint(nextEdge, corner).offset;
  return remainingLengthM >= MIN_WALL_LENGTH_M - LENGTH_EPSILON_M ? corner : null;
}

/**
 * Returns the new corners, by index, beyond one end of an edge that moves by displacement.
 * The next edge grows or shrinks to meet it. An edge that cannot, because it is nearly parallel or
 * too short, moves as well. No edge changes its direction.
 */
export function propagateEdgeMove(
  outline: readonly Point[],
  edgeIndex: number,
  displacement: Point,
  edgeEnd: SegmentEnd,
): Map<number, Point> {
  const cornerCount = outline.length;
  const cornerIndexes = outline.map((_, step) =>
    edgeEnd === "end"
      ? (edgeIndex + step) % cornerCount
      : (edgeIndex + 1 - step + cornerCount) % cornerCount,
  );
  const corners = cornerIndexes.map((index) => outline[index]);
  const firstEdge = { start: corners[0], end: corners[1] };
  const movedCorners = new Map<number, Point>();

  for (let step = 1; step < cornerCount - 1; step++) {
    const edge = { start: corners[step - 1], end: corners[step] };
    const movedEdge = translateSegment(edge, displacement);
    const nextEdge = { start: corners[step], end: corners[step + 1] };
    const corner = areNearlyParallel(firstEdge, nextEdge) ? null : trimEdge(nextEdge, movedEdge);
    movedCorners.set(cornerIndexes[step], corner ?? movedEdge.end);
    if (corner) return movedCorners;
  }
  throw new EditError("outlineCrossing", `No edge can absorb the move of edgeIndex=${edgeIndex}`);
}
