import { createId } from "@/database/ids";
import type { Settings } from "@/domain/settings";
import type { DeviceServices } from "@/services/device/device-services";
import { discardFile, joinUri, type FileStore } from "@/services/device/file-store";
import { readItem, replaceItem } from "@/services/device/settings-store";
import { createDefaultSettings } from "@/services/settings/settings";
import { getDatabaseUri } from "@/services/storage/database-file";
import { writePendingSettings } from "@/services/storage/directory-settings";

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
 * Switches to directoryName in one atomic write. Restart the app afterwards: start-up applies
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

/** Returns the name of the directory to use if the pointer names none of directoryNames. */
async function resetPointer(device: DeviceServices, directoryNames: string[]): Promise<string> {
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

/** Returns the URI of the active data directory, and removes replaced and abandoned ones. */
export async function resolveDataDirectory(device: DeviceServices): Promise<string> {
  const { fileStore } = device;
  const pointer = await readItem(device.settingsStore, POINTER_KEY);
  const directoryNames = fileStore
    .listDirectories(getDataRoot(fileStore))
    .filter((name) => containsFiles(fileStore, getDataDirectory(fileStore, name)));
  const activeName =
    directoryNames.find((name) => name === pointer) ?? (await resetPointer(device, directoryNames));
  for (const name of directoryNames) {
    if (name !== activeName) discardFile(fileStore, getDataDirectory(fileStore, name));
  }
  return getDataDirectory(fileStore, activeName);
}
