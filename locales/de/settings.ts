import type en from "@/locales/en/settings";

export default {
  title: "Optionen",
  overline: "Ganz ohne Konto",
  units: "Einheiten",
  currency: "Währung",
  appearance: { title: "Darstellung", system: "Automatisch", light: "Hell", dark: "Dunkel" },
  language: { title: "Sprache", system: "Automatisch", en: "English", de: "Deutsch" },
  yourData: "Ihre Daten",
  crashReports: {
    title: "Absturzberichte",
    on: "An. Nur technische Angaben, keine Inhalte.",
    off: "Aus. Es wird nichts gesendet.",
  },
  storageUsed: "Belegter Speicher",
  storageHint: "Nur auf diesem Gerät",
  version: "Raumfolio {{version}}",
  deleteAll: {
    action: "Alle Daten löschen",
    title: "Alle Daten löschen?",
    message:
      "Alle Gebäude, Dokumente, Fotos und Einstellungen werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.",
    confirm: "Alles löschen",
  },
} satisfies typeof en;
