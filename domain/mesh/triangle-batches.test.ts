import type { ProjectedFace } from "@/domain/mesh/projection";
import type { Surface } from "@/domain/mesh/solid";
import { buildTriangleBatches } from "@/domain/mesh/triangle-batches";

const SHADES = { wall: ["dark", "medium", "bright"] } as Record<Surface, string[]>;
const SQUARE: ProjectedFace = {
  points: [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ],
  surface: "wall",
  brightness: 0.5,
};

test("faces become triangles in their draw order", () => {
  const [batch] = buildTriangleBatches([SQUARE, SQUARE], SHADES);

  expect(batch.indices).toEqual([0, 1, 2, 0, 2, 3, 4, 5, 6, 4, 6, 7]);
});

test("a face's vertices get the shade for its brightness", () => {
  expect(buildTriangleBatches([SQUARE], SHADES)[0].colors).toEqual(Array(4).fill("medium"));
});

test("no batch has more vertices than a 16-bit index can address", () => {
  const batches = buildTriangleBatches(Array(20000).fill(SQUARE), SHADES);
  const vertexCounts = batches.map((batch) => batch.positions.length);

  expect(vertexCounts.reduce((sum, count) => sum + count)).toBe(80000);
  expect(Math.max(...vertexCounts)).toBeLessThanOrEqual(2 ** 16);
});
