import { parseSettings, type Settings } from "@/domain/settings";
import type { DeviceServices } from "@/services/device/device-services";
import { joinUri } from "@/services/device/file-store";
import { createDefaultSettings, storeSettings } from "@/services/settings/settings";

/** The settings to apply after the switch. It exists until the directory's first start-up ends. */
const PENDING_FILE_NAME = "pending-settings.json";
/** The settings as applied. It keeps the deviceId with its data if the settings store is lost. */
const FALLBACK_FILE_NAME = "fallback-settings.json";

/** The defaults replace missing and invalid fields. */
export async function readSettingsFile(
  { fileStore, deviceInfo }: DeviceServices,
  uri: string,
): Promise<Settings> {
  return parseSettings(await fileStore.readText(uri), createDefaultSettings(deviceInfo));
}

export function writePendingSettings(
  { fileStore }: DeviceServices,
  dataDirectory: string,
  settings: Settings,
): void {
  fileStore.write(joinUri(dataDirectory, PENDING_FILE_NAME), JSON.stringify(settings));
}

export function hasPendingSettings({ fileStore }: DeviceServices, dataDirectory: string): boolean {
  return fileStore.exists(joinUri(dataDirectory, PENDING_FILE_NAME));
}

/** A directory without a completed start-up holds nothing that the user entered on this phone. */
export function hasCompletedStartup({ fileStore }: DeviceServices, dataDirectory: string): boolean {
  return fileStore.exists(joinUri(dataDirectory, FALLBACK_FILE_NAME));
}

export async function applyPendingSettings(
  device: DeviceServices,
  dataDirectory: string,
): Promise<void> {
  const pendingUri = joinUri(dataDirectory, PENDING_FILE_NAME);
  const settings = await readSettingsFile(device, pendingUri);
  await storeSettings(device, settings);
  device.fileStore.write(joinUri(dataDirectory, FALLBACK_FILE_NAME), JSON.stringify(settings));
  device.fileStore.remove(pendingUri);
}

/** Resolves to undefined if the file is unreadable. */
export function readFallbackSettings(
  device: DeviceServices,
  dataDirectory: string,
): Promise<Settings | undefined> {
  return readSettingsFile(device, joinUri(dataDirectory, FALLBACK_FILE_NAME)).catch(
    () => undefined,
  );
}
