import { and, desc, eq, isNotNull, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import { matchOptionalValues } from "@/database/query-parts";
import { countRows } from "@/database/record-counts";
import { buildings } from "@/database/schema/buildings";
import { documents } from "@/database/schema/documents";
import { floors } from "@/database/schema/floors";
import { maintenanceTasks } from "@/database/schema/maintenance-tasks";
import { notes } from "@/database/schema/notes";
import { photos } from "@/database/schema/photos";
import { rooms } from "@/database/schema/rooms";
import { timelineEvents } from "@/database/schema/timeline-events";
import { matchDatedSearch, matchSearchText, type DatedSearch } from "@/database/search-conditions";
import type { CalendarDate } from "@/domain/dates";
import type { DocumentCategory } from "@/domain/documents";
import { createSearchMatcher } from "@/domain/search-text";
import type { EventCategory } from "@/domain/timeline-events";

interface BaseRecord<Kind> {
  kind: Kind;
  id: string;
  title: string;
  buildingName: string;
}

interface DatedRecord<Kind, Category> extends BaseRecord<Kind> {
  category: Category;
  date: CalendarDate;
  amountMinor: number | null;
  currency: string | null;
}

/** The columns that a search result shows. */
export type SearchRecord =
  | (BaseRecord<"building"> & { addressLabel: string | null })
  | (BaseRecord<"room"> & { floorLabel: string })
  | DatedRecord<"document", DocumentCategory>
  | (DatedRecord<"event", EventCategory> & { description: string })
  | (BaseRecord<"task"> & { dueDate: CalendarDate })
  | (BaseRecord<"note"> & { floorLabel: string })
  | (BaseRecord<"photo"> & { path: string });

export interface SearchPage {
  records: SearchRecord[];
  /** Counts all matches, also those beyond the page. */
  matchCount: number;
}

const buildingName = buildings.name;
const floorLabel = floors.label;

/** Buildings are few, so they have no search_text column and are matched in memory. */
export function searchBuildings(database: Database, query: string, limit: number): SearchPage {
  const isMatch = createSearchMatcher(query);
  const { id, name: title, addressLabel } = buildings;
  const matches = database
    .select({ kind: sql<"building">`'building'`, id, title, buildingName, addressLabel })
    .from(buildings)
    .orderBy(buildings.createdAt)
    .all()
    .filter((building) => isMatch(`${building.title} ${building.addressLabel ?? ""}`));
  return { records: matches.slice(0, limit), matchCount: matches.length };
}

/** Room names repeat across buildings, so the distinct ones are few and are matched in memory. */
export function searchRooms(database: Database, query: string, limit: number): SearchPage {
  const { id, name: title } = rooms;
  const names = database
    .selectDistinct({ title })
    .from(rooms)
    .all()
    .map((room) => room.title);
  const condition = matchOptionalValues(title, names.filter(createSearchMatcher(query)));
  const records = database
    .select({ kind: sql<"room">`'room'`, id, title, buildingName, floorLabel })
    .from(rooms)
    .innerJoin(floors, eq(floors.id, rooms.floorId))
    .innerJoin(buildings, eq(buildings.id, floors.buildingId))
    .where(condition)
    .orderBy(buildings.createdAt, floors.level)
    .limit(limit)
    .all();
  return { records, matchCount: countRows(database, rooms, condition) };
}

export function searchDocuments(
  database: Database,
  search: DatedSearch,
  limit: number,
): SearchPage {
  const { id, title, category, date, amountMinor, currency } = documents;
  const kind = sql<"document">`'document'`;
  const condition = matchDatedSearch(documents, search);
  const records = database
    .select({ kind, id, title, buildingName, category, date, amountMinor, currency })
    .from(documents)
    .innerJoin(buildings, eq(buildings.id, documents.buildingId))
    .where(condition)
    .orderBy(desc(date), desc(documents.createdAt))
    .limit(limit)
    .all();
  return { records, matchCount: countRows(database, documents, condition) };
}

export function searchEvents(database: Database, search: DatedSearch, limit: number): SearchPage {
  const { id, title, category, date, currency, description } = timelineEvents;
  const kind = sql<"event">`'event'`;
  const amountMinor = timelineEvents.costMinor;
  const condition = matchDatedSearch(timelineEvents, search);
  const records = database
    .select({ kind, id, title, buildingName, category, date, amountMinor, currency, description })
    .from(timelineEvents)
    .innerJoin(buildings, eq(buildings.id, timelineEvents.buildingId))
    .where(condition)
    .orderBy(desc(date), desc(timelineEvents.createdAt))
    .limit(limit)
    .all();
  return { records, matchCount: countRows(database, timelineEvents, condition) };
}

/** Tasks are few, so they are matched in memory. */
export function searchTasks(database: Database, query: string, limit: number): SearchPage {
  const isMatch = createSearchMatcher(query);
  const { id, title, notes: taskNotes, dueDate } = maintenanceTasks;
  const matches = database
    .select({ kind: sql<"task">`'task'`, id, title, buildingName, taskNotes, dueDate })
    .from(maintenanceTasks)
    .innerJoin(buildings, eq(buildings.id, maintenanceTasks.buildingId))
    .orderBy(dueDate)
    .all()
    .filter((task) => isMatch(`${task.title} ${task.taskNotes ?? ""}`));
  return { records: matches.slice(0, limit), matchCount: matches.length };
}

export function searchNotes(database: Database, query: string, limit: number): SearchPage {
  const { id, text: title } = notes;
  const condition = matchSearchText(notes.searchText, query);
  const records = database
    .select({ kind: sql<"note">`'note'`, id, title, buildingName, floorLabel })
    .from(notes)
    .innerJoin(floors, eq(floors.id, notes.floorId))
    .innerJoin(buildings, eq(buildings.id, floors.buildingId))
    .where(condition)
    .orderBy(desc(notes.updatedAt))
    .limit(limit)
    .all();
  return { records, matchCount: countRows(database, notes, condition) };
}

export function searchPhotos(database: Database, query: string, limit: number): SearchPage {
  const { id, caption, path } = photos;
  const condition = and(isNotNull(caption), matchSearchText(photos.searchText, query));
  const records = database
    .select({ kind: sql<"photo">`'photo'`, id, title: sql<string>`${caption}`, buildingName, path })
    .from(photos)
    .innerJoin(buildings, eq(buildings.id, photos.buildingId))
    .where(condition)
    .orderBy(desc(photos.takenAt))
    .limit(limit)
    .all();
  return { records, matchCount: countRows(database, photos, condition) };
}
