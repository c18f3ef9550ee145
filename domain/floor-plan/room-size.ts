import { computeBounds, getBoundsSize } from "@/domain/geometry/bounds";
import { computeDominantAngle } from "@/domain/geometry/dominant-angle";
import { rotatePoint } from "@/domain/geometry/points";
import { listEdges } from "@/domain/geometry/polygons";
import type { Point } from "@/domain/geometry/types";

/** Returns the extents of outline along its dominant edges, the longer one first. */
export function computeRoomSize(outline: readonly Point[]): [lengthM: number, widthM: number] {
  const angle = computeDominantAngle(listEdges(outline));
  const { width, height } = getBoundsSize(
    computeBounds(outline.map((corner) => rotatePoint(corner, -angle))),
  );
  return [Math.max(width, height), Math.min(width, height)];
}
