import fc from "fast-check";
import { buildParsedRoom } from "@/dev/testing/room-records";
import { setCeilingHeight } from "@/domain/editor/ceiling-height";
import { attemptEdit } from "@/domain/editor/edit-error";
import { mirrorRoom } from "@/domain/editor/mirror-room";
import {
  addOpening,
  getWall,
  moveOpening,
  setOpeningElevation,
  setOpeningWidth,
} from "@/domain/editor/openings";
import { resizeSide } from "@/domain/editor/resize-side";
import { createShapeDraft } from "@/domain/editor/room-draft";
import { listSides } from "@/domain/editor/sides";
import { computeDistance } from "@/domain/geometry/points";
import { computeSignedArea, listEdges } from "@/domain/geometry/polygons";
import { computeDirection, computeLength } from "@/domain/geometry/segments";

const RUN_OPTIONS = { seed: 3, numRuns: 200 };
const TOLERANCE_M = 1e-6;

const angledScan = buildParsedRoom({
  outline: [
    { x: 0, y: 0 },
    { x: 1.5, y: 0 },
    { x: 5, y: 0 },
    { x: 6, y: 2 },
    { x: 3, y: 4.2 },
    { x: -0.2, y: 4 },
  ],
  wallIndexes: [0, 1, 2, 4, 5],
  openings: [
    { kind: "door", wallIndex: 1, offsetM: 2.6, widthM: 0.9 },
    { kind: "window", wallIndex: 4, offsetM: 0, widthM: 3 },
  ],
  placement: { x: 12, y: -4, rotation: 0.7 },
}).geometry;

const roomArbitrary = fc.constantFrom(
  createShapeDraft("rectangle").geometry,
  createShapeDraft("lShape").geometry,
  angledScan,
);
const editArbitrary = fc.record({
  name: fc.constantFrom("resize", "add", "move", "width", "height", "sill", "ceiling", "mirror"),
  index: fc.nat(20),
  lengthM: fc.integer({ min: 0, max: 7000 }).map((millimeters) => millimeters / 1000),
  end: fc.constantFrom("start", "end"),
  kind: fc.constantFrom("door", "window", "opening"),
});

function applyEdit(room, { name, index, lengthM, end, kind }) {
  const sides = listSides(room);
  const side = sides[index % sides.length];
  const opening = room.openings[index % room.openings.length];
  const edits = {
    resize: () => resizeSide(room, side, lengthM, end),
    add: () => addOpening(room, side.walls, { id: `added-${room.openings.length}`, kind }),
    move: () => opening && moveOpening(room, opening, lengthM, end),
    width: () => opening && setOpeningWidth(room, opening, lengthM, end),
    height: () => opening && setOpeningElevation(room, opening, { heightM: lengthM }),
    sill: () => opening && setOpeningElevation(room, opening, { sillM: lengthM }),
    ceiling: () => setCeilingHeight(room, lengthM),
    mirror: () => mirrorRoom(room),
  };
  return attemptEdit(edits[name]).value ?? room;
}

function isInsideWall({ offsetM, widthM, sillM, heightM }, wall) {
  return (
    Math.min(offsetM, sillM) >= -TOLERANCE_M &&
    Math.min(widthM, heightM) > 0 &&
    offsetM + widthM <= computeLength(wall) + TOLERANCE_M &&
    sillM + heightM <= wall.heightM + TOLERANCE_M
  );
}

function assertAfterResize(checkResult) {
  const property = fc.property(roomArbitrary, editArbitrary, (room, edit) => {
    const resizedRoom = applyEdit(room, { ...edit, name: "resize" });
    fc.pre(resizedRoom !== room);
    checkResult(listEdges(resizedRoom.outline), listEdges(room.outline), edit);
  });
  fc.assert(property, RUN_OPTIONS);
}

test("no edit leaves an opening outside its wall", () => {
  const property = fc.property(
    roomArbitrary,
    fc.array(editArbitrary, { minLength: 15 }),
    (initialRoom, edits) => {
      let room = initialRoom;
      for (const edit of edits) {
        room = applyEdit(room, edit);
        const { openings, walls } = room;
        expect(
          openings.filter((opening) => !isInsideWall(opening, getWall(walls, opening.wallId))),
        ).toEqual([]);
      }
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test("a resized wall has exactly the typed length", () => {
  assertAfterResize((edges, _, { index, lengthM }) => {
    expect(computeLength(edges[index % edges.length])).toBeCloseTo(lengthM, 6);
  });
});

test("resizing a wall changes no angle", () => {
  assertAfterResize((edges, previousEdges) => {
    const deviations = edges.map((edge, index) =>
      computeDistance(computeDirection(edge), computeDirection(previousEdges[index])),
    );
    expect(Math.max(...deviations)).toBeLessThan(TOLERANCE_M);
  });
});

test("mirroring keeps the area and the winding", () => {
  expect(computeSignedArea(mirrorRoom(angledScan).outline)).toBeCloseTo(
    computeSignedArea(angledScan.outline),
  );
});
