import type { Database } from "@/database/database";
import { listEventHandovers } from "@/database/handovers";
import type { HandoverRow } from "@/database/schema/handovers";
import {
  countTimelineEvents,
  listTimelineEvents,
  sumEventCostsByYear,
  type EventFilter,
  type EventSummary,
  type YearTotal,
} from "@/database/timeline-events";
import { getYear } from "@/domain/year-sections";

export const TIMELINE_PAGE_SIZE = 50;

export interface TimelinePage {
  events: EventSummary[];
  /** Counts all matching events, also those beyond the page. */
  eventCount: number;
  /** Complete totals of the years on the page. */
  yearTotals: YearTotal[];
  /** The handovers that added an event on the page. */
  handovers: HandoverRow[];
}

export function loadTimelinePage(
  database: Database,
  filter: EventFilter,
  limit: number,
): TimelinePage {
  const events = listTimelineEvents(database, filter, limit);
  const eventIds = events.map(({ id }) => id);
  const oldestEvent = events.at(-1);
  return {
    events,
    handovers: listEventHandovers(database, eventIds),
    eventCount: countTimelineEvents(database, filter),
    yearTotals: oldestEvent ? sumEventCostsByYear(database, filter, getYear(oldestEvent.date)) : [],
  };
}
