import { createTestEvent } from "@/dev/testing/test-documents";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { loadTimelinePage } from "@/services/timeline/timeline-page";

let database;

beforeEach(async () => {
  ({ database } = await createTestServices());
  const buildingId = createTestBuilding(database).id;
  createTestEvent(database, { buildingId, date: "2024-12-31", costMinor: 1000, currency: "EUR" });
  createTestEvent(database, { buildingId, date: "2024-06-01", costMinor: 700, currency: "CHF" });
  createTestEvent(database, { buildingId, date: "2024-03-01" });
  createTestEvent(database, { buildingId, date: "2024-01-01", costMinor: 250, currency: "EUR" });
  createTestEvent(database, { buildingId, date: "2023-12-31", costMinor: 5, currency: "EUR" });
});

test("a year that the page cuts off has complete totals per currency", () => {
  expect(loadTimelinePage(database, {}, 1).yearTotals).toEqual([
    { year: "2024", currency: "EUR", amountMinor: 1250 },
    { year: "2024", currency: "CHF", amountMinor: 700 },
  ]);
});

test("eventCount includes events beyond the page", () => {
  expect(loadTimelinePage(database, {}, 1).eventCount).toBe(5);
});
