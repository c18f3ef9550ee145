import { rooms } from "@/database/schema/rooms";
import { createTestRoom } from "@/dev/testing/test-records";
import { createTestServices, type TestServices } from "@/dev/testing/test-services";
import { deleteFloor } from "@/services/buildings/floors";
import { openServices } from "@/services/services";
import {
  buildFilePath,
  deleteWithFiles,
  getFileUri,
  storeFiles,
} from "@/services/storage/stored-files";

const path = buildFilePath("building", "scans", "room.json");
const file = { path, content: "{}" };

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

const isFileStored = () => services.fileStore.exists(getFileUri(services, path));
const storeRoomWithFile = () =>
  storeFiles(services, [file], (transaction) =>
    createTestRoom(transaction, { rawCapturePath: path }),
  );

test("a failed insert removes the file", () => {
  expect(() =>
    storeFiles(services, [file], (transaction) =>
      createTestRoom(transaction, { floorId: "missing" }),
    ),
  ).toThrow();
  expect(isFileStored()).toBe(false);
});

test("a full disk leaves no partial file", () => {
  services.simulation.setState({ isStorageFull: true });

  expect(storeRoomWithFile).toThrow(/ENOSPC/);
  expect(isFileStored()).toBe(false);
});

test("a cascade removes the files of the child rows", () => {
  deleteFloor(services, storeRoomWithFile().floorId);

  expect(isFileStored()).toBe(false);
});

test("a failed deletion keeps the file", () => {
  storeRoomWithFile();

  expect(() =>
    deleteWithFiles(services, (transaction) => {
      transaction.delete(rooms).run();
      throw new Error("Injected failure");
    }),
  ).toThrow();
  expect(isFileStored()).toBe(true);
});

test("start-up removes a file without a row", async () => {
  services.fileStore.write(getFileUri(services, path), "{}");

  await openServices(services);

  expect(isFileStored()).toBe(false);
});

test("start-up keeps a file with a row", async () => {
  storeRoomWithFile();

  await openServices(services);

  expect(isFileStored()).toBe(true);
});
