import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn, defineSearchTextColumn } from "@/database/columns";
import { buildings } from "@/database/schema/buildings";
import { floors } from "@/database/schema/floors";
import { DOCUMENT_CATEGORIES } from "@/domain/documents";
import type { SupportedMimeType } from "@/domain/file-signature";

export const documents = sqliteTable(
  "documents",
  {
    id: defineIdColumn(),
    buildingId: text("building_id")
      .notNull()
      .references(() => buildings.id, { onDelete: "cascade" }),
    floorId: text("floor_id").references(() => floors.id, { onDelete: "set null" }),
    category: text("category", { enum: DOCUMENT_CATEGORIES }).notNull(),
    title: text("title").notNull(),
    date: text("date").notNull(),
    validUntil: text("valid_until"),
    amountMinor: integer("amount_minor"),
    currency: text("currency"),
    filePath: text("file_path").notNull(),
    mimeType: text("mime_type").$type<SupportedMimeType>().notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    searchText: defineSearchTextColumn(),
    createdAt: defineInstantColumn("created_at"),
  },
  (table) => [
    index("documents_building_date").on(table.buildingId, table.date, table.createdAt),
    index("documents_floor").on(table.floorId),
    index("documents_expiring")
      .on(table.buildingId, table.validUntil)
      .where(sql`valid_until is not null`),
    check("documents_amount_has_currency", sql`amount_minor is null or currency is not null`),
  ],
);

export type StoredDocument = typeof documents.$inferSelect;
export type NewDocument = typeof documents.$inferInsert;
