import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { sql } from "drizzle-orm";
import JSZip from "jszip";
import { listBuildings } from "@/database/buildings";
import { loadExportData } from "@/database/export-data";
import { countRowsByTable } from "@/database/integrity";
import { CURRENT_FIXTURE_NAME, FIXTURES_DIRECTORY } from "@/dev/testing/storage-fixtures";
import { createBackupBytes, readUserData, restoreBackupBytes } from "@/dev/testing/test-backups";
import { createTestServices } from "@/dev/testing/test-services";
import { EXPORT_SECTIONS } from "@/domain/export/export-options";
import { openServices } from "@/services/services";
import { getDatabaseUri } from "@/services/storage/database-file";

const readFixture = (fixtureName, fileName) =>
  new Uint8Array(readFileSync(path.join(FIXTURES_DIRECTORY, fixtureName, fileName)));
const readSchema = ({ database }) =>
  database.all(sql`select name, sql from sqlite_master order by name`);

async function restoreBackupFixture(fixtureName) {
  return restoreBackupBytes(await createTestServices(), readFixture(fixtureName, "backup.zip"));
}

async function openDatabaseFixture(fixtureName) {
  const services = await createTestServices();
  services.connection.close();
  services.fileStore.write(
    getDatabaseUri(services.dataDirectory),
    readFixture(fixtureName, "raumfolio.sqlite"),
  );
  return openServices(services);
}

describe.each(readdirSync(FIXTURES_DIRECTORY).filter((name) => name.startsWith("format-")))(
  "%s",
  (fixtureName) => {
    describe.each([
      ["database", openDatabaseFixture],
      ["backup", restoreBackupFixture],
    ])("%s", (_kind, openFixture) => {
      test("keeps every row", async () => {
        const archive = await JSZip.loadAsync(readFixture(fixtureName, "backup.zip"));
        const { rowCounts } = JSON.parse(await archive.file("manifest.json").async("string"));

        const { database } = await openFixture(fixtureName);

        expect(countRowsByTable(database)).toMatchObject(rowCounts);
      });

      test("reaches the schema of a new installation", async () => {
        expect(readSchema(await openFixture(fixtureName))).toEqual(
          readSchema(await createTestServices()),
        );
      });

      test("has rooms that the app can read", async () => {
        const { database } = await openFixture(fixtureName);
        const scope = { buildingId: listBuildings(database)[0].id, floorId: null };

        const { building } = loadExportData(database, scope, EXPORT_SECTIONS);

        expect(building.floors.flatMap((floor) => floor.rooms)).not.toEqual([]);
      });
    });
  },
);

// After a schema change, add demo data for each new table and run `npm run generate:fixtures`.
test("the current fixture has a row in every table", async () => {
  const rowCounts = countRowsByTable((await openDatabaseFixture(CURRENT_FIXTURE_NAME)).database);

  expect(Object.keys(rowCounts).filter((tableName) => rowCounts[tableName] === 0)).toEqual([]);
});

test("no table is missing from a new backup", async () => {
  const original = await restoreBackupFixture(CURRENT_FIXTURE_NAME);

  const restored = await restoreBackupBytes(
    await createTestServices(),
    await createBackupBytes(original),
  );

  expect(readUserData(restored)).toEqual(readUserData(original));
});
