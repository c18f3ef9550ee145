import { listAttachments } from "@/database/attachments";
import { listRooms } from "@/database/rooms";
import { buildCapturedRoom, buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { listCacheFiles } from "@/dev/testing/test-files";
import { createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { createScanStore } from "@/services/scan/scan-store";
import { getFileUri } from "@/services/storage/stored-files";

const outline = buildRectangleOutline(4, 3);
let services, floor, store, actions;

beforeEach(async () => {
  services = await createTestServices();
  floor = createTestFloor(services.database);
  store = createScanStore(services, floor);
  actions = store.getState();
  await actions.openScanner();
});

const getRooms = () => listRooms(services.database, floor.id);
const getAttachments = (roomId) =>
  listAttachments(services.database, { floorId: floor.id, roomId });

function addNote(text) {
  actions.setDraft({ kind: "newNote", text });
  return actions.saveDraft();
}

async function scanRooms(...results) {
  for (const result of results) {
    services.roomScanner.queueResult(result);
    await actions.startRoom();
    await actions.finishRoom();
  }
}

function measurePlacementDistance() {
  const [first, second] = getRooms().map((room) => room.placement);
  return Math.hypot(second.x - first.x, second.y - first.y);
}

test("each room is saved under its default name as soon as it is finished", async () => {
  await scanRooms({ outline }, { outline });

  expect(getRooms().map((room) => room.name)).toEqual(["Room 1", "Room 2"]);
});

test("a room keeps the scanner's unchanged JSON and its model", async () => {
  await scanRooms({ outline });

  const [{ rawCapturePath, modelPath }] = getRooms();
  const storedJson = await services.fileStore.readText(getFileUri(services, rawCapturePath));
  expect(storedJson).toBe(JSON.stringify(buildCapturedRoom({ outline })));
  expect(services.fileStore.exists(getFileUri(services, modelPath))).toBe(true);
});

test("each room gets only the notes made during its own scan", async () => {
  addNote("First");
  await scanRooms({ outline });
  addNote("Second");
  await scanRooms({ outline });

  const textsByRoom = getRooms().map((room) => getAttachments(room.id).map((note) => note.text));
  expect(textsByRoom).toEqual([["First"], ["Second"]]);
});

test.each([
  ["an area under 0.5 m²", { outline: buildRectangleOutline(0.7, 0.7) }],
  ["one wall and no floor", { outline, wallIndexes: [0], hasFloor: false }],
  ["no elements", { outline, wallIndexes: [], hasFloor: false }],
  ["a crossing outline", { outline: [outline[0], outline[2], { x: 6, y: 0 }, outline[3]] }],
  ["too little data for RoomPlan", "insufficientInput"],
])("a scan with %s is rejected", async (_, result) => {
  await scanRooms(result);

  expect(store.getState().step).toEqual({
    name: "failed",
    code: "insufficientInput",
    hasCapture: false,
  });
  expect(getRooms()).toEqual([]);
});

test("the notes and photos of a rejected scan move to the repeated one", async () => {
  addNote("Loose socket");
  await actions.takePhoto();

  await scanRooms("insufficientInput", { outline });

  expect(getAttachments(getRooms()[0].id)).toHaveLength(2);
});

test("no temporary file outlives the scanner", async () => {
  await actions.takePhoto();
  await scanRooms(
    { outline },
    { outline: buildRectangleOutline(0.5, 0.5) },
    { outline },
    { outline, wallIndexes: [0] },
  );

  await actions.closeScanner();

  expect(listCacheFiles(services)).toEqual([]);
});

test("a room whose save failed can be saved again without a new scan", async () => {
  jest.spyOn(services.fileStore, "copy").mockImplementationOnce(() => {
    throw new Error("ENOSPC");
  });
  await scanRooms({ outline: buildRectangleOutline(5, 2) });
  expect(store.getState().step).toEqual({ name: "failed", code: "storageFull", hasCapture: true });

  await actions.finishRoom();

  expect(getRooms()).toMatchObject([{ areaM2: 10 }]);
});

test("the merged structure supplies the placements", async () => {
  await scanRooms({ outline }, { outline, mergedPlacement: { x: 4.12, y: 0, rotation: 0 } });

  await actions.endSession();

  expect(measurePlacementDistance()).toBeCloseTo(4.12);
});

test("if merging fails, the rooms stay in the coordinates of the AR session", async () => {
  await scanRooms({ outline }, { outline, placement: { x: 4.12, y: 0, rotation: 0 } });
  jest.spyOn(services.roomScanner, "mergeRooms").mockRejectedValue(new Error("Merge failed"));

  await expect(actions.endSession()).rejects.toMatchObject({ messageKey: "scan.mergeFailed" });

  expect(measurePlacementDistance()).toBe(0);
});

test("a note over 5,000 characters stays in the editor", () => {
  const text = "a".repeat(5001);

  expect(addNote(text)).toBe(false);
  expect(store.getState().draft).toMatchObject({ text, error: expect.stringContaining("5,000") });
});

test("a blank new note is dropped", () => {
  expect(addNote(" \n")).toBe(true);
  expect(getAttachments()).toEqual([]);
});

test("closing during the permission prompt does not start the camera", async () => {
  await actions.closeScanner();

  await Promise.all([actions.openScanner(), actions.closeScanner()]);

  expect(services.roomScanner.isSessionRunning()).toBe(false);
});

test("the scan starts once the camera is allowed in the system settings", async () => {
  await actions.closeScanner();
  services.simulation.setState({ isCameraAllowed: false });
  await actions.openScanner();
  services.simulation.setState({ isCameraAllowed: true });

  await actions.recheckPermission();

  expect(services.roomScanner.isSessionRunning()).toBe(true);
});

test("the next room continues the AR session", async () => {
  const stopSession = jest.spyOn(services.roomScanner, "stopSession");

  await scanRooms({ outline }, "insufficientInput", { outline });

  expect(stopSession).not.toHaveBeenCalled();
});

test("a room scanned after a tracking failure does not reuse the earlier coordinates", async () => {
  services.roomScanner.emitEvent((listener) => listener.onError("worldTrackingFailure"));
  services.roomScanner.queueResult({ outline });
  await actions.finishRoom();

  await scanRooms({ outline });

  expect(measurePlacementDistance()).toBeGreaterThan(3);
});

test("a scan restarts after a failure even if the earlier rooms cannot be merged", async () => {
  await scanRooms({ outline }, { outline }, "internalError");
  jest.spyOn(services.roomScanner, "mergeRooms").mockRejectedValue(new Error("Merge failed"));

  await expect(actions.startRoom()).rejects.toThrow();

  expect(services.roomScanner.isSessionRunning()).toBe(true);
});

test("closing while the room is being processed saves no room", async () => {
  await Promise.all([actions.finishRoom(), actions.closeScanner()]);

  expect(getRooms()).toEqual([]);
});
