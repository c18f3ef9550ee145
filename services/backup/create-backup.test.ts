import { createHash } from "node:crypto";
import { drizzle } from "drizzle-orm/sql-js";
import JSZip from "jszip";
import initSqlJs from "sql.js";
import { readAllRows } from "@/dev/testing/read-all-rows";
import { createBackupBytes, readUserData, restoreBackupBytes } from "@/dev/testing/test-backups";
import { listCacheFiles } from "@/dev/testing/test-files";
import { createTestProperty } from "@/dev/testing/test-property";
import { createTestServices } from "@/dev/testing/test-services";
import { createBackup } from "@/services/backup/create-backup";
import { deletePhoto } from "@/services/photos/photos";
import { getFileUri } from "@/services/storage/stored-files";

let services;
let property;
beforeEach(async () => {
  services = await createTestServices();
  property = createTestProperty(services);
});

async function createAndOpenBackup() {
  const archive = await JSZip.loadAsync(await createBackupBytes(services));
  return { archive, manifest: JSON.parse(await archive.file("manifest.json").async("string")) };
}

/** Returns a control that calls interrupt with its AbortController while the given step runs. */
function createInterruptingControl(stepNumber, interrupt) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => progress.stepNumber === stepNumber && interrupt(controller),
  };
}

test("the backup holds every row of every table", async () => {
  const { archive } = await createAndOpenBackup();

  const sqlJs = await initSqlJs();
  const database = drizzle(
    new sqlJs.Database(await archive.file("database.sqlite").async("uint8array")),
  );
  expect(readAllRows(database)).toEqual(readAllRows(services.database));
});

test("the manifest counts the rows of every table", async () => {
  const { manifest } = await createAndOpenBackup();

  const expectedCounts = Object.entries(readAllRows(services.database)).map(([name, rows]) => [
    name,
    rows.length,
  ]);
  expect(manifest.rowCounts).toEqual(Object.fromEntries(expectedCounts));
});

test("the manifest has the size and checksum of every other entry", async () => {
  const { archive, manifest } = await createAndOpenBackup();

  const entries = archive.filter((path, entry) => !entry.dir && path !== "manifest.json");
  expect(manifest.fileCount).toBe(4);
  for (const entry of entries) {
    const bytes = await entry.async("uint8array");
    expect(manifest.files).toContainEqual({
      path: entry.name,
      sizeBytes: bytes.length,
      md5: createHash("md5").update(bytes).digest("hex"),
    });
  }
});

test("too little free space is refused before anything is written", async () => {
  services.fileStore.getFreeBytes = () => 1000;
  jest.spyOn(services.fileStore, "copy");

  await expect(createBackup(services)).rejects.toMatchObject({
    messageKey: "backup.errors.backupSpace",
  });
  expect(services.fileStore.copy).not.toHaveBeenCalled();
});

test.each([1, 2])(
  "canceling at step %i leaves neither a file nor a recorded backup",
  async (stepNumber) => {
    const control = createInterruptingControl(stepNumber, (controller) => controller.abort());

    await expect(createBackup(services, control)).rejects.toThrow();

    expect(listCacheFiles(services)).toEqual([]);
    expect(services.settings.getState().lastBackup).toBeNull();
  },
);

test("a file that is deleted during the backup fails it", async () => {
  const control = createInterruptingControl(2, () => deletePhoto(services, property.photo.id));

  await expect(createBackup(services, control)).rejects.toThrow(/no complete entry/);
});

describe("with a file that was already lost", () => {
  beforeEach(() => services.fileStore.remove(getFileUri(services, property.photo.path)));

  test("the backup reports it", async () => {
    expect((await createBackup(services)).lostFileCount).toBe(1);
  });

  test("everything else can be restored", async () => {
    const restored = await restoreBackupBytes(
      await createTestServices(),
      await createBackupBytes(services),
    );

    expect(readUserData(restored)).toEqual(readUserData(services));
  });
});
