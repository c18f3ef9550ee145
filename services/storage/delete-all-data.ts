import type { DeviceServices } from "@/services/device/device-services";
import { discardFile, joinUri, type FileStore } from "@/services/device/file-store";
import { getDataRoot } from "@/services/storage/data-directory";

function getMarkerUri(fileStore: FileStore): string {
  return joinUri(fileStore.documentDirectory, "deletion-pending");
}

export function cancelPendingDeletion(fileStore: FileStore): void {
  discardFile(fileStore, getMarkerUri(fileStore));
}

/** Marks all data as deleted with one empty file. Restart the app afterward: start-up removes it. */
export function deleteAllData({ fileStore }: DeviceServices): void {
  try {
    fileStore.write(getMarkerUri(fileStore), "");
  } catch (error) {
    cancelPendingDeletion(fileStore);
    throw error;
  }
}

/** Keeps the directories, because running libraries expect theirs to exist. */
function discardFiles(fileStore: FileStore, directoryUri: string): void {
  try {
    for (const { path } of fileStore.listFiles(directoryUri)) {
      discardFile(fileStore, joinUri(directoryUri, path));
    }
  } catch {
    // The system keeps directories in the cache too. An unreadable one must not block start-up.
  }
}

/** Subdirectories are listed one by one, so that a failure skips only one of them. */
function clearCache(fileStore: FileStore): void {
  for (const name of fileStore.listDirectories(fileStore.cacheDirectory)) {
    discardFiles(fileStore, joinUri(fileStore.cacheDirectory, name));
  }
  discardFiles(fileStore, fileStore.cacheDirectory);
}

/** Removes the marker last, so that the next start-up continues an interrupted deletion. */
export function completePendingDeletion(fileStore: FileStore): void {
  if (!fileStore.exists(getMarkerUri(fileStore))) return;
  fileStore.remove(getDataRoot(fileStore));
  clearCache(fileStore);
  fileStore.remove(getMarkerUri(fileStore));
}
