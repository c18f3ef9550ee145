import { isStorageFullError, UserFacingError } from "@/services/errors";
import type { Services } from "@/services/services";
import { assertFreeSpace } from "@/services/storage/stored-files";

/** Longest sides that give about 250 dpi in a two-column grid and across a page. */
const GRID_PHOTO_SIDE_PX = 900;
export const FULL_WIDTH_PHOTO_SIDE_PX = 1800;
const JPEG_QUALITY = 0.75;
const MAX_JPEG_BYTES = 2_000_000;
/** A document's HTML is one string of limited size, so more photos share the pixels of this many. */
const MAX_FULL_SIZE_PHOTO_COUNT = 50;

export class UnreadablePhotoError extends UserFacingError {
  readonly uri: string;

  constructor(uri: string) {
    super("export.errors.unreadablePhoto");
    this.uri = uri;
  }
}

/** Returns a downscaled copy of the image at uri as a data URI. */
export async function embedPhoto(
  { fileStore, imageProcessor }: Services,
  uri: string,
  maxSidePx = GRID_PHOTO_SIDE_PX,
): Promise<string> {
  // On a full disk, the image library leaves a partial file whose URI it does not return.
  assertFreeSpace(fileStore, MAX_JPEG_BYTES);
  const jpeg = await imageProcessor
    .resizeToJpeg(uri, { maxSidePx, quality: JPEG_QUALITY })
    .catch((error: unknown) => {
      throw isStorageFullError(error) ? error : new UnreadablePhotoError(uri);
    });
  try {
    return `data:image/jpeg;base64,${await fileStore.readBase64(jpeg.uri)}`;
  } finally {
    fileStore.remove(jpeg.uri);
  }
}

/** Embeds one photo at a time, so that only one decoded image is in memory. */
export async function embedPhotos(
  services: Services,
  uris: string[],
  onProgress?: (fraction: number) => Promise<void>,
): Promise<string[]> {
  const scale = Math.min(1, Math.sqrt(MAX_FULL_SIZE_PHOTO_COUNT / uris.length));
  const maxSidePx = Math.round(GRID_PHOTO_SIDE_PX * scale);
  const dataUris: string[] = [];
  for (const uri of uris) {
    dataUris.push(await embedPhoto(services, uri, maxSidePx));
    await onProgress?.(dataUris.length / uris.length);
  }
  return dataUris;
}
