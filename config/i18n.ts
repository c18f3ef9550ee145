import { createInstance } from "i18next";
import { de } from "@/locales/de";
import { en } from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React renders values as text, and the PDF templates escape whole strings.
  interpolation: { escapeValue: false },
});
