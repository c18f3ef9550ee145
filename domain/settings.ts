import { z } from "zod";
import { parseJson } from "@/domain/json";
import { LANGUAGES, type Language } from "@/domain/languages";
import { CURRENCY_CODES } from "@/domain/money";
import { UNIT_SYSTEMS } from "@/domain/units";

export const APPEARANCE_SETTINGS = ["system", "light", "dark"] as const;
export const LANGUAGE_SETTINGS = ["system", ...LANGUAGES] as const;

const settingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  currency: z.string().refine((currency) => CURRENCY_CODES.includes(currency)),
  appearance: z.enum(APPEARANCE_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  crashReports: z.boolean(),
  deviceId: z.uuid(),
  /** changeCounter is that of the database at the time of the backup. */
  lastBackup: z.object({ createdAt: z.iso.datetime(), changeCounter: z.int() }).nullable(),
  backupReminderDismissedAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Takes each valid field from json, and every other field from fallback. */
export function parseSettings(json: string, fallback: Settings): Settings {
  const values = z.record(z.string(), z.unknown()).catch({}).parse(parseJson(json));
  const validEntries = Object.entries(settingsSchema.shape)
    .filter(([key, fieldSchema]) => fieldSchema.safeParse(values[key]).success)
    .map(([key]) => [key, values[key]]);
  return { ...fallback, ...Object.fromEntries(validEntries) };
}

/** For "system", returns the first of deviceLanguageCodes that the app supports, or English. */
export function resolveLanguage(
  setting: Settings["language"],
  deviceLanguageCodes: string[],
): Language {
  if (setting !== "system") return setting;
  const isSupported = (code: string): code is Language =>
    LANGUAGES.some((language) => language === code);
  return deviceLanguageCodes.find(isSupported) ?? "en";
}
