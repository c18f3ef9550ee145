import { joinUri, type FileStore } from "@/services/device/file-store";
import type { PickedImage } from "@/services/device/media-picker";
import { addHandoverPhotos, type PhotoSubject } from "@/services/handover/handover-photos";
import { addPhotos, type PhotoTarget } from "@/services/photos/photos";
import type { Services } from "@/services/services";
import { addInquiryImages, type InquiryPhotoTarget } from "@/services/trades/inquiry-photos";

type PendingTarget = PhotoTarget | PhotoSubject | InquiryPhotoTarget;

function getTargetUri(fileStore: FileStore): string {
  return joinUri(fileStore.cacheDirectory, "pending-photo-target.json");
}

/** Keeps target on disk while openPicker runs, since Android may destroy the app's activity then. */
export async function withPendingTarget(
  { fileStore }: Services,
  target: PendingTarget,
  openPicker: () => Promise<PickedImage[]>,
): Promise<PickedImage[]> {
  try {
    fileStore.write(getTargetUri(fileStore), JSON.stringify(target));
    return await openPicker();
  } finally {
    fileStore.remove(getTargetUri(fileStore));
  }
}

/**
 * Adds the result of a picker that was still open when the app last ended, and resolves to the
 * photo count. A failed image does not stop the rest; the first error is thrown at the end.
 */
export async function recoverPendingPhotos(services: Services): Promise<number> {
  const { fileStore, mediaPicker } = services;
  const targetUri = getTargetUri(fileStore);
  if (!fileStore.exists(targetUri)) return 0;

  const targetJson = await fileStore.readText(targetUri);
  fileStore.remove(targetUri);
  const images = await mediaPicker.getPendingImages();
  if (images.length === 0) return 0;

  const target: PendingTarget = JSON.parse(targetJson);
  if ("handoverId" in target) {
    await addHandoverPhotos(services, target, images);
  } else if ("inquiry" in target) {
    await addInquiryImages(services, target.inquiry, images);
  } else {
    const { errors } = await addPhotos(services, target, images);
    if (errors.length > 0) throw errors[0];
  }
  return images.length;
}
