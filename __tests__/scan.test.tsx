import { act, screen } from "expo-router/testing-library";
import { answerDialog, enterText, pressControl, renderApp } from "@/__tests__/support/render-app";
import { listAttachments } from "@/database/attachments";
import { listRooms } from "@/database/rooms";
import { listBuildingFiles } from "@/dev/testing/test-files";
import { createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

let services, floor;

beforeEach(async () => {
  services = await createTestServices();
  floor = createTestFloor(services.database);
});

const getRooms = () => listRooms(services.database, floor.id);
const queryPhotoTiles = () => screen.queryAllByRole("button", { name: /^Photo, / });
const emitEvent = (notify) => act(() => services.roomScanner.emitEvent(notify));

async function startScan() {
  await renderApp(services, `/floors/${floor.id}`);
  await pressControl("Scan room");
}

async function startScanWithNoteAndPhoto() {
  await startScan();
  await pressControl("Notes and photos: 0");
  await pressControl("Add note");
  await enterText("Note text", "Loose socket");
  await pressControl("Save");
  await pressControl("Take photo");
}

function reportWalls() {
  const counts = { wallCount: 3, doorCount: 0, windowCount: 1, objectCount: 0 };
  emitEvent((listener) => listener.onElementCounts(counts));
}

test("a scanned room of 4 × 3 m shows 12.00 m², as does the floor total", async () => {
  await startScan();

  await pressControl("Finish");
  await pressControl("Done");

  expect(screen).toHavePathname(`/floors/${floor.id}`);
  expect(screen.getByRole("button", { name: /Room 1/ })).toHaveTextContent(/12\.00\sm²/);
  expect(screen.root).toHaveTextContent(/Floor area12\.00\sm²/);
});

test("after editing a note and deleting a photo, the room shows only the edited note", async () => {
  await startScanWithNoteAndPhoto();
  await pressControl("Loose socket");
  await enterText("Note text", "Socket by the door is loose");
  await pressControl("Save");
  await pressControl("Delete photo");
  await answerDialog(services, "Delete");

  await pressControl("Finish");
  await pressControl("Done");
  await pressControl(/Room 1/);

  expect(screen).toHavePathname(`/rooms/${getRooms()[0].id}`);
  expect(screen.getByText("Socket by the door is loose")).toBeVisible();
  expect(screen.queryByText("Loose socket")).toBeNull();
  expect(queryPhotoTiles()).toEqual([]);
});

test("Finish saves a note that is still being typed", async () => {
  await startScan();
  await pressControl("Notes and photos: 0");
  await pressControl("Add note");
  await enterText("Note text", "Radiator drips");

  await pressControl("Finish");

  expect(listAttachments(services.database, { floorId: floor.id })).toMatchObject([
    { text: "Radiator drips", roomId: getRooms()[0].id },
  ]);
});

test("the overlay shows RoomPlan's instruction and element counts", async () => {
  await startScan();

  emitEvent((listener) => listener.onInstruction("moveCloseToWall"));
  reportWalls();

  expect(screen.getByText("Move closer to the wall")).toBeVisible();
  expect(screen.getByText("3 walls · 1 window")).toBeVisible();
});

test("RoomPlan's label is the first suggested name", async () => {
  await startScan();
  await pressControl("Finish");
  await pressControl("Scan next room");

  await pressControl("Finish");

  expect(screen.getAllByRole("radio")[0]).toHaveTextContent("Kitchen");
});

test("consecutive rooms get a typed and a suggested name", async () => {
  await startScan();
  await pressControl("Finish");
  await enterText("Name", "Lounge");
  await pressControl("Scan next room");
  await pressControl("Finish");
  await pressControl("Office", "radio");

  await pressControl("Done");

  expect(getRooms()).toMatchObject([
    { name: "Lounge", roomType: "living" },
    { name: "Office", roomType: "office" },
  ]);
});

test("Cancel leaves an empty scan without a question and releases the camera", async () => {
  await startScan();

  await pressControl("Cancel");

  expect(screen).toHavePathname(`/floors/${floor.id}`);
  expect(services.roomScanner.isSessionRunning()).toBe(false);
});

test("Cancel asks before it discards captured walls", async () => {
  await startScan();
  reportWalls();

  await pressControl("Cancel");
  await answerDialog(services, "Continue scanning");

  expect(services.roomScanner.isSessionRunning()).toBe(true);
});

test("Cancel can keep the notes and photos on the floor", async () => {
  await startScanWithNoteAndPhoto();

  await pressControl("Cancel");
  await answerDialog(services, "Keep notes and photos");

  expect(screen.getByText("Loose socket")).toBeVisible();
  expect(queryPhotoTiles()).toHaveLength(1);
  expect(getRooms()).toEqual([]);
});

test("Cancel can discard the notes and photos, files included", async () => {
  await startScanWithNoteAndPhoto();

  await pressControl("Cancel");
  await answerDialog(services, "Discard notes and photos");

  expect(screen).toHavePathname(`/floors/${floor.id}`);
  expect(listAttachments(services.database, { floorId: floor.id })).toEqual([]);
  expect(listBuildingFiles(services)).toEqual([]);
});

test("a restart in mid-scan leaves the notes and photos on the floor", async () => {
  await startScanWithNoteAndPhoto();

  screen.unmount();
  await renderApp(services, `/floors/${floor.id}`);

  expect(await screen.findByText("Loose socket")).toBeVisible();
  expect(queryPhotoTiles()).toHaveLength(1);
});

test("a denied camera shows an explanation whose button opens Settings", async () => {
  services.simulation.setState({ isCameraAllowed: false });
  await startScan();

  await pressControl("Open Settings");

  expect(screen.getByText("Camera access is off")).toBeVisible();
  expect(services.cameraPermission.getOpenSettingsCount()).toBe(1);
  expect(services.roomScanner.isSessionRunning()).toBe(false);
});

test("a scan with missing walls is saved only if it is kept as an estimate", async () => {
  services.simulation.setState({ isScanIncomplete: true });
  await startScan();
  await pressControl("Finish");
  expect(screen.getByText("Scan incomplete, try again")).toBeVisible();
  expect(getRooms()).toEqual([]);

  await pressControl("Keep as estimate");
  await pressControl("Done");

  expect(screen.getByRole("button", { name: /Room 1/ })).toHaveTextContent(/≈\s12\.00\sm²/);
});

test("an unusable scan cannot be kept as an estimate", async () => {
  services.roomScanner.queueResult("insufficientInput");
  await startScan();

  await pressControl("Finish");

  expect(screen.getByText("Scan incomplete, try again")).toBeVisible();
  expect(screen.queryByText("Keep as estimate")).toBeNull();
});

test("a capture error names its cause and offers to save the part scanned so far", async () => {
  await startScan();
  reportWalls();

  emitEvent((listener) => listener.onError("deviceTooHot"));
  expect(screen.getByText("The device is too warm")).toBeVisible();
  await pressControl("Save what was scanned");

  expect(getRooms()).toHaveLength(1);
});

test("Cancel still works if RoomPlan never delivers the room", async () => {
  jest.spyOn(services.roomScanner, "finishRoom").mockReturnValue(new Promise(() => {}));
  await startScan();
  await pressControl("Finish");

  await pressControl("Cancel");

  expect(screen).toHavePathname(`/floors/${floor.id}`);
});

test("a link to the scanner offers drawing on a phone without LiDAR", async () => {
  services.simulation.setState({ hasLidar: false });
  await renderApp(services, `/floors/${floor.id}/scan`);

  await pressControl("Draw a room");

  expect(screen).toHavePathname(`/floors/${floor.id}/draw`);
});
