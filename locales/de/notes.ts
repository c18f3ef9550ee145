import type en from "@/locales/en/notes";

export default {
  stripTitle: "Notizen und Fotos",
  note: "Notiz",
  add: "Notiz hinzufügen",
  edit: "Notiz bearbeiten",
  newTitle: "Neue Notiz",
  text: "Text der Notiz",
  placeholder: "Was möchten Sie festhalten?",
  save: "Notiz speichern",
  updatedAt: "Zuletzt geändert: {{time}}",
  counter: "{{length}} von {{maxLength}} Zeichen",
  textRequired: "Geben Sie den Text der Notiz ein.",
  tooLong: "Eine Notiz fasst höchstens 5.000 Zeichen. Kürzen Sie den Text oder teilen Sie ihn auf.",
  delete: "Notiz löschen",
  deleteTitle: "Diese Notiz löschen?",
  deleteMessage: "Das lässt sich nicht rückgängig machen.",
} satisfies typeof en;
