import type en from "@/locales/en/upkeep";

export default {
  title: "Wartung",
  add: "Aufgabe hinzufügen",
  showAll: "Alle anzeigen",
  moreDue_one: "{{count}} weiterer Termin",
  moreDue_other: "{{count}} weitere Termine",
  channelName: "Wartungserinnerungen",
  schedulingFailed:
    "Die Erinnerungen konnten nicht eingerichtet werden. Ihre Aufgaben sind gespeichert.",
  statuses: { overdue: "Überfällig", upcoming: "Nächste 30 Tage", later: "Später" },
  counts: {
    overdue: "{{count}} überfällig",
    upcoming: "{{count}} bald fällig",
    later: "{{count}} geplant",
  },
  hint: "Aufgaben und Erinnerungen",
  due: {
    task: {
      pastDate: "Überfällig seit {{date}}",
      pastDays_one: "Seit gestern fällig",
      pastDays_other: "Seit {{count}} Tagen fällig",
      today: "Heute fällig",
      futureDays_one: "Morgen fällig",
      futureDays_other: "In {{count}} Tagen fällig",
      futureDate: "Fällig am {{date}}",
    },
    document: {
      pastDate: "Abgelaufen am {{date}}",
      pastDays_one: "Gestern abgelaufen",
      pastDays_other: "Vor {{count}} Tagen abgelaufen",
      today: "Läuft heute ab",
      futureDays_one: "Läuft morgen ab",
      futureDays_other: "Läuft in {{count}} Tagen ab",
      futureDate: "Gültig bis {{date}}",
    },
  },
  repeat: {
    never: "Einmalig",
    months_one: "Monatlich",
    months_other: "Alle {{count}} Monate",
    years_one: "Jährlich",
    years_other: "Alle {{count}} Jahre",
  },
  reminder: {
    none: "Keine Erinnerung",
    sameDay: "Am selben Tag",
    daysBefore_one: "{{count}} Tag vorher",
    daysBefore_other: "{{count}} Tage vorher",
  },
  suggestions: {
    title: "Vorschläge",
    heatingService: "Heizung warten",
    smokeAlarms: "Rauchmelder prüfen",
    gutters: "Dachrinnen reinigen",
    waterFilter: "Wasserfilter spülen",
  },
  empty: {
    title: "Noch keine Aufgaben",
    message: "Planen Sie wiederkehrende Arbeiten einmal und lassen Sie sich rechtzeitig erinnern.",
  },
  summary: {
    planTitle: "Wartung planen",
    planMessage: "Heizung, Rauchmelder, Dachrinnen",
    nothingDue: "Keine Wartung fällig",
  },
  form: {
    newHeading: "Neue Aufgabe",
    editHeading: "Aufgabe bearbeiten",
    dueDate: "Fällig am",
    repeat: "Wiederholung",
    reminder: "Erinnerung",
    notes: "Notizen (optional)",
  },
  detail: {
    notes: "Notizen",
    history: "Verlauf",
    askCompany: "Betrieb anfragen",
    askCompanyHint: "Anfrage zu dieser Aufgabe stellen",
  },
  completion: {
    action: "Als erledigt markieren",
    save: "Als erledigt speichern",
    actionFor: "Als erledigt markieren: {{title}}",
    date: "Erledigt am",
    futureDate: "Das Datum darf nicht in der Zukunft liegen.",
    repeats: "Wird in die Chronik eingetragen.\nNächster Termin: {{date}}",
    ends: "Wird in die Chronik eingetragen und aus Ihrer Aufgabenliste entfernt.",
    savedWithNextDate: "Erledigt.\nWieder fällig am {{date}}",
    saved: "Erledigt und in die Chronik eingetragen",
  },
  expiry: {
    message:
      "Wurde das Dokument verlängert? Dann tragen Sie das neue Datum ein. Sonst können Sie die Frist ausblenden; das Dokument bleibt erhalten.",
    changeDate: "Datum ändern",
    dismiss: "Frist ausblenden",
  },
  delete: {
    message: "Die Erinnerungen entfallen. Bereits Erledigtes bleibt in der Chronik.",
  },
  permission: {
    message:
      "Ohne Mitteilungen werden Sie nicht erinnert. Fällige Termine sehen Sie weiterhin in der Chronik.",
    requestable: "Mitteilungen erlauben",
    blocked: "Einstellungen öffnen",
  },
} satisfies typeof en;
