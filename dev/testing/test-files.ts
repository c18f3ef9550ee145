import { writeCacheFile } from "@/dev/fakes/cache-files";
import { renderPicture } from "@/dev/pictures";
import type { FileEntry } from "@/services/device/file-store";
import type { PickedImage } from "@/services/device/media-picker";
import type { Services } from "@/services/services";
import { FILES_DIRECTORY, getFileUri } from "@/services/storage/stored-files";

export function createPickedImage(
  { fileStore }: Services,
  content: string | Uint8Array = renderPicture("kitchen", 40),
): PickedImage {
  return { uri: writeCacheFile(fileStore, "photo.jpg", content), name: "photo.jpg", takenAt: null };
}

export function listCacheFiles({ fileStore }: Services): FileEntry[] {
  return fileStore.listFiles(fileStore.cacheDirectory);
}

/** Returns the stored files of all buildings. Each path starts with its building's id. */
export function listBuildingFiles(services: Services): FileEntry[] {
  return services.fileStore.listFiles(getFileUri(services, FILES_DIRECTORY));
}

export function listBuildingAndCacheFiles(services: Services): FileEntry[] {
  return [...listBuildingFiles(services), ...listCacheFiles(services)];
}
