import type en from "@/locales/en/backup";

export default {
  title: "Sicherung",
  overline: "Ihre Daten",
  settingsRow: "Sichern und wiederherstellen",
  lastBackup: "Zuletzt gesichert {{timeAgo}}",
  noBackup: "Noch keine Sicherung",
  onlyCopy: "Ihre Daten gibt es nur auf diesem Gerät.",
  upToDate: "Aktuell",
  changed: "Seitdem geändert",
  explanation:
    "Eine Datei enthält alle Grundrisse, Fotos, Dokumente und Einstellungen. Bewahren Sie sie getrennt von diesem Gerät auf, etwa in Ihrer Cloud oder auf einem Computer. Die Datei hat kein Passwort. Wählen Sie daher einen Ort, auf den nur Sie Zugriff haben.",
  action: "Jetzt sichern",
  fileName: "Raumfolio-Sicherung {{date}}",
  ready: {
    message:
      "Ihre Sicherung ({{size}}) ist fertig. Speichern Sie die Datei außerhalb dieses Geräts.",
    action: "Speichern oder senden",
    lostFiles_one: "{{count}} Datei war nicht mehr auf diesem Gerät und fehlt in der Sicherung.",
    lostFiles_other:
      "{{count}} Dateien waren nicht mehr auf diesem Gerät und fehlen in der Sicherung.",
  },
  steps: {
    reading: "Dateien werden gelesen …",
    packing: "Dateien werden gepackt …",
    unpacking: "Sicherung wird entpackt …",
    verifying: "Dateien werden geprüft …",
  },
  reminder: { title: "Zeit für eine Sicherung", dismiss: "In 30 Tagen erinnern" },
  restore: {
    section: "Neues Gerät?",
    action: "Daten wiederherstellen",
    hint: "Von einem iPhone oder Android-Gerät",
    introduction:
      "Wählen Sie die Sicherungsdatei eines iPhones oder Android-Geräts. Sie sehen den Inhalt, bevor sich etwas ändert.",
    chooseFile: "Datei auswählen",
    title: "Daten wiederherstellen",
    madeAt: "Sicherung vom {{dateTime}}",
    verified: "Geprüft und intakt · {{size}}",
    lostFiles_one: "{{count}} Datei fehlte schon beim Erstellen dieser Sicherung.",
    lostFiles_other: "{{count}} Dateien fehlten schon beim Erstellen dieser Sicherung.",
    content: "Inhalt",
    phoneColumn: "Jetzt",
    backupColumn: "Danach",
    comparisonLabel: "{{name}}: jetzt {{currentCount}}, in der Sicherung {{backupCount}}",
    replacesData: "Ihre jetzigen Daten werden vollständig ersetzt.",
    replacesUnreadableData:
      "Die Sicherung ersetzt die Daten, die sich nicht öffnen lassen. Teilen Sie vorher die Rohdateien, falls Sie diese noch brauchen.",
    details:
      "Auch Einstellungen und Erinnerungen werden übernommen. Noch nicht gesendete Anfragen werden zu Entwürfen.",
    confirm: "Jetzt wiederherstellen",
    dialog: {
      title: "Daten ersetzen?",
      message:
        "Was nicht in der Sicherung ist, wird von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.",
      confirm: "Ersetzen",
    },
    done: "Ihre Daten sind wiederhergestellt",
  },
  tables: {
    buildings: "Gebäude",
    floors: "Etagen",
    rooms: "Räume",
    photos: "Fotos",
    notes: "Notizen",
    documents: "Dokumente",
    timeline_events: "Ereignisse",
    inquiries: "Anfragen",
    handovers: "Übergaben",
    maintenance_tasks: "Aufgaben",
  },
  size: "Größe",
  recovery: {
    title: "Ihre Daten lassen sich nicht öffnen",
    message:
      "Es wurde nichts gelöscht. Versuchen Sie es erneut, stellen Sie eine Sicherung wieder her oder retten Sie Fotos und Dokumente als Rohdateien.",
    storageFull:
      "Der Speicher ist voll. Es wurde nichts gelöscht. Geben Sie Speicherplatz frei und versuchen Sie es erneut.",
    shareRawFiles: "Rohdateien teilen",
    fileName: "Raumfolio-Rohdateien {{date}}",
    readme:
      "Dies sind die Dateien von Raumfolio, so wie sie auf dem Gerät lagen. Es ist keine Sicherung.\n\nFotos, Dokumente und Scans liegen in „buildings“. Alles andere steht in der SQLite-Datenbank „raumfolio.sqlite“.\n",
  },
  errors: {
    backupSpace:
      "Der Speicherplatz reicht für die Datei nicht aus. Geben Sie {{size}} frei und versuchen Sie es erneut.",
    restoreSpace:
      "Diese Sicherung ist größer als der freie Speicherplatz. Geben Sie {{size}} frei und versuchen Sie es erneut.",
    truncated:
      "Diese Datei wurde nicht vollständig übertragen. Laden oder kopieren Sie sie noch einmal.",
    damaged:
      "Diese Sicherung ist beschädigt: Der Inhalt hat sich nachträglich verändert. Versuchen Sie eine andere Kopie.",
    missingFile: "In dieser Sicherung fehlt eine Datei. Versuchen Sie eine andere Kopie.",
    newerVersion:
      "Diese Sicherung stammt aus einer neueren Version von Raumfolio. Aktualisieren Sie zuerst die App.",
    exportArchive:
      "Das ist der Export eines Gebäudes, keine Sicherung. Suchen Sie nach einer Datei namens „Raumfolio-Sicherung“.",
    unsafePath:
      "Diese Sicherung wurde abgelehnt, weil sie auf Dateien außerhalb ihres Ordners zugreifen würde.",
    notBackup:
      "Diese Datei ist keine Sicherung von Raumfolio. Suchen Sie nach einer ZIP-Datei namens „Raumfolio-Sicherung“.",
  },
} satisfies typeof en;
