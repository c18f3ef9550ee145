import { i18n } from "@/config/i18n";
import { updateDocument } from "@/database/documents";
import { createNote, updateNoteText } from "@/database/notes";
import { createPhoto, updatePhotoCaption } from "@/database/photos";
import { updateTimelineEvent } from "@/database/timeline-events";
import { createTestDocument, createTestEvent } from "@/dev/testing/test-documents";
import { createTestBuilding, createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { createTestTask } from "@/dev/testing/test-tasks";
import {
  buildResultItems,
  INITIAL_GROUP_SIZE,
  loadSearchGroups,
} from "@/services/search/search-results";

let database, buildingId, floorId;

beforeEach(async () => {
  ({ database } = await createTestServices());
  buildingId = createTestBuilding(database, { addressLabel: "Am Küchengarten 2" }).id;
  floorId = createTestFloor(database, { buildingId }).id;
});

function loadGroups(query, { language = "en", limits = {} } = {}) {
  return loadSearchGroups(database, i18n.getFixedT(language), query, limits);
}

function findRecords(query, options) {
  return loadGroups(query, options).flatMap(({ records }) => records);
}

test.each(["kuche", "Kueche", "KÜCHE", "Ku\u0308che"])("%s finds every kind of record", (query) => {
  createTestRoom(database, { floorId, name: "Ku\u0308che" });
  createTestDocument(database, { buildingId, title: "Kueche" });
  createTestEvent(database, { buildingId, description: "Neue Einbauku\u0308che" });
  createNote(database, { floorId, text: "KÜCHE streichen" });
  createPhoto(database, { buildingId, path: "a.jpg", caption: "Küche vorher" });

  expect(findRecords(query).map(({ kind }) => kind)).toEqual([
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

  expect(findRecords(query, { language })).toMatchObject([{ id: expected.id }]);
});

test.each(["%", "_", "'", '"', "\\", "?"])("%s matches only itself", (character) => {
  const expected = createTestDocument(database, { buildingId, title: `a${character}b` });
  createTestDocument(database, { buildingId, title: "a b" });

  expect(findRecords(character)).toMatchObject([{ id: expected.id }]);
});

test("a task is found by its title and notes", () => {
  const { id } = createTestTask(database, { buildingId, title: "Gutters", notes: "Long ladder" });

  expect(findRecords("gutter ladder")).toMatchObject([{ kind: "task", id }]);
});

test("a query of 100 words stays within SQLite's limits", () => {
  createTestDocument(database, { buildingId, title: "x" });

  expect(findRecords("x ".repeat(100).trim())).toHaveLength(1);
});

describe("after every record is edited from Sauna to Carport", () => {
  beforeEach(() => {
    const document = createTestDocument(database, { buildingId, title: "Sauna" });
    const event = createTestEvent(database, { buildingId, description: "Sauna" });
    const note = createNote(database, { floorId, text: "Sauna" });
    const photo = createPhoto(database, { buildingId, path: "a.jpg", caption: "Sauna" });
    const links = { linkedDocIds: [], linkedPhotoIds: [] };
    updateDocument(database, document.id, { ...document, title: "Carport" });
    updateTimelineEvent(database, event.id, { ...event, ...links, description: "Carport" });
    updateNoteText(database, note.id, "Carport");
    updatePhotoCaption(database, photo.id, "Carport");
  });

  test("the new text finds them", () => {
    expect(findRecords("carport").map(({ kind }) => kind)).toEqual([
      "document",
      "event",
      "note",
      "photo",
    ]);
  });

  test("the old text finds nothing", () => {
    expect(findRecords("sauna")).toEqual([]);
  });
});

describe("with 8 matching documents", () => {
  beforeEach(() => {
    for (let index = 0; index < 8; index++) createTestDocument(database, { buildingId });
  });

  test("the group reads INITIAL_GROUP_SIZE records and counts all", () => {
    const [{ records, matchCount }] = loadGroups("boiler");

    expect([records.length, matchCount]).toEqual([INITIAL_GROUP_SIZE, 8]);
  });

  test("the list ends with a showMore item", () => {
    expect(buildResultItems(loadGroups("boiler")).at(-1).type).toBe("showMore");
  });

  test("a higher limit lists every match under one heading", () => {
    const items = buildResultItems(loadGroups("boiler", { limits: { document: 20 } }));

    expect(items.map(({ type }) => type)).toEqual(["heading", ...Array(8).fill("record")]);
  });
});
