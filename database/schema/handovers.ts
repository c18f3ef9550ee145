import { sql } from "drizzle-orm";
import { check, index, sqliteTable, text, type AnySQLiteColumn } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn } from "@/database/columns";
import { buildings } from "@/database/schema/buildings";
import { timelineEvents } from "@/database/schema/timeline-events";
import { HANDOVER_KINDS, type HandoverContent, type Signatures } from "@/domain/handover/types";

export const handovers = sqliteTable(
  "handovers",
  {
    id: defineIdColumn(),
    buildingId: text("building_id")
      .notNull()
      .references(() => buildings.id, { onDelete: "cascade" }),
    kind: text("kind", { enum: HANDOVER_KINDS }).notNull(),
    moveInId: text("move_in_id").references((): AnySQLiteColumn => handovers.id, {
      onDelete: "set null",
    }),
    // JSON without foreign keys, so that no change to another table can alter what was signed.
    content: text("content", { mode: "json" }).$type<HandoverContent>().notNull(),
    signatures: text("signatures", { mode: "json" }).$type<Signatures>().notNull(),
    finishedAt: text("finished_at"),
    // The same file as the document's. This reference keeps it if the document is deleted.
    pdfPath: text("pdf_path"),
    eventId: text("event_id").references(() => timelineEvents.id, { onDelete: "set null" }),
    createdAt: defineInstantColumn("created_at"),
  },
  (table) => [
    index("handovers_building").on(table.buildingId),
    index("handovers_move_in").on(table.moveInId),
    index("handovers_event").on(table.eventId),
    check("handovers_finished_has_pdf", sql`(finished_at is null) = (pdf_path is null)`),
  ],
);

export const handoverPhotos = sqliteTable(
  "handover_photos",
  {
    id: defineIdColumn(),
    handoverId: text("handover_id")
      .notNull()
      .references(() => handovers.id, { onDelete: "cascade" }),
    subjectId: text("subject_id").notNull(),
    path: text("path").notNull(),
    takenAt: defineInstantColumn("taken_at"),
  },
  (table) => [index("handover_photos_handover").on(table.handoverId)],
);

export type HandoverRow = typeof handovers.$inferSelect;
export type NewHandover = typeof handovers.$inferInsert;
export type NewHandoverPhoto = typeof handoverPhotos.$inferInsert;
