import { buildRoomGrid } from "@/dev/testing/export-buildings";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import type { FloorWall } from "@/domain/floor-plan/types";
import type { Point } from "@/domain/geometry/types";
import {
  buildWallCutaway,
  computeCutHeight,
  NEAR_WALL_HEIGHT_M,
  PARTITION_HEIGHT_M,
} from "@/domain/mesh/cutaway";

const { rooms, walls } = buildFloorGeometry(buildRoomGrid("room", 2, 1));
const [southWall] = walls.filter(({ start, end }) => Math.max(start.y, end.y) < 0.01);
const [partition] = walls.filter((wall) => wall.roomIds.length === 2);

function getCutHeight(wall: FloorWall, cameraDirection: Point) {
  return computeCutHeight(buildWallCutaway(wall, rooms), cameraDirection);
}

test("a wall between the camera and its room is lowered", () => {
  expect(getCutHeight(southWall, { x: 0, y: -1 })).toBe(NEAR_WALL_HEIGHT_M);
});

test("a wall behind its room keeps its height", () => {
  expect(getCutHeight(southWall, { x: 0, y: 1 })).toBe(southWall.heightM);
});

test("a wall seen edge-on is halfway down", () => {
  const expectedHeightM = (southWall.heightM + NEAR_WALL_HEIGHT_M) / 2;

  expect(getCutHeight(southWall, { x: 1, y: 0 })).toBeCloseTo(expectedHeightM);
});

test.each([-1, 1])("a wall between two rooms is cut when seen from x=%d", (x) => {
  expect(getCutHeight(partition, { x, y: 0 })).toBe(PARTITION_HEIGHT_M);
});
