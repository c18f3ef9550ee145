import { sql } from "drizzle-orm";
import { check, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn } from "@/database/columns";
import { buildings } from "@/database/schema/buildings";
import type { Placement } from "@/domain/geometry/types";

export const floors = sqliteTable(
  "floors",
  {
    id: defineIdColumn(),
    buildingId: text("building_id")
      .notNull()
      .references(() => buildings.id, { onDelete: "cascade" }),
    level: integer("level").notNull(),
    label: text("label").notNull(),
    /** Maps floor to building coordinates. null aligns the floor with the one below. */
    placement: text("placement", { mode: "json" }).$type<Placement>(),
    createdAt: defineInstantColumn("created_at"),
  },
  (table) => [
    uniqueIndex("floors_building_level").on(table.buildingId, table.level),
    check("floors_level_range", sql`level between -1 and 5`),
  ],
);

export type Floor = typeof floors.$inferSelect;
export type NewFloor = typeof floors.$inferInsert;
