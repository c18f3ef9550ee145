import type { FloorGeometry, FloorRoom } from "@/domain/floor-plan/types";
import { orientCounterClockwise } from "@/domain/geometry/polygons";
import type { Point } from "@/domain/geometry/types";
import { buildFurnitureMeshes } from "@/domain/mesh/furniture-meshes";
import type { Mesh, Prism } from "@/domain/mesh/types";
import { buildWallMeshes, MODEL_BOTTOM_M } from "@/domain/mesh/wall-meshes";

function createSlab(footprint: Point[]): Prism {
  return { footprint: orientCounterClockwise(footprint), bottomM: MODEL_BOTTOM_M, topM: 0 };
}

function buildSlabMeshes({ name, roomType, outline, floorStrips }: FloorRoom): Mesh[] {
  const meshes: Mesh[] = [
    { kind: "floor", material: "floor", roomName: name, roomType, prisms: [createSlab(outline)] },
  ];
  if (floorStrips.length > 0) {
    meshes.push({
      kind: "infill",
      material: "floor",
      roomType,
      prisms: floorStrips.map(createSlab),
    });
  }
  return meshes;
}

/** Builds the 3D model that the viewer and the USDZ writer share. */
export function buildFloorMeshes(floor: FloorGeometry): Mesh[] {
  return [
    ...floor.rooms.flatMap(buildSlabMeshes),
    ...floor.walls.flatMap(buildWallMeshes),
    ...floor.rooms.flatMap((room) => room.furniture.flatMap(buildFurnitureMeshes)),
  ];
}
