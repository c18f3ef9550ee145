import { desc, eq, isNotNull, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import { listingFloors, listingPhotos, listings } from "@/database/schema/listings";
import { photos, type Photo } from "@/database/schema/photos";
import type { Listing } from "@/domain/listing/listing";

/** Creates or replaces the listing of buildingId. */
export function saveListing(
  database: Database,
  buildingId: string,
  { photoIds, floorIds, ...fields }: Listing,
): void {
  database.transaction((transaction) => {
    deleteListing(transaction, buildingId);
    transaction
      .insert(listings)
      .values({ ...fields, buildingId })
      .run();
    for (const [sortIndex, photoId] of photoIds.entries()) {
      transaction.insert(listingPhotos).values({ buildingId, photoId, sortIndex }).run();
    }
    for (const floorId of floorIds) {
      transaction.insert(listingFloors).values({ buildingId, floorId }).run();
    }
  });
}

/** The photos and floors of the listing stay. */
export function deleteListing(database: Database, buildingId: string): void {
  database.delete(listings).where(eq(listings.buildingId, buildingId)).run();
}

export function findListing(database: Database, buildingId: string): Listing | undefined {
  const row = database.select().from(listings).where(eq(listings.buildingId, buildingId)).get();
  if (!row) return undefined;
  const floorLinks = database
    .select()
    .from(listingFloors)
    .where(eq(listingFloors.buildingId, buildingId))
    .all();
  return {
    ...row,
    photoIds: listListingPhotos(database, buildingId).map((photo) => photo.id),
    floorIds: floorLinks.map((link) => link.floorId),
  };
}

/** Returns the contact that was saved last. saveListing reinserts its row, so rowid gives that order. */
export function findLatestContact(
  database: Database,
): Pick<Listing, "contactName" | "contactPhone" | "contactEmail"> | undefined {
  const { contactName, contactPhone, contactEmail } = listings;
  return database
    .select({ contactName, contactPhone, contactEmail })
    .from(listings)
    .where(isNotNull(contactName))
    .orderBy(desc(sql`rowid`))
    .get();
}

/** Returns the cover first. */
export function listListingPhotos(
  database: Database,
  buildingId: string,
): Pick<Photo, "id" | "path">[] {
  return database
    .select({ id: photos.id, path: photos.path })
    .from(listingPhotos)
    .innerJoin(photos, eq(photos.id, listingPhotos.photoId))
    .where(eq(listingPhotos.buildingId, buildingId))
    .orderBy(listingPhotos.sortIndex)
    .all();
}
