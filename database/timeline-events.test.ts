import { deleteDocumentRow, findDocument } from "@/database/documents";
import { photos } from "@/database/schema/photos";
import {
  deleteTimelineEvent,
  findTimelineEvent,
  listTimelineEvents,
  updateTimelineEvent,
} from "@/database/timeline-events";
import { createTestDocument, createTestEvent } from "@/dev/testing/test-documents";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

let database;
let buildingId;

beforeEach(async () => {
  ({ database } = await createTestServices());
  buildingId = createTestBuilding(database).id;
});

function createLinkedEvent() {
  createTestDocument(database, { id: "document", buildingId });
  database.insert(photos).values({ id: "photo", buildingId, path: "photo.jpg" }).run();
  return createTestEvent(database, {
    buildingId,
    linkedDocIds: ["document"],
    linkedPhotoIds: ["photo"],
  });
}

function listEventIds(filter) {
  return listTimelineEvents(database, filter).map(({ id }) => id);
}

test("events sort by date and then by createdAt, newest first", () => {
  createTestEvent(database, {
    id: "first",
    buildingId,
    date: "2024-05-01",
    createdAt: "2024-06-02T00:00:00.000Z",
  });
  createTestEvent(database, {
    id: "third",
    buildingId,
    date: "2009-05-01",
    createdAt: "2024-06-03T00:00:00.000Z",
  });
  createTestEvent(database, {
    id: "second",
    buildingId,
    date: "2024-05-01",
    createdAt: "2024-06-01T00:00:00.000Z",
  });

  expect(listEventIds({})).toEqual(["first", "second", "third"]);
});

test("the building and category filters combine", () => {
  createTestEvent(database, { id: "expected", buildingId, category: "damage" });
  createTestEvent(database, { buildingId, category: "repair" });
  createTestEvent(database, { buildingId: createTestBuilding(database).id, category: "damage" });

  expect(listEventIds({ buildingId, category: "damage" })).toEqual(["expected"]);
});

test("linkedDocumentId selects the events that link to a document", () => {
  const event = createLinkedEvent();
  createTestEvent(database, { buildingId });

  expect(listEventIds({ linkedDocumentId: "document" })).toEqual([event.id]);
});

test("links keep their order and drop duplicates", () => {
  for (const id of ["a", "b", "c"]) createTestDocument(database, { id, buildingId });

  const event = createTestEvent(database, { buildingId, linkedDocIds: ["c", "a", "c", "b"] });

  expect(findTimelineEvent(database, event.id).linkedDocIds).toEqual(["c", "a", "b"]);
});

test("a document of another building is not linked", () => {
  const document = createTestDocument(database, { buildingId: createTestBuilding(database).id });

  const event = createTestEvent(database, { buildingId, linkedDocIds: [document.id] });

  expect(findTimelineEvent(database, event.id).linkedDocIds).toEqual([]);
});

test("updateTimelineEvent replaces the links", () => {
  const event = createLinkedEvent();

  updateTimelineEvent(database, event.id, {
    ...event,
    linkedDocIds: [],
    linkedPhotoIds: ["photo"],
  });

  expect(findTimelineEvent(database, event.id)).toMatchObject({
    linkedDocIds: [],
    photoPaths: ["photo.jpg"],
  });
});

test("deleting a document removes its link", () => {
  const event = createLinkedEvent();

  deleteDocumentRow(database, "document");

  expect(findTimelineEvent(database, event.id)).toMatchObject({
    linkedDocIds: [],
    linkedPhotoIds: ["photo"],
  });
});

test("deleting a photo removes its link", () => {
  const event = createLinkedEvent();

  database.delete(photos).run();

  expect(findTimelineEvent(database, event.id)).toMatchObject({
    linkedDocIds: ["document"],
    linkedPhotoIds: [],
  });
});

test("deleting an event keeps its documents", () => {
  deleteTimelineEvent(database, createLinkedEvent().id);

  expect(listEventIds({})).toEqual([]);
  expect(findDocument(database, "document")).toBeDefined();
});
