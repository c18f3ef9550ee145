import type { Database } from "@/database/database";
import { findFloor } from "@/database/floors";
import { findRoom } from "@/database/rooms";
import { joinLabels } from "@/domain/labels";
import { useDatabaseQuery } from "@/hooks/use-database-query";

interface FloorLocation {
  floorId?: string | null;
  roomId?: string | null;
}

function getLocationLabel(database: Database, { floorId, roomId }: FloorLocation): string {
  return joinLabels(
    floorId && findFloor(database, floorId)?.label,
    roomId && findRoom(database, roomId)?.name,
  );
}

/** Returns a label such as "Ground · Kitchen". */
export function useLocationLabel({ floorId, roomId }: FloorLocation): string {
  return useDatabaseQuery(getLocationLabel, { floorId, roomId });
}
