import type { Database } from "@/database/database";
import { matchOptionalValues } from "@/database/query-parts";
import { handovers, type HandoverRow } from "@/database/schema/handovers";

/** Returns the handovers whose finishing added one of eventIds. */
export function listEventHandovers(database: Database, eventIds: string[]): HandoverRow[] {
  return database
    .select()
    .from(handovers)
    .where(matchOptionalValues(handovers.eventId, eventIds))
    .all();
}
