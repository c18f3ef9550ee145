import type { FloorGeometry, FloorRoom } from "@/domain/floor-plan/types";
import { buildFurnitureMeshes } from "@/domain/mesh/furniture-meshes";
import type { FloorMesh, Mesh } from "@/domain/mesh/types";
import { buildWallMeshes, MODEL_BOTTOM_M } from "@/domain/mesh/wall-meshes";

function buildSlabMesh(room: FloorRoom): FloorMesh {
  return {
    kind: "floor",
    material: "floor",
    roomName: room.name,
    roomType: room.roomType,
    prisms: [{ footprint: room.outline, bottomM: MODEL_BOTTOM_M, topM: 0 }],
  };
}

/** Builds the 3D model that the viewer and the USDZ writer share. */
export function buildFloorMeshes(floor: FloorGeometry): Mesh[] {
  return [
    ...floor.rooms.map(buildSlabMesh),
    ...floor.walls.flatMap(buildWallMeshes),
    ...floor.rooms.flatMap((room) => room.furniture.flatMap(buildFurnitureMeshes)),
  ];
}
