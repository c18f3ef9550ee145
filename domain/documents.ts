import type { TFunction } from "i18next";
import { z } from "zod";
import { createAmountSchema, type AmountFieldValue } from "@/domain/amount-field";
import type { CalendarDate } from "@/domain/dates";
import type { Language } from "@/domain/languages";
import { createTitleSchema } from "@/domain/titles";

export const DOCUMENT_CATEGORIES = [
  "invoice",
  "energyCertificate",
  "insurance",
  "contract",
  "other",
] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

/** Decimal megabytes, as iOS and Android show file sizes. */
export const MAX_DOCUMENT_MEGABYTES = 25;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * 1_000_000;

export interface DocumentInput {
  title: string;
  category: DocumentCategory;
  date: CalendarDate;
  validUntil: CalendarDate | null;
  floorId: string | null;
  amountMinor: number | null;
  currency: string | null;
}

export interface DocumentFormValues extends Omit<DocumentInput, "amountMinor" | "currency"> {
  amount: AmountFieldValue;
}

export function createDocumentSchema(
  t: TFunction,
  language: Language,
): z.ZodType<DocumentInput, DocumentFormValues> {
  return z
    .object({
      title: createTitleSchema(t),
      category: z.enum(DOCUMENT_CATEGORIES),
      date: z.iso.date(),
      validUntil: z.iso.date().nullable(),
      floorId: z.string().nullable(),
      amount: createAmountSchema(t, language),
    })
    .refine(({ date, validUntil }) => validUntil === null || validUntil >= date, {
      path: ["validUntil"],
      message: t("documents.form.validUntilBeforeDate"),
    })
    .transform(({ amount, ...fields }) => ({
      ...fields,
      amountMinor: amount?.amountMinor ?? null,
      currency: amount?.currency ?? null,
    }));
}
