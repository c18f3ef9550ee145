import { z } from "zod";
import { LANGUAGES, type Language } from "@/domain/languages";
import { UNIT_SYSTEMS } from "@/domain/units";

export const APPEARANCE_SETTINGS = ["system", "light", "dark"] as const;
export const LANGUAGE_SETTINGS = ["system", ...LANGUAGES] as const;

export const settingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  currency: z.string(),
  appearance: z.enum(APPEARANCE_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  crashReports: z.boolean(),
  deviceId: z.uuid(),
});

export type Settings = z.infer<typeof settingsSchema>;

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
