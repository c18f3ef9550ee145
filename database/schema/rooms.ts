import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn } from "@/database/columns";
import { floors } from "@/database/schema/floors";
import type { Furniture, Opening, Point, RoomPlacement, RoomWall } from "@/domain/geometry/types";
import { CAPTURE_METHODS, ROOM_TYPES } from "@/domain/rooms";

export const rooms = sqliteTable(
  "rooms",
  {
    id: defineIdColumn(),
    floorId: text("floor_id")
      .notNull()
      .references(() => floors.id, { onDelete: "cascade" }),
    name: text("name").notNull(),
    roomType: text("room_type", { enum: ROOM_TYPES }).notNull(),
    captureMethod: text("capture_method", { enum: CAPTURE_METHODS }).notNull(),
    heightM: real("height_m").notNull(),
    areaM2: real("area_m2").notNull(),
    isEstimate: integer("is_estimate", { mode: "boolean" }).notNull().default(false),
    outline: text("outline", { mode: "json" }).$type<Point[]>().notNull(),
    walls: text("walls", { mode: "json" }).$type<RoomWall[]>().notNull(),
    openings: text("openings", { mode: "json" }).$type<Opening[]>().notNull(),
    furniture: text("furniture", { mode: "json" }).$type<Furniture[]>().notNull(),
    placement: text("placement", { mode: "json" }).$type<RoomPlacement>().notNull(),
    modelPath: text("model_path"),
    rawCapturePath: text("raw_capture_path"),
    scannedAt: text("scanned_at"),
    createdAt: defineInstantColumn("created_at"),
  },
  (table) => [index("rooms_floor").on(table.floorId)],
);

export type Room = typeof rooms.$inferSelect;
export type NewRoom = typeof rooms.$inferInsert;
