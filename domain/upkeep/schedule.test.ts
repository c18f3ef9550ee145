import fc from "fast-check";
import { addDays, countDaysBetween, getDayOfMonth } from "@/domain/dates";
import { computeNextDueDate } from "@/domain/upkeep/schedule";

/** Completes the schedule on each due date, and returns the following due dates. */
function listNextDueDates(firstDate, repeatMonths, completionCount) {
  const anchorDay = getDayOfMonth(firstDate);
  let dueDate = firstDate;
  return Array.from({ length: completionCount }, () => {
    dueDate = computeNextDueDate({ dueDate, anchorDay, repeatMonths }, dueDate);
    return dueDate;
  });
}

test("monthly from 31 January gives the end of February, then 31 March", () => {
  expect(listNextDueDates("2027-01-31", 1, 3)).toEqual(["2027-02-28", "2027-03-31", "2027-04-30"]);
});

test("monthly from 28 February stays on the 28th", () => {
  expect(listNextDueDates("2027-02-28", 1, 1)).toEqual(["2027-03-28"]);
});

test("yearly from 29 February returns to it in the next leap year", () => {
  expect(listNextDueDates("2028-02-29", 12, 4)).toEqual([
    "2029-02-28",
    "2030-02-28",
    "2031-02-28",
    "2032-02-29",
  ]);
});

test.each([
  ["an early completion does not shift the schedule", "2026-11-02", "2027-04-15"],
  ["a late completion does not shift the schedule", "2027-04-14", "2027-04-15"],
  ["a completion on a later occurrence covers that occurrence", "2027-04-15", "2027-07-15"],
  ["missed occurrences are skipped", "2028-02-01", "2028-04-15"],
])("%s", (_title, completionDate, expectedDate) => {
  const schedule = { dueDate: "2027-01-15", anchorDay: 15, repeatMonths: 3 };

  expect(computeNextDueDate(schedule, completionDate)).toBe(expectedDate);
});

test("a schedule without repeatMonths has no next date", () => {
  expect(listNextDueDates("2027-01-15", null, 1)).toEqual([null]);
});

const dateArbitrary = fc
  .integer({ min: 0, max: 20_000 })
  .map((dayCount) => addDays("2000-01-01", dayCount));

test("several completions give the same date as one interval of their total length", () => {
  const countArbitrary = fc.integer({ min: 1, max: 24 });
  const property = fc.property(
    dateArbitrary,
    countArbitrary,
    countArbitrary,
    (date, repeatMonths, completionCount) => {
      const [expectedDate] = listNextDueDates(date, repeatMonths * completionCount, 1);

      expect(listNextDueDates(date, repeatMonths, completionCount).at(-1)).toBe(expectedDate);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("countDaysBetween inverts addDays", () => {
  const property = fc.property(
    dateArbitrary,
    fc.integer({ min: -800, max: 800 }),
    (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    },
  );
  fc.assert(property, { seed: 1 });
});
