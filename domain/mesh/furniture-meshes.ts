import { mapToFootprint } from "@/domain/geometry/placements";
import type { Furniture } from "@/domain/geometry/types";
import { getFurnitureParts } from "@/domain/mesh/furniture-parts";
import type { FurnitureMesh } from "@/domain/mesh/types";

/** Scales the category's parts to the item's bounding box. The item's front is its local +y. */
export function buildFurnitureMeshes(item: Furniture): FurnitureMesh[] {
  const { category, heightM, elevationM } = item;
  const meshes: FurnitureMesh[] = [];
  for (const { material, x, y, z } of getFurnitureParts(category)) {
    const corners = [
      { x: x[0], y: y[0] },
      { x: x[1], y: y[0] },
      { x: x[1], y: y[1] },
      { x: x[0], y: y[1] },
    ];
    const prism = {
      footprint: mapToFootprint(corners, item),
      bottomM: elevationM + z[0] * heightM,
      topM: elevationM + z[1] * heightM,
    };
    const mesh = meshes.find((candidate) => candidate.material === material);
    if (mesh) mesh.prisms.push(prism);
    else meshes.push({ kind: "furniture", item, material, prisms: [prism] });
  }
  return meshes;
}
