import { createHandoverRoom, createKeySet, createMeter } from "@/domain/handover/content";
import { computeConsumption, countMissingKeys, getRoomCondition } from "@/domain/handover/findings";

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
