import { updateDocument } from "@/database/documents";
import { countDueItems, dismissExpiry, listDueItems } from "@/database/due-items";
import { createTestDocument } from "@/dev/testing/test-documents";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { createTestTask } from "@/dev/testing/test-tasks";

let database;
let buildingId;

beforeEach(async () => {
  ({ database } = await createTestServices());
  buildingId = createTestBuilding(database).id;
});

test("tasks and expiring documents form one list, earliest first", () => {
  createTestTask(database, { buildingId, dueDate: "2027-05-01" });
  createTestDocument(database, { buildingId, validUntil: "2027-03-01" });
  createTestTask(database, { buildingId, dueDate: "2027-01-01" });

  expect(listDueItems(database)).toMatchObject([
    { kind: "task", dueDate: "2027-01-01", buildingName: "Lake House" },
    { kind: "document", dueDate: "2027-03-01", reminderLeadDays: 30 },
    { kind: "task", dueDate: "2027-05-01" },
  ]);
});

test("a document without validUntil is not listed", () => {
  createTestDocument(database, { buildingId });

  expect(listDueItems(database)).toEqual([]);
});

test("buildingId excludes the items of other buildings", () => {
  createTestTask(database, { buildingId });
  createTestDocument(database, { buildingId, validUntil: "2027-03-01" });

  expect(listDueItems(database, createTestBuilding(database).id)).toEqual([]);
});

test("a dismissed expiry is not listed", () => {
  const document = createTestDocument(database, { buildingId, validUntil: "2027-03-01" });
  createTestDocument(database, { id: "expected", buildingId, validUntil: "2027-03-01" });

  dismissExpiry(database, document.id, document.validUntil);

  expect(listDueItems(database)).toMatchObject([{ id: "expected" }]);
});

test("a dismissed document is listed again once its validUntil changes", () => {
  const document = createTestDocument(database, { buildingId, validUntil: "2027-03-01" });
  dismissExpiry(database, document.id, document.validUntil);

  updateDocument(database, document.id, { ...document, validUntil: "2028-03-01" });

  expect(listDueItems(database)).toMatchObject([{ dueDate: "2028-03-01" }]);
});

test("countDueItems counts today and the 30th day as upcoming", () => {
  for (const dueDate of ["2027-03-09", "2027-03-10", "2027-04-09", "2027-04-10"]) {
    createTestTask(database, { buildingId, dueDate });
  }

  expect(countDueItems(database, buildingId, "2027-03-10")).toEqual({
    overdue: 1,
    upcoming: 2,
    later: 1,
  });
});
