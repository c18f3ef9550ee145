import moment from "moment";
import { toCalendarDate, toLocalDate, type CalendarDate } from "@/domain/dates";

interface Schedule {
  dueDate: CalendarDate;
  /** The day of the month that the user chose. A shorter month clamps dueDate, but not this. */
  anchorDay: number;
  repeatMonths: number | null;
}

const DAY_MS = 86_400_000;

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(-2));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(moment(toLocalDate(date)).add(dayCount, "days").toDate());
}

/** Negative if endDate is before startDate. Date.parse reads both as UTC, where every day has DAY_MS. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/**
 * Returns the first occurrence after both dueDate and completionDate, so missed occurrences are
 * skipped. Returns null if the schedule does not repeat.
 */
export function computeNextDueDate(
  { dueDate, anchorDay, repeatMonths }: Schedule,
  completionDate: CalendarDate,
): CalendarDate | null {
  if (repeatMonths === null) return null;
  const occurrence = moment(toLocalDate(dueDate));
  const completion = toLocalDate(completionDate);
  do {
    occurrence.add(repeatMonths, "months");
    occurrence.date(Math.min(anchorDay, occurrence.daysInMonth()));
  } while (!occurrence.isAfter(completion, "day"));
  return toCalendarDate(occurrence.toDate());
}
