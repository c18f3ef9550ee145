import { and, desc, eq, inArray, isNotNull, isNull, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import { matchOptionalValues } from "@/database/query-parts";
import { floors } from "@/database/schema/floors";
import {
  handoverPhotos,
  handovers,
  type HandoverRow,
  type NewHandover,
  type NewHandoverPhoto,
} from "@/database/schema/handovers";
import { rooms } from "@/database/schema/rooms";
import type { HandoverPhoto } from "@/domain/handover/types";

export interface Handover extends HandoverRow {
  photos: HandoverPhoto[];
}

export interface PlanRoom {
  id: string;
  name: string;
  floorId: string;
  floorLabel: string;
}

export function createHandoverRow(
  database: Database,
  handover: Pick<NewHandover, "id" | "buildingId" | "kind" | "moveInId" | "content">,
): HandoverRow {
  return database
    .insert(handovers)
    .values({ ...handover, signatures: {} })
    .returning()
    .get();
}

/** Leaves a finished handover unchanged. */
export function updateDraftRow(
  database: Database,
  handoverId: string,
  changes: Partial<
    Pick<HandoverRow, "content" | "signatures" | "finishedAt" | "pdfPath" | "eventId">
  >,
): void {
  database
    .update(handovers)
    .set(changes)
    .where(and(eq(handovers.id, handoverId), isNull(handovers.finishedAt)))
    .run();
}

export function deleteHandoverRow(database: Database, handoverId: string): void {
  database.delete(handovers).where(eq(handovers.id, handoverId)).run();
}

export function createHandoverPhotoRow(database: Database, photo: NewHandoverPhoto): void {
  database.insert(handoverPhotos).values(photo).run();
}

export function deleteHandoverPhotoRows(
  database: Database,
  handoverId: string,
  photoIds: string[],
): void {
  database
    .delete(handoverPhotos)
    .where(and(eq(handoverPhotos.handoverId, handoverId), inArray(handoverPhotos.id, photoIds)))
    .run();
}

export function findHandover(database: Database, handoverId: string): Handover | undefined {
  const row = database.select().from(handovers).where(eq(handovers.id, handoverId)).get();
  if (!row) return undefined;
  const photos = database
    .select()
    .from(handoverPhotos)
    .where(eq(handoverPhotos.handoverId, handoverId))
    .orderBy(sql`rowid`)
    .all();
  return { ...row, photos };
}

/** moveInId is null for a handover that was not started from a move-in. */
export function findMoveIn(database: Database, moveInId: string | null): Handover | undefined {
  return moveInId === null ? undefined : findHandover(database, moveInId);
}

/** Returns the latest move-out that was started from moveInId. */
export function findMoveOut(database: Database, moveInId: string): HandoverRow | undefined {
  return database
    .select()
    .from(handovers)
    .where(eq(handovers.moveInId, moveInId))
    .orderBy(desc(sql`rowid`))
    .get();
}

/** Returns the drafts and then the finished handovers of buildingId, each newest first. */
export function listHandovers(database: Database, buildingId: string): HandoverRow[] {
  return database
    .select()
    .from(handovers)
    .where(eq(handovers.buildingId, buildingId))
    .orderBy(
      isNotNull(handovers.finishedAt),
      desc(sql`json_extract(${handovers.content}, '$.date')`),
      desc(sql`rowid`),
    )
    .all();
}

/** Returns the rooms that a handover in buildingId can pick, from the lowest floor up. */
export function listPlanRooms(database: Database, buildingId: string): PlanRoom[] {
  return database
    .select({ id: rooms.id, name: rooms.name, floorId: rooms.floorId, floorLabel: floors.label })
    .from(rooms)
    .innerJoin(floors, eq(floors.id, rooms.floorId))
    .where(eq(floors.buildingId, buildingId))
    .orderBy(floors.level, rooms.createdAt, sql`${rooms}.rowid`)
    .all();
}

/** Returns the handovers whose finishing added one of eventIds. */
export function listEventHandovers(database: Database, eventIds: string[]): HandoverRow[] {
  return database
    .select()
    .from(handovers)
    .where(matchOptionalValues(handovers.eventId, eventIds))
    .all();
}
