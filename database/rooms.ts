import { eq, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import { type NewRoom, type Room, rooms } from "@/database/schema/rooms";

export function createRoom(database: Database, room: NewRoom): Room {
  return database.insert(rooms).values(room).returning().get();
}

export function updateRoom(
  database: Database,
  roomId: string,
  changes: Partial<Omit<Room, "id" | "floorId">>,
): void {
  database.update(rooms).set(changes).where(eq(rooms.id, roomId)).run();
}

export function updateRoomPlacements(
  database: Database,
  placements: readonly Pick<Room, "id" | "placement">[],
): void {
  database.transaction((transaction) => {
    for (const { id, placement } of placements) updateRoom(transaction, id, { placement });
  });
}

export function deleteRoomRow(database: Database, roomId: string): void {
  database.delete(rooms).where(eq(rooms.id, roomId)).run();
}

export function findRoom(database: Database, roomId: string): Room | undefined {
  return database.select().from(rooms).where(eq(rooms.id, roomId)).get();
}

/** Returns the rooms of floorId in the order of creation, which gives them their numbers. */
export function listRooms(database: Database, floorId: string): Room[] {
  return database
    .select()
    .from(rooms)
    .where(eq(rooms.floorId, floorId))
    .orderBy(rooms.createdAt, sql`${rooms}.rowid`)
    .all();
}
