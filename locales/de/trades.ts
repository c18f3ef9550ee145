import type en from "@/locales/en/trades";

export default {
  overline: "Fachbetrieb finden",
  categories: {
    electrical: "Elektro",
    plumbing: "Sanitär",
    heating: "Heizung",
    roofing: "Dach",
    painting: "Maler",
    carpentry: "Schreiner",
    flooring: "Böden",
    glazing: "Glaser",
    other: "Sonstiges",
  },
  askCompany: "Beginnt eine Anfrage an diesen Betrieb",
  call: "{{name}} anrufen",
  callFailed: "Der Anruf wurde nicht gestartet. Die Nummer lautet {{phone}}.",
  loading: "Betriebe werden geladen",
  cached: {
    offline: "Offline. Stand: {{time}}.",
    unreachable: "Das Verzeichnis antwortet nicht. Stand: {{time}}.",
  },
  unreachable: {
    title: "Verzeichnis nicht erreichbar",
    message:
      "Sie können trotzdem eine Anfrage schreiben. Sie geht an einen passenden Betrieb, sobald eine Verbindung besteht.",
  },
  empty: {
    title: "Noch kein Betrieb für dieses Gewerk",
    message:
      "Sie können trotzdem eine Anfrage schreiben und als PDF an Ihren eigenen Handwerker senden.",
  },
} satisfies typeof en;
