import { createId } from "@/database/ids";
import type { Settings } from "@/domain/settings";
import type { DeviceServices } from "@/services/device/device-services";
import { discardFile, joinUri, type FileStore } from "@/services/device/file-store";
import { readItem, replaceItem } from "@/services/device/settings-store";
import { createDefaultSettings } from "@/services/settings/settings";
import { getDatabaseUri } from "@/services/storage/database-file";
import { hasCompletedStartup, writePendingSettings } from "@/services/storage/directory-settings";

/** Its value is the name of the active data directory. */
const POINTER_KEY = "dataDirectory";

/** Returns the parent of all data directories. */
export function getDataRoot(fileStore: FileStore): string {
  return joinUri(fileStore.documentDirectory, "data");
}

export function getDataDirectory(fileStore: FileStore, directoryName: string): string {
  return joinUri(getDataRoot(fileStore), directoryName);
}

/**
 * Switches to directoryName in one atomic write. Restart the app afterward: start-up applies
 * settings and removes the previous directory.
 */
export async function activateDataDirectory(
  device: DeviceServices,
  directoryName: string,
  settings: Settings,
): Promise<void> {
  writePendingSettings(device, getDataDirectory(device.fileStore, directoryName), settings);
  await replaceItem(device.settingsStore, POINTER_KEY, directoryName);
}

/** It looks for the database first, which spares the usual start-up a recursive listing. */
function containsFiles(fileStore: FileStore, dataDirectory: string): boolean {
  return (
    fileStore.exists(getDatabaseUri(dataDirectory)) || fileStore.listFiles(dataDirectory).length > 0
  );
}

/** Points to the only existing directory, or to a new one, and returns its name. */
async function resetPointer(device: DeviceServices): Promise<string> {
  const { fileStore } = device;
  const directoryNames = fileStore
    .listDirectories(getDataRoot(fileStore))
    .filter((name) => containsFiles(fileStore, getDataDirectory(fileStore, name)));
  if (directoryNames.length > 1) {
    throw new Error(`The pointer names none of directoryNames=${directoryNames.join(",")}.`);
  }
  if (directoryNames.length === 1) {
    // If this write fails, the next start-up finds the same directory again.
    await replaceItem(device.settingsStore, POINTER_KEY, directoryNames[0]).catch(() => undefined);
    return directoryNames[0];
  }
  const directoryName = createId();
  await activateDataDirectory(device, directoryName, createDefaultSettings(device.deviceInfo));
  return directoryName;
}

/** Returns the URI of the active data directory. */
export async function resolveDataDirectory(device: DeviceServices): Promise<string> {
  const { fileStore } = device;
  const pointer = await readItem(device.settingsStore, POINTER_KEY);
  // This does not depend on a listing of the root, which Android returns empty if it fails.
  const isUsable = pointer !== "" && containsFiles(fileStore, getDataDirectory(fileStore, pointer));
  return getDataDirectory(fileStore, isUsable ? pointer : await resetPointer(device));
}

function listInactiveDirectories(fileStore: FileStore, activeDirectory: string): string[] {
  return fileStore
    .listDirectories(getDataRoot(fileStore))
    .map((name) => getDataDirectory(fileStore, name))
    .filter((directory) => directory !== activeDirectory);
}

/** Removes the unpacked backups of interrupted restores. */
export function removeAbandonedDirectories(device: DeviceServices, activeDirectory: string): void {
  for (const directory of listInactiveDirectories(device.fileStore, activeDirectory)) {
    if (!hasCompletedStartup(device, directory)) discardFile(device.fileStore, directory);
  }
}

/** Returns the URIs of the directories that were active before a restore. */
export function listReplacedDirectories(device: DeviceServices, activeDirectory: string): string[] {
  return listInactiveDirectories(device.fileStore, activeDirectory).filter((directory) =>
    hasCompletedStartup(device, directory),
  );
}
