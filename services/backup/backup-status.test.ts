import moment from "moment";
import { createBackupBytes, restoreBackupBytes } from "@/dev/testing/test-backups";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import {
  describeLastBackup,
  hasChangesSinceBackup,
  isBackupReminderDue,
} from "@/services/backup/backup-status";
import { createBackup } from "@/services/backup/create-backup";
import { openServices } from "@/services/services";
import { updateSettings } from "@/services/settings/settings";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const getPastInstant = (dayCount) => moment().subtract(dayCount, "days").toISOString();

async function addBuildingAndRestart(ageInDays = 0) {
  createTestBuilding(services.database, { createdAt: getPastInstant(ageInDays) });
  services.connection.close();
  services = await openServices(services);
}

async function createPastBackup(ageInDays) {
  await addBuildingAndRestart(100);
  await createBackup(services);
  const lastBackup = {
    ...services.settings.getState().lastBackup,
    createdAt: getPastInstant(ageInDays),
  };
  await updateSettings(services, { lastBackup });
}

test("an empty app has no reminder", () => {
  expect(isBackupReminderDue(services)).toBe(false);
});

describe.each([
  [29, false],
  [30, true],
])("after %i days isDue=%s", (ageInDays, isDue) => {
  test("since the first building, without a backup", async () => {
    await addBuildingAndRestart(ageInDays);

    expect(isBackupReminderDue(services)).toBe(isDue);
  });

  test("since the last backup, with changes", async () => {
    await createPastBackup(ageInDays);
    await addBuildingAndRestart();

    expect(isBackupReminderDue(services)).toBe(isDue);
  });

  test("since a dismissal", async () => {
    await addBuildingAndRestart(100);
    await updateSettings(services, { backupReminderDismissedAt: getPastInstant(ageInDays) });

    expect(isBackupReminderDue(services)).toBe(isDue);
  });
});

test("an old backup without later changes has no reminder, also after a restart", async () => {
  await createPastBackup(90);
  services.connection.close();

  expect(isBackupReminderDue(await openServices(services))).toBe(false);
});

test("restored data counts as backed up", async () => {
  await addBuildingAndRestart();

  const restored = await restoreBackupBytes(
    await createTestServices(),
    await createBackupBytes(services),
  );

  expect(hasChangesSinceBackup(restored)).toBe(false);
});

test("the last backup is described by its age", async () => {
  await createPastBackup(3);

  expect(describeLastBackup(services)).toBe("Last backup 3 days ago");
});
