import { desc, eq, isNotNull, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import { matchOptionalValue } from "@/database/query-parts";
import { buildings } from "@/database/schema/buildings";
import { documents } from "@/database/schema/documents";
import { floors } from "@/database/schema/floors";
import { notes } from "@/database/schema/notes";
import { photos } from "@/database/schema/photos";
import { rooms } from "@/database/schema/rooms";
import { timelineEvents } from "@/database/schema/timeline-events";
import type { CalendarDate } from "@/domain/dates";
import type { DocumentCategory } from "@/domain/documents";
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

/** The columns that search matches and shows. */
export type SearchRecord =
  | (BaseRecord<"building"> & { addressLabel: string | null })
  | (BaseRecord<"room"> & { floorLabel: string })
  | DatedRecord<"document", DocumentCategory>
  | (DatedRecord<"event", EventCategory> & { description: string })
  | (BaseRecord<"note"> & { floorLabel: string })
  | (BaseRecord<"photo"> & { path: string });

const buildingName = buildings.name;

export function listDocumentSearchRecords(database: Database, buildingId?: string): SearchRecord[] {
  const { id, title, category, date, amountMinor, currency } = documents;
  return database
    .select({
      kind: sql<"document">`'document'`,
      id,
      title,
      buildingName,
      category,
      date,
      amountMinor,
      currency,
    })
    .from(documents)
    .innerJoin(buildings, eq(buildings.id, documents.buildingId))
    .where(matchOptionalValue(documents.buildingId, buildingId))
    .orderBy(desc(date))
    .all();
}

function listEventRecords(database: Database): SearchRecord[] {
  const {
    id,
    title,
    category,
    date,
    costMinor: amountMinor,
    currency,
    description,
  } = timelineEvents;
  return database
    .select({
      kind: sql<"event">`'event'`,
      id,
      title,
      buildingName,
      category,
      date,
      amountMinor,
      currency,
      description,
    })
    .from(timelineEvents)
    .innerJoin(buildings, eq(buildings.id, timelineEvents.buildingId))
    .orderBy(desc(date))
    .all();
}

function listBuildingRecords(database: Database): SearchRecord[] {
  const { id, name: title, addressLabel } = buildings;
  return database
    .select({ kind: sql<"building">`'building'`, id, title, buildingName, addressLabel })
    .from(buildings)
    .orderBy(buildings.createdAt)
    .all();
}

function listRoomRecords(database: Database): SearchRecord[] {
  return database
    .select({
      kind: sql<"room">`'room'`,
      id: rooms.id,
      title: rooms.name,
      buildingName,
      floorLabel: floors.label,
    })
    .from(rooms)
    .innerJoin(floors, eq(floors.id, rooms.floorId))
    .innerJoin(buildings, eq(buildings.id, floors.buildingId))
    .orderBy(buildings.createdAt, floors.level)
    .all();
}

function listNoteRecords(database: Database): SearchRecord[] {
  return database
    .select({
      kind: sql<"note">`'note'`,
      id: notes.id,
      title: notes.text,
      buildingName,
      floorLabel: floors.label,
    })
    .from(notes)
    .innerJoin(floors, eq(floors.id, notes.floorId))
    .innerJoin(buildings, eq(buildings.id, floors.buildingId))
    .orderBy(desc(notes.updatedAt))
    .all();
}

function listPhotoRecords(database: Database): SearchRecord[] {
  const { id, caption, path } = photos;
  return database
    .select({ kind: sql<"photo">`'photo'`, id, title: sql<string>`${caption}`, buildingName, path })
    .from(photos)
    .innerJoin(buildings, eq(buildings.id, photos.buildingId))
    .where(isNotNull(caption))
    .orderBy(desc(photos.takenAt))
    .all();
}

/** Returns every searchable record, ordered by kind as the results are shown. */
export function listSearchRecords(database: Database): SearchRecord[] {
  return [
    ...listBuildingRecords(database),
    ...listRoomRecords(database),
    ...listDocumentSearchRecords(database),
    ...listEventRecords(database),
    ...listNoteRecords(database),
    ...listPhotoRecords(database),
  ];
}
