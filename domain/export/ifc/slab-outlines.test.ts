import { buildFurnishedRoom, buildRoomGrid } from "@/dev/testing/export-buildings";
import { computeSlabOutlines } from "@/domain/export/ifc/slab-outlines";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { computeArea } from "@/domain/geometry/polygons";

function buildRoomAt(x) {
  return { ...buildFurnishedRoom(`room-${x}`), placement: { x, y: 0, rotation: 0 } };
}

function listSlabAreas(rooms) {
  return computeSlabOutlines(buildFloorGeometry(rooms)).map(computeArea);
}

test("a slab reaches the outer wall faces", () => {
  expect(listSlabAreas([buildRoomAt(0)])).toEqual([expect.closeTo(4.32 * 3.32)]);
});

test("rooms on both sides of a thick wall share one slab", () => {
  expect(listSlabAreas([buildRoomAt(0), buildRoomAt(4.39)])).toEqual([expect.closeTo(8.71 * 3.32)]);
});

test("detached rooms have a slab each", () => {
  expect(listSlabAreas([buildRoomAt(0), buildRoomAt(6)])).toHaveLength(2);
});

test("the slab continues below an enclosed room that was not captured", () => {
  const rooms = buildRoomGrid("a", 3, 3);
  const [expectedArea] = listSlabAreas(rooms);

  expect(listSlabAreas(rooms.filter((_, index) => index !== 4))).toEqual([
    expect.closeTo(expectedArea),
  ]);
});

test("a slab that spans a narrow recess stays within the outer wall faces", () => {
  expect(listSlabAreas([buildRoomAt(0), buildRoomAt(4.8)])).toEqual([expect.closeTo(9.12 * 3.32)]);
});
