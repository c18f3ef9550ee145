import { joinUri, type FileStore } from "@/services/device/file-store";
import type { PickedImage } from "@/services/device/media-picker";
import { addHandoverPhotos, type PhotoSubject } from "@/services/handover/handover-photos";
import { addPhoto, type PhotoTarget } from "@/services/photos/photos";
import type { Services } from "@/services/services";

type PendingTarget = PhotoTarget | PhotoSubject;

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

/** Adds the result of a picker that was still open when the app last ended. */
export async function recoverPendingPhotos(services: Services): Promise<void> {
  const { fileStore, mediaPicker } = services;
  const targetUri = getTargetUri(fileStore);
  if (!fileStore.exists(targetUri)) return;

  const targetJson = await fileStore.readText(targetUri);
  fileStore.remove(targetUri);
  for (const image of await mediaPicker.getPendingImages()) {
    const target: PendingTarget = JSON.parse(targetJson);
    if ("handoverId" in target) await addHandoverPhotos(services, target, [image]);
    else await addPhoto(services, target, image);
  }
}
