import { joinWalls } from "@/domain/floor-plan/join-walls";
import { mergeWalls } from "@/domain/floor-plan/merge-walls";
import { bridgeOpenEdges } from "@/domain/floor-plan/open-edges";
import type { FloorGeometry, FloorRoom } from "@/domain/floor-plan/types";
import { createAxis, getAxisPoint, type WallAxis } from "@/domain/floor-plan/wall-axis";
import type { WallFace } from "@/domain/floor-plan/wall-faces";
import {
  EXTERIOR_WALL_THICKNESS_M,
  PARTITION_THICKNESS_M,
} from "@/domain/floor-plan/wall-thickness";
import { computeBounds } from "@/domain/geometry/bounds";
import { computeDominantAngle } from "@/domain/geometry/dominant-angle";
import {
  composePlacements,
  computeFurnitureFootprint,
  IDENTITY_PLACEMENT,
  transformRoomGeometry,
  transformSegment,
} from "@/domain/geometry/placements";
import { isPointInPolygon } from "@/domain/geometry/polygons";
import type { Placement, Point, RoomGeometry } from "@/domain/geometry/types";
import { findOpenEdges, WALL_COVERAGE_DISTANCE_M } from "@/domain/geometry/wall-coverage";
import type { RoomRecord } from "@/domain/rooms";

const MIN_FLOOR_GAP_M = 0.005;

function hasFloorAtDepth(axis: WallAxis, depth: number, outline: Point[]): boolean {
  return isPointInPolygon(getAxisPoint(axis, axis.length / 2, depth), outline);
}

function listFaces(roomId: string, { walls, openings, outline }: RoomGeometry): WallFace[] {
  return walls.map((wall) => {
    const axis = createAxis(wall.start, wall.end);
    const isPartition = hasFloorAtDepth(axis, WALL_COVERAGE_DISTANCE_M, outline);
    return {
      id: `${roomId}/${wall.id}`,
      roomId,
      axis,
      heightM: wall.heightM,
      assumedThicknessM: isPartition ? PARTITION_THICKNESS_M : EXTERIOR_WALL_THICKNESS_M,
      openings: openings
        .filter((opening) => opening.wallId === wall.id)
        .map((opening) => ({ ...opening, id: `${roomId}/${opening.id}` })),
    };
  });
}

function listFloorStrips(faces: WallFace[], outline: Point[]): Point[][] {
  const depth = -WALL_COVERAGE_DISTANCE_M;
  return faces
    .filter(
      ({ axis }) =>
        !hasFloorAtDepth(axis, -MIN_FLOOR_GAP_M, outline) && hasFloorAtDepth(axis, depth, outline),
    )
    .map(({ axis }) => [
      axis.start,
      axis.end,
      getAxisPoint(axis, axis.length, depth),
      getAxisPoint(axis, 0, depth),
    ]);
}

/** Places rooms on their floor and merges the walls, doors and windows that they share. */
export function buildFloorGeometry(
  records: readonly RoomRecord[],
  floorPlacement: Placement = IDENTITY_PLACEMENT,
): FloorGeometry {
  const faces: WallFace[] = [];
  const rooms = records.map((record, index): FloorRoom => {
    const placed = transformRoomGeometry(
      record,
      composePlacements(record.placement, floorPlacement),
    );
    const roomFaces = listFaces(record.id, placed);
    faces.push(...roomFaces);
    return {
      id: record.id,
      number: index + 1,
      name: record.name,
      roomType: record.roomType,
      areaM2: record.areaM2,
      isEstimate: record.isEstimate,
      heightM: record.heightM,
      outline: placed.outline,
      openEdges: findOpenEdges(placed.outline, placed.walls),
      floorStrips: listFloorStrips(roomFaces, placed.outline),
      furniture: placed.furniture.map((item) => ({ ...item, id: `${record.id}/${item.id}` })),
    };
  });

  bridgeOpenEdges(rooms);

  const walls = joinWalls(mergeWalls(faces));
  const corners: Point[] = [];
  for (const wall of walls) corners.push(...wall.footprint);
  for (const room of rooms) {
    corners.push(...room.outline);
    for (const item of room.furniture) corners.push(...computeFurnitureFootprint(item));
  }
  return { rooms, walls, bounds: computeBounds(corners) };
}

/** Returns the rotation that makes the dominant walls of rooms horizontal or vertical. */
export function computeUprightPlacement(
  rooms: readonly Pick<RoomRecord, "walls" | "placement">[],
): Placement {
  const walls = rooms.flatMap((room) =>
    room.walls.map((wall) => transformSegment(wall, room.placement)),
  );
  return { x: 0, y: 0, rotation: -computeDominantAngle(walls) };
}

export function buildUprightFloorGeometry(records: readonly RoomRecord[]): FloorGeometry {
  return buildFloorGeometry(records, computeUprightPlacement(records));
}
