import { and, desc, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import { matchOptionalValue, matchOptionalValues, NO_LIMIT } from "@/database/query-parts";
import { photos, type NewPhoto, type Photo } from "@/database/schema/photos";
import { normalizeSearchText } from "@/domain/search-text";

export interface PhotoFilter {
  buildingId?: string;
  /** null selects the photos that belong to no floor. */
  floorId?: string | null;
  roomId?: string;
  scanSessionId?: string;
  ids?: string[];
}

export function createPhoto(database: Database, photo: NewPhoto): Photo {
  const searchText = normalizeSearchText(photo.caption ?? "");
  return database
    .insert(photos)
    .values({ ...photo, searchText })
    .returning()
    .get();
}

export function updatePhotoCaption(
  database: Database,
  photoId: string,
  caption: string | null,
): void {
  const searchText = normalizeSearchText(caption ?? "");
  database.update(photos).set({ caption, searchText }).where(eq(photos.id, photoId)).run();
}

export function linkScanPhotos(database: Database, scanSessionId: string, roomId: string): void {
  database.update(photos).set({ roomId }).where(eq(photos.scanSessionId, scanSessionId)).run();
}

export function deletePhotoRow(database: Database, photoId: string): void {
  database.delete(photos).where(eq(photos.id, photoId)).run();
}

export function deleteScanPhotoRows(database: Database, scanSessionId: string): void {
  database.delete(photos).where(eq(photos.scanSessionId, scanSessionId)).run();
}

export function findPhoto(database: Database, photoId: string): Photo | undefined {
  return database.select().from(photos).where(eq(photos.id, photoId)).get();
}

/** Returns the newest photo first. */
export function listPhotos(database: Database, filter: PhotoFilter, limit = NO_LIMIT): Photo[] {
  return database
    .select()
    .from(photos)
    .where(
      and(
        matchOptionalValue(photos.buildingId, filter.buildingId),
        filter.floorId === null
          ? isNull(photos.floorId)
          : matchOptionalValue(photos.floorId, filter.floorId),
        matchOptionalValue(photos.roomId, filter.roomId),
        matchOptionalValue(photos.scanSessionId, filter.scanSessionId),
        matchOptionalValues(photos.id, filter.ids),
      ),
    )
    .orderBy(desc(photos.takenAt), desc(sql`rowid`))
    .limit(limit)
    .all();
}
