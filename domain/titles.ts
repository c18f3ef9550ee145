import type { TFunction } from "i18next";
import type { z } from "zod";
import { createTextSchema } from "@/domain/validation";

const MAX_TITLE_LENGTH = 120;
const FILE_EXTENSIONS_PATTERN = /(\.(pdf|jpe?g|png|hei[cf]))+$/i;

/** The title of a document or an event. */
export function createTitleSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, MAX_TITLE_LENGTH).min(1, t("inputs.titleRequired"));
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
