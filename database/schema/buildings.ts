import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn } from "@/database/columns";
import { BUILDING_TYPES } from "@/domain/buildings";

export const buildings = sqliteTable("buildings", {
  id: defineIdColumn(),
  name: text("name").notNull(),
  addressLabel: text("address_label"),
  type: text("type", { enum: BUILDING_TYPES }).notNull(),
  yearBuilt: integer("year_built"),
  createdAt: defineInstantColumn("created_at"),
});

export type Building = typeof buildings.$inferSelect;
export type NewBuilding = typeof buildings.$inferInsert;
