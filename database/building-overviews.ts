import { and, desc, eq, exists, inArray, sql } from "drizzle-orm";
import { listBuildingSummaries, type BuildingSummary } from "@/database/buildings";
import type { Database } from "@/database/database";
import { listFloors, type FloorSummary } from "@/database/floors";
import { countFloorContents, type RecordCounts } from "@/database/record-counts";
import { floors } from "@/database/schema/floors";
import { rooms, type Room } from "@/database/schema/rooms";
import type { RoomArea } from "@/domain/units";

export const BUILDINGS_PAGE_SIZE = 6;

export interface BuildingOverview extends BuildingSummary {
  /** The rooms of the floor whose plan represents the building. */
  coverRooms: Room[];
  /** The areas of the rooms on all floors. */
  roomAreas: RoomArea[];
}

export interface FloorOverview extends FloorSummary {
  rooms: Room[];
  counts: RecordCounts<"room" | "note" | "photo">;
}

function listRoomsOnFloors(database: Database, floorIds: string[]): Room[] {
  return database
    .select()
    .from(rooms)
    .where(inArray(rooms.floorId, floorIds))
    .orderBy(sql`rowid`)
    .all();
}

function listRoomAreas(
  database: Database,
  buildingIds: string[],
): (RoomArea & { buildingId: string })[] {
  return database
    .select({ buildingId: floors.buildingId, areaM2: rooms.areaM2, isEstimate: rooms.isEstimate })
    .from(floors)
    .innerJoin(rooms, eq(rooms.floorId, floors.id))
    .where(inArray(floors.buildingId, buildingIds))
    .all();
}

/** Returns, by building id, the floor with rooms that is nearest to the ground. A basement is last. */
function findCoverFloorIds(database: Database, buildingIds: string[]): Map<string, string> {
  const hasRooms = exists(
    database.select({ id: rooms.id }).from(rooms).where(eq(rooms.floorId, floors.id)),
  );
  const worstToBest = database
    .select({ buildingId: floors.buildingId, floorId: floors.id })
    .from(floors)
    .where(and(inArray(floors.buildingId, buildingIds), hasRooms))
    .orderBy(sql`${floors.level} >= 0`, desc(floors.level))
    .all();
  return new Map(worstToBest.map(({ buildingId, floorId }) => [buildingId, floorId]));
}

export function listBuildingOverviews(database: Database, limit: number): BuildingOverview[] {
  const summaries = listBuildingSummaries(database, limit);
  const buildingIds = summaries.map(({ id }) => id);
  const roomAreas = listRoomAreas(database, buildingIds);
  const coverFloorIds = findCoverFloorIds(database, buildingIds);
  const coverRooms = listRoomsOnFloors(database, [...coverFloorIds.values()]);
  return summaries.map((summary) => ({
    ...summary,
    coverRooms: coverRooms.filter((room) => room.floorId === coverFloorIds.get(summary.id)),
    roomAreas: roomAreas.filter((room) => room.buildingId === summary.id),
  }));
}

export function listFloorOverviews(database: Database, buildingId: string): FloorOverview[] {
  const summaries = listFloors(database, buildingId);
  const countsByFloorId = countFloorContents(database, buildingId);
  const buildingRooms = listRoomsOnFloors(
    database,
    summaries.map(({ id }) => id),
  );
  return summaries.map((summary) => ({
    ...summary,
    counts: countsByFloorId[summary.id],
    rooms: buildingRooms.filter((room) => room.floorId === summary.id),
  }));
}
