import { createId } from "@/database/ids";
import { createPhoto, deletePhotoRow } from "@/database/photos";
import type { NewPhoto, Photo } from "@/database/schema/photos";
import { getCurrentInstant } from "@/domain/dates";
import type { PickedImage } from "@/services/device/media-picker";
import { storeImage } from "@/services/photos/store-image";
import type { Services } from "@/services/services";
import { buildFilePath, deleteWithFiles } from "@/services/storage/stored-files";

export type PhotoTarget = Pick<NewPhoto, "buildingId" | "floorId" | "roomId" | "scanSessionId">;

export function addPhoto(
  services: Services,
  target: PhotoTarget,
  image: PickedImage,
): Promise<Photo> {
  const id = createId();
  const path = buildFilePath(target.buildingId, "photos", `${id}.jpg`);
  const takenAt = image.takenAt ?? getCurrentInstant();
  return storeImage(services, image, path, (transaction) =>
    createPhoto(transaction, { ...target, id, path, takenAt }),
  );
}

/** Adds images one at a time, to bound memory use. A failure does not stop the rest. */
export async function addPhotos(
  services: Services,
  target: PhotoTarget,
  images: PickedImage[],
): Promise<{ photos: Photo[]; errors: unknown[] }> {
  const photos: Photo[] = [];
  const errors: unknown[] = [];
  for (const image of images) {
    try {
      photos.push(await addPhoto(services, target, image));
    } catch (error) {
      errors.push(error);
    }
  }
  return { photos, errors };
}

export function deletePhoto(services: Services, photoId: string): void {
  deleteWithFiles(services, (transaction) => deletePhotoRow(transaction, photoId));
}
