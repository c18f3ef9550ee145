import earcut from "earcut";
import type { Point } from "@/domain/geometry/types";

const COLLINEAR_TOLERANCE = 1e-9;

function getTurn(first: Point, second: Point, third: Point): number {
  return (second.x - first.x) * (third.y - second.y) - (second.y - first.y) * (third.x - second.x);
}

function isConvex(polygon: Point[]): boolean {
  const count = polygon.length;
  return polygon.every(
    (point, index) =>
      getTurn(point, polygon[(index + 1) % count], polygon[(index + 2) % count]) >
      -COLLINEAR_TOLERANCE,
  );
}

/** Divides a counter-clockwise polygon into convex, counter-clockwise lists of vertex indices. */
export function listConvexParts(polygon: Point[]): number[][] {
  if (isConvex(polygon)) return [polygon.map((_, index) => index)];

  const indices = earcut(polygon.flatMap(({ x, y }) => [x, y]));
  const triangles: number[][] = [];
  for (let offset = 0; offset < indices.length; offset += 3) {
    triangles.push(indices.slice(offset, offset + 3));
  }
  return triangles;
}
