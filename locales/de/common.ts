import type en from "@/locales/en/common";

export default {
  add: "Hinzufügen",
  back: "Zurück",
  cancel: "Abbrechen",
  close: "Schließen",
  delete: "Löschen",
  done: "Fertig",
  edit: "Bearbeiten",
  more: "Weitere Aktionen",
  next: "Weiter",
  retry: "Erneut versuchen",
  save: "Speichern",
  share: "Teilen",
  stepProgress: "Schritt {{stepNumber}} von {{stepCount}}",
  tabs: { buildings: "Gebäude", timeline: "Chronik", trades: "Handwerk", settings: "Optionen" },
  discard: {
    title: "Änderungen verwerfen?",
    message: "Ihre Eingaben sind noch nicht gespeichert.",
    confirm: "Verwerfen",
    cancel: "Weiter bearbeiten",
  },
  missingRecord: {
    title: "Nicht mehr vorhanden",
    message: "Dieser Eintrag wurde gelöscht oder der Link ist veraltet.",
    action: "Zurückgehen",
  },
  validation: {
    nameRequired: "Geben Sie einen Namen ein.",
    tooLong: "Höchstens {{maxLength}} Zeichen sind möglich.",
  },
  errors: {
    storageFull: "Nicht genügend Speicherplatz",
    unexpected: "Das hat nicht geklappt. Bitte versuchen Sie es erneut.",
    renderTitle: "Etwas ist schiefgelaufen",
    renderMessage: "Alles, was Sie gespeichert haben, ist weiterhin auf diesem Gerät.",
  },
} satisfies typeof en;
