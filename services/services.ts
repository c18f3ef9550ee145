import type { StoreApi } from "zustand/vanilla";
import type { Settings } from "@/domain/settings";
import type { DeviceServices } from "@/services/device/device-services";
import { clearExportCache } from "@/services/export/export-cache";
import { loadSettings } from "@/services/settings/settings";
import { openStorage, type Storage } from "@/services/storage/open-storage";

/** The device's services with the user's data opened. Service functions take this first. */
export interface Services extends DeviceServices, Storage {
  settings: StoreApi<Settings>;
}

export async function openServices<Device extends DeviceServices>(
  device: Device,
): Promise<Device & Services> {
  clearExportCache(device.fileStore);
  const storage = await openStorage(device);
  return { ...device, ...storage, settings: await loadSettings(device) };
}
