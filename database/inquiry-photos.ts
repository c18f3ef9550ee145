import { eq, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import {
  inquiryPhotos,
  type InquiryPhoto,
  type NewInquiryPhoto,
} from "@/database/schema/inquiries";
import { photos } from "@/database/schema/photos";

export function createInquiryPhoto(database: Database, photo: NewInquiryPhoto): void {
  database.insert(inquiryPhotos).values(photo).run();
}

export function setUploadState(
  database: Database,
  photoId: string,
  uploadState: InquiryPhoto["uploadState"],
): void {
  database.update(inquiryPhotos).set({ uploadState }).where(eq(inquiryPhotos.id, photoId)).run();
}

export function deleteInquiryPhotoRow(database: Database, photoId: string): void {
  database.delete(inquiryPhotos).where(eq(inquiryPhotos.id, photoId)).run();
}

/** Returns the photos in the order in which they were added. */
export function listInquiryPhotos(database: Database, inquiryId: string): InquiryPhoto[] {
  return database
    .select()
    .from(inquiryPhotos)
    .where(eq(inquiryPhotos.inquiryId, inquiryId))
    .orderBy(sql`rowid`)
    .all();
}

/** Returns the id of the building photo that is stored at path, if there is one. */
export function findSourcePhotoId(database: Database, path: string): string | undefined {
  return database.select({ id: photos.id }).from(photos).where(eq(photos.path, path)).get()?.id;
}
