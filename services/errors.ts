import type { ParseKeys, TFunction } from "i18next";

/** An expected failure with a message for the user. */
export class UserFacingError extends Error {
  readonly messageKey: ParseKeys;
  readonly values: Record<string, string | number>;

  constructor(messageKey: ParseKeys, values: Record<string, string | number> = {}) {
    super(`Operation refused with messageKey=${messageKey}.`);
    this.name = "UserFacingError";
    this.messageKey = messageKey;
    this.values = values;
  }
}

/**
 * The wording of Android, iOS (English and German) and SQLite. None of them passes a code. On a full
 * disk SQLite can roll back by itself; the error of Drizzle's rollback then replaces the cause.
 */
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|enough space|out of space|genügend (Speicher)?platz|disk is full|cannot rollback - no transaction is active/i;

export function isStorageFullError(error: unknown): boolean {
  if (error instanceof UserFacingError) return error.messageKey === "common.errors.storageFull";
  return (
    error instanceof Error &&
    (STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause))
  );
}

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof UserFacingError) return t(error.messageKey, error.values);
  return t(isStorageFullError(error) ? "common.errors.storageFull" : "common.errors.unexpected");
}
