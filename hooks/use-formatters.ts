import { useMemo } from "react";
import { createFormatters, type Formatters } from "@/domain/formatters";
import { resolveLanguage } from "@/domain/settings";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";

export function useFormatters(): Formatters {
  const { language: languageSetting, unitSystem } = useSettings();
  const language = resolveLanguage(languageSetting, useServices().deviceInfo.languageCodes);
  return useMemo(() => createFormatters({ language, unitSystem }), [language, unitSystem]);
}
