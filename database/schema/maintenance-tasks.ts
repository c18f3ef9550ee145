import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn } from "@/database/columns";
import { buildings } from "@/database/schema/buildings";
import { documents } from "@/database/schema/documents";
import { timelineEvents } from "@/database/schema/timeline-events";

export const maintenanceTasks = sqliteTable(
  "maintenance_tasks",
  {
    id: defineIdColumn(),
    buildingId: text("building_id")
      .notNull()
      .references(() => buildings.id, { onDelete: "cascade" }),
    title: text("title").notNull(),
    notes: text("notes"),
    dueDate: text("due_date").notNull(),
    anchorDay: integer("anchor_day").notNull(),
    repeatMonths: integer("repeat_months"),
    reminderLeadDays: integer("reminder_lead_days"),
    createdAt: defineInstantColumn("created_at"),
  },
  (table) => [
    index("maintenance_tasks_building_due_date").on(table.buildingId, table.dueDate),
    check("maintenance_tasks_anchor_day", sql`anchor_day between 1 and 31`),
    check("maintenance_tasks_repeat_months", sql`repeat_months > 0`),
    check("maintenance_tasks_reminder_lead_days", sql`reminder_lead_days >= 0`),
  ],
);

/** Links a task to the timeline events that its completions logged. */
export const taskCompletions = sqliteTable(
  "task_completions",
  {
    eventId: text("event_id")
      .primaryKey()
      .references(() => timelineEvents.id, { onDelete: "cascade" }),
    taskId: text("task_id")
      .notNull()
      .references(() => maintenanceTasks.id, { onDelete: "cascade" }),
  },
  (table) => [index("task_completions_task").on(table.taskId)],
);

/** An expiry that the user has dealt with. It applies while validUntil equals the document's. */
export const dismissedExpiries = sqliteTable("dismissed_expiries", {
  documentId: text("document_id")
    .primaryKey()
    .references(() => documents.id, { onDelete: "cascade" }),
  validUntil: text("valid_until").notNull(),
});

export type MaintenanceTask = typeof maintenanceTasks.$inferSelect;
