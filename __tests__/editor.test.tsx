import { fireEvent, screen, within } from "expo-router/testing-library";
import {
  answerDialog,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from "@/__tests__/support/render-app";
import { findFloor } from "@/database/floors";
import { findRoom, listRooms } from "@/database/rooms";
import { buildParsedRoom } from "@/dev/testing/room-records";
import { createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { createShapeDraft } from "@/domain/editor/room-draft";
import { updateRoomGeometry } from "@/services/rooms/edit-room";
import { saveCapturedRooms } from "@/services/rooms/save-rooms";
import { updateSettings } from "@/services/settings/settings";
import { getFileUri } from "@/services/storage/stored-files";

let services;
let floor;

beforeEach(async () => {
  services = await createTestServices();
  floor = createTestFloor(services.database);
});

const listSavedRooms = () => listRooms(services.database, floor.id);

describe("Draw a room", () => {
  const openScreen = () => renderApp(services, `/floors/${floor.id}/draw`);

  async function addWalls(lengths) {
    await pressControl("Wall by wall", "radio");
    for (const [index, length] of lengths.entries()) {
      await enterText(`Wall ${index + 1}`, length);
      await pressControl("Add wall");
    }
  }

  async function saveWithDefaultName() {
    await pressControl("Save room");
    await pressControl("Room 1", "radio");
  }

  test("a rectangle is saved with its typed lengths and a default name", async () => {
    await openScreen();
    await enterText("Selected wall", "420 cm");
    fireEvent(screen.getByLabelText("Selected wall"), "submitEditing");
    await enterText("Selected wall", "3,5");
    await enterText("Ceiling height", "2.7m");
    await saveWithDefaultName();

    expect(listSavedRooms()).toMatchObject([
      { name: "Room 1", areaM2: 14.7, heightM: 2.7, captureMethod: "drawn" },
    ]);
  });

  test("saving an unnamed room offers names that also set its type", async () => {
    await openScreen();
    await pressControl("Save room");

    fireEvent.press(within(screen.getByLabelText("Name the room")).getByText("Kitchen"));
    await flushUpdates();

    expect(listSavedRooms()).toMatchObject([{ name: "Kitchen", roomType: "kitchen" }]);
  });

  test("a room with a type is saved without a question", async () => {
    await openScreen();
    await pressControl("Bedroom", "radio");
    await pressControl("Save room");

    expect(listSavedRooms()).toMatchObject([{ name: "Bedroom" }]);
  });

  test("saving a second room opens Arrange", async () => {
    createTestRoom(services.database, { floorId: floor.id });
    await openScreen();
    await enterText("Name", "Study");
    await pressControl("Save room");

    expect(screen).toHavePathname(`/floors/${floor.id}/arrange`);
  });

  test("a number without a unit is in feet if the settings say so", async () => {
    await updateSettings(services, { unitSystem: "imperial" });
    await openScreen();
    await enterText("Selected wall", "13.75");
    await saveWithDefaultName();

    expect(listSavedRooms()[0].areaM2).toBe(12.57);
  });

  test.each([
    ["201", "A wall can be at most 200.00 m long."],
    ["0.1", "A room needs at least 0.50 m²."],
    ["four", "Enter a length such as 4.20 or 420 cm."],
  ])("the length %j gets a message and blocks saving", async (text, expectedMessage) => {
    await openScreen();
    await enterText("Selected wall", text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save room" })).toBeDisabled();
  });

  test("a door is saved with its distance and swing", async () => {
    await openScreen();
    await pressControl("Add a door");
    await enterText("From the right", "0.5");
    await pressControl("Opens outwards, hinge on the right", "radio");
    await saveWithDefaultName();

    expect(listSavedRooms()[0].openings).toMatchObject([
      { kind: "door", offsetM: 0.5, swing: { hinge: "start", side: "right" } },
    ]);
  });

  test("a wall lists its openings, so that one can be selected without the plan", async () => {
    await openScreen();
    await pressControl("Add a window");
    await pressControl("Back to the wall");

    await pressControl(/^1\.20\sm × 1\.20\sm$/);

    expect(screen.getByLabelText("Sill height")).toBeOnTheScreen();
  });

  test("a removed window is not saved", async () => {
    await openScreen();
    await pressControl("Add a window");
    await pressControl("Remove the window");
    await saveWithDefaultName();

    expect(listSavedRooms()[0].openings).toEqual([]);
  });

  test("wall by wall, the last wall closes the outline", async () => {
    await openScreen();
    await addWalls(["5", "2"]);
    await enterText("Wall 3", "3");
    await pressControl("Close outline");
    await saveWithDefaultName();

    expect(listSavedRooms()[0].areaM2).toBe(8);
  });

  test("wall by wall, a crossing wall gets a message", async () => {
    await openScreen();
    await addWalls(["4", "3", "2"]);
    await enterText("Wall 4", "5");

    expect(screen.getByText("The walls would cross each other.")).toBeOnTheScreen();
  });

  test("undo restores the measurements that another shape replaced", async () => {
    await openScreen();
    await enterText("Selected wall", "6");
    await pressControl("L-shape", "radio");
    await pressControl("Undo");

    expect(screen.getByLabelText("Plan of the room · 18.00 m²")).toBeOnTheScreen();
  });

  test("closing asks before it discards a measurement", async () => {
    await openScreen();
    await enterText("Selected wall", "6");
    await pressControl("Close");
    await answerDialog(services, "Keep editing");

    expect(screen.getByLabelText("Selected wall")).toHaveDisplayValue("6");
  });
});

describe("Correct room", () => {
  const parsedRoom = buildParsedRoom();
  let room;

  beforeEach(() => {
    [room] = saveCapturedRooms(services, floor.id, [{ parsedRoom, name: "Kitchen" }]);
  });

  async function correctLongWall() {
    await renderApp(services, `/rooms/${room.id}/correct`);
    await enterText("Selected wall", "4.5");
    await pressControl("Save room");
  }

  test("a corrected wall changes the area and the capture method", async () => {
    await correctLongWall();

    expect(findRoom(services.database, room.id)).toMatchObject({
      areaM2: 13.5,
      captureMethod: "corrected",
      placement: room.placement,
    });
  });

  test("a correction leaves the raw capture untouched", async () => {
    await correctLongWall();

    expect(await services.fileStore.readText(getFileUri(services, room.rawCapturePath))).toBe(
      parsedRoom.rawJson,
    );
  });

  test("a correction does not move a neighbor", async () => {
    const neighbor = createTestRoom(services.database, {
      floorId: floor.id,
      placement: { x: -4.12, y: 0, rotation: 0 },
    });
    await correctLongWall();

    expect(findRoom(services.database, neighbor.id)).toEqual(neighbor);
  });

  test("saving without a change keeps the room scanned", async () => {
    await renderApp(services, `/rooms/${room.id}/correct`);
    await pressControl("Save room");

    expect(findRoom(services.database, room.id)).toEqual(room);
  });

  test("Reset to scan restores the scanned room", async () => {
    updateRoomGeometry(services, room.id, createShapeDraft("lShape").geometry);
    await renderApp(services, `/rooms/${room.id}/correct`);
    await pressControl("Reset to scan");
    await answerDialog(services, "Reset");

    expect(findRoom(services.database, room.id)).toEqual(room);
  });
});

describe("Arrange", () => {
  const openScreen = () => renderApp(services, `/floors/${floor.id}/arrange`);

  function addRoom(name, y) {
    return createTestRoom(services.database, {
      floorId: floor.id,
      name,
      placement: { x: 0, y, rotation: 0 },
    });
  }

  async function turnWholeFloor() {
    const basement = createTestFloor(services.database, {
      buildingId: floor.buildingId,
      level: -1,
    });
    createTestRoom(services.database, { floorId: basement.id });
    await openScreen();
    await pressControl("Whole floor", "radio");
    await pressControl("Turn 90° to the left");
  }

  test("a floor without rooms offers to draw one", async () => {
    await openScreen();
    await pressControl("Draw a room");

    expect(screen).toHavePathname(`/floors/${floor.id}/draw`);
  });

  test("turning a room into its neighbor shows the overlap", async () => {
    addRoom("Hall", 0);
    addRoom("Bath", 3.12);
    await openScreen();
    await pressControl("Turn 90° to the right");

    expect(screen.getByText("Hall overlaps Bath.")).toBeOnTheScreen();
  });

  test("undo restores the stored placement", async () => {
    const room = addRoom("Hall", 0);
    await openScreen();
    await pressControl("Turn 90° to the right");
    await pressControl("Undo");

    expect(listSavedRooms()).toEqual([room]);
  });

  test("an accessibility action moves the selected room", async () => {
    addRoom("Hall", 0);
    await openScreen();
    fireEvent(screen.getByLabelText("Floor plan, Hall selected"), "accessibilityAction", {
      nativeEvent: { actionName: "right" },
    });
    await flushUpdates();

    expect(listSavedRooms()[0].placement.x).toBeCloseTo(0.1);
  });

  test("turning the whole floor changes its placement and no room", async () => {
    const room = addRoom("Hall", 0);
    await turnWholeFloor();

    expect(findFloor(services.database, floor.id).placement.rotation).toBeCloseTo(Math.PI / 2);
    expect(listSavedRooms()).toEqual([room]);
  });

  test("a moved floor can return to automatic alignment", async () => {
    addRoom("Hall", 0);
    await turnWholeFloor();
    await pressControl("Align with the floor below");

    expect(findFloor(services.database, floor.id).placement).toBeNull();
  });
});
