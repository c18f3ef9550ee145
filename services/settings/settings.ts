import { createStore, type StoreApi } from "zustand/vanilla";
import { createId } from "@/database/ids";
import { CURRENCY_CODES } from "@/domain/money";
import { settingsSchema, type Settings } from "@/domain/settings";
import type { DeviceInfo } from "@/services/device/device-info";
import type { DeviceServices } from "@/services/device/device-services";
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
  };
}

/** Reads the settings. The first call stores the defaults, which fixes the deviceId. */
export async function loadSettings({
  settingsStore,
  deviceInfo,
}: DeviceServices): Promise<StoreApi<Settings>> {
  const defaults = createDefaultSettings(deviceInfo);
  const storedJson = await settingsStore.getItem(SETTINGS_KEY);
  if (storedJson === null) await settingsStore.setItem(SETTINGS_KEY, JSON.stringify(defaults));
  return createStore(() =>
    settingsSchema.parse({ ...defaults, ...JSON.parse(storedJson ?? "{}") }),
  );
}

/** Applies changes at once, and reverts them if they cannot be stored. */
export async function updateSettings(
  { settings, settingsStore }: Services,
  changes: Partial<Settings>,
): Promise<void> {
  const previousSettings = settings.getState();
  settings.setState(changes);
  try {
    await settingsStore.setItem(SETTINGS_KEY, JSON.stringify(settings.getState()));
  } catch (error) {
    settings.setState(previousSettings);
    throw error;
  }
}
