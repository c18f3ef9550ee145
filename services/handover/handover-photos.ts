import {
  createHandoverPhotoRow,
  deleteHandoverPhotoRows,
  updateDraftRow,
} from "@/database/handovers";
import { createId } from "@/database/ids";
import { getCurrentInstant } from "@/domain/dates";
import { listPhotoSubjectIds } from "@/domain/handover/content";
import { discardFile } from "@/services/device/file-store";
import type { PickedImage } from "@/services/device/media-picker";
import { UserFacingError } from "@/services/errors";
import { requireDraft } from "@/services/handover/drafts";
import { storeImage } from "@/services/photos/store-image";
import type { Services } from "@/services/services";
import { buildFilePath, deleteWithFiles } from "@/services/storage/stored-files";

/** All photos are in memory as base64 while the PDF is printed. */
export const MAX_HANDOVER_PHOTO_COUNT = 150;

export interface PhotoSubject {
  handoverId: string;
  /** The id of a defect or a meter. */
  subjectId: string;
}

export function assertPhotoLimit(photoCount: number): void {
  if (photoCount > MAX_HANDOVER_PHOTO_COUNT) {
    throw new UserFacingError("handover.errors.tooManyPhotos", {
      maxCount: MAX_HANDOVER_PHOTO_COUNT,
    });
  }
}

function addHandoverPhoto(
  services: Services,
  buildingId: string,
  subject: PhotoSubject,
  image: PickedImage,
): Promise<void> {
  const id = createId();
  const path = buildFilePath(buildingId, "handovers", `${id}.jpg`);
  return storeImage(services, image, path, (transaction) => {
    // The handover can be edited or locked while the image is compressed.
    const { content } = requireDraft(transaction, subject.handoverId);
    if (!listPhotoSubjectIds(content).includes(subject.subjectId)) {
      throw new UserFacingError("common.missingRecord.message");
    }
    createHandoverPhotoRow(transaction, {
      ...subject,
      id,
      path,
      takenAt: image.takenAt ?? getCurrentInstant(),
    });
    updateDraftRow(transaction, subject.handoverId, { signatures: {} });
  });
}

/** Adds images and clears the signatures. A failed image does not stop the rest; the first error is thrown at the end. */
export async function addHandoverPhotos(
  services: Services,
  subject: PhotoSubject,
  images: PickedImage[],
): Promise<void> {
  const errors: unknown[] = [];
  try {
    const { buildingId, photos } = requireDraft(services.database, subject.handoverId);
    assertPhotoLimit(photos.length + images.length);
    for (const image of images) {
      await addHandoverPhoto(services, buildingId, subject, image).catch((error) =>
        errors.push(error),
      );
    }
  } finally {
    for (const { uri } of images) discardFile(services.fileStore, uri);
  }
  if (errors.length > 0) throw errors[0];
}

/** Deletes the photo and clears the signatures. */
export function deleteHandoverPhoto(services: Services, handoverId: string, photoId: string): void {
  requireDraft(services.database, handoverId);
  deleteWithFiles(services, (transaction) => {
    deleteHandoverPhotoRows(transaction, handoverId, [photoId]);
    updateDraftRow(transaction, handoverId, { signatures: {} });
  });
}
