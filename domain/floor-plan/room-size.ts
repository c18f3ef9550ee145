import type { Formatters } from "@/domain/formatters";
import { computeBounds, getBoundsSize } from "@/domain/geometry/bounds";
import { computeDominantAngle } from "@/domain/geometry/dominant-angle";
import { rotatePoint } from "@/domain/geometry/points";
import { listEdges } from "@/domain/geometry/polygons";
import type { Point } from "@/domain/geometry/types";

/** Formats the extents of outline along its dominant edges, the longer one first: "5.40 × 4.60 m". */
export function formatRoomSize(outline: readonly Point[], formatters: Formatters): string {
  const { unitSystem, formatLength, formatNumber } = formatters;
  const angle = computeDominantAngle(listEdges(outline));
  const { width, height } = getBoundsSize(
    computeBounds(outline.map((corner) => rotatePoint(corner, -angle))),
  );
  const lengthM = Math.max(width, height);
  const lengthText = unitSystem === "metric" ? formatNumber(lengthM, 2) : formatLength(lengthM);
  return `${lengthText} × ${formatLength(Math.min(width, height))}`;
}
