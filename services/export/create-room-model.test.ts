import { createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { createRoomModel } from "@/services/export/create-room-model";
import { getFileUri } from "@/services/storage/stored-files";

const MODEL_PATH = "buildings/building/models/room.usdz";

let services;

beforeEach(async () => {
  services = await createTestServices();
  services.fileStore.write(getFileUri(services, MODEL_PATH), "scanner output");
});

async function readRoomModel(room) {
  return services.fileStore.readText((await createRoomModel(services, room.id)).uri);
}

test("a scanned room gives the scanner's file unchanged", async () => {
  const room = createTestRoom(services.database, {
    captureMethod: "scanned",
    modelPath: MODEL_PATH,
  });

  expect(await readRoomModel(room)).toBe("scanner output");
});

test.each([
  { captureMethod: "corrected", modelPath: MODEL_PATH },
  { captureMethod: "scanned", modelPath: null },
  { captureMethod: "drawn", modelPath: null },
])("a $captureMethod room with modelPath=$modelPath gives a generated model", async (values) => {
  expect(await readRoomModel(createTestRoom(services.database, values))).toContain("#usda 1.0");
});

test("a generated model has no other room of the floor", async () => {
  const room = createTestRoom(services.database);
  createTestRoom(services.database, { floorId: room.floorId, name: "Pantry" });

  expect(await readRoomModel(room)).not.toContain("Pantry");
});
