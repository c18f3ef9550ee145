import type { Bounds, Point, Segment } from "@/domain/geometry/types";

/** Returns zero-size bounds at the origin if points is empty. */
export function computeBounds(points: readonly Point[]): Bounds {
  if (points.length === 0) return { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const { x, y } of points) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
  };
}

export function getBoundsCenter(bounds: Bounds): Point {
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}

export function getBoundsSize(bounds: Bounds): { width: number; height: number } {
  return { width: bounds.maxX - bounds.minX, height: bounds.maxY - bounds.minY };
}

export function doBoundsOverlap(a: Bounds, b: Bounds): boolean {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
}

export function doesSegmentCrossBounds({ start, end }: Segment, bounds: Bounds): boolean {
  const { minX, minY, maxX, maxY } = bounds;
  if ((start.x < minX && end.x < minX) || (start.x > maxX && end.x > maxX)) return false;
  if ((start.y < minY && end.y < minY) || (start.y > maxY && end.y > maxY)) return false;
  // The remaining separating axis is the segment's normal.
  const normalX = start.y - end.y;
  const normalY = end.x - start.x;
  const center = getBoundsCenter(bounds);
  const distance = Math.abs((center.x - start.x) * normalX + (center.y - start.y) * normalY);
  return distance <= (Math.abs(normalX) * (maxX - minX) + Math.abs(normalY) * (maxY - minY)) / 2;
}
