import { createId } from "@/database/ids";
import type { DeviceServices } from "@/services/device/device-services";
import { joinUri } from "@/services/device/file-store";

const POINTER_KEY = "dataDirectory";
const INITIAL_DIRECTORY_NAME = "initial";

function getDirectoryUri({ fileStore }: DeviceServices, directoryName: string): string {
  return joinUri(fileStore.documentDirectory, `data/${directoryName}`);
}

export async function getActiveDataDirectory(device: DeviceServices): Promise<string> {
  const directoryName = await device.settingsStore.getItem(POINTER_KEY);
  return getDirectoryUri(device, directoryName ?? INITIAL_DIRECTORY_NAME);
}

/** Points the app at a new, empty data directory, in one atomic write. */
export function activateEmptyDataDirectory({ settingsStore }: DeviceServices): Promise<void> {
  return settingsStore.setItem(POINTER_KEY, createId());
}
