import fc from "fast-check";
import { buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { buildRoomGrid } from "@/dev/testing/export-buildings";
import { buildRoomRecord } from "@/dev/testing/room-records";
import { buildFloorGeometry, buildUprightFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { sliceWall } from "@/domain/floor-plan/wall-slices";
import { getDoorLeaf } from "@/domain/floor-plan/wall-symbols";
import { getBoundsSize } from "@/domain/geometry/bounds";
import { offsetPolygons } from "@/domain/geometry/clipping";
import {
  computeArea,
  computeSignedArea,
  isPointInPolygon,
  listEdges,
} from "@/domain/geometry/polygons";
import { computeLength, getPointAlong } from "@/domain/geometry/segments";

function buildRectangle(id, [x, y, widthM, depthM], specification = {}) {
  const outline = buildRectangleOutline(widthM, depthM);
  return buildRoomRecord(id, { outline, placement: { x, y, rotation: 0 }, ...specification });
}

const sumFootprints = (items) =>
  items.reduce((sum, item) => sum + computeSignedArea(item.footprint), 0);
const listOpenings = (floor) => floor.walls.flatMap((wall) => wall.openings);
const findSharedWall = (floor) => floor.walls.find((wall) => wall.roomIds.length > 1);

/** Returns the points 3 cm outside the rooms' outlines that are neither floor nor wall. */
function findUncoveredPoints({ rooms, walls }) {
  return rooms
    .flatMap((room) => listEdges(offsetPolygons([room.outline], 0.031)[0]))
    .flatMap((edge) =>
      Array.from({ length: computeLength(edge) / 0.05 }, (_, index) =>
        getPointAlong(edge, index * 0.05 + 0.0137),
      ),
    )
    .filter((point) => !rooms.some((room) => isPointInPolygon(point, room.outline)))
    .filter((point) => !walls.some((wall) => isPointInPolygon(point, wall.footprint)));
}

describe("walls", () => {
  test("surround a single room with 0.16 m, outward", () => {
    const floor = buildFloorGeometry([buildRectangle("a", [0, 0, 4, 3])]);

    expect(sumFootprints(floor.walls)).toBeCloseTo(4.32 * 3.32 - 12);
  });

  test("exist once between two rooms, as thick as their gap", () => {
    const floor = buildFloorGeometry([
      buildRectangle("a", [0, 0, 4, 3]),
      buildRectangle("b", [4.25, 0, 2, 3]),
    ]);

    expect(floor.walls).toHaveLength(7);
    expect(findSharedWall(floor)).toMatchObject({
      roomIds: ["a", "b"],
      thicknessM: expect.closeTo(0.25),
      isThicknessAssumed: false,
    });
  });

  test("get an assumed thickness between rooms that touch", () => {
    const floor = buildFloorGeometry([
      buildRectangle("a", [0, 0, 4, 3]),
      buildRectangle("b", [4, 0, 2, 3]),
    ]);

    expect(findSharedWall(floor)).toMatchObject({ thicknessM: 0.08, isThicknessAssumed: true });
  });

  test("stay separate between rooms 0.5 m apart", () => {
    const floor = buildFloorGeometry([
      buildRectangle("a", [0, 0, 4, 3]),
      buildRectangle("b", [4.5, 0, 2, 3]),
    ]);

    expect(floor.walls).toHaveLength(8);
  });

  test("and rooms tile a grid without gaps or overlaps", () => {
    const floor = buildFloorGeometry(buildRoomGrid("room", 4, 3));
    const { width, height } = getBoundsSize(floor.bounds);
    const roomArea = floor.rooms.reduce((sum, room) => sum + computeArea(room.outline), 0);

    expect(findUncoveredPoints(floor)).toEqual([]);
    expect(sumFootprints(floor.walls) + roomArea).toBeCloseTo(width * height, 5);
  });

  test("enclose two rooms at any offset along their shared wall", () => {
    const createLengthArbitrary = (min, max) =>
      fc.integer({ min, max }).map((centimeters) => centimeters / 100);
    fc.assert(
      fc.property(
        createLengthArbitrary(0, 38),
        createLengthArbitrary(-100, 100),
        createLengthArbitrary(200, 400),
        (gap, offset, depthM) => {
          const rooms = [
            buildRectangle("a", [0, 0, 4, 3]),
            buildRectangle("b", [4 + gap, offset, 2, depthM]),
          ];

          expect(findUncoveredPoints(buildFloorGeometry(rooms))).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test.each([
    ["a neighbor's corner is as near as the room's own", [4, -0.7, 2, 3.87]],
    ["a neighbor's outer corner is beside the room's own", [4, -0.15, 2, 3.02]],
    ["a shared wall continues as an equally thick outer wall", [4.16, 0.65, 2, 2.85]],
  ])("leave no notch where %s", (_, rectangle) => {
    const rooms = [buildRectangle("a", [0, 0, 4, 3]), buildRectangle("b", rectangle)];

    expect(findUncoveredPoints(buildFloorGeometry(rooms))).toEqual([]);
  });

  test.each([0.09, 0.12, 0.2, 0.3])(
    "close the corner that an L-shaped room wraps at %d m",
    (gap) => {
      const outline = [
        [3, -2],
        [7, -2],
        [7, 5],
        [5 + gap, 5],
        [5 + gap, -gap],
        [3, -gap],
      ].map(([x, y]) => ({ x, y }));
      const floor = buildFloorGeometry([
        buildRectangle("a", [0, 0, 5, 4]),
        buildRoomRecord("b", { outline }),
      ]);

      expect(findUncoveredPoints(floor)).toEqual([]);
    },
  );

  test("keep their ids when the floor is moved", () => {
    const rooms = buildRoomGrid("room", 3, 2);
    const listIds = (placement) =>
      buildFloorGeometry(rooms, placement).walls.map((wall) => wall.id);

    expect(listIds({ x: 7, y: -3, rotation: 1 })).toEqual(listIds({ x: 0, y: 0, rotation: 0 }));
  });
});

describe("openings", () => {
  function buildNeighbors(firstOpening, secondOpening) {
    const door = { kind: "door", offsetM: 1, widthM: 0.9 };
    return [
      buildRectangle("a", [0, 0, 4, 3], { openings: [{ ...door, wallIndex: 1, ...firstOpening }] }),
      buildRectangle("b", [4.12, 0, 2, 3], {
        openings: [{ ...door, wallIndex: 3, ...secondOpening }],
      }),
    ];
  }

  test("a door that both rooms list exists once", () => {
    expect(listOpenings(buildFloorGeometry(buildNeighbors()))).toHaveLength(1);
  });

  test("a door replaces the other room's plain opening", () => {
    const floor = buildFloorGeometry(buildNeighbors({ kind: "opening", widthM: 1.1 }));

    expect(listOpenings(floor)).toMatchObject([{ id: "b/door-0" }]);
  });

  test("two different doors in a shared wall both stay", () => {
    const floor = buildFloorGeometry(buildNeighbors({ offsetM: 0.2 }, { offsetM: 0.2 }));

    expect(findSharedWall(floor).openings.map((door) => door.offsetM)).toEqual([
      expect.closeTo(0.2),
      expect.closeTo(1.9),
    ]);
  });

  test("a swing keeps its direction on the neighbor's wall", () => {
    const rooms = buildNeighbors();
    rooms[1].openings[0].swing = { hinge: "start", side: "left" };

    const wall = findSharedWall(buildFloorGeometry(rooms));
    const { openTip } = getDoorLeaf(wall, wall.openings[0], wall.openings[0].swing);

    expect(openTip).toEqual({ x: expect.closeTo(5.02), y: expect.closeTo(2) });
  });

  test("the slices of a wall add up to its footprint", () => {
    const wall = findSharedWall(buildFloorGeometry(buildNeighbors()));
    const slices = sliceWall(wall);

    expect(slices.map((slice) => slice.openings[0]?.kind)).toEqual([undefined, "door", undefined]);
    expect(sumFootprints(slices)).toBeCloseTo(sumFootprints([wall]), 6);
  });
});

test("floor fills the gap between two open edges", () => {
  const { rooms } = buildFloorGeometry([
    buildRectangle("a", [0, 0, 4, 3], { wallIndexes: [0, 2, 3] }),
    buildRectangle("b", [4.2, 0, 4, 3], { wallIndexes: [0, 1, 2] }),
  ]);

  expect(rooms.flatMap((room) => room.floorStrips).map(computeSignedArea)).toEqual([
    expect.closeTo(0.6),
  ]);
});

test("an upright floor has its dominant walls horizontal", () => {
  const room = { ...buildRectangle("a", [0, 0, 4, 3]), placement: { x: 9, y: 2, rotation: 0.6 } };

  expect(getBoundsSize(buildUprightFloorGeometry([room]).bounds)).toEqual({
    width: expect.closeTo(4.32),
    height: expect.closeTo(3.32),
  });
});
