import { eq, getTableColumns } from "drizzle-orm";
import { areaTotalColumns, type AreaTotals } from "@/database/area-totals";
import type { Database } from "@/database/database";
import { buildings, type Building } from "@/database/schema/buildings";
import { floors, type Floor, type NewFloor } from "@/database/schema/floors";
import { rooms } from "@/database/schema/rooms";

export interface FloorSummary extends Floor, AreaTotals {}

export interface FloorWithBuilding extends Floor {
  building: Building;
}

export function createFloor(database: Database, floor: NewFloor): Floor {
  return database.insert(floors).values(floor).returning().get();
}

export function updateFloor(
  database: Database,
  floorId: string,
  changes: Partial<Pick<Floor, "label" | "placement">>,
): void {
  database.update(floors).set(changes).where(eq(floors.id, floorId)).run();
}

export function deleteFloorRow(database: Database, floorId: string): void {
  database.delete(floors).where(eq(floors.id, floorId)).run();
}

export function findFloor(database: Database, floorId: string): FloorWithBuilding | undefined {
  return database
    .select({ ...getTableColumns(floors), building: buildings })
    .from(floors)
    .innerJoin(buildings, eq(buildings.id, floors.buildingId))
    .where(eq(floors.id, floorId))
    .get();
}

/** Returns the floors of buildingId from the lowest level up. */
export function listFloors(database: Database, buildingId: string): FloorSummary[] {
  return database
    .select({ ...getTableColumns(floors), ...areaTotalColumns })
    .from(floors)
    .leftJoin(rooms, eq(rooms.floorId, floors.id))
    .where(eq(floors.buildingId, buildingId))
    .groupBy(floors.id)
    .orderBy(floors.level)
    .all();
}
