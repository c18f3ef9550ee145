import type { Database } from "@/database/database";
import { discardFile } from "@/services/device/file-store";
import type { JpegFile, JpegOptions } from "@/services/device/image-processor";
import type { PickedFile } from "@/services/device/media-picker";
import { isStorageFullError, UserFacingError } from "@/services/errors";
import type { Services } from "@/services/services";
import { storeFiles } from "@/services/storage/stored-files";

const PHOTO_OPTIONS: JpegOptions = { maxSidePx: 2048, quality: 0.82 };

/** Replaces the picked file with an upright JPEG in the cache, without location. */
export async function compressImage(
  { imageProcessor, fileStore }: Services,
  image: PickedFile,
  options: JpegOptions,
): Promise<JpegFile> {
  try {
    return await imageProcessor.resizeToJpeg(image.uri, options);
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    throw new UserFacingError("photos.unreadable", { name: image.name });
  } finally {
    discardFile(fileStore, image.uri);
  }
}

/** Stores the compressed image at path and runs writeRows. No temporary file remains. */
export async function storeImage<Result>(
  services: Services,
  image: PickedFile,
  path: string,
  writeRows: (transaction: Database) => Result,
): Promise<Result> {
  const { uri } = await compressImage(services, image, PHOTO_OPTIONS);
  try {
    return storeFiles(services, [{ path, sourceUri: uri }], writeRows);
  } finally {
    discardFile(services.fileStore, uri);
  }
}
