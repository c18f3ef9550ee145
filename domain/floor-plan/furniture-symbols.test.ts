import { buildFurnitureSymbol } from "@/domain/floor-plan/furniture-symbols";
import { computeBounds } from "@/domain/geometry/bounds";

const buildSymbol = (category, overrides = {}) =>
  buildFurnitureSymbol({
    id: "object-0",
    category,
    center: { x: 5, y: 3 },
    rotation: 0,
    widthM: 1.6,
    depthM: 2,
    heightM: 0.5,
    elevationM: 0,
    ...overrides,
  });

test.each([
  "bathtub",
  "bed",
  "chair",
  "fireplace",
  "refrigerator",
  "sink",
  "sofa",
  "stairs",
  "storage",
  "stove",
  "toilet",
  "washerDryer",
])("the %s symbol spans the rotated footprint", (category) => {
  const symbol = buildSymbol(category, { rotation: Math.PI / 2 });

  expect(computeBounds(symbol.flat())).toEqual({
    minX: expect.closeTo(4),
    maxX: expect.closeTo(6),
    minY: expect.closeTo(2.2),
    maxY: expect.closeTo(3.8),
  });
});

test("a bed's pillow is at the back", () => {
  const pillow = buildSymbol("bed").at(-1);

  expect(computeBounds(pillow).maxY).toBeLessThan(2.5);
});

test("a single bed has one pillow fewer than a double bed", () => {
  expect(buildSymbol("bed", { widthM: 0.9 })).toHaveLength(buildSymbol("bed").length - 1);
});

test.each([
  [0.05, 1],
  [2.6, 10],
  [500, 30],
])("stairs with a depth of %d m have %d treads", (depthM, expectedCount) => {
  expect(buildSymbol("stairs", { depthM })).toHaveLength(expectedCount);
});

test("an unknown category is one rectangle", () => {
  expect(buildSymbol("piano").map((polygon) => polygon.length)).toEqual([4]);
});
