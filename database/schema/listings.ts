import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import { buildings } from "@/database/schema/buildings";
import { floors } from "@/database/schema/floors";
import { photos } from "@/database/schema/photos";
import { CERTIFICATE_TYPES, OFFER_TYPES } from "@/domain/listing/listing";

export const listings = sqliteTable(
  "listings",
  {
    buildingId: text("building_id")
      .primaryKey()
      .references(() => buildings.id, { onDelete: "cascade" }),
    offerType: text("offer_type", { enum: OFFER_TYPES }).notNull(),
    headline: text("headline").notNull(),
    description: text("description"),
    priceMinor: integer("price_minor"),
    currency: text("currency"),
    livingAreaM2: real("living_area_m2"),
    roomCount: real("room_count"),
    locality: text("locality"),
    isStreetShown: integer("is_street_shown", { mode: "boolean" }).notNull(),
    certificateType: text("certificate_type", { enum: CERTIFICATE_TYPES }),
    certificateDate: text("certificate_date"),
    finalEnergy: real("final_energy"),
    primaryEnergy: real("primary_energy"),
    energySource: text("energy_source"),
    energyClass: text("energy_class"),
    contactName: text("contact_name"),
    contactPhone: text("contact_phone"),
    contactEmail: text("contact_email"),
  },
  () => [check("listings_price_has_currency", sql`price_minor is null or currency is not null`)],
);

export const listingPhotos = sqliteTable(
  "listing_photos",
  {
    buildingId: text("building_id")
      .notNull()
      .references(() => listings.buildingId, { onDelete: "cascade" }),
    photoId: text("photo_id")
      .notNull()
      .references(() => photos.id, { onDelete: "cascade" }),
    sortIndex: integer("sort_index").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.buildingId, table.photoId] }),
    index("listing_photos_photo").on(table.photoId),
  ],
);

export const listingFloors = sqliteTable(
  "listing_floors",
  {
    buildingId: text("building_id")
      .notNull()
      .references(() => listings.buildingId, { onDelete: "cascade" }),
    floorId: text("floor_id")
      .notNull()
      .references(() => floors.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.buildingId, table.floorId] }),
    index("listing_floors_floor").on(table.floorId),
  ],
);
