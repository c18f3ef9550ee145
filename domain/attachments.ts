import type { TFunction } from "i18next";
import { z } from "zod";
import { createOptionalTextSchema } from "@/domain/validation";

export const MAX_NOTE_LENGTH = 5000;
const MAX_CAPTION_LENGTH = 200;

export function createNoteTextSchema(t: TFunction): z.ZodString {
  return z.string().trim().min(1, t("notes.textRequired")).max(MAX_NOTE_LENGTH, t("notes.tooLong"));
}

export function createCaptionSchema(t: TFunction): z.ZodType<string | null, string> {
  return createOptionalTextSchema(t, MAX_CAPTION_LENGTH);
}
