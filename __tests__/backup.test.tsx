import { screen } from "expo-router/testing-library";
import {
  answerDialog,
  flushUpdates,
  pressControl,
  renderApp,
} from "@/__tests__/support/render-app";
import { listBuildings } from "@/database/buildings";
import { createBackupBytes } from "@/dev/testing/test-backups";
import { createTestDocument } from "@/dev/testing/test-documents";
import { createQueuedInquiry, getTestInquiry } from "@/dev/testing/test-inquiries";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices, type TestServices } from "@/dev/testing/test-services";
import { createTestTask } from "@/dev/testing/test-tasks";
import { openServices } from "@/services/services";
import { getDatabaseUri } from "@/services/storage/database-file";

let services: TestServices;
let backupBytes: Uint8Array;
let lostFileBackupBytes: Uint8Array;
let queuedInquiryId: string;

beforeAll(async () => {
  const oldPhone = await createTestServices();
  const buildingId = createTestBuilding(oldPhone.database, { name: "Old Mill" }).id;
  createTestTask(oldPhone.database, { buildingId, title: "Sweep the chimney" });
  queuedInquiryId = createQueuedInquiry(oldPhone, { buildingId });
  backupBytes = await createBackupBytes(oldPhone);
  createTestDocument(oldPhone.database, { buildingId });
  lostFileBackupBytes = await createBackupBytes(oldPhone);
});

beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
  const buildingId = createTestBuilding(services.database, {
    createdAt: "2020-01-01T00:00:00.000Z",
  }).id;
  createTestTask(services.database, { buildingId });
  services.connection.close();
});

async function selectBackup(buttonLabel: string, content = backupBytes) {
  services.mediaPicker.queueSelection([{ name: "backup.zip", content }]);
  await pressControl(buttonLabel);
  await flushUpdates(1000);
}

async function confirmRestore() {
  await pressControl("Restore this backup");
  await answerDialog(services, "Replace");
  await flushUpdates();
}

async function restoreBackup() {
  await renderApp(services, "/restore");
  await selectBackup("Choose backup file");
  await confirmRestore();
}

test("Settings shows when the last backup was made", async () => {
  await renderApp(services, "/settings");
  await pressControl(/Back up or restore/);

  await pressControl("Back up now");
  await flushUpdates(1000);
  await pressControl("Back");

  expect(screen.getByText("Last backup a few seconds ago")).toBeOnTheScreen();
});

test("a dismissed reminder stays hidden after a restart", async () => {
  const { unmount } = await renderApp(services);

  await pressControl("Remind me in 30 days");
  unmount();
  await renderApp(services);

  expect(screen.getByText("Lake House")).toBeOnTheScreen();
  expect(screen.queryByText("Time for a backup")).toBeNull();
});

test("a refused backup shows its message", async () => {
  await renderApp(services, "/restore");

  await selectBackup("Choose backup file", backupBytes.slice(0, 500));

  expect(screen.getByText(/This file is cut off/)).toBeOnTheScreen();
});

test("the summary counts the files that were lost before the backup", async () => {
  await renderApp(services, "/restore");

  await selectBackup("Choose backup file", lostFileBackupBytes);

  expect(screen.getByText(/1 file was already missing/)).toBeOnTheScreen();
});

test("leaving the summary removes the unpacked backup", async () => {
  await renderApp(services, "/restore");
  const expectedPaths = [...services.fileStore.files.keys()];
  await selectBackup("Choose backup file");
  expect(screen.getByLabelText("Inquiries: 0 now, 1 in the backup")).toBeOnTheScreen();

  await pressControl("Back");

  expect([...services.fileStore.files.keys()]).toEqual(expectedPaths);
});

test("a restore closes the replaced database", async () => {
  await restoreBackup();

  expect(services.databaseDriver.listOpenUris()).toEqual([
    expect.not.stringContaining(services.dataDirectory),
  ]);
});

const listReminderTitles = () => [
  ...new Set(services.notificationScheduler.listPending().map(({ title }) => title)),
];

test("a restore replaces the scheduled reminders", async () => {
  await services.notificationScheduler.requestPermission();

  await restoreBackup();

  expect(listReminderTitles()).toEqual(["Sweep the chimney"]);
});

test("a restore schedules the reminders on a phone that was never asked for the permission", async () => {
  await restoreBackup();

  expect(listReminderTitles()).toEqual(["Sweep the chimney"]);
});

test("a failed permission prompt does not stop a restore", async () => {
  services.notificationScheduler.requestPermission = () => Promise.reject(new Error("No activity"));

  await restoreBackup();

  expect(listBuildings((await openServices(services)).database)).toMatchObject([
    { name: "Old Mill" },
  ]);
});

test("Delete all data cancels the scheduled reminders", async () => {
  await services.notificationScheduler.requestPermission();
  await renderApp(services, "/settings");
  expect(listReminderTitles()).not.toEqual([]);

  await pressControl("Delete all data");
  await answerDialog(services, "Delete everything");
  await flushUpdates();

  expect(listReminderTitles()).toEqual([]);
});

test("a restore sends no queued inquiry", async () => {
  await restoreBackup();
  await flushUpdates(5000);

  expect(getTestInquiry(await openServices(services), queuedInquiryId)).toMatchObject({
    status: "draft",
    remoteId: null,
  });
});

describe("with a database that does not open", () => {
  let databaseBytes: Uint8Array;
  beforeEach(async () => {
    databaseBytes = services.fileStore.readBytesSync(getDatabaseUri(services.dataDirectory));
    services.fileStore.write(getDatabaseUri(services.dataDirectory), "not a database".repeat(100));
    await renderApp(services);
  });

  test("Try again opens the data once it is readable", async () => {
    services.fileStore.write(getDatabaseUri(services.dataDirectory), databaseBytes);

    await pressControl("Try again");

    expect(await screen.findByText("Lake House")).toBeOnTheScreen();
  });

  test("a backup can be restored", async () => {
    await selectBackup("Restore a backup");
    await confirmRestore();

    expect(await screen.findByText("Old Mill")).toBeOnTheScreen();
  });
});
