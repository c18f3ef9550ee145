import { createHandoverRoom, createKeySet, createMeter } from "@/domain/handover/content";
import {
  computeConsumption,
  countFindings,
  countMissingKeys,
  getRoomCondition,
} from "@/domain/handover/findings";

const uninspected = { isInspected: false, defects: [] };
const intact = { isInspected: true, defects: [] };
const defective = { isInspected: true, defects: [{ id: "tile", description: "Cracked tile" }] };

test.each([
  ["notInspected", uninspected, null],
  ["noDefects", intact, null],
  ["defects", defective, null],
  ["notInspected", uninspected, defective],
  ["noNewDefects", intact, defective],
  ["newDefects", defective, intact],
  ["defects", defective, uninspected],
])("the condition is %s for findings=%j and moveIn=%j", (expectedCondition, findings, moveIn) => {
  expect(getRoomCondition({ ...createHandoverRoom("room"), ...findings, moveIn })).toBe(
    expectedCondition,
  );
});

test.each([
  [412_338, 590_102, 177_764],
  [0, 5, 5],
  [null, 5, null],
  [5, null, null],
])("the consumption from %p to %p is %p", (moveInReading, reading, expectedConsumption) => {
  expect(
    computeConsumption({
      ...createMeter("meter", "gas"),
      reading,
      moveIn: { reading: moveInReading },
    }),
  ).toBe(expectedConsumption);
});

test.each([
  [1, 1],
  [0, 2],
  [3, 0],
  [null, null],
])("with %p of two keys returned, the missing count is %p", (count, expectedCount) => {
  expect(countMissingKeys({ ...createKeySet("key"), count, moveIn: { count: 2 } })).toBe(
    expectedCount,
  );
});

test("keys that were not counted at move-out are uncounted, not missing", () => {
  const keys = [{ ...createKeySet("key"), count: null, moveIn: { count: 2 } }];

  expect(countFindings({ rooms: [], meters: [], keys })).toMatchObject({
    uncountedKey: 2,
    missingKey: 0,
  });
});

test("a meter without a reading is unread, and one that shows zero is not", () => {
  const meters = [createMeter("unread", "gas"), { ...createMeter("new", "gas"), reading: 0 }];

  expect(countFindings({ rooms: [], meters, keys: [] }).unreadMeter).toBe(1);
});
