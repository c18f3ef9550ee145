import { i18n } from "@/config/i18n";
import { notes } from "@/database/schema/notes";
import { photos } from "@/database/schema/photos";
import { listSearchRecords } from "@/database/search-records";
import { createTestDocument, createTestEvent } from "@/dev/testing/test-documents";
import { createTestBuilding, createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { buildSearchIndex, searchRecords } from "@/services/search/search-index";

let database;
let buildingId;

beforeEach(async () => {
  ({ database } = await createTestServices());
  buildingId = createTestBuilding(database, { addressLabel: "Am Küchengarten 2" }).id;
});

function runSearch(query, language = "en") {
  return searchRecords(
    buildSearchIndex(listSearchRecords(database), i18n.getFixedT(language)),
    query,
  );
}

test("one query finds every kind of record", () => {
  const floorId = createTestFloor(database, { buildingId }).id;
  createTestRoom(database, { floorId, name: "Ku\u0308che" });
  createTestDocument(database, { buildingId, title: "Kueche" });
  createTestEvent(database, { buildingId, description: "Neue Einbauküche" });
  database.insert(notes).values({ floorId, text: "KÜCHE streichen" }).run();
  database.insert(photos).values({ buildingId, path: "a.jpg", caption: "Küche vorher" }).run();

  expect(runSearch("kuche").map(({ kind }) => kind)).toEqual([
    "building",
    "room",
    "document",
    "event",
    "note",
    "photo",
  ]);
});

test.each([
  ["boiler invoice 2019", "en"],
  ["Rechnung Boiler 2019", "de"],
])("%j narrows documents by category and year", (query, language) => {
  const expected = createTestDocument(database, { buildingId, date: "2019-10-01" });
  createTestDocument(database, { buildingId, date: "2020-10-01" });
  createTestDocument(database, { buildingId, date: "2019-10-01", category: "contract" });

  expect(runSearch(query, language)).toMatchObject([{ id: expected.id }]);
});

test.each(["%", "_", "'", '"'])("%s matches only itself", (character) => {
  const expected = createTestDocument(database, { buildingId, title: `a${character}b` });
  createTestDocument(database, { buildingId, title: "a b" });

  expect(runSearch(character)).toMatchObject([{ id: expected.id }]);
});
