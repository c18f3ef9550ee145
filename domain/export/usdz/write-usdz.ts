import type { ExportBuilding, WriterOptions } from "@/domain/export/export-model";
import { forEachStorey, SLAB_THICKNESS_M } from "@/domain/export/storeys";
import { formatStoreyPrim, formatUsdaLayer } from "@/domain/export/usdz/usda-layer";
import { createUsdzArchiveAsync } from "@/domain/export/usdz/usdz-archive";
import { computeBounds, getBoundsCenter } from "@/domain/geometry/bounds";
import type { Point } from "@/domain/geometry/types";
import { buildFloorMeshes } from "@/domain/mesh/floor-meshes";
import type { Mesh } from "@/domain/mesh/types";
import { MODEL_BOTTOM_M } from "@/domain/mesh/wall-meshes";

/** Extends floors and walls down through the slab, so that no gap shows between two storeys. */
function extendToStoreyBelow(mesh: Mesh): Mesh {
  if (mesh.kind === "furniture" || mesh.kind === "window") return mesh;
  const prisms = mesh.prisms.map((prism) =>
    prism.bottomM === MODEL_BOTTOM_M ? { ...prism, bottomM: -SLAB_THICKNESS_M } : prism,
  );
  return { ...mesh, prisms };
}

/** Returns a USDZ package at full scale, with the storeys stacked. */
export async function writeUsdz(
  building: ExportBuilding,
  { texts, onProgress }: WriterOptions,
): Promise<Uint8Array> {
  const storeyPrims: string[] = [];
  const roomCorners: Point[] = [];
  // The meshes and the checksum each take about half of the time.
  const onMeshProgress = (fraction: number): Promise<void> => onProgress(fraction / 2);
  await forEachStorey(building, onMeshProgress, (storey) => {
    const floorMeshes = buildFloorMeshes(storey.geometry);
    const meshes = storey.elevationM > 0 ? floorMeshes.map(extendToStoreyBelow) : floorMeshes;
    storeyPrims.push(formatStoreyPrim(storey, storeyPrims.length, meshes, texts));
    for (const room of storey.geometry.rooms) roomCorners.push(...room.outline);
  });
  const center = getBoundsCenter(computeBounds(roomCorners));
  const layerText = formatUsdaLayer(building.name, storeyPrims, center, texts);
  return createUsdzArchiveAsync(layerText, (fraction) => onProgress((1 + fraction) / 2));
}
