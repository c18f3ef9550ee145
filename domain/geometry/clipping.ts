import { EndType, FillRule, inflatePathsD, intersectD, JoinType, unionD } from "clipper2-ts";
import type { Point, Segment } from "@/domain/geometry/types";

/** Decimal places: 0.1 mm. */
const PRECISION = 4;
const MITER_LIMIT = 10;

export function intersectPolygons(a: Point[], b: Point[]): Point[][] {
  return intersectD([a], [b], FillRule.NonZero, PRECISION);
}

/** In the result, outer boundaries are counter-clockwise and holes are clockwise. */
export function unitePolygons(polygons: Point[][]): Point[][] {
  return unionD(polygons, [], FillRule.NonZero, PRECISION);
}

/** Moves every edge outward by distance, or inward if distance is negative. */
export function offsetPolygons(polygons: Point[][], distance: number): Point[][] {
  return inflatePathsD(polygons, distance, JoinType.Miter, EndType.Polygon, MITER_LIMIT, PRECISION);
}

/** Returns the union of segments, each widened by distance on all four sides. */
export function offsetSegments(segments: readonly Segment[], distance: number): Point[][] {
  const paths = segments.map(({ start, end }) => [start, end]);
  return inflatePathsD(paths, distance, JoinType.Miter, EndType.Square, MITER_LIMIT, PRECISION);
}
