import { listBuildingOverviews } from "@/database/building-overviews";
import { createTestBuilding, createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

test.each([
  { levelsWithRooms: [-1, 0, 1], expectedLevel: 0 },
  { levelsWithRooms: [-1, 1], expectedLevel: 1 },
  { levelsWithRooms: [-1], expectedLevel: -1 },
])(
  "with rooms on $levelsWithRooms, the card shows level $expectedLevel",
  async ({ levelsWithRooms, expectedLevel }) => {
    const { database } = await createTestServices();
    const buildingId = createTestBuilding(database).id;
    for (const level of [-1, 0, 1]) {
      const floor = createTestFloor(database, { buildingId, level });
      if (levelsWithRooms.includes(level))
        createTestRoom(database, { floorId: floor.id, name: `Level ${level}` });
    }

    expect(listBuildingOverviews(database, 1)[0].coverRooms).toMatchObject([
      { name: `Level ${expectedLevel}` },
    ]);
  },
);

test("a card has the areas of the rooms on all floors of its own building", async () => {
  const { database } = await createTestServices();
  const ground = createTestFloor(database);
  const basement = createTestFloor(database, { buildingId: ground.buildingId, level: -1 });
  createTestRoom(database, { floorId: ground.id, areaM2: 10 });
  createTestRoom(database, { floorId: basement.id, areaM2: 20 });
  createTestRoom(database, { floorId: createTestFloor(database).id, areaM2: 30 });

  const [{ roomAreas }] = listBuildingOverviews(database, 2);

  expect(roomAreas.map((room) => room.areaM2).sort()).toEqual([10, 20]);
});
