import moment from "moment";

/** A day without a time zone, as YYYY-MM-DD. */
export type CalendarDate = string;

/** A point in time, as ISO 8601 in UTC. */
export type Instant = string;

const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";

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
