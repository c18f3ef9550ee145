import { computeBounds, doBoundsOverlap } from "@/domain/geometry/bounds";
import { computeCrossProduct } from "@/domain/geometry/points";
import { computeDistanceToSegment, doSegmentsIntersect } from "@/domain/geometry/segments";
import type { Point, Segment } from "@/domain/geometry/types";

// A polygon is a list of corners without a repeated closing point.

export function listEdges(polygon: readonly Point[]): Segment[] {
  "worklet";
  return polygon.map((start, index) => ({ start, end: polygon[(index + 1) % polygon.length] }));
}

/** The shoelace formula. Positive for a counter-clockwise polygon. */
export function computeSignedArea(polygon: readonly Point[]): number {
  let sum = 0;
  for (let index = 0; index < polygon.length; index++) {
    sum += computeCrossProduct(polygon[index], polygon[(index + 1) % polygon.length]);
  }
  return sum / 2;
}

export function computeArea(polygon: readonly Point[]): number {
  return Math.abs(computeSignedArea(polygon));
}

/** polygon must have a non-zero area. */
export function computeCentroid(polygon: readonly Point[]): Point {
  const divisor = 6 * computeSignedArea(polygon);
  let x = 0;
  let y = 0;
  for (const { start, end } of listEdges(polygon)) {
    const weight = computeCrossProduct(start, end);
    x += (start.x + end.x) * weight;
    y += (start.y + end.y) * weight;
  }
  return { x: x / divisor, y: y / divisor };
}

export function orientCounterClockwise(polygon: readonly Point[]): Point[] {
  return computeSignedArea(polygon) < 0 ? [...polygon].reverse() : [...polygon];
}

export function isPointInPolygon(point: Point, polygon: readonly Point[]): boolean {
  "worklet";
  let isInside = false;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    if (start.y > point.y !== end.y > point.y) {
      const crossingX = start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y);
      if (point.x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

/** True if two edges that are not neighbors cross or touch. */
export function isSelfIntersecting(polygon: readonly Point[]): boolean {
  const edges = listEdges(polygon);
  const edgeBounds = edges.map(({ start, end }) => computeBounds([start, end]));
  return edges.some((edge, index) => {
    const endIndex = index === 0 ? edges.length - 1 : edges.length;
    for (let otherIndex = index + 2; otherIndex < endIndex; otherIndex++) {
      if (!doBoundsOverlap(edgeBounds[index], edgeBounds[otherIndex])) continue;
      if (doSegmentsIntersect(edge, edges[otherIndex])) return true;
    }
    return false;
  });
}

/** Removes duplicate corners and corners within tolerance of the line between their neighbors. */
export function removeCollinearCorners(polygon: readonly Point[], tolerance = 0.0005): Point[] {
  const corners: Point[] = [];
  polygon.forEach((corner, index) => {
    const start = corners[corners.length - 1] ?? polygon[polygon.length - 1];
    const end = polygon[index + 1] ?? corners[0] ?? corner;
    if (computeDistanceToSegment(corner, { start, end }) > tolerance) corners.push(corner);
  });
  return corners;
}
