import { buildParsedRoom } from "@/dev/testing/room-records";
import { joinSplitWalls } from "@/domain/editor/join-split-walls";

const { geometry } = buildParsedRoom({
  outline: [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 4, y: 0 },
    { x: 4, y: 3 },
    { x: 0, y: 3 },
  ],
  openings: [{ kind: "door", wallIndex: 1, offsetM: 0.5, widthM: 0.9 }],
});

test("two pieces of a straight wall become one wall", () => {
  expect([geometry.walls.length, joinSplitWalls(geometry).walls.length]).toEqual([5, 4]);
});

test("a door on the second piece is measured from the real corner", () => {
  expect(joinSplitWalls(geometry).openings[0].offsetM).toBeCloseTo(1.5);
});
