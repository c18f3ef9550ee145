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
    height: "Raumhöhe",
    perimeter: "Umfang",
    doors: "Türen",
    windows: "Fenster",
    estimate:
      "Im Scan fehlten Wände, daher ist diese Fläche geschätzt. Für den genauen Wert scannen oder zeichnen Sie den Raum neu.",
    correct: "Maße korrigieren",
    shareModel: "3D-Modell teilen",
    shareModelHint: "USDZ-Datei für AR- und 3D-Apps",
  },
} satisfies typeof en;
