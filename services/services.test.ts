import { sql } from "drizzle-orm";
import { MIGRATIONS } from "@/database/migrate";
import { restartDevice } from "@/dev/testing/fault-injection";
import { createBackupBytes, readUserData, stageBackupBytes } from "@/dev/testing/test-backups";
import { createTestProperty } from "@/dev/testing/test-property";
import { createTestServices } from "@/dev/testing/test-services";
import { activateBackup } from "@/services/backup/restore-backup";
import { joinUri } from "@/services/device/file-store";
import { openServices } from "@/services/services";
import { getDataDirectory } from "@/services/storage/data-directory";
import { getDatabaseUri, openDatabase } from "@/services/storage/database-file";

const PAGE_BYTES = 4096;

let previousServices;
let device;
let databaseUri;
beforeEach(async () => {
  previousServices = await createTestServices();
  createTestProperty(previousServices);
  device = await restartDevice(previousServices);
  databaseUri = getDatabaseUri(previousServices.dataDirectory);
});

const listChecksums = () =>
  [...device.fileStore.files.keys()]
    .sort()
    .map((path) => [path, device.fileStore.computeChecksum(`file://${path}`)]);
const editDatabaseFile = (edit) =>
  device.fileStore.write(databaseUri, edit(device.fileStore.readBytesSync(databaseUri).slice()));

describe.each([
  ["a missing database", () => device.fileStore.remove(databaseUri)],
  ["an empty database file", () => editDatabaseFile(() => "")],
  ["a file that is no database", () => editDatabaseFile((bytes) => bytes.fill(7))],
  ["a truncated database", () => editDatabaseFile((bytes) => bytes.slice(0, bytes.length / 2))],
  ["a corrupt page", () => editDatabaseFile((bytes) => bytes.fill(7, PAGE_BYTES, 2 * PAGE_BYTES))],
  [
    "a database from a newer app",
    () =>
      openDatabase(device, previousServices.dataDirectory, {
        canCreate: false,
        migrations: [...MIGRATIONS, []],
      }).close(),
  ],
  [
    "a lost pointer with two data directories",
    () => {
      device.settingsStore.values.clear();
      device.fileStore.copy(
        databaseUri,
        getDatabaseUri(getDataDirectory(device.fileStore, "other")),
      );
    },
  ],
])("%s", (_name, damageData) => {
  beforeEach(() => void damageData());

  test("fails on every retry and changes no file", async () => {
    const expectedChecksums = listChecksums();

    await expect(openServices(device)).rejects.toThrow();
    await expect(openServices(device)).rejects.toThrow();

    expect(listChecksums()).toEqual(expectedChecksums);
  });

  test("leaves no connection open", async () => {
    await expect(openServices(device)).rejects.toThrow();

    expect(device.databaseDriver.listOpenUris()).toEqual([]);
  });
});

describe.each([
  ["an emptied settings store", () => device.settingsStore.values.clear()],
  [
    "a pointer to a missing directory",
    () => device.settingsStore.values.set("dataDirectory", "missing"),
  ],
  ["settings that are not JSON", () => device.settingsStore.values.set("settings", "{")],
  [
    "a settings store that always rejects",
    () => {
      device.settingsStore.getItem = () => Promise.reject(new Error("Unreadable store"));
      device.settingsStore.setItem = () => Promise.reject(new Error("Unwritable store"));
    },
  ],
])("%s", (_name, damageSettings) => {
  beforeEach(() => void damageSettings());

  test("still opens all data", async () => {
    expect(readUserData(await openServices(device))).toEqual(readUserData(previousServices));
  });

  test("keeps the deviceId", async () => {
    const { settings } = await openServices(device);

    expect(settings.getState().deviceId).toBe(previousServices.settings.getState().deviceId);
  });
});

test("a listing that omits the active directory still opens all data", async () => {
  device.fileStore.listDirectories = () => [];

  expect(readUserData(await openServices(device))).toEqual(readUserData(previousServices));
});

test.each([
  ["empty", ""],
  ["corrupt", "not a database".repeat(100)],
])("the replaced data is kept if the restored database is %s", async (_name, content) => {
  const services = await openServices(device);
  const backup = await stageBackupBytes(
    services,
    await createBackupBytes(await createTestServices()),
  );
  await activateBackup(services, backup);
  services.connection.close();
  device.fileStore.write(
    getDatabaseUri(getDataDirectory(device.fileStore, backup.directoryName)),
    content,
  );
  const expectedChecksums = listChecksums();

  await expect(openServices(device)).rejects.toThrow();

  expect(listChecksums()).toEqual(expectedChecksums);
});

test("an abandoned restore is removed even if the database does not open", async () => {
  const abandonedUri = getDatabaseUri(getDataDirectory(device.fileStore, "abandoned"));
  device.fileStore.copy(databaseUri, abandonedUri);
  editDatabaseFile((bytes) => bytes.fill(7));

  await expect(openServices(device)).rejects.toThrow();

  expect(device.fileStore.exists(abandonedUri)).toBe(false);
});

test.each([0, 2 * PAGE_BYTES])(
  "a migration snapshot truncated to %i bytes does not replace the database",
  async (byteCount) => {
    device.fileStore.write(
      joinUri(previousServices.dataDirectory, "before-migration.sqlite"),
      device.fileStore.readHeader(databaseUri, byteCount),
    );

    expect(readUserData(await openServices(device))).toEqual(readUserData(previousServices));
  },
);

test("an invalid setting does not reset the valid ones", async () => {
  device.settingsStore.values.set(
    "settings",
    JSON.stringify({ currency: "CHF", unitSystem: "cubits" }),
  );

  const { settings } = await openServices(device);

  expect(settings.getState()).toMatchObject({ currency: "CHF", unitSystem: "metric" });
});

test("a failed migration is reverted even if part of it was committed", () => {
  const expectedChecksums = listChecksums();
  const migrations = [
    ...MIGRATIONS,
    ["delete from notes", "commit", "begin", "drop table missing"],
  ];

  expect(() =>
    openDatabase(device, previousServices.dataDirectory, { canCreate: false, migrations }),
  ).toThrow(/missing/);

  expect(listChecksums()).toEqual(expectedChecksums);
});

test("a migration does not start if the database cannot be copied", () => {
  const expectedChecksums = listChecksums();
  const migrations = [...MIGRATIONS, ["delete from notes"]];
  device.simulation.setState({ isStorageFull: true });

  expect(() =>
    openDatabase(device, previousServices.dataDirectory, { canCreate: false, migrations }),
  ).toThrow(/ENOSPC/);

  expect(listChecksums()).toEqual(expectedChecksums);
});

test("the database uses a rollback journal, so a copy of its file is complete", () => {
  expect(previousServices.database.values(sql`pragma journal_mode`)).toEqual([["delete"]]);
});
