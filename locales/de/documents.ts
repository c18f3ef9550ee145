import type en from "@/locales/en/documents";

export default {
  title: "Dokumente",
  add: "Dokument hinzufügen",
  count_one: "{{count}} Dokument",
  count_other: "{{count}} Dokumente",
  defaultTitle: "Dokument vom {{date}}",
  validUntil: "Gültig bis {{date}}",
  expired: "Abgelaufen",
  searchLabel: "Dokumente durchsuchen",
  endSearch: "Suche beenden",
  categories: {
    invoice: "Rechnung",
    energyCertificate: "Energieausweis",
    insurance: "Versicherung",
    contract: "Vertrag",
    other: "Sonstiges",
  },
  filters: {
    all: "Alle",
    invoice: "Rechnungen",
    energyCertificate: "Energie",
    insurance: "Versicherungen",
    contract: "Verträge",
    other: "Sonstiges",
  },
  empty: {
    title: "Noch keine Dokumente",
    message:
      "Fotografieren oder importieren Sie Rechnungen, Nachweise und Verträge. Alles bleibt auf diesem Gerät.",
  },
  noMatches: {
    title: "Keine passenden Dokumente",
    message: "Versuchen Sie ein anderes Wort oder eine andere Kategorie.",
    action: "Alle Dokumente anzeigen",
  },
  sources: {
    camera: "Abfotografieren",
    cameraHint: "Mehrere Seiten werden zu einem PDF",
    library: "Aus der Mediathek wählen",
    libraryHint: "Ein Dokument pro Bild",
    files: "Dateien auswählen",
    filesHint: "PDF, JPEG, PNG oder HEIC, bis {{maxMegabytes}} MB",
  },
  camera: {
    pageCount_one: "{{count}} Seite aufgenommen",
    pageCount_other: "{{count}} Seiten aufgenommen",
    question: "Hat das Dokument eine weitere Seite?",
    limitReached: "Mehr Seiten passen nicht in ein Dokument. Legen Sie für den Rest ein neues an.",
    addPage: "Weitere Seite",
    discard: "Verwerfen",
    saveFailed: "Die Seiten wurden nicht gespeichert",
  },
  import: {
    inProgress: "Dokumente werden hinzugefügt …",
    added_one: "Dokument hinzugefügt",
    added_other: "{{count}} Dokumente hinzugefügt",
    failed_one: "{{count}} Datei wurde nicht hinzugefügt",
    failed_other: "{{count}} Dateien wurden nicht hinzugefügt",
  },
  errors: {
    empty: "Diese Datei ist leer. Laden Sie sie noch einmal herunter oder scannen Sie sie neu.",
    unsupportedType:
      "Das ist keine PDF-, JPEG-, PNG- oder HEIC-Datei. Speichern Sie sie zuerst als PDF; Umbenennen genügt nicht.",
    tooLarge: "Diese Datei ist {{size}} groß. Erlaubt sind höchstens {{maxMegabytes}} MB.",
    noViewer:
      "Keine App auf diesem Gerät öffnet PDFs. Installieren Sie eine PDF-App oder teilen Sie das Dokument.",
  },
  form: {
    heading: "Dokument",
    title: "Titel",
    category: "Kategorie",
    date: "Datum",
    amount: "Betrag (optional)",
    floor: "Etage",
    wholeBuilding: "Ganzes Gebäude",
    validUntil: "Gültig bis (optional)",
    validUntilBeforeDate: "Dieser Tag liegt vor dem Datum des Dokuments.",
  },
  detail: {
    amount: "Betrag",
    validUntil: "Gültig bis",
    openPdf: "PDF öffnen",
    openImage: "Bild ansehen",
    linkedEvents: "In der Chronik",
  },
  delete: {
    title: "„{{title}}“ löschen?",
    message: "Die Datei wird von diesem Gerät und aus allen verknüpften Ereignissen entfernt.",
  },
  picker: { choose: "Dokumente auswählen", addNew: "Neues Dokument" },
} satisfies typeof en;
