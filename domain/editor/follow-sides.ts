import { LENGTH_EPSILON_M } from "@/domain/editor/limits";
import { CONTACT_TOLERANCE_M, type RoomSide, areNearlyParallel } from "@/domain/editor/sides";
import { type Interval, clamp } from "@/domain/geometry/intervals";
import { computeFurnitureFootprint } from "@/domain/geometry/placements";
import {
  addPoints,
  computeCrossProduct,
  getLeftNormal,
  movePoint,
  subtractPoints,
} from "@/domain/geometry/points";
import {
  computeDirection,
  computeDistanceToSegment,
  computeLength,
  getPointAlong,
  projectPoint,
} from "@/domain/geometry/segments";
import type { Furniture, Point, RoomWall, Segment } from "@/domain/geometry/types";

/** A side in its previous position, and how far it moved to its left. */
interface SideShift {
  side: Segment;
  distanceM: number;
}

/** A scanned wall may end this far from the outline corner at which it meets the next wall. */
const CORNER_TOLERANCE_M = 0.25;
const JOINT_TOLERANCE_M = 0.03;

/** True if wall continues segment in a straight line, or lies on it. */
function isInLineWith(wall: Segment, segment: Segment): boolean {
  return (
    areNearlyParallel(wall, segment) &&
    [wall.start, wall.end].some((end) => computeDistanceToSegment(end, segment) < JOINT_TOLERANCE_M)
  );
}

/** Returns the range of offsets along side that segments span. */
function projectSegments(side: Segment, segments: readonly Segment[]): Interval {
  const offsets = segments
    .flatMap(({ start, end }) => [start, end])
    .map((point) => projectPoint(side, point).offset);
  return { from: Math.min(...offsets), to: Math.max(...offsets) };
}

/** Returns side, lengthened to cover its own walls and the innerWalls in line with it. */
function extendAlongWalls(side: RoomSide, innerWalls: readonly Segment[]): Segment {
  const wallsInLine = innerWalls.filter((wall) => isInLineWith(wall, side));
  const { from, to } = projectSegments(side, [side, ...side.walls, ...wallsInLine]);
  return { start: getPointAlong(side, from), end: getPointAlong(side, to) };
}

/** Returns the shifts of those sides that left their line. movedSides matches sides by index. */
export function listShifts(
  sides: readonly RoomSide[],
  movedSides: readonly Segment[],
): SideShift[] {
  const innerWalls = sides.filter((side) => side.edgeIndex === null);
  return sides.flatMap((side, index) => {
    const distanceM = projectPoint(side, movedSides[index].start).leftDistance;
    if (Math.abs(distanceM) < LENGTH_EPSILON_M) return [];
    return { side: extendAlongWalls(side, innerWalls), distanceM };
  });
}

function isBesideSide(point: Point, side: Segment): boolean {
  const { offset } = projectPoint(side, point);
  return offset >= -CONTACT_TOLERANCE_M && offset <= computeLength(side) + CONTACT_TOLERANCE_M;
}

/** True if point touches the side or lies in the strip that the side passes over. */
function isReachedByShift(point: Point, { side, distanceM }: SideShift): boolean {
  const { leftDistance } = projectPoint(side, point);
  return (
    isBesideSide(point, side) &&
    leftDistance >= Math.min(distanceM, -CONTACT_TOLERANCE_M) &&
    leftDistance <= Math.max(distanceM, CONTACT_TOLERANCE_M)
  );
}

function applyShift(point: Point, { side, distanceM }: SideShift): Point {
  return movePoint(point, getLeftNormal(computeDirection(side)), distanceM);
}

/** Slides point, an end of wall, along the wall if it has to keep up with the shifted side. */
function slideWallEnd(point: Point, wall: Segment, shift: SideShift): Point {
  const { side } = shift;
  if (areNearlyParallel(wall, side) || !isReachedByShift(point, shift)) return point;
  const direction = computeDirection(wall);
  const sine = computeCrossProduct(computeDirection(side), direction);
  const movedPoint = movePoint(point, direction, shift.distanceM / sine);
  return isBesideSide(movedPoint, side) ? movedPoint : point;
}

/** Moves the walls of an outline edge onto movedEdge. Ends at a corner stay at that corner. */
export function moveWallsWithEdge(
  side: RoomSide,
  movedEdge: Segment,
  shifts: readonly SideShift[],
): RoomWall[] {
  const lengthM = computeLength(side);
  const { from, to } = projectSegments(side, side.walls);

  function moveWallEnd(point: Point): Point {
    const { offset, leftDistance } = projectPoint(side, point);
    if (offset === from && Math.abs(offset) <= CORNER_TOLERANCE_M) {
      return addPoints(point, subtractPoints(movedEdge.start, side.start));
    }
    if (offset === to && Math.abs(offset - lengthM) <= CORNER_TOLERANCE_M) {
      return addPoints(point, subtractPoints(movedEdge.end, side.end));
    }
    const movedOffset = projectPoint(movedEdge, point).offset;
    if (offset < 0 || offset > lengthM) {
      const protrudingEnd = getPointAlong(movedEdge, movedOffset, leftDistance);
      return shifts.reduce((end, shift) => slideWallEnd(end, side, shift), protrudingEnd);
    }
    return getPointAlong(movedEdge, clamp(movedOffset, 0, computeLength(movedEdge)), leftDistance);
  }

  return side.walls.map((wall) => ({
    ...wall,
    start: moveWallEnd(wall.start),
    end: moveWallEnd(wall.end),
  }));
}

/** A wall in line with the shifted side moves with it. A wall that ends there keeps ending there. */
export function moveInnerWallWithShift(wall: RoomWall, shift: SideShift): RoomWall {
  const { side } = shift;
  if (isInLineWith(wall, side)) {
    return { ...wall, start: applyShift(wall.start, shift), end: applyShift(wall.end, shift) };
  }
  const isStartNearer =
    computeDistanceToSegment(wall.start, side) < computeDistanceToSegment(wall.end, side);
  const wallEnd = isStartNearer ? "start" : "end";
  return { ...wall, [wallEnd]: slideWallEnd(wall[wallEnd], wall, shift) };
}

/** Moves an item that stands against a shifted side, or in its way, with that side. */
export function moveFurnitureWithShift(item: Furniture, shift: SideShift): Furniture {
  const isReached =
    isBesideSide(item.center, shift.side) &&
    computeFurnitureFootprint(item).some((corner) => isReachedByShift(corner, shift));
  return isReached ? { ...item, center: applyShift(item.center, shift) } : item;
}
