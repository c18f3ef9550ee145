import fc from "fast-check";
import {
  buildCapturedRoom,
  buildCapturedStructure,
  buildRectangleOutline,
} from "@/dev/fakes/roomplan-json";
import { buildParsedRoom } from "@/dev/testing/room-records";
import { parseCapture } from "@/domain/capture/parse-capture";
import { transformPoint } from "@/domain/geometry/placements";
import { computeCentroid, computeSignedArea } from "@/domain/geometry/polygons";

const outline = buildRectangleOutline(4, 3);
const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const lShape = toPoints([0, 0], [5, 0], [5, 2], [2, 2], [2, 4], [0, 4]);
const matchPoint = ({ x, y }) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
const parseFirstRoom = (document) => parseCapture(JSON.stringify(document)).rooms[0];

describe("outline", () => {
  test("keeps its area and position in any AR session, and is not mirrored", () => {
    const coordinate = fc.double({ min: -30, max: 30, noNaN: true });
    const placements = fc.record({ x: coordinate, y: coordinate, rotation: coordinate });
    fc.assert(
      fc.property(placements, fc.boolean(), (placement, hasFloor) => {
        const { geometry } = buildParsedRoom({ outline: lShape, placement, hasFloor });

        expect(computeSignedArea(geometry.outline)).toBeCloseTo(14, 3);
        expect(computeCentroid(geometry.outline)).toEqual(
          matchPoint(transformPoint(computeCentroid(lShape), placement)),
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test("has no collinear corners", () => {
    const { geometry } = buildParsedRoom({
      outline: toPoints([0, 0], [1, 0], [4, 0], [4, 3], [0, 3]),
    });

    expect(geometry.outline).toHaveLength(4);
  });

  test("covers two adjoining floor polygons", () => {
    const document = buildCapturedRoom({ outline });
    document.floors.push(
      ...buildCapturedRoom({ outline, placement: { x: 4, y: 0, rotation: 0 } }).floors,
    );

    expect(computeSignedArea(parseFirstRoom(document).geometry.outline)).toBeCloseTo(24);
  });
});

describe("quality", () => {
  test.each([
    ["four walls", { outline }, "complete"],
    ["walls along 81% of the perimeter", { outline, wallIndexes: [0, 1, 2] }, "complete"],
    ["walls along 74% of the perimeter", { outline, wallIndexes: [1, 2, 3] }, "lowCoverage"],
    ["a floor and no walls", { outline, wallIndexes: [] }, "lowCoverage"],
    ["no floor and no walls", { outline, wallIndexes: [], hasFloor: false }, "incomplete"],
    ["no floor and open walls", { outline, wallIndexes: [0, 1, 2], hasFloor: false }, "incomplete"],
    ["an area of 0.49 m²", { outline: buildRectangleOutline(0.7, 0.7) }, "incomplete"],
    ["two corners", { outline: toPoints([0, 0], [4, 0]) }, "incomplete"],
    ["a crossing outline", { outline: toPoints([0, 0], [6, 0], [1, 3], [2, 3]) }, "incomplete"],
  ])("of a scan with %s", (_description, specification, expectedQuality) => {
    expect(buildParsedRoom(specification).quality).toBe(expectedQuality);
  });

  test("is incomplete if the only closed walls are a closet of an open room", () => {
    const document = buildCapturedRoom({ outline, wallIndexes: [0, 1, 2], hasFloor: false });
    document.walls.push(
      ...buildCapturedRoom({ outline: buildRectangleOutline(1, 1), roomIndex: 1 }).walls,
    );

    expect(parseFirstRoom(document).quality).toBe("incomplete");
  });
});

describe("elements", () => {
  const openings = [{ kind: "window", wallIndex: 1, offsetM: 0.5, widthM: 1.2 }];
  const expectedWindow = {
    kind: "window",
    wallId: "wall-1",
    offsetM: expect.closeTo(0.5),
    widthM: expect.closeTo(1.2),
    sillM: 0.9,
    heightM: expect.closeTo(1.3),
  };

  test("a window has its offset on its wall and its sill above the floor", () => {
    expect(buildParsedRoom({ outline, openings }).geometry.openings).toMatchObject([
      expectedWindow,
    ]);
  });

  test("a window without a parent goes to the nearest wall", () => {
    const document = buildCapturedRoom({ outline, openings });
    document.windows[0].parentIdentifier = null;

    expect(parseFirstRoom(document).geometry.openings).toMatchObject([expectedWindow]);
  });

  test("a wall with a depth gives its inner face, and the next wall starts there", () => {
    const document = buildCapturedRoom({ outline });
    document.walls[0].dimensions[2] = 0.2;

    const [thickWall, nextWall] = parseFirstRoom(document).geometry.walls;

    expect([thickWall.end, nextWall.start]).toEqual(toPoints([4, 0.1], [4, 0.1]).map(matchPoint));
  });

  test("a wall that faces away from its room is reversed", () => {
    const document = buildCapturedRoom({ outline });
    for (const index of [0, 2, 8, 10]) document.walls[0].transform[index] *= -1;

    expect(parseFirstRoom(document).geometry.walls[0].end).toEqual(matchPoint({ x: 4, y: 0 }));
  });

  test("an object becomes furniture", () => {
    const sofa = { category: "sofa", center: { x: 1, y: 2 }, widthM: 2, depthM: 1, heightM: 0.75 };

    expect(buildParsedRoom({ outline, objects: [sofa] }).geometry.furniture).toMatchObject([
      { ...sofa, center: matchPoint(sofa.center), elevationM: expect.closeTo(0) },
    ]);
  });

  test("one low wall does not lower the room", () => {
    const document = buildCapturedRoom({ outline, heightM: 2.75 });
    document.walls[0].dimensions[1] = 1;

    expect(parseFirstRoom(document).geometry.heightM).toBe(2.75);
  });

  test.each([
    ["livingRoom", "living"],
    ["bathroom", "bathroom"],
    ["unidentified", "other"],
    ["constructor", "other"],
  ])("the section label %s gives the type %s", (label, expectedType) => {
    expect(buildParsedRoom({ outline, label }).roomType).toBe(expectedType);
  });
});

describe("structure", () => {
  const json = JSON.stringify(
    buildCapturedStructure([{ outline }, { outline, placement: { x: 5, y: 1, rotation: 0 } }]),
  );

  test("gives one room per entry, in position", () => {
    const centroids = parseCapture(json).rooms.map(({ geometry }) =>
      computeCentroid(geometry.outline),
    );

    expect(centroids).toEqual(toPoints([2, 1.5], [7, 2.5]).map(matchPoint));
  });

  test("gives each room a capture of its own", () => {
    const room = parseCapture(json).rooms[1];

    expect(parseCapture(room.rawJson)).toEqual({ kind: "room", rooms: [room] });
  });
});

describe("input", () => {
  const document = buildCapturedRoom({ outline });
  const [wall] = document.walls;

  test("may have 5,000 elements, and a repeated wall is read once", () => {
    const { geometry } = parseFirstRoom({ walls: Array(1250).fill(document.walls).flat() });

    expect(geometry.walls).toHaveLength(4);
  });

  test("a room with 501 different walls is rejected", () => {
    const walls = Array.from({ length: 501 }, (_, index) => ({
      ...wall,
      dimensions: [1 + index / 100, 2, 0],
    }));

    expect(() => parseFirstRoom({ walls })).toThrow(
      expect.objectContaining({ reason: "tooManyWalls" }),
    );
  });

  test("may start with a byte order mark", () => {
    expect(parseCapture(`\uFEFF${JSON.stringify(document)}`).rooms[0].quality).toBe("complete");
  });

  test.each([
    ["an empty file", "", "invalidJson"],
    ["a truncated file", JSON.stringify(document).slice(0, -20), "invalidJson"],
    ["null", "null", "notCapture"],
    ["unrelated JSON", '{"rooms":[{"name":"Kitchen"}]}', "notCapture"],
    [
      "a short transform",
      JSON.stringify({ walls: [{ ...wall, transform: [1] }] }),
      "invalidElement",
    ],
    [
      "a 1 km wall",
      JSON.stringify({ walls: [{ ...wall, dimensions: [1000, 2, 0] }] }),
      "invalidElement",
    ],
    [
      "a scaled transform",
      JSON.stringify({
        walls: [{ ...wall, transform: wall.transform.map((value) => value * 100) }],
      }),
      "invalidElement",
    ],
    ["5,001 elements", JSON.stringify({ walls: Array(5001).fill({}) }), "tooManyElements"],
    [
      "5,001 elements across rooms",
      JSON.stringify({ rooms: Array(3).fill({ walls: Array(1667).fill({}) }) }),
      "tooManyElements",
    ],
  ])("%s is rejected", (_description, json, reason) => {
    expect(() => parseCapture(json)).toThrow(expect.objectContaining({ reason }));
  });
});
