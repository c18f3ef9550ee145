export default {
  title: "Settings",
  overline: "No account needed",
  units: "Units",
  currency: "Currency",
  appearance: { title: "Appearance", system: "System", light: "Light", dark: "Dark" },
  language: { title: "Language", system: "Same as the phone", en: "English", de: "Deutsch" },
  yourData: "Your data",
  crashReports: {
    title: "Crash reports",
    on: "On. Technical details only, none of your content.",
    off: "Off. Nothing is sent.",
  },
  storageUsed: "Storage used",
  storageHint: "On this phone only",
  version: "Raumfolio {{version}}",
  deleteAll: {
    action: "Delete all data",
    title: "Delete all data?",
    message:
      "Every building, document, photo and setting is removed from this phone. This can’t be undone.",
    confirm: "Delete everything",
  },
};
