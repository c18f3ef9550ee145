import type en from "@/locales/en/inquiries";

export default {
  title: "Meine Anfragen",
  inquiry: "Anfrage",
  add: "Neue Anfrage",
  requestRepair: "Reparatur anfragen",
  anyCompany: "Ein passender Betrieb",
  photoLabel: "Foto {{number}}",
  deletionRemark:
    "Auch Anfragen werden von diesem Gerät entfernt. Bereits gesendete bleiben beim Betrieb.",
  statuses: {
    draft: "Entwurf",
    queued: "Im Postausgang",
    sent: "Gesendet",
    accepted: "Angenommen",
    scheduled: "Termin steht",
    done: "Erledigt",
    declined: "Abgelehnt",
  },
  counts: {
    none: "Keine offen",
    draft_one: "{{count}} Entwurf",
    draft_other: "{{count}} Entwürfe",
    queued: "{{count}} im Postausgang",
    sent: "{{count}} gesendet",
    accepted: "{{count}} angenommen",
    scheduled: "{{count}} mit Termin",
  },
  urgencies: {
    low: { title: "Niedrig", hint: "Wann immer es passt" },
    normal: { title: "Normal", hint: "In den nächsten Wochen" },
    urgent: { title: "Dringend", hint: "So schnell wie möglich" },
  },
  fields: {
    tradeCategory: "Gewerk",
    building: "Gebäude",
    floorLabel: "Etage",
    siteAddress: "Einsatzort",
    postalCode: "Postleitzahl",
    description: "Beschreibung",
    urgency: "Dringlichkeit",
    preferredDates: "Wunschtermine",
    company: "Betrieb",
    contactName: "Kontaktperson",
    contactPhone: "Telefon",
  },
  steps: {
    site: "Gewerk und Ort",
    job: "Was ist zu tun?",
    details: "Fotos und Termine",
    contact: "Betrieb und Kontakt",
    review: "Prüfen und senden",
  },
  form: {
    wholeBuilding: "Ganzes Gebäude",
    descriptionPlaceholder: "Was ist defekt, wo und seit wann?",
    emergencyHint: "Wählen Sie bei Gasgeruch oder Gefahr für Menschen zuerst den Notruf.",
    photos: "Fotos ({{photoCount}} von {{maxCount}})",
    preferredDate: "{{number}}. Wunschtermin",
    datesHint: "Optional. Den Termin legt der Betrieb fest.",
    anyCompanyHint:
      "Die Anfrage geht an einen Betrieb dieses Gewerks, der in Ihrer Gegend arbeitet.",
    directoryUnavailable: "Die Liste der Betriebe lässt sich gerade nicht aktualisieren.",
    noOtherCompany:
      "Für dieses Gewerk ist kein weiterer Betrieb verzeichnet. Sie können die abgelehnte Anfrage mit Ihrem eigenen Handwerker teilen.",
    phoneHint: "Für Rückfragen des Betriebs zum Termin.",
    saveDraft: "Entwurf speichern und schließen",
    draftSaved: "Entwurf unter „Meine Anfragen“ gespeichert",
    send: "Senden",
  },
  review: {
    recipient: "Geht an",
    content: "Das wird übermittelt",
    privacy:
      "Die Anfrage läuft über den Raumfolio-Server, mit einer zufälligen Kennung für die Antwort. Sonst wird nichts aus Ihren Unterlagen gesendet.",
    possiblySent:
      "Diese Anfrage wurde vielleicht schon gesendet. Dann behält der Betrieb die erste Fassung und erhält keine zweite.",
    share: "An eigenen Handwerker senden",
    shareHint: "Wird als PDF geteilt, ohne unseren Server.",
  },
  delivery: {
    waiting: {
      title: "Noch nicht gesendet",
      message:
        "Die Anfrage ist gespeichert und wird gesendet, sobald Raumfolio geöffnet und verbunden ist.",
    },
    sending: { title: "Wird gesendet …", message: "Das dauert meist nur wenige Sekunden." },
    unconfirmed: {
      title: "Bestätigung steht aus",
      message:
        "Die Anfrage ist vielleicht angekommen, aber die Antwort fehlt. Raumfolio versucht es weiter und sendet nichts doppelt.",
    },
    rejected: "Nicht gesendet: Korrektur nötig",
    pendingPhotos_one: "{{count}} Foto wird noch gesendet",
    pendingPhotos_other: "{{count}} Fotos werden noch gesendet",
    failedPhotos_one: "{{count}} Foto ließ sich nicht senden. Der Rest der Anfrage ist angekommen.",
    failedPhotos_other:
      "{{count}} Fotos ließen sich nicht senden. Der Rest der Anfrage ist angekommen.",
  },
  detail: {
    status: "Status",
    stepAhead: "{{status}}: noch nicht",
    request: "Ihre Anfrage",
    companyMessage: "Nachricht des Betriebs",
    hints: {
      sent: "Hat noch nicht geantwortet",
      accepted: "Legt einen Termin fest",
      scheduled: "Hat einen Termin festgelegt",
      done: "Hat den Auftrag erledigt",
      declined: "Kann den Auftrag nicht übernehmen",
    },
    noCompany: "Kein Betrieb gefunden",
    noCompanyHint: "In {{postalCode}} arbeitet kein Betrieb dieses Gewerks aus dem Verzeichnis.",
    missingOnServer:
      "Diese Anfrage liegt nicht mehr auf dem Server. Sie sehen den letzten bekannten Stand.",
    askAnother: "Anderen Betrieb anfragen",
    addToTimeline: "In die Chronik eintragen",
    showInTimeline: "In der Chronik ansehen",
  },
  refresh: {
    offline: "Offline. Sie sehen den letzten bekannten Stand.",
    unreachable: "Der Server antwortet nicht. Sie sehen den letzten bekannten Stand.",
  },
  cancel: {
    action: "Anfrage zurückziehen",
    title: "Diese Anfrage zurückziehen?",
    message: "Sie wurde nicht gesendet und wird von diesem Gerät entfernt.",
    unconfirmedMessage:
      "Vielleicht hat der Betrieb sie schon erhalten und meldet sich bei Ihnen. Sie wird nur von diesem Gerät entfernt.",
    keep: "Behalten",
    tooLate: "Nicht zurückgezogen: Das Senden hat inzwischen begonnen.",
  },
  deleteDraft: {
    action: "Entwurf löschen",
    title: "Diesen Entwurf löschen?",
    message: "Der Text und die dafür aufgenommenen Fotos werden entfernt.",
    unconfirmedMessage:
      "Die Anfrage wurde vielleicht schon gesendet, der Betrieb könnte sich also melden. Sie wird nur von diesem Gerät entfernt.",
  },
  deleteClosed: {
    action: "Anfrage löschen",
    title: "Diese Anfrage löschen?",
    message:
      "Sie wird samt den dafür aufgenommenen Fotos von diesem Gerät entfernt. Ihre Chronik und die Kopie des Betriebs bleiben erhalten.",
  },
  empty: {
    title: "Noch keine Anfragen",
    message:
      "Beschreiben Sie den Auftrag, fügen Sie Fotos hinzu und verfolgen Sie ihn hier, bis er erledigt ist.",
  },
  noBuildings: {
    title: "Legen Sie zuerst ein Gebäude an",
    message: "Eine Anfrage gehört zu dem Gebäude, in dem gearbeitet werden soll.",
  },
  errors: {
    tradeRequired: "Wählen Sie ein Gewerk.",
    addressRequired: "Geben Sie die Adresse des Einsatzorts ein.",
    postalCodeRequired: "Geben Sie die vollständige Postleitzahl ein.",
    descriptionTooShort_one: "Ergänzen Sie noch {{count}} Zeichen, damit der Betrieb helfen kann.",
    descriptionTooShort_other:
      "Ergänzen Sie noch {{count}} Zeichen, damit der Betrieb helfen kann.",
    descriptionTooLong_one: "Kürzen Sie den Text um {{count}} Zeichen.",
    descriptionTooLong_other: "Kürzen Sie den Text um {{count}} Zeichen.",
    pastDate: "Dieser Tag ist vorbei. Ändern oder entfernen Sie ihn.",
    companyRequired: "Wählen Sie einen Betrieb.",
    invalidPhone: "Geben Sie eine Nummer mit {{min}} bis {{max}} Ziffern und ohne Buchstaben ein.",
    tooManyPhotos: "Eine Anfrage kann bis zu {{maxCount}} Fotos enthalten.",
    companyUnavailable:
      "Dieser Betrieb nimmt solche Anfragen nicht mehr an. Wählen Sie einen anderen.",
    invalidCharacter:
      "Der Text enthält ein Zeichen, das sich nicht senden lässt. Bitte geben Sie ihn neu ein.",
    rejected: "Vom Server zurückgewiesen: {{message}}",
    returnedToDraft:
      "Eine Anfrage wurde nicht gesendet. Korrigieren Sie sie unter „Meine Anfragen“.",
  },
} satisfies typeof en;
