import { sql } from "drizzle-orm";
import { check, index, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn, defineSearchTextColumn } from "@/database/columns";
import { floors } from "@/database/schema/floors";
import { rooms } from "@/database/schema/rooms";

export const notes = sqliteTable(
  "notes",
  {
    id: defineIdColumn(),
    floorId: text("floor_id")
      .notNull()
      .references(() => floors.id, { onDelete: "cascade" }),
    roomId: text("room_id").references(() => rooms.id, { onDelete: "set null" }),
    scanSessionId: text("scan_session_id"),
    text: text("text").notNull(),
    searchText: defineSearchTextColumn(),
    createdAt: defineInstantColumn("created_at"),
    updatedAt: defineInstantColumn("updated_at"),
  },
  (table) => [
    index("notes_floor").on(table.floorId),
    index("notes_room").on(table.roomId),
    check("notes_text_length", sql`length(text) <= 5000`),
  ],
);

export type Note = typeof notes.$inferSelect;
export type NewNote = typeof notes.$inferInsert;
