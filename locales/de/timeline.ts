import type en from "@/locales/en/timeline";

export default {
  title: "Chronik",
  add: "Ereignis hinzufügen",
  count_one: "{{count}} Ereignis",
  count_other: "{{count}} Ereignisse",
  categories: {
    renovation: "Renovierung",
    repair: "Reparatur",
    damage: "Schaden",
    handover: "Übergabe",
    inspection: "Prüfung",
    other: "Sonstiges",
  },
  filters: {
    allBuildings: "Alle Gebäude",
    allCategories: "Alle Kategorien",
    show: "Nach Kategorie filtern",
    hide: "Kategoriefilter entfernen",
  },
  empty: {
    title: "Noch keine Ereignisse",
    message:
      "Halten Sie Renovierungen, Reparaturen und Schäden mit Kosten, Rechnungen und Fotos fest.",
  },
  noBuildings: {
    message: "Legen Sie zuerst ein Gebäude an. Renovierungen und Reparaturen erscheinen dann hier.",
  },
  noMatches: {
    title: "Keine passenden Ereignisse",
    message: "In dieser Kategorie ist nichts eingetragen.",
    action: "Alle Kategorien anzeigen",
  },
  form: {
    newHeading: "Neues Ereignis",
    editHeading: "Ereignis bearbeiten",
    title: "Titel",
    building: "Gebäude",
    buildingRequired: "Wählen Sie ein Gebäude.",
    category: "Kategorie",
    date: "Datum",
    cost: "Kosten (optional)",
    description: "Beschreibung (optional)",
  },
  detail: {
    cost: "Kosten",
    addInvoice: "Kosten und Rechnung ergänzen",
    addLinks: "Fotos oder Dokumente verknüpfen",
  },
  delete: {
    title: "„{{title}}“ löschen?",
    message: "Die Dokumente und Fotos bleiben beim Gebäude.",
  },
} satisfies typeof en;
