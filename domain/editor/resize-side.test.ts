import { formatCorners, getSideAt } from "@/dev/testing/room-geometries";
import { buildParsedRoom } from "@/dev/testing/room-records";
import { attemptEdit } from "@/domain/editor/edit-error";
import { getOpeningSegment, getWall } from "@/domain/editor/openings";
import { resizeSide } from "@/domain/editor/resize-side";

const toPoints = (pairs) => pairs.map(([x, y]) => ({ x, y }));
const createRoom = (specification?) => buildParsedRoom(specification).geometry;
const formatEnds = ({ start, end }) => formatCorners([start, end]);

function resizeBottomWall(room, lengthM, movingEnd = "end") {
  return resizeSide(room, getSideAt(room, 0.5, 0), lengthM, movingEnd);
}

function addWall(room, id, startPair, endPair) {
  const [start, end] = toPoints([startPair, endPair]);
  return { ...room, walls: [...room.walls, { id, start, end, heightM: 2.5 }] };
}

test("the wall that adjoins the end moves", () => {
  expect(formatCorners(resizeBottomWall(createRoom(), 4.5).outline)).toEqual([
    "0,0",
    "0,3",
    "4.5,0",
    "4.5,3",
  ]);
});

test("the wall that adjoins the start moves if that end is chosen", () => {
  const { outline } = resizeBottomWall(createRoom(), 4.5, "start");

  expect(formatCorners(outline)).toEqual(["-0.5,0", "-0.5,3", "4,0", "4,3"]);
});

test("a slanted adjoining wall keeps its angle", () => {
  const room = createRoom({
    outline: toPoints([
      [0, 0],
      [4, 0],
      [0, 3],
    ]),
  });

  expect(formatCorners(resizeBottomWall(room, 8).outline)).toEqual(["0,0", "0,6", "8,0"]);
});

test("a step that is too short to absorb the change moves as a whole", () => {
  const room = createRoom({
    outline: toPoints([
      [0, 0],
      [5, 0],
      [5, 2],
      [4, 2],
      [4, 4],
      [0, 4],
    ]),
  });

  expect(formatCorners(resizeBottomWall(room, 3).outline)).toEqual([
    "0,0",
    "0,4",
    "2,2",
    "2,4",
    "3,0",
    "3,2",
  ]);
});

test("a length that pushes a recess through the opposite wall is rejected", () => {
  const room = createRoom({
    outline: toPoints([
      [0, 0],
      [6, 0],
      [6, 4],
      [4, 4],
      [4, 2],
      [2, 2],
      [2, 4],
      [0, 4],
    ]),
  });

  expect(attemptEdit(() => resizeSide(room, getSideAt(room, 4, 3), 5, "end")).error).toBe(
    "outlineCrossing",
  );
});

test.each([
  [201, "wallTooLong"],
  [0.1, "areaTooSmall"],
  [0, "wallTooShort"],
])("a length of %d m is rejected as %s", (lengthM, expectedError) => {
  expect(attemptEdit(() => resizeBottomWall(createRoom(), lengthM)).error).toBe(expectedError);
});

describe("openings", () => {
  const door = { kind: "door", wallIndex: 0, offsetM: 2.5, widthM: 1 };
  const formatJambs = (room) => formatEnds(getOpeningSegment(room, room.openings[0]));

  test("a door stays where it is when its wall grows", () => {
    expect(formatJambs(resizeBottomWall(createRoom({ openings: [door] }), 5, "start"))).toEqual([
      "2.5,0",
      "3.5,0",
    ]);
  });

  test("a door moves with the corner that reaches it", () => {
    expect(formatJambs(resizeBottomWall(createRoom({ openings: [door] }), 3))).toEqual([
      "2,0",
      "3,0",
    ]);
  });

  test("a length that pushes a door into a window is rejected", () => {
    const room = createRoom({ openings: [door, { ...door, kind: "window", offsetM: 1 }] });

    expect(attemptEdit(() => resizeBottomWall(room, 2.5)).error).toBe("openingsDoNotFit");
  });
});

