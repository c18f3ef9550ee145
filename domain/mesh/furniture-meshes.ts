import type { Furniture, Point } from "@/domain/geometry/types";
import { getFurnitureParts } from "@/domain/mesh/furniture-parts";
import type { FurnitureMesh } from "@/domain/mesh/types";

/** Scales the category's parts to the item's bounding box. The item's front is its local +y. */
export function buildFurnitureMeshes(item: Furniture): FurnitureMesh[] {
  const { category, center, widthM, depthM, heightM, elevationM } = item;
  const cosine = Math.cos(item.rotation);
  const sine = Math.sin(item.rotation);
  function computeCorner(widthFraction: number, depthFraction: number): Point {
    const x = (0.5 - widthFraction) * widthM;
    const y = (0.5 - depthFraction) * depthM;
    return { x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine };
  }

  const meshes: FurnitureMesh[] = [];
  for (const { material, x, y, z } of getFurnitureParts(category)) {
    const prism = {
      footprint: [
        computeCorner(x[0], y[0]),
        computeCorner(x[1], y[0]),
        computeCorner(x[1], y[1]),
        computeCorner(x[0], y[1]),
      ],
      bottomM: elevationM + z[0] * heightM,
      topM: elevationM + z[1] * heightM,
    };
    const mesh = meshes.find((candidate) => candidate.material === material);
    if (mesh) mesh.prisms.push(prism);
    else meshes.push({ kind: "furniture", item, material, prisms: [prism] });
  }
  return meshes;
}
