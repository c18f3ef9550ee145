import type { TFunction } from "i18next";
import { i18n } from "@/config/i18n";
import { createFormatters, type Formatters } from "@/domain/formatters";
import { resolveLanguage } from "@/domain/settings";
import type { Services } from "@/services/services";

export interface Localization {
  t: TFunction;
  formatters: Formatters;
}

/** Returns the user's language and units for code outside React. */
export function getLocalization({ settings, deviceInfo }: Services): Localization {
  const { language: languageSetting, unitSystem } = settings.getState();
  const language = resolveLanguage(languageSetting, deviceInfo.languageCodes);
  return { t: i18n.getFixedT(language), formatters: createFormatters({ language, unitSystem }) };
}
