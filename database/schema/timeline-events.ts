import { sql } from "drizzle-orm";
import { check, index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn, defineSearchTextColumn } from "@/database/columns";
import { buildings } from "@/database/schema/buildings";
import { documents } from "@/database/schema/documents";
import { photos } from "@/database/schema/photos";
import { EVENT_CATEGORIES } from "@/domain/timeline-events";

export const timelineEvents = sqliteTable(
  "timeline_events",
  {
    id: defineIdColumn(),
    buildingId: text("building_id")
      .notNull()
      .references(() => buildings.id, { onDelete: "cascade" }),
    title: text("title").notNull(),
    date: text("date").notNull(),
    category: text("category", { enum: EVENT_CATEGORIES }).notNull(),
    costMinor: integer("cost_minor"),
    currency: text("currency"),
    description: text("description").notNull().default(""),
    searchText: defineSearchTextColumn(),
    createdAt: defineInstantColumn("created_at"),
  },
  (table) => [
    // The cost columns let the year totals of all buildings be read from the index alone.
    index("timeline_events_date").on(table.date, table.createdAt, table.currency, table.costMinor),
    index("timeline_events_category_date").on(
      table.category,
      table.date,
      table.createdAt,
      table.currency,
      table.costMinor,
    ),
    index("timeline_events_building_date").on(table.buildingId, table.date, table.createdAt),
    check("timeline_events_cost_has_currency", sql`cost_minor is null or currency is not null`),
  ],
);

export const eventDocuments = sqliteTable(
  "event_documents",
  {
    eventId: text("event_id")
      .notNull()
      .references(() => timelineEvents.id, { onDelete: "cascade" }),
    documentId: text("document_id")
      .notNull()
      .references(() => documents.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.documentId] }),
    index("event_documents_document").on(table.documentId),
  ],
);

export const eventPhotos = sqliteTable(
  "event_photos",
  {
    eventId: text("event_id")
      .notNull()
      .references(() => timelineEvents.id, { onDelete: "cascade" }),
    photoId: text("photo_id")
      .notNull()
      .references(() => photos.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.photoId] }),
    index("event_photos_photo").on(table.photoId),
  ],
);

export type TimelineEvent = typeof timelineEvents.$inferSelect;
export type NewTimelineEvent = typeof timelineEvents.$inferInsert;
