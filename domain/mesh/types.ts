import type { Furniture, Point } from "@/domain/geometry/types";
import type { RoomType } from "@/domain/rooms";

/** A closed solid: a counter-clockwise footprint in floor coordinates, extruded vertically. */
export interface Prism {
  footprint: Point[];
  /** Heights are measured from the finished floor. */
  bottomM: number;
  topM: number;
}

/** One per room: a slab below height 0 whose footprint is the room's outline. */
export interface FloorMesh {
  kind: "floor";
  material: "floor";
  prisms: Prism[];
  roomName: string;
  roomType: RoomType;
}

/** Floor between a room's outline and walls that stand off it. It is not part of the room's area. */
export interface InfillMesh {
  kind: "infill";
  material: "floor";
  prisms: Prism[];
  roomType: RoomType;
}

/** A wall's solid parts, or the frame or pane of one of its windows. */
export interface WallMesh {
  kind: "wall" | "window";
  material: "wall" | "glazing" | "frame";
  prisms: Prism[];
  /** Index into the walls of the FloorGeometry. */
  wallIndex: number;
}

/** The parts of one piece of furniture that share a material. */
export interface FurnitureMesh {
  kind: "furniture";
  material: "furniture" | "fabric" | "wood" | "metal" | "screen";
  prisms: Prism[];
  item: Furniture;
}

export type Mesh = FloorMesh | InfillMesh | WallMesh | FurnitureMesh;
export type MeshMaterial = Mesh["material"];
