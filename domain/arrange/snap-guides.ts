import type { SnapFeatures, SnapGuides } from "@/domain/arrange/snapping";
import { getOpeningSegment } from "@/domain/editor/openings";
import { PARTITION_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";
import { listEdges } from "@/domain/geometry/polygons";
import { getParallelSegment, reverseSegment } from "@/domain/geometry/segment-transforms";
import { computeLength, getPointAlong } from "@/domain/geometry/segments";
import type { RoomGeometry, Segment } from "@/domain/geometry/types";

/** How far beyond its corners a wall attracts a wall that would continue it. */
const FLUSH_REACH_M = 0.5;

export function listSnapFeatures(rooms: readonly RoomGeometry[]): SnapFeatures {
  return {
    edges: rooms.flatMap((room) => listEdges(room.outline)),
    doors: rooms.flatMap((room) =>
      room.openings
        .filter((opening) => opening.kind !== "window")
        .map((opening) => getOpeningSegment(room, opening)),
    ),
  };
}

/** Returns the face on the other side of a partition. It runs in the opposite direction. */
function getOppositeFace(face: Segment): Segment {
  return reverseSegment(getParallelSegment(face, -PARTITION_THICKNESS_M));
}

function extendEdge(edge: Segment): Segment {
  return {
    start: getPointAlong(edge, -FLUSH_REACH_M),
    end: getPointAlong(edge, computeLength(edge) + FLUSH_REACH_M),
  };
}

/** Returns the guides that put a room one partition away from neighbors. */
export function buildNeighborGuides(neighbors: readonly RoomGeometry[]): SnapGuides {
  const { edges, doors } = listSnapFeatures(neighbors);
  return {
    edges: edges.map(getOppositeFace),
    doors: doors.map(getOppositeFace),
    flushEdges: edges.map(extendEdge),
  };
}

/** Returns the guides that put a floor's walls directly above those of roomsBelow. */
export function buildStackingGuides(roomsBelow: readonly RoomGeometry[]): SnapGuides {
  return { edges: listSnapFeatures(roomsBelow).edges, doors: [], flushEdges: [] };
}
