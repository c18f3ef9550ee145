import { createBuilding } from "@/database/buildings";
import type { Database } from "@/database/database";
import { createFloor } from "@/database/floors";
import { createId } from "@/database/ids";
import type { Building, NewBuilding } from "@/database/schema/buildings";
import type { Floor, NewFloor } from "@/database/schema/floors";
import { rooms, type NewRoom, type Room } from "@/database/schema/rooms";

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
  const outline = [
    { x: 0, y: 0 },
    { x: 4, y: 0 },
    { x: 4, y: 3 },
    { x: 0, y: 3 },
  ];
  const room: NewRoom = {
    name: "Study",
    roomType: "office",
    captureMethod: "drawn",
    areaM2: 12,
    heightM,
    outline,
    walls: outline.map((start, index) => ({
      id: createId(),
      start,
      end: outline[(index + 1) % outline.length],
      heightM,
    })),
    openings: [],
    furniture: [],
    placement: { x: 0, y: 0, rotation: 0 },
    ...values,
    floorId: values.floorId ?? createTestFloor(database).id,
  };
  return database.insert(rooms).values(room).returning().get();
}
