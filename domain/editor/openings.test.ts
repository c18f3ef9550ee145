import { buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { attemptEdit } from "@/domain/editor/edit-error";
import {
  addOpening,
  moveOpening,
  setOpeningElevation,
  setOpeningWidth,
} from "@/domain/editor/openings";
import { buildRoomGeometry } from "@/domain/editor/outline";

const emptyRoom = buildRoomGeometry(buildRectangleOutline(4, 3), 2.5);
const [wall] = emptyRoom.walls;
const room = addOpening(emptyRoom, [wall], { id: "window", kind: "window" });
const [opening] = room.openings;
const addDoor = (geometry) => addOpening(geometry, [wall], { id: "door", kind: "door" });

test("a new opening is centered on its wall", () => {
  expect(opening).toMatchObject({ wallId: wall.id, offsetM: 1.4, widthM: 1.2 });
});

test("a second opening takes the widest free span", () => {
  const { openings } = addDoor(moveOpening(room, opening, 0.5, "start"));

  expect(openings[1].offsetM).toBeCloseTo(2.4);
});

test("a wall without a free span takes no opening", () => {
  expect(attemptEdit(() => addDoor(setOpeningWidth(room, opening, 4, "start"))).error).toBe(
    "noFreeWallSpace",
  );
});

test("a distance from the wall's end is measured to the nearer jamb", () => {
  expect(moveOpening(room, opening, 0.5, "end").openings[0].offsetM).toBeCloseTo(2.3);
});

test("a distance that puts the opening past the wall's end is rejected", () => {
  expect(attemptEdit(() => moveOpening(room, opening, 2.9, "start")).error).toBe(
    "openingOutsideWall",
  );
});

test("an opening cannot be moved onto another", () => {
  expect(attemptEdit(() => setOpeningWidth(addDoor(room), opening, 3.9, "start")).error).toBe(
    "openingsOverlap",
  );
});

test("a new width keeps the measured distance", () => {
  expect(setOpeningWidth(room, opening, 2, "end").openings[0].offsetM).toBeCloseTo(0.6);
});

test("a sill that lifts the window above the wall is rejected", () => {
  expect(attemptEdit(() => setOpeningElevation(room, opening, { sillM: 1.4 })).error).toBe(
    "openingAboveWall",
  );
});

describe("a window above a door", () => {
  const door = { ...opening, id: "door", kind: "door", offsetM: 0, sillM: 0, heightM: 2 };
  const transom = { ...opening, sillM: 2.1, heightM: 0.3 };
  const moveAboveDoor = () =>
    moveOpening({ ...emptyRoom, openings: [door, transom] }, transom, 0, "start");

  test("it can be moved there", () => {
    expect(moveAboveDoor().openings[1].offsetM).toBe(0);
  });

  test("it cannot be lowered into the door", () => {
    const geometry = moveAboveDoor();

    expect(
      attemptEdit(() => setOpeningElevation(geometry, geometry.openings[1], { sillM: 1.8 })).error,
    ).toBe("openingsOverlap");
  });
});
