import { addPoints } from "@/domain/geometry/points";
import { computeLength, getPointAlong } from "@/domain/geometry/segments";
import type { Point, Segment } from "@/domain/geometry/types";

export function translateSegment({ start, end }: Segment, displacement: Point): Segment {
  return { start: addPoints(start, displacement), end: addPoints(end, displacement) };
}

export function reverseSegment({ start, end }: Segment): Segment {
  return { start: end, end: start };
}

export function getParallelSegment(segment: Segment, leftDistance: number): Segment {
  return {
    start: getPointAlong(segment, 0, leftDistance),
    end: getPointAlong(segment, computeLength(segment), leftDistance),
  };
}
