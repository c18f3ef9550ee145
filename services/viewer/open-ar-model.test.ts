import JSZip from "jszip";
import type { NewRoom } from "@/database/schema/rooms";
import { createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { getFileUri } from "@/services/storage/stored-files";
import { openArModel } from "@/services/viewer/open-ar-model";

const MODEL_PATH = "scan.usdz";
const SCANNER_MODEL = "The scanner's own file";

async function createFixture(roomValues: Partial<NewRoom> = {}) {
  const services = await createTestServices();
  const { id: floorId, buildingId } = createTestFloor(services.database);
  const room = createTestRoom(services.database, { floorId, name: "Study", ...roomValues });
  createTestRoom(services.database, {
    floorId,
    name: "Pantry",
    placement: { x: 5, y: 0, rotation: 0 },
  });
  services.fileStore.write(getFileUri(services, MODEL_PATH), SCANNER_MODEL);
  const openQuickLook = jest.spyOn(services.roomScanner, "openQuickLook");
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => {} };
  return {
    room,
    controller,
    openQuickLook,
    openModel: (roomId: string | null) =>
      openArModel(services, { buildingId, floorId, roomId }, control),
    readOpenedFile: () => services.fileStore.readBytes(openQuickLook.mock.calls[0][0]),
  };
}

async function listRoomNames(usdz: Uint8Array) {
  const [rootLayer] = Object.values((await JSZip.loadAsync(usdz)).files);
  const text = await rootLayer.async("string");
  return [...text.matchAll(/def Mesh "Floor.*displayName = "(.*?)"/g)]
    .map((match) => match[1])
    .sort();
}

test("a scanned room opens the scanner's file", async () => {
  const { room, openModel, readOpenedFile } = await createFixture({
    captureMethod: "scanned",
    modelPath: MODEL_PATH,
  });

  await openModel(room.id);

  expect(new TextDecoder().decode(await readOpenedFile())).toBe(SCANNER_MODEL);
});

test.each<[string, Partial<NewRoom>]>([
  ["drawn", { captureMethod: "drawn" }],
  ["imported", { captureMethod: "scanned", modelPath: null }],
  ["corrected", { captureMethod: "corrected", modelPath: MODEL_PATH }],
])("a room that was %s opens a generated model of only that room", async (_, roomValues) => {
  const { room, openModel, readOpenedFile } = await createFixture(roomValues);

  await openModel(room.id);

  expect(await listRoomNames(await readOpenedFile())).toEqual(["Study"]);
});

test("a floor opens a generated model of all its rooms", async () => {
  const { openModel, readOpenedFile } = await createFixture();

  await openModel(null);

  expect(await listRoomNames(await readOpenedFile())).toEqual(["Pantry", "Study"]);
});

test("Quick Look stays closed after a cancellation", async () => {
  const { room, controller, openModel, openQuickLook } = await createFixture();

  const pendingModel = openModel(room.id);
  controller.abort();
  await pendingModel;

  expect(openQuickLook).not.toHaveBeenCalled();
});
