import { computeSlabOutlines } from "@/domain/export/ifc/slab-outlines";
import { computeArea } from "@/domain/geometry/polygons";

function buildSquare(x, y) {
  return [
    { x, y },
    { x: x + 3, y },
    { x: x + 3, y: y + 3 },
    { x, y: y + 3 },
  ];
}

test("a slab reaches the outer wall faces", () => {
  expect(computeSlabOutlines([buildSquare(0, 0)]).map(computeArea)).toEqual([
    expect.closeTo(3.32 ** 2),
  ]);
});

test("rooms on both sides of a thick wall share one slab", () => {
  expect(computeSlabOutlines([buildSquare(0, 0), buildSquare(3.4, 0)])).toHaveLength(1);
});

test("detached rooms have a slab each", () => {
  expect(computeSlabOutlines([buildSquare(0, 0), buildSquare(5, 0)])).toHaveLength(2);
});

test("the slab continues below an enclosed room that was not captured", () => {
  const ring = [buildSquare(3, 0), buildSquare(6, 3), buildSquare(3, 6), buildSquare(0, 3)];

  expect(computeSlabOutlines(ring).map(computeArea)).toEqual(
    computeSlabOutlines([...ring, buildSquare(3, 3)]).map(computeArea),
  );
});
