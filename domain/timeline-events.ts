import type { TFunction } from "i18next";
import { z } from "zod";
import { createAmountSchema, type AmountFieldValue } from "@/domain/amount-field";
import { getToday, type CalendarDate } from "@/domain/dates";
import type { Language } from "@/domain/languages";
import { createTitleSchema } from "@/domain/titles";
import { createTextSchema } from "@/domain/validation";

export const EVENT_CATEGORIES = [
  "renovation",
  "repair",
  "damage",
  "handover",
  "inspection",
  "other",
] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

const MAX_DESCRIPTION_LENGTH = 5000;

export interface EventLinks {
  linkedDocIds: string[];
  linkedPhotoIds: string[];
}

export interface EventInput extends EventLinks {
  buildingId: string;
  title: string;
  date: CalendarDate;
  category: EventCategory;
  description: string;
  costMinor: number | null;
  currency: string | null;
}

export interface EventFormValues extends Omit<EventInput, "costMinor" | "currency"> {
  cost: AmountFieldValue;
}

export function createEventSchema(
  t: TFunction,
  language: Language,
): z.ZodType<EventInput, EventFormValues> {
  return z
    .object({
      buildingId: z.string().min(1, t("timeline.form.buildingRequired")),
      title: createTitleSchema(t),
      date: z.iso.date(),
      category: z.enum(EVENT_CATEGORIES),
      description: createTextSchema(t, MAX_DESCRIPTION_LENGTH),
      cost: createAmountSchema(t, language),
      linkedDocIds: z.array(z.string()),
      linkedPhotoIds: z.array(z.string()),
    })
    .transform(({ cost, ...fields }) => ({
      ...fields,
      costMinor: cost?.amountMinor ?? null,
      currency: cost?.currency ?? null,
    }));
}

const idListSchema = z
  .string()
  .transform((ids) => ids.split(",").filter(Boolean))
  .catch([]);

/** Reads the route parameters that prefill a new event. A missing or invalid one gets its default. */
export const eventPrefillSchema = z.object({
  buildingId: z.string().catch(""),
  title: z.string().catch(""),
  date: z.iso.date().catch(() => getToday()),
  category: z.enum(EVENT_CATEGORIES).catch("renovation"),
  description: z.string().catch(""),
  linkedDocIds: idListSchema,
  linkedPhotoIds: idListSchema,
});
