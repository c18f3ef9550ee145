import { createTestDocument } from "@/dev/testing/test-documents";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { loadDocumentPage } from "@/services/documents/document-page";

let database;
let buildingId;

beforeEach(async () => {
  ({ database } = await createTestServices());
  buildingId = createTestBuilding(database).id;
  createTestDocument(database, {
    buildingId,
    date: "2019-01-01",
    amountMinor: 10000,
    currency: "EUR",
  });
  createTestDocument(database, {
    buildingId,
    date: "2024-01-01",
    amountMinor: -4500,
    currency: "EUR",
  });
  createTestDocument(database, {
    buildingId,
    date: "2021-01-01",
    amountMinor: 64000,
    currency: "CHF",
  });
  createTestDocument(database, {
    buildingId,
    date: "2009-01-01",
    category: "contract",
    amountMinor: 99,
    currency: "EUR",
  });
  createTestDocument(database, {
    buildingId: createTestBuilding(database).id,
    amountMinor: 7,
    currency: "EUR",
  });
});

test("a page holds the building's newest documents", () => {
  const { documents } = loadDocumentPage(database, { buildingId }, 2);

  expect(documents.map(({ date }) => date)).toEqual(["2024-01-01", "2021-01-01"]);
});

test("totals sum the invoices per currency, beyond the page", () => {
  expect(loadDocumentPage(database, { buildingId }, 1).totals).toEqual([
    { currency: "EUR", amountMinor: 5500 },
    { currency: "CHF", amountMinor: 64000 },
  ]);
});

test("a category filter also selects the totals", () => {
  expect(loadDocumentPage(database, { buildingId, category: "contract" }, 9).totals).toEqual([
    { currency: "EUR", amountMinor: 99 },
  ]);
});

test("a search also selects the totals", () => {
  const search = { query: "2021", categoryNames: {} };

  expect(loadDocumentPage(database, { buildingId, search }, 9).totals).toEqual([
    { currency: "CHF", amountMinor: 64000 },
  ]);
});
