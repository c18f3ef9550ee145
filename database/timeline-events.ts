import { and, count, desc, eq, getTableColumns, gte, isNotNull, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Database } from "@/database/database";
import { matchOptionalValue, NO_LIMIT } from "@/database/query-parts";
import { buildings } from "@/database/schema/buildings";
import { documents } from "@/database/schema/documents";
import { photos } from "@/database/schema/photos";
import {
  eventDocuments,
  eventPhotos,
  timelineEvents,
  type NewTimelineEvent,
  type TimelineEvent,
} from "@/database/schema/timeline-events";
import type { Money } from "@/domain/money";
import { normalizeSearchText } from "@/domain/search-text";
import type { EventCategory, EventInput, EventLinks } from "@/domain/timeline-events";

export interface EventSummary extends TimelineEvent, EventLinks {
  buildingName: string;
  /** In the order of linkedPhotoIds. */
  photoPaths: string[];
}

export interface EventFilter {
  eventId?: string;
  buildingId?: string;
  category?: EventCategory;
  linkedDocumentId?: string;
}

export interface YearTotal extends Money {
  year: string;
}

const costTotalColumns = {
  currency: sql<string>`${timelineEvents.currency}`,
  amountMinor: sql<number>`sum(${timelineEvents.costMinor})`,
};

function matchFilter({
  eventId,
  buildingId,
  category,
  linkedDocumentId,
}: EventFilter): SQL | undefined {
  return and(
    matchOptionalValue(timelineEvents.id, eventId),
    matchOptionalValue(timelineEvents.buildingId, buildingId),
    matchOptionalValue(timelineEvents.category, category),
    linkedDocumentId === undefined
      ? undefined
      : sql`${timelineEvents.id} in (select event_id from ${eventDocuments} where document_id = ${linkedDocumentId})`,
  );
}

const DOCUMENT_LINKS = sql`${eventDocuments} as links join ${documents} on ${documents.id} = links.document_id`;
const PHOTO_LINKS = sql`${eventPhotos} as links join ${photos} on ${photos.id} = links.photo_id`;

/** Selects column of an event's linked rows as an array, in link order. */
function selectLinkedValues(links: SQL, column: SQLiteColumn): SQL<string[]> {
  return sql`(select json_group_array(${column} order by links.rowid) from ${links}
    where links.event_id = ${timelineEvents.id})`.mapWith((json): string[] => JSON.parse(json));
}

/** Replaces the event's links. An id that is deleted or belongs to another building is skipped. */
function replaceLinks(
  database: Database,
  event: Pick<TimelineEvent, "id" | "buildingId">,
  links: EventLinks,
): void {
  const relations = [
    { linkTable: eventDocuments, targetTable: documents, ids: links.linkedDocIds },
    { linkTable: eventPhotos, targetTable: photos, ids: links.linkedPhotoIds },
  ];
  for (const { linkTable, targetTable, ids } of relations) {
    database.delete(linkTable).where(eq(linkTable.eventId, event.id)).run();
    database
      .insert(linkTable)
      .select(
        sql`select ${event.id}, ${targetTable.id} from json_each(${JSON.stringify(ids)}) as ids
          join ${targetTable} on ${targetTable.id} = ids.value
          where ${targetTable.buildingId} = ${event.buildingId} order by ids.key`,
      )
      .onConflictDoNothing()
      .run();
  }
}

function buildSearchText({ title, description = "" }: NewTimelineEvent): string {
  return normalizeSearchText(`${title} ${description}`);
}

export function createTimelineEvent(
  database: Database,
  { linkedDocIds = [], linkedPhotoIds = [], ...fields }: NewTimelineEvent & Partial<EventLinks>,
): TimelineEvent {
  return database.transaction((transaction) => {
    const event = transaction
      .insert(timelineEvents)
      .values({ ...fields, searchText: buildSearchText(fields) })
      .returning()
      .get();
    replaceLinks(transaction, event, { linkedDocIds, linkedPhotoIds });
    return event;
  });
}

export function updateTimelineEvent(
  database: Database,
  eventId: string,
  { linkedDocIds, linkedPhotoIds, ...fields }: EventInput,
): void {
  database.transaction((transaction) => {
    transaction
      .update(timelineEvents)
      .set({ ...fields, searchText: buildSearchText(fields) })
      .where(eq(timelineEvents.id, eventId))
      .run();
    replaceLinks(
      transaction,
      { id: eventId, buildingId: fields.buildingId },
      { linkedDocIds, linkedPhotoIds },
    );
  });
}

/** Deletes the event and its links. Linked documents and photos stay. */
export function deleteTimelineEvent(database: Database, eventId: string): void {
  database.delete(timelineEvents).where(eq(timelineEvents.id, eventId)).run();
}

/** Returns the matching events by date and then by creation time, newest first. */
export function listTimelineEvents(
  database: Database,
  filter: EventFilter,
  limit = NO_LIMIT,
): EventSummary[] {
  return database
    .select({
      ...getTableColumns(timelineEvents),
      buildingName: buildings.name,
      linkedDocIds: selectLinkedValues(DOCUMENT_LINKS, documents.id),
      linkedPhotoIds: selectLinkedValues(PHOTO_LINKS, photos.id),
      photoPaths: selectLinkedValues(PHOTO_LINKS, photos.path),
    })
    .from(timelineEvents)
    .innerJoin(buildings, eq(buildings.id, timelineEvents.buildingId))
    .where(matchFilter(filter))
    .orderBy(
      desc(timelineEvents.date),
      desc(timelineEvents.createdAt),
      desc(sql`${timelineEvents}.rowid`),
    )
    .limit(limit)
    .all();
}

export function findTimelineEvent(database: Database, eventId: string): EventSummary | undefined {
  return listTimelineEvents(database, { eventId })[0];
}

export function countTimelineEvents(database: Database, filter: EventFilter): number {
  return database
    .select({ eventCount: count() })
    .from(timelineEvents)
    .where(matchFilter(filter))
    .all()[0].eventCount;
}

/** Returns one total per currency, the most used currency first. */
export function sumEventCosts(database: Database, filter: EventFilter): Money[] {
  return database
    .select(costTotalColumns)
    .from(timelineEvents)
    .where(and(matchFilter(filter), isNotNull(timelineEvents.costMinor)))
    .groupBy(timelineEvents.currency)
    .orderBy(desc(count()), timelineEvents.currency)
    .all();
}

/** Returns one total per year and currency for firstYear and later years. */
export function sumEventCostsByYear(
  database: Database,
  filter: EventFilter,
  firstYear: string,
): YearTotal[] {
  const year = sql<string>`substr(${timelineEvents.date}, 1, 4)`;
  return database
    .select({ ...costTotalColumns, year })
    .from(timelineEvents)
    .where(
      and(
        matchFilter(filter),
        isNotNull(timelineEvents.costMinor),
        gte(timelineEvents.date, firstYear),
      ),
    )
    .groupBy(year, timelineEvents.currency)
    .orderBy(desc(count()), timelineEvents.currency)
    .all();
}
