import { listDueItems } from "@/database/due-items";
import { createId } from "@/database/ids";
import { resetQueuedInquiries } from "@/database/inquiry-queue";
import { assertIntegrity } from "@/database/integrity";
import { migrateDatabase } from "@/database/migrate";
import { DATABASE_ENTRY, MANIFEST_ENTRY, SETTINGS_ENTRY } from "@/domain/backup/entry-paths";
import type { BackupManifest } from "@/domain/backup/manifest";
import type { Settings } from "@/domain/settings";
import { toStoredPath } from "@/services/backup/archive-layout";
import { assertSpaceForOperation } from "@/services/backup/free-space";
import { processFiles } from "@/services/backup/process-files";
import {
  inspectArchive,
  readManifest,
  verifyDatabase,
  verifyFile,
} from "@/services/backup/verify-backup";
import type { DeviceServices } from "@/services/device/device-services";
import { discardFile, joinUri } from "@/services/device/file-store";
import { isStorageFullError, UserFacingError } from "@/services/errors";
import type { Localization } from "@/services/settings/localization";
import { activateDataDirectory, getDataDirectory } from "@/services/storage/data-directory";
import {
  DATABASE_FILE_NAME,
  getDatabaseUri,
  readChangeCounter,
} from "@/services/storage/database-file";
import { cancelPendingDeletion } from "@/services/storage/delete-all-data";
import { readSettingsFile } from "@/services/storage/directory-settings";
import { createProgressTracker, type TaskControl } from "@/services/tasks/progress-tracker";

/** A verified backup in a data directory that is not active yet. */
export interface StagedBackup {
  directoryName: string;
  manifest: BackupManifest;
  settings: Settings;
  hasReminders: boolean;
}

const STEP_COUNT = 2;

/** Treats a failure of the archiver or SQLite as damage, unless the disk is full. */
function rethrowAsDamage(error: unknown): never {
  if (error instanceof UserFacingError || isStorageFullError(error)) throw error;
  throw new UserFacingError("backup.errors.damaged");
}

function prepareDatabase(
  { databaseDriver }: DeviceServices,
  dataDirectory: string,
  manifest: BackupManifest,
): { hasReminders: boolean } {
  const { database, close } = databaseDriver.open(dataDirectory, DATABASE_FILE_NAME);
  try {
    assertIntegrity(database);
    verifyDatabase(database, manifest);
    migrateDatabase(database);
    resetQueuedInquiries(database);
    return { hasReminders: listDueItems(database).some((item) => item.reminderLeadDays !== null) };
  } catch (error) {
    rethrowAsDamage(error);
  } finally {
    close();
  }
}

async function unpackBackup(
  device: DeviceServices,
  { t, formatters }: Localization,
  pickedUri: string,
  dataDirectory: string,
  control?: TaskControl,
): Promise<Omit<StagedBackup, "directoryName">> {
  const { archiver, fileStore } = device;
  const tracker = createProgressTracker(STEP_COUNT, control);
  // Inside dataDirectory, start-up removes both after a kill.
  const archiveUri = joinUri(dataDirectory, "backup.zip");
  const outputDirectory = joinUri(dataDirectory, "unpacked");
  fileStore.move(pickedUri, archiveUri);

  await tracker.startStep(t("backup.steps.unpacking"));
  const { rootPrefix, unpackedBytes } = await inspectArchive(device, archiveUri);
  assertSpaceForOperation(fileStore, formatters, "restore", unpackedBytes);
  try {
    await archiver.unzipArchive(archiveUri, outputDirectory, {
      onProgress: tracker.reportStepFraction,
      signal: control?.signal,
    });
  } catch (error) {
    // On iOS the error does not name a full disk as its cause.
    const remainingBytes = unpackedBytes - fileStore.getDirectorySize(outputDirectory);
    assertSpaceForOperation(fileStore, formatters, "restore", remainingBytes);
    rethrowAsDamage(error);
  }
  fileStore.remove(archiveUri);

  await tracker.startStep(t("backup.steps.verifying"));
  const getEntryUri = (path: string): string => joinUri(outputDirectory, rootPrefix + path);
  const manifest = await readManifest(fileStore, getEntryUri(MANIFEST_ENTRY));
  await processFiles(manifest.files, tracker, (entry) => {
    verifyFile(fileStore, getEntryUri(entry.path), entry);
    if (entry.path === DATABASE_ENTRY || entry.path === SETTINGS_ENTRY) return;
    fileStore.move(getEntryUri(entry.path), joinUri(dataDirectory, toStoredPath(entry.path)));
  });
  const settings = await readSettingsFile(device, getEntryUri(SETTINGS_ENTRY));
  fileStore.move(getEntryUri(DATABASE_ENTRY), getDatabaseUri(dataDirectory));
  fileStore.remove(outputDirectory);
  const { hasReminders } = prepareDatabase(device, dataDirectory, manifest);
  await tracker.advanceStep(1);
  return { manifest, settings, hasReminders };
}

/**
 * Unpacks and verifies the cache file at pickedUri in a new data directory, and removes that file.
 * It does not touch the active data, and works while that cannot be opened.
 */
export async function stageBackup(
  device: DeviceServices,
  localization: Localization,
  pickedUri: string,
  control?: TaskControl,
): Promise<StagedBackup> {
  const directoryName = createId();
  const dataDirectory = getDataDirectory(device.fileStore, directoryName);
  try {
    return {
      directoryName,
      ...(await unpackBackup(device, localization, pickedUri, dataDirectory, control)),
    };
  } catch (error) {
    discardFile(device.fileStore, pickedUri);
    discardFile(device.fileStore, dataDirectory);
    throw error;
  }
}

/** Replaces all data with the backup. Restart the app afterward. */
export async function activateBackup(
  device: DeviceServices,
  { directoryName, manifest, settings }: StagedBackup,
): Promise<void> {
  const databaseUri = getDatabaseUri(getDataDirectory(device.fileStore, directoryName));
  const changeCounter = readChangeCounter(device.fileStore, databaseUri);
  const lastBackup = { createdAt: manifest.createdAt, changeCounter };
  await activateDataDirectory(device, directoryName, { ...settings, lastBackup });
  // A deletion that failed at start-up would otherwise remove the restored data.
  cancelPendingDeletion(device.fileStore);
}

export function discardStagedBackup(
  { fileStore }: DeviceServices,
  { directoryName }: StagedBackup,
): void {
  discardFile(fileStore, getDataDirectory(fileStore, directoryName));
}
