import { min } from "drizzle-orm";
import type { Database } from "@/database/database";
import { buildings } from "@/database/schema/buildings";
import type { Instant } from "@/domain/dates";

/** Returns when the oldest building was created, or null if there is none. */
export function findFirstBuildingInstant(database: Database): Instant | null {
  return database
    .select({ createdAt: min(buildings.createdAt) })
    .from(buildings)
    .all()[0].createdAt;
}
