import type { TFunction } from "i18next";
import { countDaysBetween, type CalendarDate } from "@/domain/dates";
import type { Formatters } from "@/domain/formatters";

export const UPCOMING_DAY_COUNT = 30;

export type DueStatus = "overdue" | "upcoming" | "later";

export interface DueItemReference {
  kind: "task" | "document";
  id: string;
}

/** A maintenance task, or a document whose validUntil is its dueDate. */
export interface DueItem extends DueItemReference {
  title: string;
  buildingName: string;
  dueDate: CalendarDate;
  repeatMonths: number | null;
  reminderLeadDays: number | null;
}

type StatusSectionItem =
  | { type: "status"; key: string; status: DueStatus }
  | { type: "entry"; key: string; entry: DueItem };

export function getDueStatus(dueDate: CalendarDate, today: CalendarDate): DueStatus {
  if (dueDate < today) return "overdue";
  return countDaysBetween(today, dueDate) <= UPCOMING_DAY_COUNT ? "upcoming" : "later";
}

/** Flattens entries, which are sorted by dueDate, into list items with a heading before each status. */
export function insertStatusHeadings(entries: DueItem[], today: CalendarDate): StatusSectionItem[] {
  const statuses = entries.map(({ dueDate }) => getDueStatus(dueDate, today));
  return entries.flatMap((entry, index): StatusSectionItem[] => {
    const status = statuses[index];
    const entryItem = { type: "entry", key: entry.id, entry } as const;
    return statuses[index - 1] === status
      ? [entryItem]
      : [{ type: "status", key: status, status }, entryItem];
  });
}

/** Counts the days within UPCOMING_DAY_COUNT of today ("Due in 3 days"), and names the date beyond. */
export function describeDueDate(
  t: TFunction,
  { formatDate }: Formatters,
  { kind, dueDate }: Pick<DueItem, "kind" | "dueDate">,
  today: CalendarDate,
): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return t(`upkeep.due.${kind}.today`);
  const direction = dayCount < 0 ? "past" : "future";
  return Math.abs(dayCount) <= UPCOMING_DAY_COUNT
    ? t(`upkeep.due.${kind}.${direction}Days`, { count: Math.abs(dayCount) })
    : t(`upkeep.due.${kind}.${direction}Date`, { date: formatDate(dueDate) });
}

export function getDueItemPath({
  kind,
  id,
}: DueItemReference): `/tasks/${string}` | `/documents/${string}` {
  return kind === "task" ? `/tasks/${id}` : `/documents/${id}`;
}
