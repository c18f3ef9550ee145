import { listBuildings } from "@/database/buildings";
import { listCacheFiles } from "@/dev/testing/test-files";
import { createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { joinUri, toFilePath } from "@/services/device/file-store";
import { openServices } from "@/services/services";
import { updateSettings } from "@/services/settings/settings";
import { completePendingDeletion, deleteAllData } from "@/services/storage/delete-all-data";
import { buildFilePath, storeFiles } from "@/services/storage/stored-files";

test("deleteAllData removes every row", async () => {
  const services = await createTestServices();
  createTestRoom(services.database);

  deleteAllData(services);

  expect(listBuildings((await openServices(services)).database)).toEqual([]);
});

test("deleteAllData removes stored and cached files", async () => {
  const services = await createTestServices();
  const path = buildFilePath("building", "scans", "room.json");
  storeFiles(services, [{ path, content: "{}" }], (transaction) =>
    createTestRoom(transaction, { rawCapturePath: path }),
  );
  services.fileStore.write(
    joinUri(services.fileStore.cacheDirectory, "picker/invoice.pdf"),
    "%PDF",
  );

  deleteAllData(services);

  const { fileStore, dataDirectory } = await openServices(services);
  const pathsOutsideNewDirectory = [...fileStore.files.keys()].filter(
    (filePath) => !filePath.startsWith(toFilePath(dataDirectory)),
  );
  expect(pathsOutsideNewDirectory).toEqual([]);
  expect(fileStore.listFiles(services.dataDirectory)).toEqual([]);
  expect(listCacheFiles(services)).toEqual([]);
});

test("deleteAllData resets the settings and creates a new deviceId", async () => {
  const services = await createTestServices();
  const { deviceId } = services.settings.getState();
  await updateSettings(services, { crashReports: true, currency: "CHF" });

  deleteAllData(services);

  const settings = (await openServices(services)).settings.getState();
  expect(settings).toMatchObject({ crashReports: false, currency: "EUR" });
  expect(settings.deviceId).not.toBe(deviceId);
});

test("deleteAllData works while the storage is full", async () => {
  const services = await createTestServices();
  services.simulation.setState({ isStorageFull: true });

  deleteAllData(services);
  completePendingDeletion(services.fileStore);

  expect([...services.fileStore.files.keys()]).toEqual([]);
});

test("an unreadable cache directory does not stop the deletion", async () => {
  const services = await createTestServices();
  const { fileStore } = services;
  const { listFiles } = fileStore;
  const unreadableUri = joinUri(fileStore.cacheDirectory, "system/state");
  fileStore.write(unreadableUri, "state");
  fileStore.write(joinUri(fileStore.cacheDirectory, "picker/invoice.pdf"), "%PDF");
  fileStore.listFiles = (directoryUri) => {
    if (unreadableUri.startsWith(directoryUri)) throw new Error("Operation not permitted");
    return listFiles(directoryUri);
  };

  deleteAllData(services);
  completePendingDeletion(fileStore);

  expect([...fileStore.files.keys()]).toEqual(["/cache/system/state"]);
});
