import { listFloors } from "@/database/floors";
import { createTestBuilding, createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

test("a level is unique within its building", async () => {
  const { database } = await createTestServices();
  const { buildingId } = createTestFloor(database, { level: 1 });

  expect(() => createTestFloor(database, { buildingId, level: 1 })).toThrow(/UNIQUE/);
});

test.each([-2, 6])("level %d is out of range", async (level) => {
  const { database } = await createTestServices();

  expect(() => createTestFloor(database, { level })).toThrow(/CHECK/);
});

test("floors are listed from the lowest level up", async () => {
  const { database } = await createTestServices();
  const buildingId = createTestBuilding(database).id;
  for (const level of [2, -1, 0]) createTestFloor(database, { buildingId, level });

  expect(listFloors(database, buildingId).map((floor) => floor.level)).toEqual([-1, 0, 2]);
});

test("a floor's area is the sum of its rooms", async () => {
  const { database } = await createTestServices();
  const floor = createTestFloor(database);
  for (const areaM2 of [10.1, 20.2]) createTestRoom(database, { floorId: floor.id, areaM2 });

  expect(listFloors(database, floor.buildingId)).toMatchObject([
    { areaM2: 30.3, roomCount: 2, isEstimate: false },
  ]);
});
