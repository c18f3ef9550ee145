import { createStore, type StoreApi } from "zustand/vanilla";
import { createId } from "@/database/ids";
import { CURRENCY_CODES } from "@/domain/money";
import { parseSettings, type Settings } from "@/domain/settings";
import type { DeviceInfo } from "@/services/device/device-info";
import type { DeviceServices } from "@/services/device/device-services";
import { readItem, replaceItem } from "@/services/device/settings-store";
import type { Services } from "@/services/services";

const SETTINGS_KEY = "settings";

export function createDefaultSettings(deviceInfo: DeviceInfo): Settings {
  return {
    unitSystem: deviceInfo.usesImperialUnits ? "imperial" : "metric",
    currency: CURRENCY_CODES.find((code) => code === deviceInfo.currencyCode) ?? "EUR",
    appearance: "system",
    language: "system",
    crashReports: false,
    deviceId: createId(),
    lastBackup: null,
    backupReminderDismissedAt: null,
  };
}

/** Never rejects: fallback replaces whatever is missing, invalid or unreadable. */
export async function loadSettings(
  { settingsStore, deviceInfo }: DeviceServices,
  fallback: Settings = createDefaultSettings(deviceInfo),
): Promise<StoreApi<Settings>> {
  const storedJson = await readItem(settingsStore, SETTINGS_KEY);
  return createStore(() => parseSettings(storedJson, fallback));
}

export function storeSettings(
  { settingsStore }: DeviceServices,
  settings: Settings,
): Promise<void> {
  return replaceItem(settingsStore, SETTINGS_KEY, JSON.stringify(settings));
}

/** Applies changes at once, and reverts them if they cannot be stored. */
export async function updateSettings(
  services: Services,
  changes: Partial<Settings>,
): Promise<void> {
  const { settings } = services;
  const previousSettings = settings.getState();
  settings.setState(changes);
  try {
    await storeSettings(services, settings.getState());
  } catch (error) {
    settings.setState(previousSettings);
    throw error;
  }
}
