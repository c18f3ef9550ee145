import { buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { formatCorners } from "@/dev/testing/room-geometries";
import { findOverlaps } from "@/domain/arrange/overlaps";

function createRoom(name, x) {
  return { name, outline: buildRectangleOutline(4, 3), placement: { x, y: 0, rotation: 0 } };
}

test("an overlap names both rooms and their common floor", () => {
  const overlaps = findOverlaps([createRoom("Hall", 0), createRoom("Bath", 3)]);

  expect(overlaps.map(({ roomNames }) => roomNames)).toEqual([["Hall", "Bath"]]);
  expect(formatCorners(overlaps[0].polygons.flat())).toEqual(["3,0", "3,3", "4,0", "4,3"]);
});

test.each([4.12, 4, 3.97])("a neighbor at x=%d m does not count as an overlap", (x) => {
  expect(findOverlaps([createRoom("Hall", 0), createRoom("Bath", x)])).toEqual([]);
});