describe("a scan whose walls differ from its outline", () => {
  test("an edge without a wall moves and stays open", () => {
    const room = resizeBottomWall(createRoom({ wallIndexes: [0, 2, 3] }), 5);

    expect(getSideAt(room, 5, 1).walls).toEqual([]);
  });

  test("a wall along part of an edge keeps its distance from that edge", () => {
    const room = addWall(createRoom({ wallIndexes: [0, 2, 3] }), "partial", [4.08, 0], [4.08, 2]);

    expect(formatEnds(getWall(resizeBottomWall(room, 5).walls, "partial"))).toEqual([
      "5.08,0",
      "5.08,2",
    ]);
  });

  test("a partition still ends at the wall that moved", () => {
    const room = addWall(createRoom(), "partition", [2, 1], [4, 1]);

    expect(formatEnds(getWall(resizeBottomWall(room, 5).walls, "partition"))).toEqual([
      "2,1",
      "5,1",
    ]);
  });

  test("moving the free end of a partition leaves the outline unchanged", () => {
    const room = addWall(createRoom(), "partition", [2, 1], [4, 1]);

    const { outline, walls } = resizeSide(room, getSideAt(room, 3, 1), 2.5, "start");

    expect(formatEnds(getWall(walls, "partition"))).toEqual(["1.5,1", "4,1"]);
    expect(outline).toEqual(room.outline);
  });

  test("moving the attached end of a partition moves the outer wall", () => {
    const room = addWall(createRoom(), "partition", [2, 1], [4, 1]);

    const { outline } = resizeSide(room, getSideAt(room, 3, 1), 2.5, "end");

    expect(formatCorners(outline)).toEqual(["0,0", "0,3", "4.5,0", "4.5,3"]);
  });

  test("an outer wall that ends at a partition follows that partition", () => {
    let room = addWall(createRoom({ wallIndexes: [1, 2, 3] }), "partial", [2, 0], [4, 0]);
    room = addWall(room, "partition", [2, 3], [2, 0]);
    room = addWall(room, "crosswall", [2, 1], [4, 1]);

    const { walls } = resizeSide(room, getSideAt(room, 3, 1), 2.5, "start");

    expect(formatEnds(getWall(walls, "partial"))).toEqual(["1.5,0", "4,0"]);
  });

  test("two edges that a partition joins in a straight line move together", () => {
    const outline = toPoints([
      [1, 0],
      [2, 0],
      [2, 3],
      [3, 3],
      [3, 5],
      [0, 5],
      [0, 3],
      [1, 3],
    ]);
    const room = addWall(createRoom({ outline }), "partition", [1, 3], [2, 3]);

    const resizedRoom = resizeSide(room, getSideAt(room, 2, 1), 3.5, "end");

    expect(formatEnds(getSideAt(resizedRoom, 0.5, 3.5))).toEqual(["0,3.5", "1,3.5"]);
  });

  test("a partition that is too short to absorb the change moves as a whole", () => {
    const room = addWall(createRoom(), "partition", [3.7, 1], [4, 1]);

    expect(formatEnds(getWall(resizeBottomWall(room, 3.5).walls, "partition"))).toEqual([
      "3.2,1",
      "3.5,1",
    ]);
  });

  test("a wall at a slight angle to its edge keeps that angle", () => {
    const room = addWall(createRoom({ wallIndexes: [1, 2, 3] }), "skewed", [0, 0], [4, 0.08]);

    expect(formatEnds(getWall(resizeBottomWall(room, 5).walls, "skewed"))).toEqual([
      "0,0",
      "5,0.1",
    ]);
  });
});

test("only the furniture against the moved wall moves", () => {
  const item = { category: "storage", widthM: 0.6, depthM: 0.6, heightM: 1 };
  const objects = toPoints([
    [1, 1],
    [3.7, 1],
  ]).map((center) => ({ ...item, center }));

  const { furniture } = resizeBottomWall(createRoom({ objects }), 3.5);

  expect(formatCorners(furniture.map(({ center }) => center))).toEqual(["1,1", "3.2,1"]);
});
