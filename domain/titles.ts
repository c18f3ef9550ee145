import type { TFunction } from "i18next";
import { z } from "zod";

const MAX_TITLE_LENGTH = 120;
const FILE_EXTENSIONS_PATTERN = /(\.(pdf|jpe?g|png|hei[cf]))+$/i;

/** The title of a document or an event. */
export function createTitleSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t("inputs.titleRequired"))
    .max(MAX_TITLE_LENGTH, t("common.validation.tooLong", { maxLength: MAX_TITLE_LENGTH }));
}

/** Returns fileName without its extension and underscores, or null if no text remains. */
export function createTitleFromFileName(fileName: string): string | null {
  const title = fileName
    .normalize("NFC")
    .trim()
    .replace(FILE_EXTENSIONS_PATTERN, "")
    .replace(/[\s_]+/g, " ")
    .slice(0, MAX_TITLE_LENGTH)
    // The cut can split a surrogate pair.
    .replace(/[\ud800-\udbff]$/, "")
    .trim();
  return title || null;
}
