import { LENGTH_EPSILON_M, MIN_WALL_LENGTH_M } from "@/domain/editor/limits";
import {
  CONTACT_TOLERANCE_M,
  type RoomSide,
  type SegmentEnd,
  areNearlyParallel,
  getOppositeEnd,
} from "@/domain/editor/sides";
import { findNearest } from "@/domain/geometry/nearest";
import { computeCrossProduct } from "@/domain/geometry/points";
import {
  computeDirection,
  computeDistanceToSegment,
  computeLength,
} from "@/domain/geometry/segments";
import type { Point, Segment } from "@/domain/geometry/types";

/** One end of side moves along the side by displacement. */
export interface SideResize {
  side: RoomSide;
  movingEnd: SegmentEnd;
  displacement: Point;
}

/** A wall that ends this close to another wall is joined to it. */
export const JOINT_TOLERANCE_M = 0.03;

/** Returns how far the two lines' intersection slides along fixedLine when movingLine moves. */
export function computeSlideDistance(
  fixedLine: Segment,
  movingLine: Segment,
  displacement: Point,
): number {
  const direction = computeDirection(movingLine);
  return (
    computeCrossProduct(direction, displacement) /
    computeCrossProduct(direction, computeDirection(fixedLine))
  );
}

function countEdges(sides: readonly RoomSide[]): number {
  return sides.filter(({ edgeIndex }) => edgeIndex !== null).length;
}

/** A side's walls may reach beyond its edge of the outline. */
function computeDistanceToSide(point: Point, side: RoomSide): number {
  return Math.min(...[side, ...side.walls].map((part) => computeDistanceToSegment(point, part)));
}

function findAdjoiningSide(
  sides: readonly RoomSide[],
  side: RoomSide,
  sideEnd: SegmentEnd,
): RoomSide | null {
  if (side.edgeIndex === null) {
    return findNearest(
      sides.filter((other) => !areNearlyParallel(other, side)),
      (other) => computeDistanceToSide(side[sideEnd], other),
      CONTACT_TOLERANCE_M,
    );
  }
  const edgeCount = countEdges(sides);
  return sides[(side.edgeIndex + (sideEnd === "end" ? 1 : edgeCount - 1)) % edgeCount];
}

function hasEndOn(side: RoomSide, other: RoomSide): boolean {
  return [side, ...side.walls]
    .flatMap(({ start, end }) => [start, end])
    .some((end) => computeDistanceToSide(end, other) < JOINT_TOLERANCE_M);
}

function areJoined(a: RoomSide, b: RoomSide, edgeCount: number): boolean {
  if (a.edgeIndex === null || b.edgeIndex === null) return hasEndOn(a, b) || hasEndOn(b, a);
  return [1, edgeCount - 1].includes(Math.abs(a.edgeIndex - b.edgeIndex));
}

/** True if side cannot shrink by as much as movingSide advances along it. */
function isTooShort(side: Segment, movingSide: Segment, displacement: Point): boolean {
  const slideM = computeSlideDistance(side, movingSide, displacement);
  const isJoinedAtStart =
    computeDistanceToSegment(side.start, movingSide) <
    computeDistanceToSegment(side.end, movingSide);
  const remainingLengthM = computeLength(side) + (isJoinedAtStart ? -slideM : slideM);
  return remainingLengthM < MIN_WALL_LENGTH_M - LENGTH_EPSILON_M;
}

/**
 * Returns the entries of sides that move by the resize's displacement: the side that adjoins the
 * moving end, and each side joined to a moving one that is parallel to the adjoining side or too
 * short to absorb the move. All others stay on their lines, and only grow or shrink.
 */
export function collectMovingSides(
  sides: readonly RoomSide[],
  { side, movingEnd, displacement }: SideResize,
): Set<RoomSide> {
  const adjoiningSide = findAdjoiningSide(sides, side, movingEnd);
  if (!adjoiningSide) return new Set();
  const fixedSide = findAdjoiningSide(sides, side, getOppositeEnd(movingEnd));
  const candidates = sides.filter((other) => other.id !== side.id && other !== fixedSide);
  const edgeCount = countEdges(sides);

  const movingSides = new Set([adjoiningSide]);
  // The iteration also visits the entries that it adds.
  for (const movingSide of movingSides) {
    for (const other of candidates) {
      if (movingSides.has(other) || !areJoined(other, movingSide, edgeCount)) continue;
      if (areNearlyParallel(other, adjoiningSide) || isTooShort(other, movingSide, displacement)) {
        movingSides.add(other);
      }
    }
  }
  return movingSides;
}
