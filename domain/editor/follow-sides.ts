import { JOINT_TOLERANCE_M, computeSlideDistance } from "@/domain/editor/moving-sides";
import { CONTACT_TOLERANCE_M, type RoomSide, areNearlyParallel } from "@/domain/editor/sides";
import { findNearest } from "@/domain/geometry/nearest";
import { computeFurnitureFootprint } from "@/domain/geometry/placements";
import {
  addPoints,
  computeDistance,
  computeDotProduct,
  movePoint,
  subtractPoints,
} from "@/domain/geometry/points";
import {
  computeDirection,
  computeDistanceToSegment,
  computeLength,
  doSegmentsIntersect,
  projectPoint,
} from "@/domain/geometry/segments";
import type { Furniture, Point, RoomWall, Segment } from "@/domain/geometry/types";

/** A side before and after a resize. */
export interface SideMove {
  side: RoomSide;
  movedSide: Segment;
  /** Moves the side's line. It is zero for a side that only grows or shrinks. */
  translation: Point;
}

interface WallEnd {
  point: Point;
  wall: RoomWall;
  /** The move of the side to which wall belongs. */
  move: SideMove;
}

/** A scanned wall may end this far from the outline corner at which it meets the next wall. */
const CORNER_TOLERANCE_M = 0.25;

/** True if the side moves and either touches point or passes over it. */
function isReachedByMove(point: Point, { side, translation }: SideMove): boolean {
  const relativePath = { start: point, end: subtractPoints(point, translation) };
  return (
    computeLength(relativePath) > 0 &&
    (computeDistanceToSegment(point, side) <= CONTACT_TOLERANCE_M ||
      doSegmentsIntersect(relativePath, side))
  );
}

/** Every new end comes from here and lies on the wall's moved line, so that no wall turns. */
function slideEnd({ point, wall, move }: WallEnd, distanceM: number): Point {
  return movePoint(addPoints(point, move.translation), computeDirection(wall), distanceM);
}

/** Slides wallEnd so that it keeps its distance from line, which moves by translation. */
function followLine(wallEnd: WallEnd, line: Segment, translation: Point): Point {
  const relativeTranslation = subtractPoints(translation, wallEnd.move.translation);
  return slideEnd(wallEnd, computeSlideDistance(wallEnd.wall, line, relativeTranslation));
}

/** Where several walls meet, prefers the one that wallEnd still touches afterward. */
function followJoinedWall(wallEnd: WallEnd, crossingMoves: readonly SideMove[]): Point | null {
  const { point } = wallEnd;
  const options = crossingMoves.flatMap(({ side, movedSide, translation }) =>
    side.walls
      .filter((wall) => computeDistanceToSegment(point, wall) < JOINT_TOLERANCE_M)
      .map((wall) => {
        const movedPoint = followLine(wallEnd, wall, translation);
        const gapM =
          computeDistanceToSegment(movedPoint, movedSide) - computeDistanceToSegment(point, side);
        return { movedPoint, gapM };
      }),
  );
  return (options.find(({ gapM }) => gapM < JOINT_TOLERANCE_M) ?? options[0])?.movedPoint ?? null;
}

function followOutlineCorner(wallEnd: WallEnd): Point | null {
  const { side, movedSide, translation } = wallEnd.move;
  const sideEnd = findNearest(
    ["start", "end"] as const,
    (candidate) => computeDistance(wallEnd.point, side[candidate]),
    CORNER_TOLERANCE_M,
  );
  if (side.edgeIndex === null || !sideEnd) return null;
  const slide = subtractPoints(movedSide[sideEnd], addPoints(side[sideEnd], translation));
  return slideEnd(wallEnd, computeDotProduct(slide, computeDirection(wallEnd.wall)));
}

function followReachingSide(wallEnd: WallEnd, crossingMoves: readonly SideMove[]): Point | null {
  const move = crossingMoves.find((candidate) => isReachedByMove(wallEnd.point, candidate));
  return move ? followLine(wallEnd, move.side, move.translation) : null;
}

function moveWallEnd(wallEnd: WallEnd, moves: readonly SideMove[]): Point {
  const crossingMoves = moves.filter(({ side }) => !areNearlyParallel(side, wallEnd.wall));
  return (
    followJoinedWall(wallEnd, crossingMoves) ??
    followOutlineCorner(wallEnd) ??
    followReachingSide(wallEnd, crossingMoves) ??
    slideEnd(wallEnd, 0)
  );
}

/** Returns the walls of move's side, each with its direction and its joints to other walls. */
export function moveWalls(move: SideMove, moves: readonly SideMove[]): RoomWall[] {
  return move.side.walls.map((wall) => ({
    ...wall,
    start: moveWallEnd({ point: wall.start, wall, move }, moves),
    end: moveWallEnd({ point: wall.end, wall, move }, moves),
  }));
}

function isBesideSide(point: Point, side: Segment): boolean {
  const { offset } = projectPoint(side, point);
  return offset >= -CONTACT_TOLERANCE_M && offset <= computeLength(side) + CONTACT_TOLERANCE_M;
}

/** Moves an item that stands against a moving side, or in its way, with that side. */
export function moveFurniture(item: Furniture, moves: readonly SideMove[]): Furniture {
  const corners = computeFurnitureFootprint(item);
  const move = moves.find(
    (candidate) =>
      isBesideSide(item.center, candidate.side) &&
      corners.some((corner) => isReachedByMove(corner, candidate)),
  );
  return move ? { ...item, center: addPoints(item.center, move.translation) } : item;
}
