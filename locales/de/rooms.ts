import type en from "@/locales/en/rooms";

export default {
  defaultName: "Raum {{number}}",
  types: {
    living: "Wohnzimmer",
    dining: "Esszimmer",
    kitchen: "Küche",
    bedroom: "Schlafzimmer",
    bathroom: "Bad",
    hallway: "Flur",
    office: "Büro",
    storage: "Abstellraum",
    other: "Sonstiges",
  },
  methods: { scanned: "Gescannt", corrected: "Korrigiert", drawn: "Gezeichnet" },
  height: "{{height}} hoch",
  edit: "Raum bearbeiten",
  delete: "Raum löschen",
  deleteMessage:
    "Notizen und Fotos bleiben auf dieser Etage. Das Löschen lässt sich nicht rückgängig machen.",
  form: { name: "Name", type: "Raumart", save: "Raum speichern" },
  detail: {
    floorArea: "Bodenfläche",
    height: "Raumhöhe",
    perimeter: "Umfang",
    doors: "Türen",
    windows: "Fenster",
    estimateTitle: "Diese Fläche ist geschätzt",
    estimateMessage:
      "Im Scan fehlten Wände. Scannen oder zeichnen Sie den Raum neu, um die genaue Fläche zu erhalten.",
    correct: "Korrigieren",
    shareModel: "Scan als USDZ teilen",
  },
} satisfies typeof en;
