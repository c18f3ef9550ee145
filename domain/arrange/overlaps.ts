import { computeBounds } from "@/domain/geometry/bounds";
import { intersectPolygons, offsetPolygons } from "@/domain/geometry/clipping";
import { findNeighbors } from "@/domain/geometry/neighbors";
import { transformPoints } from "@/domain/geometry/placements";
import type { Point } from "@/domain/geometry/types";
import type { RoomRecord } from "@/domain/rooms";

export interface RoomOverlap {
  roomNames: [string, string];
  /** The floor that both rooms cover. */
  polygons: Point[][];
}

/** A narrower overlap is within the accuracy of a scan. */
const MIN_OVERLAP_WIDTH_M = 0.05;

export function findOverlaps(
  rooms: readonly Pick<RoomRecord, "name" | "outline" | "placement">[],
): RoomOverlap[] {
  const placedRooms = rooms.map(({ name, outline, placement }, index) => ({
    index,
    name,
    outline: transformPoints(outline, placement),
  }));
  const neighbors = findNeighbors(placedRooms, ({ outline }) => computeBounds(outline));
  return placedRooms
    .flatMap((room) =>
      neighbors[room.index]
        .filter((neighbor) => neighbor.index > room.index)
        .map((neighbor): RoomOverlap => ({
          roomNames: [room.name, neighbor.name],
          polygons: intersectPolygons(room.outline, neighbor.outline),
        })),
    )
    .filter(({ polygons }) => offsetPolygons(polygons, -MIN_OVERLAP_WIDTH_M / 2).length > 0);
}
