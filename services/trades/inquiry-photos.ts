import type { Database } from "@/database/database";
import { createId } from "@/database/ids";
import {
  createInquiryPhoto,
  deleteInquiryPhotoRow,
  findSourcePhotoId,
  listInquiryPhotos,
} from "@/database/inquiry-photos";
import { listPhotos } from "@/database/photos";
import type { Inquiry, NewInquiryPhoto } from "@/database/schema/inquiries";
import { MAX_PHOTO_COUNT } from "@/domain/trades/inquiries";
import type { PickedImage } from "@/services/device/media-picker";
import { UserFacingError } from "@/services/errors";
import { storeImage } from "@/services/photos/store-image";
import type { Services } from "@/services/services";
import {
  buildFilePath,
  deleteWithFiles,
  getFileUri,
  storeFiles,
} from "@/services/storage/stored-files";

type PhotoOwner = Pick<Inquiry, "id" | "buildingId">;

/** The draft that receives the images of an open picker. */
export interface InquiryPhotoTarget {
  inquiry: PhotoOwner;
}

function buildPhotoRow(inquiry: PhotoOwner): NewInquiryPhoto {
  const id = createId();
  return {
    id,
    inquiryId: inquiry.id,
    path: buildFilePath(inquiry.buildingId, "inquiries", `${id}.jpg`),
  };
}

function assertPhotoCapacity(database: Database, inquiryId: string, addedCount: number): void {
  if (listInquiryPhotos(database, inquiryId).length + addedCount > MAX_PHOTO_COUNT) {
    throw new UserFacingError("inquiries.errors.tooManyPhotos", { maxCount: MAX_PHOTO_COUNT });
  }
}

/** Gives inquiry its own copies of stored JPEG files. writeOwner runs first in the same transaction. */
export function copyInquiryPhotos(
  services: Services,
  inquiry: PhotoOwner,
  sourcePaths: string[],
  writeOwner?: (transaction: Database) => void,
): void {
  assertPhotoCapacity(services.database, inquiry.id, sourcePaths.length);
  const copies = sourcePaths.map((sourcePath) => ({ sourcePath, row: buildPhotoRow(inquiry) }));
  const files = copies.map(({ sourcePath, row }) => ({
    path: row.path,
    sourceUri: getFileUri(services, sourcePath),
  }));
  storeFiles(services, files, (transaction) => {
    writeOwner?.(transaction);
    for (const { sourcePath, row } of copies) {
      createInquiryPhoto(transaction, {
        ...row,
        sourcePhotoId: findSourcePhotoId(transaction, sourcePath),
      });
    }
  });
}

/** Adds every image that can be stored, then rejects with the first failure if there was one. */
export async function addInquiryImages(
  services: Services,
  inquiry: PhotoOwner,
  images: PickedImage[],
): Promise<void> {
  const errors: unknown[] = [];
  for (const image of images) {
    const row = buildPhotoRow(inquiry);
    await storeImage(services, image, row.path, (transaction) => {
      assertPhotoCapacity(transaction, inquiry.id, 1);
      createInquiryPhoto(transaction, row);
    }).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

export function removeInquiryPhoto(services: Services, photoId: string): void {
  deleteWithFiles(services, (transaction) => deleteInquiryPhotoRow(transaction, photoId));
}

/** Adds and removes copies, so that sourcePhotoIds are the building photos in inquiry. */
export function selectBuildingPhotos(
  services: Services,
  inquiry: PhotoOwner,
  sourcePhotoIds: string[],
): void {
  const copies = listInquiryPhotos(services.database, inquiry.id);
  for (const { id, sourcePhotoId } of copies) {
    if (sourcePhotoId && !sourcePhotoIds.includes(sourcePhotoId)) removeInquiryPhoto(services, id);
  }
  const addedIds = sourcePhotoIds.filter((id) => !copies.some((copy) => copy.sourcePhotoId === id));
  const addedPaths = listPhotos(services.database, { ids: addedIds }).map(({ path }) => path);
  copyInquiryPhotos(services, inquiry, addedPaths);
}
