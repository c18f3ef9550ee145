import type { Interval } from "@/domain/geometry/intervals";
import { computeDirection, computeLength } from "@/domain/geometry/segments";
import type { Bounds, Point, Segment } from "@/domain/geometry/types";

/** A segment with its unit direction and length, for code that projects onto it many times. */
export interface WallAxis extends Segment {
  direction: Point;
  length: number;
}

export function createAxis(start: Point, end: Point): WallAxis {
  const segment = { start, end };
  return { start, end, direction: computeDirection(segment), length: computeLength(segment) };
}

export function getAxisOffset({ start, direction }: WallAxis, point: Point): number {
  return (point.x - start.x) * direction.x + (point.y - start.y) * direction.y;
}

/** Depth is measured to the right of the axis, into the wall's body. */
export function getAxisDepth({ start, direction }: WallAxis, point: Point): number {
  return (point.x - start.x) * direction.y - (point.y - start.y) * direction.x;
}

export function getAxisPoint({ start, direction }: WallAxis, offset: number, depth: number): Point {
  return {
    x: start.x + direction.x * offset + direction.y * depth,
    y: start.y + direction.y * offset - direction.x * depth,
  };
}

export function projectOntoAxis(axis: WallAxis, segment: Segment): Interval {
  const startOffset = getAxisOffset(axis, segment.start);
  const endOffset = getAxisOffset(axis, segment.end);
  return { from: Math.min(startOffset, endOffset), to: Math.max(startOffset, endOffset) };
}

export function getAxisBounds({ start, end }: WallAxis, margin: number): Bounds {
  return {
    minX: Math.min(start.x, end.x) - margin,
    minY: Math.min(start.y, end.y) - margin,
    maxX: Math.max(start.x, end.x) + margin,
    maxY: Math.max(start.y, end.y) + margin,
  };
}
