import { count, eq, inArray, type SQL } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Database } from "@/database/database";
import { buildings } from "@/database/schema/buildings";
import { documents } from "@/database/schema/documents";
import { floors } from "@/database/schema/floors";
import { handovers } from "@/database/schema/handovers";
import { maintenanceTasks } from "@/database/schema/maintenance-tasks";
import { notes } from "@/database/schema/notes";
import { photos } from "@/database/schema/photos";
import { rooms } from "@/database/schema/rooms";
import { timelineEvents } from "@/database/schema/timeline-events";

export type RecordKind =
  "building" | "floor" | "room" | "note" | "photo" | "document" | "event" | "handover" | "task";
export type RecordCounts<Kind extends RecordKind = RecordKind> = Record<Kind, number>;

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ rowCount: count() }).from(table).where(condition).all()[0].rowCount;
}

export function countPortfolio(database: Database): RecordCounts<"building" | "room"> {
  return { building: countRows(database, buildings), room: countRows(database, rooms) };
}

export function countBuildingContents(
  database: Database,
  buildingId: string,
): RecordCounts<Exclude<RecordKind, "building">> {
  const isBuildingFloor = eq(floors.buildingId, buildingId);
  const floorIds = database.select({ id: floors.id }).from(floors).where(isBuildingFloor);
  return {
    floor: countRows(database, floors, isBuildingFloor),
    room: countRows(database, rooms, inArray(rooms.floorId, floorIds)),
    note: countRows(database, notes, inArray(notes.floorId, floorIds)),
    photo: countRows(database, photos, eq(photos.buildingId, buildingId)),
    document: countRows(database, documents, eq(documents.buildingId, buildingId)),
    event: countRows(database, timelineEvents, eq(timelineEvents.buildingId, buildingId)),
    handover: countRows(database, handovers, eq(handovers.buildingId, buildingId)),
    task: countRows(database, maintenanceTasks, eq(maintenanceTasks.buildingId, buildingId)),
  };
}

/** Returns the counts of each floor of buildingId, by floor id. */
export function countFloorContents(
  database: Database,
  buildingId: string,
): Record<string, RecordCounts<"room" | "note" | "photo">> {
  const rows = database
    .select({
      floorId: floors.id,
      room: database.$count(rooms, eq(rooms.floorId, floors.id)),
      note: database.$count(notes, eq(notes.floorId, floors.id)),
      photo: database.$count(photos, eq(photos.floorId, floors.id)),
    })
    .from(floors)
    .where(eq(floors.buildingId, buildingId))
    .all();
  return Object.fromEntries(rows.map(({ floorId, ...counts }) => [floorId, counts]));
}
