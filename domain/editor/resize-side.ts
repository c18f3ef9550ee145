import { EditError } from "@/domain/editor/edit-error";
import { isCollapsed, replaceWalls } from "@/domain/editor/fit-openings";
import { type SideMove, moveFurniture, moveWalls } from "@/domain/editor/follow-sides";
import {
  type SideResize,
  collectMovingSides,
  computeSlideDistance,
} from "@/domain/editor/moving-sides";
import { validateOutline, validateWallLength } from "@/domain/editor/outline";
import { type RoomSide, type SegmentEnd, listSides } from "@/domain/editor/sides";
import { addPoints, movePoint } from "@/domain/geometry/points";
import { listEdges } from "@/domain/geometry/polygons";
import { translateSegment } from "@/domain/geometry/segment-transforms";
import { computeDirection, computeLength } from "@/domain/geometry/segments";
import type { Point, RoomGeometry, RoomWall } from "@/domain/geometry/types";

const ZERO_VECTOR: Point = { x: 0, y: 0 };

/** Returns the new start of each edge. A corner of one moving edge slides along its other edge. */
function moveCorners(
  edges: readonly RoomSide[],
  movingSides: ReadonlySet<RoomSide>,
  { side, displacement }: SideResize,
): Point[] {
  return edges.map((edge, index) => {
    const previousEdge = edges[(index + edges.length - 1) % edges.length];
    const movingEdge = [previousEdge, edge].find((candidate) => movingSides.has(candidate));
    const fixedEdge = [previousEdge, edge].find((candidate) => !movingSides.has(candidate));
    if (!movingEdge) return edge.start;
    if (!fixedEdge || fixedEdge.id === side.id) return addPoints(edge.start, displacement);
    const slideM = computeSlideDistance(fixedEdge, movingEdge, displacement);
    return movePoint(edge.start, computeDirection(fixedEdge), slideM);
  });
}

function resizeInnerWall({ side, movingEnd, displacement }: SideResize): RoomWall {
  return { ...side.walls[0], [movingEnd]: addPoints(side[movingEnd], displacement) };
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
  const displacement = movePoint(ZERO_VECTOR, computeDirection(side), distanceM);
  const resize = { side, movingEnd, displacement };
  const sides = listSides(geometry);
  const movingSides = collectMovingSides(sides, resize);

  const outline = moveCorners(sides.slice(0, geometry.outline.length), movingSides, resize);
  const movedEdges = listEdges(outline);
  if (movedEdges.some((edge, index) => isCollapsed(sides[index], edge))) {
    throw new EditError("outlineCrossing", `lengthM=${lengthM} reverses an edge of the outline`);
  }
  validateOutline(outline);

  const moves = sides.map((other, index): SideMove => {
    const translation = movingSides.has(other) ? displacement : ZERO_VECTOR;
    const movedSide = movedEdges[index] ?? translateSegment(other, translation);
    return { side: other, movedSide, translation };
  });
  const walls = moves.flatMap((move) =>
    side.edgeIndex === null && move.side.id === side.id
      ? resizeInnerWall(resize)
      : moveWalls(move, moves),
  );
  const furniture = geometry.furniture.map((item) => moveFurniture(item, moves));
  return { ...replaceWalls(geometry, walls), outline, furniture };
}
