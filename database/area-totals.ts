import { count, sql } from "drizzle-orm";
import { rooms } from "@/database/schema/rooms";

export interface AreaTotals {
  roomCount: number;
  areaM2: number;
  /** True if any of the rooms is an estimate. */
  isEstimate: boolean;
}

/** Selects AreaTotals in a grouped query that joins the rooms table. */
export const areaTotalColumns = {
  roomCount: count(rooms.id),
  areaM2: sql`round(total(${rooms.areaM2}), 2)`.mapWith(Number),
  isEstimate: sql`total(${rooms.isEstimate})`.mapWith(Boolean),
};
