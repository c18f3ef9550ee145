import { EditError } from "@/domain/editor/edit-error";
import { replaceWalls } from "@/domain/editor/fit-openings";
import {
  listShifts,
  moveFurnitureWithShift,
  moveInnerWallWithShift,
  moveWallsWithEdge,
} from "@/domain/editor/follow-sides";
import { propagateEdgeMove } from "@/domain/editor/move-edge";
import { validateOutline, validateWallLength } from "@/domain/editor/outline";
import { translateSegment } from "@/domain/editor/segment-transforms";
import {
  CONTACT_TOLERANCE_M,
  type RoomSide,
  type SegmentEnd,
  areNearlyParallel,
  listSides,
} from "@/domain/editor/sides";
import { findNearest } from "@/domain/geometry/nearest";
import { addPoints } from "@/domain/geometry/points";
import { computeSignedArea, listEdges } from "@/domain/geometry/polygons";
import {
  computeDirection,
  computeDistanceToSegment,
  computeLength,
} from "@/domain/geometry/segments";
import type { Point, RoomGeometry, Segment } from "@/domain/geometry/types";

/** The direct effect of a resize. Walls, openings and furniture follow from it. */
interface SideMoves {
  outline: Point[];
  /** New positions of sides that do not follow the outline, by id. */
  innerSides: Map<string, Segment>;
}

function replaceCorners(outline: readonly Point[], corners: Map<number, Point>): Point[] {
  return outline.map((corner, index) => corners.get(index) ?? corner);
}

function moveOutlineEdgeEnd(
  outline: Point[],
  edgeIndex: number,
  movingEnd: SegmentEnd,
  displacement: Point,
): SideMoves {
  const indexStep = movingEnd === "end" ? 1 : outline.length - 1;
  const adjoiningIndex = (edgeIndex + indexStep) % outline.length;
  const cornerIndex = movingEnd === "end" ? adjoiningIndex : edgeIndex;
  const corners = propagateEdgeMove(outline, adjoiningIndex, displacement, movingEnd);
  corners.set(cornerIndex, addPoints(outline[cornerIndex], displacement));
  return { outline: replaceCorners(outline, corners), innerSides: new Map() };
}

function moveInnerSideEnd(
  geometry: RoomGeometry,
  side: RoomSide,
  movingEnd: SegmentEnd,
  displacement: Point,
): SideMoves {
  const { outline } = geometry;
  const resizedSide = { ...side, [movingEnd]: addPoints(side[movingEnd], displacement) };
  const innerSides = new Map<string, Segment>([[side.id, resizedSide]]);
  const adjoiningSide = findNearest(
    listSides(geometry).filter((other) => !areNearlyParallel(other, side)),
    (other) => computeDistanceToSegment(side[movingEnd], other),
    CONTACT_TOLERANCE_M,
  );
  if (!adjoiningSide) return { outline, innerSides };
  if (adjoiningSide.edgeIndex === null) {
    innerSides.set(adjoiningSide.id, translateSegment(adjoiningSide, displacement));
    return { outline, innerSides };
  }
  const corners = new Map([
    ...propagateEdgeMove(outline, adjoiningSide.edgeIndex, displacement, "start"),
    ...propagateEdgeMove(outline, adjoiningSide.edgeIndex, displacement, "end"),
  ]);
  return { outline: replaceCorners(outline, corners), innerSides };
}

function applySideMoves(geometry: RoomGeometry, { outline, innerSides }: SideMoves): RoomGeometry {
  const sides = listSides(geometry);
  const edges = listEdges(outline);
  const movedSides = sides.map((side, index) => edges[index] ?? innerSides.get(side.id) ?? side);
  const shifts = listShifts(sides, movedSides);
  const walls = sides.flatMap((side, index) => {
    const { start, end } = movedSides[index];
    if (side.edgeIndex !== null) return moveWallsWithEdge(side, { start, end }, shifts);
    if (innerSides.has(side.id)) return { ...side.walls[0], start, end };
    return shifts.reduce(moveInnerWallWithShift, side.walls[0]);
  });
  const furniture = geometry.furniture.map((item) => shifts.reduce(moveFurnitureWithShift, item));
  return { ...replaceWalls(geometry, walls), outline, furniture };
}

/**
 * Gives side the length lengthM. The side that adjoins movingEnd moves parallel to itself, so every
 * angle stays the same.
 */
export function resizeSide(
  geometry: RoomGeometry,
  side: RoomSide,
  lengthM: number,
  movingEnd: SegmentEnd,
): RoomGeometry {
  validateWallLength(lengthM);
  const distanceM = (lengthM - computeLength(side)) * (movingEnd === "end" ? 1 : -1);
  const direction = computeDirection(side);
  const displacement = { x: direction.x * distanceM, y: direction.y * distanceM };
  const moves =
    side.edgeIndex === null
      ? moveInnerSideEnd(geometry, side, movingEnd, displacement)
      : moveOutlineEdgeEnd(geometry.outline, side.edgeIndex, movingEnd, displacement);
  if (computeSignedArea(moves.outline) < 0) {
    throw new EditError("outlineCrossing", `lengthM=${lengthM} reverses the outline`);
  }
  validateOutline(moves.outline);
  return applySideMoves(geometry, moves);
}
