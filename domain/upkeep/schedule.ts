import moment from "moment";
import { toCalendarDate, toLocalDate, type CalendarDate } from "@/domain/dates";

interface Schedule {
  dueDate: CalendarDate;
  /** The day of the month that the user chose. A shorter month clamps dueDate, but not this. */
  anchorDay: number;
  repeatMonths: number | null;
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
