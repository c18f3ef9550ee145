import type { MergedWall } from "@/domain/floor-plan/merge-walls";
import type { FloorWall } from "@/domain/floor-plan/types";
import {
  getAxisBounds,
  getAxisDepth,
  getAxisOffset,
  getAxisPoint,
} from "@/domain/floor-plan/wall-axis";
import { findNeighbors } from "@/domain/geometry/neighbors";
import { computeCrossProduct, computeDistance, computeMidpoint } from "@/domain/geometry/points";

/** A join moves a corner of a wall by at most this distance. */
const MAX_EXTENSION_M = 0.65;
/** A join closes a gap of at most this width between two bodies. */
const MAX_GAP_M = 0.25;
/** Covers the shift of a wall between two rooms that touch. */
const CORNER_TOLERANCE_M = 0.045;
const MIN_CROSSING_SINE = 0.25;
/** Below this, the crossing of two lines is rounding noise. */
const MAX_PARALLEL_SINE = 1e-5;
const MIN_FACE_LENGTH_M = 0.002;

type Side = "start" | "end";
const SIDES: Side[] = ["start", "end"];

/** The offsets along a wall at which its left and right face end. */
interface WallCut {
  left: number;
  right: number;
}

/** A wall and its two cuts. A cut is null until that end is joined. */
interface JoinedWall extends Record<Side, WallCut | null> {
  wall: MergedWall;
}

interface WallEnd {
  joined: JoinedWall;
  side: Side;
}

function getEndOffset(wall: MergedWall, side: Side): number {
  return side === "start" ? 0 : wall.axis.length;
}

function getCut(joined: JoinedWall, side: Side): WallCut {
  const offset = getEndOffset(joined.wall, side);
  return joined[side] ?? { left: offset, right: offset };
}

function computeSine(wall: MergedWall, other: MergedWall): number {
  return computeCrossProduct(wall.axis.direction, other.axis.direction);
}

/** Returns the offset along wall at which its line at depth meets other's line at otherDepth. */
function findCrossing(
  wall: MergedWall,
  depth: number,
  other: MergedWall,
  otherDepth: number,
): number {
  const startDepth = getAxisDepth(other.axis, getAxisPoint(wall.axis, 0, depth));
  return (otherDepth - startDepth) / computeSine(wall, other);
}

function findCenterCrossing(wall: MergedWall, other: MergedWall): number {
  return findCrossing(wall, wall.thicknessM / 2, other, other.thicknessM / 2);
}

/** True if an end of wall lies inside other's body, or shortly before it. */
function reachesWall(wall: MergedWall, side: Side, other: MergedWall): boolean {
  if (Math.abs(computeSine(wall, other)) < MIN_CROSSING_SINE) return false;
  const offset = findCenterCrossing(wall, other);
  const distance = side === "start" ? -offset : offset - wall.axis.length;
  const halfThickness = other.thicknessM / 2;
  return distance >= -halfThickness - CORNER_TOLERANCE_M && distance <= halfThickness + MAX_GAP_M;
}

/**
 * Ends the left and right face on other's lines at leftDepth and rightDepth, or square at offset if
 * those lines cross too far from it.
 */
function cutEnd(
  { joined, side }: WallEnd,
  other: MergedWall,
  leftDepth: number,
  rightDepth: number,
  offset = getEndOffset(joined.wall, side),
): void {
  const { wall } = joined;
  const left = findCrossing(wall, 0, other, leftDepth);
  const right = findCrossing(wall, wall.thicknessM, other, rightDepth);
  const isInRange = Math.max(Math.abs(left - offset), Math.abs(right - offset)) <= MAX_EXTENSION_M;
  const isParallel = Math.abs(computeSine(wall, other)) < MAX_PARALLEL_SINE;
  joined[side] = isInRange && !isParallel ? { left, right } : { left: offset, right: offset };
}

function miterEnd(end: WallEnd, partner: WallEnd): void {
  const other = partner.joined.wall;
  const { axis } = end.joined.wall;
  const offset = getAxisOffset(axis, computeMidpoint(axis[end.side], other.axis[partner.side]));
  if (end.side === partner.side) cutEnd(end, other, other.thicknessM, 0, offset);
  else cutEnd(end, other, 0, other.thicknessM, offset);
}

function buttEnd(end: WallEnd, other: MergedWall): void {
  const isOnLeft = computeSine(end.joined.wall, other) > 0 === (end.side === "end");
  const depth = isOnLeft ? 0 : other.thicknessM;
  cutEnd(end, other, depth, depth);
}

