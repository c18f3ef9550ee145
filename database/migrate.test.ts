import { sql } from "drizzle-orm";
import { listFloors } from "@/database/floors";
import { getSchemaVersion, migrateDatabase, MIGRATIONS } from "@/database/migrate";
import { createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

async function createPopulatedDatabase() {
  const { database } = await createTestServices();
  return { database, buildingId: createTestFloor(database).buildingId };
}

test("a migration that rebuilds a parent table keeps the child rows", async () => {
  const { database, buildingId } = await createPopulatedDatabase();
  const rebuild = [
    "create table rebuilt (id text primary key)",
    "insert into rebuilt select id from buildings",
    "drop table buildings",
    "alter table rebuilt rename to buildings",
  ];

  migrateDatabase(database, [...MIGRATIONS, rebuild]);

  expect(listFloors(database, buildingId)).toHaveLength(1);
});

test("a migration that orphans rows is rolled back", async () => {
  const { database } = await createPopulatedDatabase();

  expect(() => migrateDatabase(database, [...MIGRATIONS, ["delete from buildings"]])).toThrow(
    /foreign key/,
  );
  expect(getSchemaVersion(database)).toBe(MIGRATIONS.length);
  expect(database.values(sql`select count(*) from buildings`)).toEqual([[1]]);
});

test("foreign keys are on after a migration", async () => {
  const { database } = await createPopulatedDatabase();

  migrateDatabase(database, [...MIGRATIONS, []]);

  expect(database.values(sql`pragma foreign_keys`)).toEqual([[1]]);
});

test("a database from a newer app is refused", async () => {
  const { database } = await createPopulatedDatabase();

  expect(() => migrateDatabase(database, [])).toThrow(/newer/);
});
