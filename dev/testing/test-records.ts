import { createBuilding } from "@/database/buildings";
import type { Database } from "@/database/database";
import { createFloor } from "@/database/floors";
import { createId } from "@/database/ids";
import { createRoom } from "@/database/rooms";
import type { Building, NewBuilding } from "@/database/schema/buildings";
import type { Floor, NewFloor } from "@/database/schema/floors";
import type { NewRoom, Room } from "@/database/schema/rooms";
import { buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { IDENTITY_PLACEMENT } from "@/domain/geometry/placements";
import { listEdges } from "@/domain/geometry/polygons";

export function createTestBuilding(
  database: Database,
  values: Partial<NewBuilding> = {},
): Building {
  return createBuilding(database, { name: "Lake House", type: "house", ...values });
}

/** Also creates a building, unless values names one. */
export function createTestFloor(database: Database, values: Partial<NewFloor> = {}): Floor {
  const buildingId = values.buildingId ?? createTestBuilding(database).id;
  return createFloor(database, { level: 0, label: "Ground", ...values, buildingId });
}

/** Creates a drawn room of 4 × 3 m, and a floor unless values names one. */
export function createTestRoom(database: Database, values: Partial<NewRoom> = {}): Room {
  const heightM = 2.5;
  const outline = buildRectangleOutline(4, 3);
  const room: NewRoom = {
    name: "Study",
    roomType: "office",
    captureMethod: "drawn",
    areaM2: 12,
    heightM,
    outline,
    walls: listEdges(outline).map((edge) => ({ id: createId(), ...edge, heightM })),
    openings: [],
    furniture: [],
    placement: IDENTITY_PLACEMENT,
    ...values,
    floorId: values.floorId ?? createTestFloor(database).id,
  };
  return createRoom(database, room);
}