/** Returns the unjoined end whose left or right face continues the left face of end. */
function findAdjacentEnd({ joined, side }: WallEnd, neighbors: JoinedWall[]): WallEnd | null {
  const point = joined.wall.axis[side];
  for (const other of neighbors) {
    const { wall } = other;
    for (const otherSide of SIDES) {
      if (other[otherSide]) continue;
      const depth = otherSide === side ? wall.thicknessM : 0;
      const corner = getAxisPoint(wall.axis, getEndOffset(wall, otherSide), depth);
      if (computeDistance(point, corner) < CORNER_TOLERANCE_M)
        return { joined: other, side: otherSide };
    }
  }
  return null;
}

/** Returns an unjoined end of crossingWalls that reaches wall. */
function findCornerEnd(wall: MergedWall, crossingWalls: JoinedWall[]): WallEnd | null {
  for (const joined of crossingWalls) {
    for (const side of SIDES) {
      if (!joined[side] && reachesWall(joined.wall, side, wall)) return { joined, side };
    }
  }
  return null;
}

/** True if other's body, as joined so far, lies across wall's center line. */
function isAcrossCenterLine(other: JoinedWall, wall: MergedWall): boolean {
  const offset = findCenterCrossing(other.wall, wall);
  const start = getCut(other, "start");
  const end = getCut(other, "end");
  return offset > Math.min(start.left, start.right) && offset < Math.max(end.left, end.right);
}

/** Butts end against a wall that passes it, or else miters it with a wall that ends there too. */
function joinEnd(end: WallEnd, neighbors: JoinedWall[], adjacentEnd: WallEnd | null): void {
  const { wall } = end.joined;
  const isStraight =
    adjacentEnd !== null &&
    Math.abs(computeSine(wall, adjacentEnd.joined.wall)) < MIN_CROSSING_SINE;
  const crossingWalls = isStraight
    ? []
    : neighbors.filter((other) => reachesWall(wall, end.side, other.wall));
  const partner = adjacentEnd ?? findCornerEnd(wall, crossingWalls);
  const passingWall = crossingWalls.find(
    (other) => other !== partner?.joined && isAcrossCenterLine(other, wall),
  );

  if (passingWall) {
    buttEnd(end, passingWall.wall);
  } else if (partner) {
    miterEnd(end, partner);
    miterEnd(partner, end);
  }
}

function joinAdjacentEnds(
  joined: JoinedWall,
  candidates: JoinedWall[],
  neighbors: JoinedWall[],
): void {
  for (const side of SIDES) {
    const adjacentEnd = !joined[side] && findAdjacentEnd({ joined, side }, candidates);
    if (adjacentEnd) joinEnd({ joined, side }, neighbors, adjacentEnd);
  }
}

function createFloorWall(joined: JoinedWall): FloorWall {
  const { id, axis, thicknessM, isThicknessAssumed, heightM, roomIds, openings } = joined.wall;
  const start = getCut(joined, "start");
  const end = getCut(joined, "end");
  // On a very short wall the two cuts can cross.
  const footprint: FloorWall["footprint"] = [
    getAxisPoint(axis, start.left, 0),
    getAxisPoint(axis, start.right, thicknessM),
    getAxisPoint(axis, Math.max(end.right, start.right + MIN_FACE_LENGTH_M), thicknessM),
    getAxisPoint(axis, Math.max(end.left, start.left + MIN_FACE_LENGTH_M), 0),
  ];
  return {
    id,
    start: axis.start,
    end: axis.end,
    thicknessM,
    isThicknessAssumed,
    heightM,
    footprint,
    roomIds,
    openings,
  };
}

/** Gives each wall a footprint that meets its neighbors without a gap. */
export function joinWalls(walls: readonly MergedWall[]): FloorWall[] {
  const joinedWalls = walls.map((wall): JoinedWall => ({ wall, start: null, end: null }));
  const neighbors = findNeighbors(joinedWalls, ({ wall }) =>
    getAxisBounds(wall.axis, wall.thicknessM + MAX_GAP_M / 2),
  );
  // A room's own corners come first, so that a nearby wall of another room cannot take their ends.
  joinedWalls.forEach((joined, index) => {
    const [roomId] = joined.wall.roomIds;
    const roomWalls = neighbors[index].filter(({ wall }) => wall.roomIds[0] === roomId);
    joinAdjacentEnds(joined, roomWalls, neighbors[index]);
  });
  joinedWalls.forEach((joined, index) =>
    joinAdjacentEnds(joined, neighbors[index], neighbors[index]),
  );
  joinedWalls.forEach((joined, index) => {
    for (const side of SIDES) {
      if (!joined[side]) joinEnd({ joined, side }, neighbors[index], null);
    }
  });
  return joinedWalls.map(createFloorWall);
}
