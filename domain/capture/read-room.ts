import type { CapturedRoom } from "@/domain/capture/capture-schema";
import {
  getElementBottom,
  getElementCenter,
  getElementSegment,
} from "@/domain/capture/element-coordinates";
import { readOpenings } from "@/domain/capture/read-openings";
import { readOutline } from "@/domain/capture/read-outline";
import { readWalls } from "@/domain/capture/read-walls";
import { computeAngle, computeLength, sumLengths } from "@/domain/geometry/segments";
import type { Furniture, RoomGeometry, RoomWall } from "@/domain/geometry/types";
import type { RoomType } from "@/domain/rooms";

/** For a capture that has a floor but no walls. */
const FALLBACK_HEIGHT_M = 2.5;

const ROOM_TYPES_BY_LABEL = new Map<unknown, RoomType>([
  ["livingRoom", "living"],
  ["diningRoom", "dining"],
  ["kitchen", "kitchen"],
  ["bedroom", "bedroom"],
  ["bathroom", "bathroom"],
]);

/** Returns the type of the first section that RoomPlan identified. */
export function readRoomType(room: CapturedRoom): RoomType {
  return room.sections.flatMap(({ label }) => ROOM_TYPES_BY_LABEL.get(label) ?? [])[0] ?? "other";
}

/** Returns the median wall height, weighted by wall length. */
function computeRoomHeight(walls: RoomWall[]): number {
  let remainingLength = sumLengths(walls) / 2;
  for (const wall of [...walls].sort((a, b) => b.heightM - a.heightM)) {
    remainingLength -= computeLength(wall);
    if (remainingLength <= 0) return wall.heightM;
  }
  return FALLBACK_HEIGHT_M;
}

function readFloorElevation({ floors, walls }: CapturedRoom): number {
  if (floors.length > 0) return floors[0].transform[13];
  return walls.length > 0 ? Math.min(...walls.map(getElementBottom)) : 0;
}

function readFurniture(room: CapturedRoom, floorElevation: number): Furniture[] {
  return room.objects
    .filter((object) => Math.min(...object.dimensions) > 0)
    .map((object, index) => ({
      id: `object-${index}`,
      category: Object.keys(object.category)[0] ?? "storage",
      center: getElementCenter(object),
      rotation: computeAngle(getElementSegment(object)),
      widthM: object.dimensions[0],
      heightM: object.dimensions[1],
      depthM: object.dimensions[2],
      elevationM: Math.max(0, getElementBottom(object) - floorElevation),
    }));
}

export function readRoomGeometry(room: CapturedRoom): RoomGeometry {
  const outline = readOutline(room);
  const walls = readWalls(room.walls, outline);
  const floorElevation = readFloorElevation(room);
  return {
    outline,
    walls,
    openings: readOpenings(room, walls, floorElevation),
    furniture: readFurniture(room, floorElevation),
    heightM: computeRoomHeight(walls),
  };
}
