import { getWall } from "@/domain/editor/openings";
import { computeLength } from "@/domain/geometry/segments";
import type { Opening, Point, RoomGeometry, RoomWall } from "@/domain/geometry/types";

function mirrorPoint({ x, y }: Point): Point {
  return { x: -x, y };
}

function mirrorOpening(opening: Opening, wall: RoomWall): Opening {
  const { offsetM, widthM, swing } = opening;
  return {
    ...opening,
    offsetM: computeLength(wall) - offsetM - widthM,
    swing: swing && { ...swing, hinge: swing.hinge === "start" ? "end" : "start" },
  };
}

/** Swaps left and right, which no rotation can do. The outline stays counter-clockwise. */
export function mirrorRoom(geometry: RoomGeometry): RoomGeometry {
  const { outline, walls, openings, furniture } = geometry;
  return {
    ...geometry,
    outline: outline.map(mirrorPoint).reverse(),
    walls: walls.map((wall) => ({
      ...wall,
      start: mirrorPoint(wall.end),
      end: mirrorPoint(wall.start),
    })),
    openings: openings.map((opening) => mirrorOpening(opening, getWall(walls, opening.wallId))),
    furniture: furniture.map((item) => ({
      ...item,
      center: mirrorPoint(item.center),
      rotation: -item.rotation,
    })),
  };
}
