import { act, fireEvent, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Text as SvgText } from "react-native-svg";
import {
  answerDialog,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from "@/__tests__/support/render-app";
import { MeasuredView } from "@/components/ui/measured-view";
import { findFloor } from "@/database/floors";
import { findRoom, listRooms } from "@/database/rooms";
import { writeCacheFile } from "@/dev/fakes/cache-files";
import { buildCapturedRoom, buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { buildParsedRoom } from "@/dev/testing/room-records";
import { listCacheFiles } from "@/dev/testing/test-files";
import { createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { saveCapturedRooms } from "@/services/rooms/save-rooms";

const outline = buildRectangleOutline(4, 3);
let services;
let floor;

beforeEach(async () => {
  services = await createTestServices();
  floor = createTestFloor(services.database);
});

const openFloor = () => renderApp(services, `/floors/${floor.id}`);
const addRoom = (values = {}) =>
  createTestRoom(services.database, { floorId: floor.id, ...values });

describe("Floor detail", () => {
  test("without a depth sensor, the notice replaces Scan room", async () => {
    services.simulation.setState({ hasLidar: false });

    await openFloor();

    expect(screen.getByText("Room scanning needs a LiDAR device")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Scan room" })).toBeNull();
  });

  test("the floor area is the sum of the rooms", async () => {
    addRoom({ areaM2: 10.01 });
    addRoom({ areaM2: 20.02 });

    await openFloor();

    expect(screen.getByText("30.03 m²")).toBeOnTheScreen();
  });

  test("a renamed floor shows its new name", async () => {
    await openFloor();

    await pressControl("More actions");
    await pressControl(/Rename floor/);
    await enterText("Name", " Garden level ");
    await pressControl("Save");

    expect(screen.getByRole("heading", { name: "Garden level" })).toBeOnTheScreen();
  });

  test("a floor is deleted after a confirmation", async () => {
    await openFloor();

    await pressControl("More actions");
    await pressControl(/Delete floor/);
    await answerDialog(services, "Delete");

    expect(findFloor(services.database, floor.id)).toBeUndefined();
  });

  test.each(["/floors/deleted", "/rooms/deleted"])("%s shows a way back", async (url) => {
    await renderApp(services, url);

    expect(screen.getByRole("button", { name: "Go back" })).toBeOnTheScreen();
  });
});

describe("the plan", () => {
  const listPlanTexts = () =>
    screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);

  async function openPlan() {
    await openFloor();
    const [view] = screen.UNSAFE_getByType(MeasuredView).children;
    fireEvent(view, "layout", { nativeEvent: { layout: { width: 350, height: 400 } } });
    await flushUpdates();
  }

  test("opens the room that is tapped", async () => {
    addRoom();
    const eastRoom = addRoom({ placement: { x: 4.12, y: 0, rotation: 0 } });
    await openPlan();

    act(() =>
      fireGestureHandler(getByGestureTestId("plan-tap"), [{ state: State.ACTIVE, x: 260, y: 190 }]),
    );
    await flushUpdates();

    expect(screen).toHavePathname(`/rooms/${eastRoom.id}`);
  });

  test("shows a small room's name once zoomed in", async () => {
    addRoom({ name: "Workshop" });
    addRoom({ placement: { x: 30, y: 0, rotation: 0 } });
    await openPlan();
    expect(listPlanTexts()).not.toContain("Workshop");

    await pressControl("Zoom in");

    expect(listPlanTexts()).toContain("Workshop");
  });
});

describe("Import scan", () => {
  const buildFile = (specification = {}) => ({
    name: "scan.json",
    content: JSON.stringify(buildCapturedRoom({ outline, label: "kitchen", ...specification })),
  });

  async function importFiles(...files) {
    services.mediaPicker.queueSelection(files);
    await openFloor();
    await pressControl("Import scan");
  }

  test("adds the room to the list and to the floor area", async () => {
    await importFiles(buildFile());

    expect(screen.getByText("Kitchen")).toBeOnTheScreen();
    expect(screen.getAllByText("12.00 m²")).toHaveLength(2);
  });

  test("marks a kept estimate and its total with ≈", async () => {
    await importFiles(buildFile({ wallIndexes: [0, 1] }));
    await answerDialog(services, "Keep as estimate");

    expect(screen.getAllByText("≈ 12.00 m²")).toHaveLength(2);
  });

  test("reports the rooms that were skipped", async () => {
    await importFiles(buildFile(), buildFile({ wallIndexes: [0, 1] }));
    await answerDialog(services, "Skip");

    expect(screen.getByText(/1 of 2 rooms imported/)).toBeOnTheScreen();
  });

  test("rejects a scan under 0.5 m² without offering an estimate", async () => {
    await importFiles(buildFile({ outline: buildRectangleOutline(0.5, 0.5) }));

    expect(screen.getByText("Scan incomplete, try again")).toBeOnTheScreen();
    expect(services.dialogPresenter.getOpenDialog()).toBeUndefined();
  });

  test("saves nothing if one of the files is no capture", async () => {
    await importFiles(buildFile(), { name: "list.json", content: "[]" });

    expect(screen.getByText(/“list.json” is not a RoomPlan scan/)).toBeOnTheScreen();
    expect(listRooms(services.database, floor.id)).toEqual([]);
  });

  test("removes the picker's copies", async () => {
    await importFiles(buildFile());

    expect(listCacheFiles(services)).toEqual([]);
  });
});

describe("Room detail", () => {
  test("saves a new name and type", async () => {
    const room = addRoom();
    await openFloor();
    await pressControl(/Study/);

    await pressControl("Edit room");
    await enterText("Name", "Guest room");
    await pressControl("Bedroom", "radio");
    await pressControl("Save room");

    expect(screen.getByRole("heading", { name: "Guest room" })).toBeOnTheScreen();
    expect(findRoom(services.database, room.id).roomType).toBe("bedroom");
  });

  test("refuses an empty name", async () => {
    await renderApp(services, `/rooms/${addRoom().id}/edit`);

    await enterText("Name", "  ");
    await pressControl("Save room");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  });

  test("returns to the floor after the room is deleted", async () => {
    addRoom();
    await openFloor();
    await pressControl(/Study/);

    await pressControl(/Delete room/);
    await answerDialog(services, "Delete");

    expect(screen.getByText("No rooms yet")).toBeOnTheScreen();
  });

  test("shares a scanned room's own USDZ unchanged", async () => {
    const modelUri = writeCacheFile(services.fileStore, "room.usdz", "scanner output");
    const [room] = saveCapturedRooms(services, floor.id, [
      { parsedRoom: buildParsedRoom({ outline }), name: "Study", modelUri },
    ]);
    await renderApp(services, `/rooms/${room.id}`);

    await pressControl(/Share 3D model/);

    expect(await services.fileStore.readText(services.shareSheet.sharedFiles[0].uri)).toBe(
      "scanner output",
    );
  });
});
