import type { TFunction } from "i18next";
import { z } from "zod";

export const MAX_NAME_LENGTH = 80;

export function createTextSchema(t: TFunction, maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, t("common.validation.tooLong", { maxLength }));
}

/** The name of a building, floor, room or person. */
export function createNameSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, MAX_NAME_LENGTH).min(1, t("common.validation.nameRequired"));
}

/** Trims the text and turns an empty one into null. */
export function createOptionalTextSchema(
  t: TFunction,
  maxLength: number,
): z.ZodType<string | null, string> {
  return createTextSchema(t, maxLength).transform((text) => text || null);
}
