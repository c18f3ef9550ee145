import { EditError } from "@/domain/editor/edit-error";
import { LENGTH_EPSILON_M } from "@/domain/editor/limits";
import { countOverlaps, getWall } from "@/domain/editor/openings";
import { clamp } from "@/domain/geometry/intervals";
import { computeLength, projectPoint } from "@/domain/geometry/segments";
import type { Opening, RoomGeometry, RoomWall, Segment } from "@/domain/geometry/types";

/** True if movedSegment has no length left in the direction of segment. */
export function isCollapsed(segment: Segment, movedSegment: Segment): boolean {
  const startOffset = projectPoint(segment, movedSegment.start).offset;
  return projectPoint(segment, movedSegment.end).offset - startOffset < LENGTH_EPSILON_M;
}

/** Keeps opening where it is if it fits into wall, else moves it and at last shrinks it. */
function fitOpening(opening: Opening, previousWall: RoomWall, wall: RoomWall): Opening {
  const lengthM = computeLength(wall);
  const widthM = Math.min(opening.widthM, lengthM);
  const heightM = Math.min(opening.heightM, wall.heightM);
  const offsetM = opening.offsetM + projectPoint(wall, previousWall.start).offset;
  return {
    ...opening,
    widthM,
    heightM,
    offsetM: clamp(offsetM, 0, lengthM - widthM),
    sillM: Math.min(opening.sillM, wall.heightM - heightM),
  };
}

/**
 * Replaces each wall with the entry of changedWalls that has its id, drops the walls that
 * collapsed, and keeps every opening inside its wall.
 */
export function replaceWalls(geometry: RoomGeometry, changedWalls: RoomWall[]): RoomGeometry {
  const walls = geometry.walls
    .map(({ id }) => getWall(changedWalls, id))
    .filter((wall, index) => !isCollapsed(geometry.walls[index], wall));
  const openings = geometry.openings.map((opening) => {
    const wall = walls.find(({ id }) => id === opening.wallId);
    if (!wall) {
      throw new EditError("openingsDoNotFit", `The wall of opening id=${opening.id} collapsed`);
    }
    return fitOpening(opening, getWall(geometry.walls, wall.id), wall);
  });
  if (countOverlaps(openings) > countOverlaps(geometry.openings)) {
    throw new EditError("openingsDoNotFit", "changedWalls forces two openings to overlap");
  }
  return { ...geometry, walls, openings };
}
