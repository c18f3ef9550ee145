import type en from "@/locales/en/photos";

export default {
  photo: "Foto",
  buildingStripTitle: "Fotos zum Gebäude",
  add: "Foto hinzufügen",
  adding: "Fotos werden hinzugefügt …",
  added_one: "Foto hinzugefügt",
  added_other: "{{count}} Fotos hinzugefügt",
  sources: { camera: "Foto aufnehmen", library: "Aus der Mediathek wählen" },
  takenAt: "Foto, {{time}}",
  position: "{{number}} von {{photoCount}}",
  caption: "Bildunterschrift",
  captionPlaceholder: "Was ist zu sehen?",
  addCaption: "Foto beschriften",
  editCaption: "Bildunterschrift bearbeiten",
  delete: "Foto löschen",
  deleteTitle: "Dieses Foto löschen?",
  deleteMessage:
    "Es wird auch aus allen verknüpften Einträgen entfernt. Das lässt sich nicht rückgängig machen.",
  unreadable:
    "„{{name}}“ lässt sich nicht als Foto öffnen. Wählen Sie ein JPEG-, PNG- oder HEIC-Bild.",
  severalFailed: "{{failureCount}} Fotos wurden nicht hinzugefügt. {{reason}}",
  loadFailed: {
    title: "Bild nicht verfügbar",
    message:
      "Die Datei fehlt oder ist beschädigt. Stellen Sie eine Sicherung wieder her oder fügen Sie das Bild erneut hinzu.",
  },
  cameraDenied: {
    title: "Kein Zugriff auf die Kamera",
    message: "Erlauben Sie Raumfolio in den Einstellungen den Kamerazugriff, um Fotos aufzunehmen.",
    openSettings: "Einstellungen öffnen",
  },
} satisfies typeof en;
