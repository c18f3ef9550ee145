import type { DeviceServices } from "@/services/device/device-services";
import { discardFile, joinUri, type FileStore } from "@/services/device/file-store";
import { getDataRoot } from "@/services/storage/data-directory";

function getMarkerUri(fileStore: FileStore): string {
  return joinUri(fileStore.documentDirectory, "deletion-pending");
}

/** Marks all data as deleted with one empty file. Restart the app afterwards: start-up removes it. */
export function deleteAllData({ fileStore }: DeviceServices): void {
  try {
    fileStore.write(getMarkerUri(fileStore), "");
  } catch (error) {
    discardFile(fileStore, getMarkerUri(fileStore));
    throw error;
  }
}

/** Removes the marker last, so that the next start-up continues an interrupted deletion. */
export function completePendingDeletion(fileStore: FileStore): void {
  if (!fileStore.exists(getMarkerUri(fileStore))) return;
  fileStore.remove(getDataRoot(fileStore));
  for (const { path } of fileStore.listFiles(fileStore.cacheDirectory)) {
    discardFile(fileStore, joinUri(fileStore.cacheDirectory, path));
  }
  fileStore.remove(getMarkerUri(fileStore));
}
