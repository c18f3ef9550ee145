import { listConvexParts } from "@/domain/mesh/convex-parts";
import type { Mesh, Prism } from "@/domain/mesh/types";

/** Convex planar faces, counter-clockwise seen from outside. Triples are (x, y, height). */
export interface MeshFaces {
  positions: number[];
  faceVertexCounts: number[];
  faceVertexIndices: number[];
  /** One outward unit normal per face. */
  faceNormals: number[];
}

/** Footprint vertex i becomes vertex 2i at the bottom and 2i + 1 at the top. */
function appendPrism(faces: MeshFaces, { footprint, bottomM, topM }: Prism): void {
  const { positions, faceVertexCounts, faceVertexIndices, faceNormals } = faces;
  const baseIndex = positions.length / 3;

  for (let index = 0; index < footprint.length; index++) {
    const nextIndex = (index + 1) % footprint.length;
    const { x, y } = footprint[index];
    const deltaX = footprint[nextIndex].x - x;
    const deltaY = footprint[nextIndex].y - y;
    const length = Math.hypot(deltaX, deltaY);
    const start = baseIndex + 2 * index;
    const end = baseIndex + 2 * nextIndex;
    positions.push(x, y, bottomM, x, y, topM);
    faceVertexCounts.push(4);
    faceVertexIndices.push(start, end, end + 1, start + 1);
    faceNormals.push(deltaY / length, -deltaX / length, 0);
  }

  for (const part of listConvexParts(footprint)) {
    for (const index of part) faceVertexIndices.push(baseIndex + 2 * index + 1);
    for (const index of part.reverse()) faceVertexIndices.push(baseIndex + 2 * index);
    faceVertexCounts.push(part.length, part.length);
    faceNormals.push(0, 0, 1, 0, 0, -1);
  }
}

/** Converts each prism of a mesh to a closed shell. */
export function tessellateMesh(mesh: Mesh): MeshFaces {
  const faces: MeshFaces = {
    positions: [],
    faceVertexCounts: [],
    faceVertexIndices: [],
    faceNormals: [],
  };
  for (const prism of mesh.prisms) appendPrism(faces, prism);
  return faces;
}
