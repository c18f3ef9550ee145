import { writeCacheFile } from "@/dev/fakes/cache-files";
import { readAllRows } from "@/dev/testing/read-all-rows";
import type { TestServices } from "@/dev/testing/test-services";
import { createBackup } from "@/services/backup/create-backup";
import { activateBackup, stageBackup, type StagedBackup } from "@/services/backup/restore-backup";
import { openServices } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { getFileUri, listStoredFiles } from "@/services/storage/stored-files";
import type { TaskControl } from "@/services/tasks/progress-tracker";

export async function createBackupBytes(services: TestServices): Promise<Uint8Array> {
  return services.fileStore.readBytesSync((await createBackup(services)).uri);
}

export function stageBackupBytes(
  services: TestServices,
  bytes: Uint8Array,
  control?: TaskControl,
): Promise<StagedBackup> {
  const pickedUri = writeCacheFile(services.fileStore, "backup.zip", bytes);
  return stageBackup(services, getLocalization(services), pickedUri, control);
}

/** Restores bytes, closes services and returns those of the restarted app. */
export async function restoreBackupBytes(
  services: TestServices,
  bytes: Uint8Array,
): Promise<TestServices> {
  await activateBackup(services, await stageBackupBytes(services, bytes));
  services.connection.close();
  return openServices(services);
}

export function readUserData(services: TestServices): {
  rows: Record<string, unknown[]>;
  checksumByPath: Record<string, string>;
} {
  const { database, dataDirectory, fileStore } = services;
  const checksums = listStoredFiles(fileStore, dataDirectory).map(({ path }) => [
    path,
    fileStore.computeChecksum(getFileUri(services, path)),
  ]);
  return { rows: readAllRows(database), checksumByPath: Object.fromEntries(checksums) };
}
