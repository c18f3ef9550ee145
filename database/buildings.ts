import { count, eq, getTableColumns, inArray, min, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import { buildings, type Building, type NewBuilding } from "@/database/schema/buildings";
import { floors } from "@/database/schema/floors";
import type { BuildingInput } from "@/domain/buildings";
import type { Instant } from "@/domain/dates";

export interface BuildingSummary extends Building {
  floorCount: number;
}

export function createBuilding(database: Database, building: NewBuilding): Building {
  return database.insert(buildings).values(building).returning().get();
}

export function updateBuilding(
  database: Database,
  buildingId: string,
  changes: Partial<BuildingInput>,
): void {
  database.update(buildings).set(changes).where(eq(buildings.id, buildingId)).run();
}

export function deleteBuildingRow(database: Database, buildingId: string): void {
  database.delete(buildings).where(eq(buildings.id, buildingId)).run();
}

export function findBuilding(database: Database, buildingId: string): Building | undefined {
  return database.select().from(buildings).where(eq(buildings.id, buildingId)).get();
}

const CREATION_ORDER = [buildings.createdAt, sql`${buildings}.rowid`];

export function listBuildings(database: Database): Building[] {
  return database
    .select()
    .from(buildings)
    .orderBy(...CREATION_ORDER)
    .all();
}

/** Returns the first `limit` buildings. The limit applies before the join. */
export function listBuildingSummaries(database: Database, limit: number): BuildingSummary[] {
  const pageIds = database
    .select({ id: buildings.id })
    .from(buildings)
    .orderBy(...CREATION_ORDER)
    .limit(limit);
  return database
    .select({ ...getTableColumns(buildings), floorCount: count(floors.id) })
    .from(buildings)
    .leftJoin(floors, eq(floors.buildingId, buildings.id))
    .where(inArray(buildings.id, pageIds))
    .groupBy(buildings.id)
    .orderBy(...CREATION_ORDER)
    .all();
}

/** Returns when the oldest building was created, or null if there is none. */
export function findFirstBuildingInstant(database: Database): Instant | null {
  return database
    .select({ createdAt: min(buildings.createdAt) })
    .from(buildings)
    .all()[0].createdAt;
}
