import type { Point } from "@/domain/geometry/types";

export function addPoints(a: Point, b: Point): Point {
  "worklet";
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints(a: Point, b: Point): Point {
  "worklet";
  return { x: a.x - b.x, y: a.y - b.y };
}

/** Returns point + direction * distance. */
export function movePoint(point: Point, direction: Point, distance: number): Point {
  "worklet";
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function computeMidpoint(a: Point, b: Point): Point {
  "worklet";
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function computeDistance(a: Point, b: Point): number {
  "worklet";
  const deltaX = b.x - a.x;
  const deltaY = b.y - a.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function computeDotProduct(a: Point, b: Point): number {
  "worklet";
  return a.x * b.x + a.y * b.y;
}

/** Positive if b points to the left of a. */
export function computeCrossProduct(a: Point, b: Point): number {
  "worklet";
  return a.x * b.y - a.y * b.x;
}

/** Rotates point about the origin. */
export function rotatePoint(point: Point, angle: number): Point {
  "worklet";
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

/** Returns direction, rotated by 90° counter-clockwise. */
export function getLeftNormal(direction: Point): Point {
  "worklet";
  return { x: -direction.y, y: direction.x };
}
