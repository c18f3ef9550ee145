import type { HandoverContent, HandoverRoom, KeySet, Meter } from "@/domain/handover/types";

export const CONDITION_TONES = {
  notInspected: "neutral",
  noDefects: "success",
  noNewDefects: "success",
  defects: "warning",
  newDefects: "warning",
} as const;

/** In the order of the summary. */
export const COUNT_NAMES = [
  "meter",
  "key",
  "missingKey",
  "defect",
  "newDefect",
  "uninspectedRoom",
  "unreadMeter",
  "uncountedKey",
] as const;

type CountName = (typeof COUNT_NAMES)[number];
type RoomCondition = keyof typeof CONDITION_TONES;

/** A defect counts as new only if the room was inspected at move-in. */
export function getRoomCondition({ isInspected, defects, moveIn }: HandoverRoom): RoomCondition {
  if (defects.length > 0) return moveIn?.isInspected ? "newDefects" : "defects";
  if (!isInspected) return "notInspected";
  return moveIn?.defects.length ? "noNewDefects" : "noDefects";
}

/** Returns null if a reading is missing. The result is negative if the meter shows less than at move-in. */
export function computeConsumption({ reading, moveIn }: Meter): number | null {
  const moveInReading = moveIn?.reading ?? null;
  return reading === null || moveInReading === null ? null : reading - moveInReading;
}

/** Returns null if a count is missing. */
export function countMissingKeys({ count, moveIn }: KeySet): number | null {
  const moveInCount = moveIn?.count ?? null;
  return count === null || moveInCount === null ? null : Math.max(0, moveInCount - count);
}

export function countFindings({ rooms, meters, keys }: HandoverContent): Record<CountName, number> {
  const filterRooms = (condition: RoomCondition): HandoverRoom[] =>
    rooms.filter((room) => getRoomCondition(room) === condition);
  const uncountedKeySets = keys.filter(({ count }) => count === null);
  return {
    meter: meters.length,
    key: keys.reduce((total, keySet) => total + (keySet.count ?? 0), 0),
    missingKey: keys.reduce((total, keySet) => total + (countMissingKeys(keySet) ?? 0), 0),
    defect: filterRooms("defects").flatMap((room) => room.defects).length,
    newDefect: filterRooms("newDefects").flatMap((room) => room.defects).length,
    uninspectedRoom: filterRooms("notInspected").length,
    unreadMeter: meters.filter(({ reading }) => reading === null).length,
    uncountedKey: uncountedKeySets.reduce((total, { moveIn }) => total + (moveIn?.count ?? 0), 0),
  };
}
