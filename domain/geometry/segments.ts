import {
  computeCrossProduct,
  computeDistance,
  movePoint,
  subtractPoints,
} from "@/domain/geometry/points";
import type { Point, Segment } from "@/domain/geometry/types";

const EPSILON = 1e-9;

export function computeLength(segment: Segment): number {
  "worklet";
  return computeDistance(segment.start, segment.end);
}

/** Returns the unit vector from start to end, or (0, 0) for a zero-length segment. */
export function computeDirection({ start, end }: Segment): Point {
  "worklet";
  const length = computeDistance(start, end) || 1;
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

export function computeAngle({ start, end }: Segment): number {
  "worklet";
  return Math.atan2(end.y - start.y, end.x - start.x);
}

/** Returns the point at offset along the segment's line and leftDistance to its left. */
export function getPointAlong(segment: Segment, offset: number, leftDistance = 0): Point {
  "worklet";
  const { x, y } = computeDirection(segment);
  return {
    x: segment.start.x + x * offset - y * leftDistance,
    y: segment.start.y + y * offset + x * leftDistance,
  };
}

/** The inverse of getPointAlong. */
export function projectPoint(
  segment: Segment,
  point: Point,
): { offset: number; leftDistance: number } {
  "worklet";
  const { x, y } = computeDirection(segment);
  const deltaX = point.x - segment.start.x;
  const deltaY = point.y - segment.start.y;
  return { offset: deltaX * x + deltaY * y, leftDistance: x * deltaY - y * deltaX };
}

export function computeDistanceToSegment(point: Point, segment: Segment): number {
  "worklet";
  const { offset, leftDistance } = projectPoint(segment, point);
  if (offset <= 0) return computeDistance(point, segment.start);
  if (offset >= computeLength(segment)) return computeDistance(point, segment.end);
  return Math.abs(leftDistance);
}

/** Intersects the infinite lines through a and b. Returns null if they are parallel. */
export function intersectLines(a: Segment, b: Segment): Point | null {
  "worklet";
  const directionA = computeDirection(a);
  const directionB = computeDirection(b);
  const sine = computeCrossProduct(directionA, directionB);
  if (Math.abs(sine) < EPSILON) return null;
  const offset = computeCrossProduct(subtractPoints(b.start, a.start), directionB) / sine;
  return movePoint(a.start, directionA, offset);
}

function hasEndsOnBothSides(segment: Segment, line: Segment): boolean {
  const startDistance = projectPoint(line, segment.start).leftDistance;
  const endDistance = projectPoint(line, segment.end).leftDistance;
  return (
    Math.min(startDistance, endDistance) < -EPSILON &&
    Math.max(startDistance, endDistance) > EPSILON
  );
}

function hasEndOnSegment(segment: Segment, other: Segment): boolean {
  return (
    computeDistanceToSegment(segment.start, other) <= EPSILON ||
    computeDistanceToSegment(segment.end, other) <= EPSILON
  );
}

/** True if a and b cross or touch. */
export function doSegmentsIntersect(a: Segment, b: Segment): boolean {
  if (hasEndsOnBothSides(a, b) && hasEndsOnBothSides(b, a)) return true;
  return hasEndOnSegment(a, b) || hasEndOnSegment(b, a);
}

export function sumLengths(segments: readonly Segment[]): number {
  return segments.reduce((sum, segment) => sum + computeLength(segment), 0);
}
