import { and, count, eq, isNotNull, notExists, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import { matchOptionalValue, NO_LIMIT } from "@/database/query-parts";
import { buildings } from "@/database/schema/buildings";
import { documents } from "@/database/schema/documents";
import { dismissedExpiries, maintenanceTasks } from "@/database/schema/maintenance-tasks";
import { addDays, type CalendarDate } from "@/domain/dates";
import { UPCOMING_DAY_COUNT, type DueItem, type DueStatus } from "@/domain/upkeep/due-items";

/** The return type is inferred: Drizzle derives the subquery's columns from it. */
function selectDueItems(database: Database, buildingId: string | undefined) {
  const taskRows = database
    .select({
      kind: sql<DueItem["kind"]>`'task'`.as("kind"),
      id: maintenanceTasks.id,
      buildingId: maintenanceTasks.buildingId,
      title: maintenanceTasks.title,
      dueDate: maintenanceTasks.dueDate,
      repeatMonths: maintenanceTasks.repeatMonths,
      reminderLeadDays: maintenanceTasks.reminderLeadDays,
    })
    .from(maintenanceTasks)
    .where(matchOptionalValue(maintenanceTasks.buildingId, buildingId));
  const dismissal = database
    .select()
    .from(dismissedExpiries)
    .where(
      and(
        eq(dismissedExpiries.documentId, documents.id),
        eq(dismissedExpiries.validUntil, documents.validUntil),
      ),
    );
  const documentRows = database
    .select({
      kind: sql<DueItem["kind"]>`'document'`,
      id: documents.id,
      buildingId: documents.buildingId,
      title: documents.title,
      dueDate: sql<CalendarDate>`${documents.validUntil}`,
      repeatMonths: sql<number | null>`null`,
      reminderLeadDays: sql<number | null>`${UPCOMING_DAY_COUNT}`,
    })
    .from(documents)
    .where(
      and(
        matchOptionalValue(documents.buildingId, buildingId),
        isNotNull(documents.validUntil),
        notExists(dismissal),
      ),
    );
  return taskRows.unionAll(documentRows).as("due_items");
}

/** Returns the tasks and expiring documents of buildingId, or of all buildings, earliest first. */
export function listDueItems(database: Database, buildingId?: string, limit = NO_LIMIT): DueItem[] {
  const items = selectDueItems(database, buildingId);
  return database
    .select({
      kind: items.kind,
      id: items.id,
      title: items.title,
      buildingName: buildings.name,
      dueDate: items.dueDate,
      repeatMonths: items.repeatMonths,
      reminderLeadDays: items.reminderLeadDays,
    })
    .from(items)
    .innerJoin(buildings, eq(buildings.id, items.buildingId))
    .orderBy(items.dueDate, items.title, items.id)
    .limit(limit)
    .all();
}

export function countDueItems(
  database: Database,
  buildingId: string | undefined,
  today: CalendarDate,
): Record<DueStatus, number> {
  const items = selectDueItems(database, buildingId);
  const lastUpcomingDate = addDays(today, UPCOMING_DAY_COUNT);
  return database
    .select({
      overdue: sql<number>`${count()} filter (where ${items.dueDate} < ${today})`,
      upcoming: sql<number>`${count()} filter (where ${items.dueDate} between ${today} and ${lastUpcomingDate})`,
      later: sql<number>`${count()} filter (where ${items.dueDate} > ${lastUpcomingDate})`,
    })
    .from(items)
    .all()[0];
}

/** Removes the document from the due items until its validUntil changes. */
export function dismissExpiry(
  database: Database,
  documentId: string,
  validUntil: CalendarDate,
): void {
  database
    .insert(dismissedExpiries)
    .values({ documentId, validUntil })
    .onConflictDoUpdate({ target: dismissedExpiries.documentId, set: { validUntil } })
    .run();
}
