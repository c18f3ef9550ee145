import type en from "@/locales/en/search";

export default {
  title: "Suche",
  placeholder: "Rechnung Heizung, Küche …",
  resultCount_one: "{{count}} Treffer",
  resultCount_other: "{{count}} Treffer",
  showMore_one: "{{count}} weiteren Treffer anzeigen",
  showMore_other: "{{count}} weitere Treffer anzeigen",
  kinds: {
    building: "Gebäude",
    room: "Räume",
    document: "Dokumente",
    event: "Ereignisse",
    task: "Wartungsaufgaben",
    note: "Notizen",
    photo: "Fotos",
  },
  start: {
    title: "Alles wiederfinden",
    message:
      "Durchsuchen Sie Gebäude, Räume, Dokumente, Ereignisse, Aufgaben, Notizen und Bildunterschriften.",
  },
  noMatches: {
    title: "Nichts gefunden",
    message: "Prüfen Sie die Schreibweise oder suchen Sie mit weniger Wörtern.",
  },
} satisfies typeof en;
