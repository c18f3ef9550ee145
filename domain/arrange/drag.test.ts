import fc from "fast-check";
import { formatCorners } from "@/dev/testing/room-geometries";
import { buildRoomRecord } from "@/dev/testing/room-records";
import {
  buildFloorScene,
  buildRoomsScene,
  listPlacedCorners,
} from "@/domain/arrange/arrange-scene";
import {
  collectGuides,
  computeDragPosition,
  findShapeAt,
  hasNewSnap,
  rotateShape,
} from "@/domain/arrange/drag";
import { createShapeDraft } from "@/domain/editor/room-draft";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { IDENTITY_PLACEMENT } from "@/domain/geometry/placements";
import { computeArea } from "@/domain/geometry/polygons";

const ORIGIN = { x: 0, y: 0 };
const SNAP_TOLERANCE_M = 0.3;

function createRoom(id, { placement = IDENTITY_PLACEMENT, ...specification } = {}) {
  return { ...buildRoomRecord(id, specification), placement };
}

function dragFirstShape(
  { shapes, backdropGuides },
  point,
  { kind = "move", startPoint = ORIGIN } = {},
) {
  const guides = collectGuides(shapes, shapes[0].id, backdropGuides);
  return computeDragPosition(
    { kind, shape: shapes[0], point: startPoint, guides },
    point,
    SNAP_TOLERANCE_M,
  );
}

function matchPlacement(x, y, rotation = 0) {
  return {
    x: expect.closeTo(x, 6),
    y: expect.closeTo(y, 6),
    rotation: expect.closeTo(rotation, 6),
  };
}

const scene = buildRoomsScene([createRoom("moved"), createRoom("neighbor")]);

test("a room far from its neighbor follows the finger", () => {
  expect(dragFirstShape(scene, { x: 5, y: 1 }).placement).toEqual(matchPlacement(5, 1));
});

test("a room snaps to a neighbor's wall, one partition away", () => {
  expect(dragFirstShape(scene, { x: 4.3, y: 1 }).placement).toEqual(matchPlacement(4.12, 1));
});

test("a snapped room also lines up with the neighbor's corner", () => {
  expect(dragFirstShape(scene, { x: 4.3, y: 0.2 }).placement).toEqual(matchPlacement(4.12, 0));
});

test("a room does not snap to a wall that it has passed", () => {
  expect(dragFirstShape(scene, { x: 4.3, y: 4 }).guides).toEqual([]);
});

test("a slightly turned room snaps parallel to the wall", () => {
  const room = createRoom("moved", { placement: { x: 0, y: 0, rotation: 0.08 } });

  const { placement } = dragFirstShape(buildRoomsScene([room, createRoom("neighbor")]), {
    x: 4.3,
    y: 0.1,
  });

  expect(placement).toEqual(matchPlacement(4.12, 0));
});

test("a door snaps to the neighbor's door rather than to the corner", () => {
  const door = { kind: "door", widthM: 0.9 };
  const doorScene = buildRoomsScene([
    createRoom("moved", { openings: [{ ...door, wallIndex: 3, offsetM: 1.1 }] }),
    createRoom("neighbor", { openings: [{ ...door, wallIndex: 1, offsetM: 1.2 }] }),
  ]);

  expect(dragFirstShape(doorScene, { x: 4.2, y: 0.05 }).placement).toEqual(
    matchPlacement(4.12, 0.2),
  );
});

test("a floor snaps onto the walls of the floor below", () => {
  const floor = { id: "floor", placement: IDENTITY_PLACEMENT, rooms: [createRoom("room")] };
  const floorBelow = { ...floor, placement: { x: 10, y: 5, rotation: 0 } };

  expect(dragFirstShape(buildFloorScene(floor, floorBelow), { x: 10.2, y: 4.9 }).placement).toEqual(
    matchPlacement(10, 5),
  );
});

test("sliding along the same wall is not a new snap", () => {
  const position = dragFirstShape(scene, { x: 4.3, y: 1 });

  expect(hasNewSnap(null, position)).toBe(true);
  expect(hasNewSnap(position, dragFirstShape(scene, { x: 4.2, y: 1.5 }))).toBe(false);
});

test("the handle turns a room about its center and snaps to a right angle", () => {
  const { placement } = dragFirstShape(
    scene,
    { x: 5, y: 1.6 },
    { kind: "rotate", startPoint: { x: 2, y: 4 } },
  );

  expect(formatCorners(listPlacedCorners({ ...scene.shapes[0], placement }))).toEqual([
    "0.5,-0.5",
    "0.5,3.5",
    "3.5,-0.5",
    "3.5,3.5",
  ]);
});

test("where rooms overlap, a touch takes the selected one", () => {
  expect(findShapeAt(scene.shapes, { x: 1, y: 1 }, "moved").id).toBe("moved");
});

test("moving or rotating never changes an area", () => {
  const lShape = createRoom("moved", { outline: createShapeDraft("lShape").geometry.outline });
  const neighbor = createRoom("neighbor");
  const coordinate = fc.integer({ min: -800, max: 800 }).map((centimeters) => centimeters / 100);
  const gesture = fc.record({
    kind: fc.constantFrom("move", "rotate", "button"),
    x: coordinate,
    y: coordinate,
  });

  const property = fc.property(fc.array(gesture, { minLength: 1 }), (gestures) => {
    let room = lShape;
    for (const { kind, x, y } of gestures) {
      const roomsScene = buildRoomsScene([room, neighbor]);
      const placement =
        kind === "button"
          ? rotateShape(roomsScene.shapes[0], x)
          : dragFirstShape(roomsScene, { x, y }, { kind }).placement;
      room = { ...room, placement };
    }
    const areas = buildFloorGeometry([room, neighbor]).rooms.map(({ outline }) =>
      computeArea(outline),
    );
    expect(areas).toEqual([expect.closeTo(16.2, 6), expect.closeTo(12, 6)]);
  });
  fc.assert(property, { seed: 3 });
});
