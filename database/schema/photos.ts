import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn, defineSearchTextColumn } from "@/database/columns";
import { buildings } from "@/database/schema/buildings";
import { floors } from "@/database/schema/floors";
import { rooms } from "@/database/schema/rooms";

export const photos = sqliteTable(
  "photos",
  {
    id: defineIdColumn(),
    buildingId: text("building_id")
      .notNull()
      .references(() => buildings.id, { onDelete: "cascade" }),
    floorId: text("floor_id").references(() => floors.id, { onDelete: "set null" }),
    roomId: text("room_id").references(() => rooms.id, { onDelete: "set null" }),
    scanSessionId: text("scan_session_id"),
    path: text("path").notNull(),
    caption: text("caption"),
    searchText: defineSearchTextColumn(),
    takenAt: defineInstantColumn("taken_at"),
  },
  (table) => [
    index("photos_building").on(table.buildingId, table.takenAt),
    index("photos_floor").on(table.floorId),
    index("photos_room").on(table.roomId),
  ],
);

export type Photo = typeof photos.$inferSelect;
export type NewPhoto = typeof photos.$inferInsert;
