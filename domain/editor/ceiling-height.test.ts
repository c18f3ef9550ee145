import { buildParsedRoom } from "@/dev/testing/room-records";
import { setCeilingHeight } from "@/domain/editor/ceiling-height";
import { attemptEdit } from "@/domain/editor/edit-error";

const { geometry } = buildParsedRoom();

test("a knee wall keeps its height when the ceiling rises", () => {
  const [firstWall, ...otherWalls] = geometry.walls;
  const room = { ...geometry, walls: [{ ...firstWall, heightM: 1.1 }, ...otherWalls] };

  expect(setCeilingHeight(room, 3).walls.map(({ heightM }) => heightM)).toEqual([1.1, 3, 3, 3]);
});

test.each([0.25, 250])("a ceiling height of %d m is rejected", (heightM) => {
  expect(attemptEdit(() => setCeilingHeight(geometry, heightM)).error).toBe("ceilingOutOfRange");
});
