import moment from "moment";

/** A day without a time zone, as YYYY-MM-DD. */
export type CalendarDate = string;

/** A point in time, as ISO 8601 in UTC. */
export type Instant = string;

const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";
const DAY_MS = 86_400_000;

export function getCurrentInstant(): Instant {
  return new Date().toISOString();
}

/** Returns the day on which date falls in the phone's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return moment(date).format(CALENDAR_DATE_FORMAT);
}

/** Returns local noon of calendarDate, which exists on every daylight saving transition day. */
export function toLocalDate(calendarDate: CalendarDate): Date {
  return moment(calendarDate, CALENDAR_DATE_FORMAT).hour(12).toDate();
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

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
