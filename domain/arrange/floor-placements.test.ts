import { resolveFloorPlacements } from "@/domain/arrange/floor-placements";
import { computeBounds } from "@/domain/geometry/bounds";
import { IDENTITY_PLACEMENT, transformPoints } from "@/domain/geometry/placements";

function createFloor(level, width, depth, roomPlacement = IDENTITY_PLACEMENT) {
  const outline = [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: depth },
    { x: 0, y: depth },
  ];
  return { level, placement: null, rooms: [{ outline, placement: roomPlacement }] };
}

function expectBounds(floor, [minX, minY, maxX, maxY]) {
  const [room] = floor.rooms;
  const corners = transformPoints(transformPoints(room.outline, room.placement), floor.placement);
  expect(computeBounds(corners)).toEqual({
    minX: expect.closeTo(minX),
    minY: expect.closeTo(minY),
    maxX: expect.closeTo(maxX),
    maxY: expect.closeTo(maxY),
  });
}

const ground = createFloor(0, 10, 8);
const upper = createFloor(1, 6, 4, { x: 30, y: -7, rotation: 0.4 });

test("an upright ground floor keeps its coordinates", () => {
  expectBounds(resolveFloorPlacements([ground])[0], [0, 0, 10, 8]);
});

test("a floor aligns its dominant walls and center with the floor below", () => {
  expectBounds(resolveFloorPlacements([upper, ground])[1], [2, 2, 8, 6]);
});

test("a stored placement is returned unchanged", () => {
  const placement = { x: 1, y: 2, rotation: 3 };

  expect(resolveFloorPlacements([ground, { ...upper, placement }])[1].placement).toBe(placement);
});

test("an automatic floor follows the stored placement of the floor below", () => {
  const movedGround = { ...ground, placement: { x: 20, y: 0, rotation: Math.PI / 2 } };

  expectBounds(resolveFloorPlacements([movedGround, upper])[1], [14, 2, 18, 8]);
});

test("alignment skips a floor without rooms", () => {
  const floors = [ground, { level: 1, placement: null, rooms: [] }, { ...upper, level: 2 }];

  expectBounds(resolveFloorPlacements(floors)[2], [2, 2, 8, 6]);
});

test("a basement aligns under the ground floor without moving it", () => {
  const floors = resolveFloorPlacements([ground, { ...upper, level: -1 }]);

  expectBounds(floors[0], [2, 2, 8, 6]);
  expectBounds(floors[1], [0, 0, 10, 8]);
});
