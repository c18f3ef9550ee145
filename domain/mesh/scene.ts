import type { FloorGeometry } from "@/domain/floor-plan/types";
import { getBoundsCenter } from "@/domain/geometry/bounds";
import { computeDistance, getLeftNormal } from "@/domain/geometry/points";
import { listEdges } from "@/domain/geometry/polygons";
import { computeDirection } from "@/domain/geometry/segments";
import type { Point } from "@/domain/geometry/types";
import { type BspTree, buildBspTree } from "@/domain/mesh/bsp-tree";
import { listConvexParts } from "@/domain/mesh/convex-parts";
import { buildCornerFillers } from "@/domain/mesh/corner-fillers";
import { buildWallCutaway, findMountingWallIndex, type WallCutaway } from "@/domain/mesh/cutaway";
import { buildFloorMeshes } from "@/domain/mesh/floor-meshes";
import type { Solid, Surface } from "@/domain/mesh/solid";
import type { Mesh, Prism } from "@/domain/mesh/types";

/** A convex polygon at height 0. It cannot hide anything, so it needs no depth order. */
export interface GroundPolygon {
  footprint: Point[];
  surface: Surface;
}

/** The part of rendering that does not depend on the camera. */
export interface Scene {
  ground: GroundPolygon[];
  tree: BspTree;
  /** Indexed by `Solid.wallIndex`. */
  cutaways: WallCutaway[];
  /** A vertical cylinder around the model. */
  center: Point;
  radiusM: number;
  heightM: number;
}

function getSurface(mesh: Mesh): Surface {
  return mesh.material === "floor" ? mesh.roomType : mesh.material;
}

function getWallIndex(mesh: Mesh, floor: FloorGeometry): number | null {
  if (mesh.material === "floor") return null;
  return mesh.kind === "furniture" ? findMountingWallIndex(mesh.item, floor.walls) : mesh.wallIndex;
}

function createSolid(prism: Prism, surface: Surface, wallIndex: number | null): Solid {
  return {
    footprint: prism.footprint,
    bottomM: Math.max(prism.bottomM, 0),
    topM: prism.topM,
    sideNormals: listEdges(prism.footprint).map(({ start, end }) =>
      getLeftNormal(computeDirection({ start: end, end: start })),
    ),
    isTopInterior: false,
    surface,
    wallIndex,
  };
}

function listGroundPolygons({ footprint, surface }: Solid): GroundPolygon[] {
  return listConvexParts(footprint).map((indices) => ({
    footprint: indices.map((index) => footprint[index]),
    surface: surface === "wall" ? "threshold" : surface,
  }));
}

export function listSolids(floor: FloorGeometry): Solid[] {
  return [...buildFloorMeshes(floor), ...buildCornerFillers(floor.walls)].flatMap((mesh) => {
    const wallIndex = getWallIndex(mesh, floor);
    return mesh.prisms.map((prism) => createSolid(prism, getSurface(mesh), wallIndex));
  });
}

export function buildScene(floor: FloorGeometry): Scene {
  const solids = listSolids(floor);
  const center = getBoundsCenter(floor.bounds);
  return {
    ground: solids.filter((solid) => solid.topM <= 0).flatMap(listGroundPolygons),
    tree: buildBspTree(solids.filter((solid) => solid.topM > 0)),
    cutaways: floor.walls.map((wall) => buildWallCutaway(wall, floor.rooms)),
    center,
    radiusM: solids
      .flatMap((solid) => solid.footprint)
      .reduce((radiusM, corner) => Math.max(radiusM, computeDistance(center, corner)), 0),
    heightM: solids.reduce((heightM, solid) => Math.max(heightM, solid.topM), 0),
  };
}
