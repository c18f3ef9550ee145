import type { TFunction } from "i18next";
import { z } from "zod";
import { addDays, getToday, type CalendarDate } from "@/domain/dates";
import type { Language } from "@/domain/languages";
import { createEventSchema, type EventFormValues, type EventInput } from "@/domain/timeline-events";
import { createTitleSchema } from "@/domain/titles";
import { createOptionalTextSchema } from "@/domain/validation";

export const REPEAT_MONTHS_OPTIONS = [null, 1, 2, 3, 6, 12, 24, 36, 60, 120];
export const REMINDER_LEAD_DAYS_OPTIONS = [null, 0, 1, 7, 14, 30];

export const TASK_SUGGESTIONS = [
  { name: "heatingService", repeatMonths: 12 },
  { name: "smokeAlarms", repeatMonths: 12 },
  { name: "gutters", repeatMonths: 6 },
  { name: "waterFilter", repeatMonths: 2 },
] as const;
export type TaskSuggestion = (typeof TASK_SUGGESTIONS)[number];

const DEFAULT_DAYS_UNTIL_DUE = 14;
const DEFAULT_REMINDER_LEAD_DAYS = 7;
const MAX_NOTES_LENGTH = 2000;
const MONTHS_PER_YEAR = 12;

export interface TaskInput {
  buildingId: string;
  title: string;
  notes: string | null;
  dueDate: CalendarDate;
  /** null for a task that is done once. */
  repeatMonths: number | null;
  /** null for a task without notifications. */
  reminderLeadDays: number | null;
}

export interface TaskFormValues extends TaskInput {
  notes: string;
}

/** An unknown or missing suggestionName gives blank fields. */
export function getSuggestedFields(
  t: TFunction,
  suggestionName: string | undefined,
): Pick<TaskInput, "title" | "repeatMonths"> {
  const suggestion = TASK_SUGGESTIONS.find(({ name }) => name === suggestionName);
  if (!suggestion) return { title: "", repeatMonths: null };
  return {
    title: t(`upkeep.suggestions.${suggestion.name}`),
    repeatMonths: suggestion.repeatMonths,
  };
}

export function createInitialTask(
  t: TFunction,
  buildingId: string,
  suggestionName: string | undefined,
): TaskInput {
  return {
    ...getSuggestedFields(t, suggestionName),
    buildingId,
    notes: null,
    dueDate: addDays(getToday(), DEFAULT_DAYS_UNTIL_DUE),
    reminderLeadDays: DEFAULT_REMINDER_LEAD_DAYS,
  };
}

export function createTaskSchema(t: TFunction): z.ZodType<TaskInput, TaskFormValues> {
  return z.object({
    buildingId: z.string().min(1, t("timeline.form.buildingRequired")),
    title: createTitleSchema(t),
    notes: createOptionalTextSchema(t, MAX_NOTES_LENGTH),
    dueDate: z.iso.date(),
    repeatMonths: z.int().positive().nullable(),
    reminderLeadDays: z.int().nonnegative().nullable(),
  });
}

/** Validates the event that a completion logs. */
export function createCompletionSchema(
  t: TFunction,
  language: Language,
): z.ZodType<EventInput, EventFormValues> {
  return createEventSchema(t, language).refine(({ date }) => date <= getToday(), {
    path: ["date"],
    message: t("upkeep.completion.futureDate"),
  });
}

export function describeRepeat(t: TFunction, repeatMonths: number | null): string {
  if (repeatMonths === null) return t("upkeep.repeat.never");
  return repeatMonths % MONTHS_PER_YEAR === 0
    ? t("upkeep.repeat.years", { count: repeatMonths / MONTHS_PER_YEAR })
    : t("upkeep.repeat.months", { count: repeatMonths });
}

export function describeReminder(t: TFunction, reminderLeadDays: number | null): string {
  if (reminderLeadDays === null) return t("upkeep.reminder.none");
  if (reminderLeadDays === 0) return t("upkeep.reminder.sameDay");
  return t("upkeep.reminder.daysBefore", { count: reminderLeadDays });
}
