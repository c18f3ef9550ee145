import { i18n } from "@/config/i18n";
import { createFormatters } from "@/domain/formatters";
import { describeDueDate, getDueStatus, insertStatusHeadings } from "@/domain/upkeep/due-items";

const TODAY = "2027-03-10";

test.each([
  ["2027-03-09", "overdue"],
  ["2027-03-10", "upcoming"],
  ["2027-04-09", "upcoming"],
  ["2027-04-10", "later"],
])("dueDate=%s is %s", (dueDate, expectedStatus) => {
  expect(getDueStatus(dueDate, TODAY)).toBe(expectedStatus);
});

test("insertStatusHeadings adds one heading per status that occurs", () => {
  const entries = [
    { id: "a", dueDate: "2026-01-01" },
    { id: "b", dueDate: "2027-03-01" },
    { id: "c", dueDate: "2028-01-01" },
  ];

  expect(insertStatusHeadings(entries, TODAY).map(({ key }) => key)).toEqual([
    "overdue",
    "a",
    "b",
    "later",
    "c",
  ]);
});

test.each([
  ["task", "2026-12-01", "Overdue since 1 Dec 2026"],
  ["task", "2027-03-07", "3 days overdue"],
  ["task", "2027-03-10", "Due today"],
  ["task", "2027-03-11", "Due tomorrow"],
  ["task", "2027-04-09", "Due in 30 days"],
  ["task", "2027-04-10", "Due 10 Apr 2027"],
  ["document", "2027-03-09", "Expired yesterday"],
  ["document", "2036-10-05", "Valid until 5 Oct 2036"],
])("a %s with dueDate=%s reads %p", (kind, dueDate, expectedText) => {
  const formatters = createFormatters({ language: "en", unitSystem: "metric" });

  expect(describeDueDate(i18n.getFixedT("en"), formatters, { kind, dueDate }, TODAY)).toBe(
    expectedText,
  );
});
