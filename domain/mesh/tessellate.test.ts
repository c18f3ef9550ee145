import { tessellateMesh } from "@/domain/mesh/tessellate";

const L_SHAPE = [
  { x: 0, y: 0 },
  { x: 2, y: 0 },
  { x: 4, y: 0 },
  { x: 4, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: 3 },
  { x: 0, y: 3 },
];

function listLShapeFaces() {
  const { positions, faceVertexCounts, faceVertexIndices, faceNormals } = tessellateMesh({
    kind: "wall",
    material: "wall",
    wallIndex: 0,
    prisms: [{ footprint: L_SHAPE, bottomM: 1, topM: 3 }],
  });
  return faceVertexCounts.map((vertexCount, faceIndex) => {
    const indices = faceVertexIndices.splice(0, vertexCount);
    const vertices = indices.map((index) => positions.slice(3 * index, 3 * index + 3));
    return { indices, vertices, normal: faceNormals.slice(3 * faceIndex, 3 * faceIndex + 3) };
  });
}

/** Newell's method: positive if the vertices run counter-clockwise about the normal. */
function computeSignedFaceArea(vertices: number[][], normal: number[]) {
  return vertices.reduce((area, [x1, y1, z1], index) => {
    const [x2, y2, z2] = vertices[(index + 1) % vertices.length];
    const cross = [y1 * z2 - z1 * y2, z1 * x2 - x1 * z2, x1 * y2 - y1 * x2];
    return area + (cross[0] * normal[0] + cross[1] * normal[1] + cross[2] * normal[2]) / 2;
  }, 0);
}

test("a concave prism is closed: every edge is used once in each direction", () => {
  const edges = listLShapeFaces().flatMap(({ indices }) =>
    indices.map((start, index) => [start, indices[(index + 1) % indices.length]]),
  );
  const reversedEdges = edges.map(([start, end]) => [end, start]);

  expect(reversedEdges.sort()).toEqual(edges.sort());
});

test("every face runs counter-clockwise about its normal", () => {
  for (const { vertices, normal } of listLShapeFaces()) {
    expect(computeSignedFaceArea(vertices, normal)).toBeGreaterThan(0);
  }
});

test("the normals point outward, so the faces enclose the prism's volume", () => {
  const volume = listLShapeFaces().reduce((sum, { vertices, normal }) => {
    const [x, y, z] = vertices[0];
    const planeOffset = x * normal[0] + y * normal[1] + z * normal[2];
    return sum + (planeOffset * computeSignedFaceArea(vertices, normal)) / 3;
  }, 0);

  expect(volume).toBeCloseTo(12);
});
