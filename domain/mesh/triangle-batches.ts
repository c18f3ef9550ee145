import type { Point } from "@/domain/geometry/types";
import type { ProjectedFace } from "@/domain/mesh/projection";
import type { Surface } from "@/domain/mesh/solid";

/** Indexed triangles with one color per vertex. */
export interface TriangleBatch<Color> {
  positions: Point[];
  colors: Color[];
  indices: number[];
}

/** Skia's indices have 16 bits, and its web build copies a batch's colors in quadratic time. */
const BATCH_VERTEX_COUNT = 256;

/** Triangulates faces in their order. `shades` lists each surface's colors from dark to bright. */
export function buildTriangleBatches<Color>(
  faces: ProjectedFace[],
  shades: Record<Surface, Color[]>,
): TriangleBatch<Color>[] {
  "worklet";
  const batches: TriangleBatch<Color>[] = [];
  let batch: TriangleBatch<Color> | null = null;
  for (const { points, surface, brightness } of faces) {
    if (!batch || batch.positions.length >= BATCH_VERTEX_COUNT) {
      batch = { positions: [], colors: [], indices: [] };
      batches.push(batch);
    }
    const surfaceShades = shades[surface];
    const color = surfaceShades[Math.round(brightness * (surfaceShades.length - 1))];
    const baseIndex = batch.positions.length;
    for (let index = 0; index < points.length; index++) {
      batch.positions.push(points[index]);
      batch.colors.push(color);
      if (index >= 2) batch.indices.push(baseIndex, baseIndex + index - 1, baseIndex + index);
    }
  }
  return batches;
}
