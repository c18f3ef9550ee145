import { getOpeningSegment } from "@/domain/editor/openings";
import { type RoomSide, type SegmentEnd, listSides } from "@/domain/editor/sides";
import { findNearest } from "@/domain/geometry/nearest";
import { computeDistanceToSegment } from "@/domain/geometry/segments";
import type { Opening, Point, RoomGeometry } from "@/domain/geometry/types";

export interface SelectionTarget {
  sideId: string;
  openingId: string | null;
}

/** Seen from inside the room, a wall's "end" is on the left and its "start" on the right. */
export interface Selection extends SelectionTarget {
  /** The end of the side that moves when its length changes. */
  movingEnd: SegmentEnd;
  /** The end of the wall from which the opening was last measured. */
  measuredEnd: SegmentEnd;
}

/** Returns the sides in the order in which the editor steps through them. */
export function listSidesClockwise(geometry: RoomGeometry): RoomSide[] {
  const sides = listSides(geometry);
  const edgeCount = geometry.outline.length;
  return [...sides.slice(0, edgeCount).reverse(), ...sides.slice(edgeCount)];
}

/** Returns the first side if the selected one no longer exists, as after an undo. */
export function getSelectedSide(geometry: RoomGeometry, { sideId }: SelectionTarget): RoomSide {
  const sides = listSidesClockwise(geometry);
  return sides.find(({ id }) => id === sideId) ?? sides[0];
}

export function findSelectedOpening(
  { openings }: RoomGeometry,
  { openingId }: SelectionTarget,
): Opening | undefined {
  return openings.find(({ id }) => id === openingId);
}

export function listSideOpenings({ openings }: RoomGeometry, side: RoomSide): Opening[] {
  return openings.filter(({ wallId }) => side.walls.some(({ id }) => id === wallId));
}

/** Returns the side within toleranceM of point, with the opening that it has at that point. */
export function findTargetAt(
  geometry: RoomGeometry,
  point: Point,
  toleranceM: number,
): SelectionTarget | null {
  const side = findNearest(
    listSides(geometry),
    (candidate) => computeDistanceToSegment(point, candidate),
    toleranceM,
  );
  if (!side) return null;
  const opening = findNearest(
    listSideOpenings(geometry, side),
    (candidate) => computeDistanceToSegment(point, getOpeningSegment(geometry, candidate)),
    Math.hypot(computeDistanceToSegment(point, side), toleranceM / 3),
  );
  return { sideId: side.id, openingId: opening?.id ?? null };
}
