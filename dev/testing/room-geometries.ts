import { type RoomSide, listSides } from "@/domain/editor/sides";
import { findNearest } from "@/domain/geometry/nearest";
import { computeDistanceToSegment } from "@/domain/geometry/segments";
import type { Point, RoomGeometry } from "@/domain/geometry/types";

export function getSideAt(geometry: RoomGeometry, x: number, y: number): RoomSide {
  const side = findNearest(
    listSides(geometry),
    (candidate) => computeDistanceToSegment({ x, y }, candidate),
    0.01,
  );
  if (!side) throw new Error(`geometry has no side at x=${x}, y=${y}`);
  return side;
}

/** Returns "x,y" for each point, rounded to millimeters and sorted, for comparison in tests. */
export function formatCorners(points: readonly Point[]): string[] {
  return points.map(({ x, y }) => `${Number(x.toFixed(3))},${Number(y.toFixed(3))}`).sort();
}
