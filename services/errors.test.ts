import { isStorageFullError } from "@/services/errors";

test.each([
  "write failed: ENOSPC (No space left on device)",
  "Error code 13: database or disk is full",
  "Error code 1: cannot rollback - no transaction is active",
])("an error caused by %j means full storage", (message) => {
  expect(isStorageFullError(new Error("Failed", { cause: new Error(message) }))).toBe(true);
});

test("a constraint violation does not mean full storage", () => {
  expect(isStorageFullError(new Error("UNIQUE constraint failed"))).toBe(false);
});
