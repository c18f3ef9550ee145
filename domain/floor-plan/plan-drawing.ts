import { addDimensions } from "@/domain/floor-plan/dimensions";
import { buildFurnitureSymbol } from "@/domain/floor-plan/furniture-symbols";
import { buildRoomLabels } from "@/domain/floor-plan/room-labels";
import type {
  FloorGeometry,
  FloorRoom,
  PlanAnnotationOptions,
  PlanDrawing,
} from "@/domain/floor-plan/types";
import { addWall } from "@/domain/floor-plan/wall-symbols";
import type { Furniture } from "@/domain/geometry/types";

/** A plan is a horizontal section at this height, so it omits wall cabinets. */
const SECTION_HEIGHT_M = 1.2;

/** Draws chairs under tables, and a small item such as a sink on top of a large one. */
function compareByDrawOrder(a: Furniture, b: Furniture): number {
  return (
    Number(b.category === "chair") - Number(a.category === "chair") ||
    b.widthM * b.depthM - a.widthM * a.depthM
  );
}

function addRoom(drawing: PlanDrawing, room: FloorRoom): void {
  const { id: roomId, roomType } = room;
  drawing.polygons.push({ layer: "room", points: room.outline, roomId, roomType });
  for (const points of room.floorStrips) {
    drawing.polygons.push({ layer: "threshold", points, roomId, roomType });
  }
  for (const edge of room.openEdges) drawing.lines.push({ layer: "openEdge", ...edge });

  const furniture = room.furniture.filter((item) => item.elevationM < SECTION_HEIGHT_M);
  for (const item of furniture.sort(compareByDrawOrder)) {
    for (const points of buildFurnitureSymbol(item)) {
      drawing.polygons.push({ layer: "furniture", points });
    }
  }
}

/** Draws floor in its own coordinates. Without annotations, it has no labels or dimensions. */
export function buildPlanDrawing(
  floor: FloorGeometry,
  annotations?: PlanAnnotationOptions,
): PlanDrawing {
  const texts = annotations ? buildRoomLabels(floor, annotations) : [];
  const drawing: PlanDrawing = { polygons: [], lines: [], arcs: [], texts, bounds: floor.bounds };
  const roomsById = Object.fromEntries(floor.rooms.map((room) => [room.id, room]));
  for (const room of floor.rooms) addRoom(drawing, room);
  for (const wall of floor.walls) addWall(drawing, wall, roomsById[wall.roomIds[0]]);
  if (annotations && annotations.hasDimensions !== false)
    addDimensions(drawing, floor, annotations);
  return drawing;
}
