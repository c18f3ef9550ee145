import type en from "@/locales/en/export";

export default {
  title: "Export",
  scope: "Umfang des Exports",
  wholeBuilding: "Ganzes Gebäude",
  format: "Format",
  formats: {
    pdf: { title: "PDF-Bericht", hint: "Lesen und drucken" },
    dxf: { title: "DXF", hint: "2D-Plan für CAD" },
    ifc: { title: "IFC", hint: "Modell für BIM" },
    usdz: { title: "USDZ", hint: "3D und AR" },
    json: { title: "JSON", hint: "Alle Daten" },
    zip: { title: "Alles als ZIP", hint: "Jedes Format" },
  },
  needsRooms:
    "Für DXF, IFC, USDZ und ZIP ist mindestens ein Raum nötig. Scannen, zeichnen oder importieren Sie zuerst einen.",
  include: "Inhalt",
  private: "Privat",
  sections: {
    plans: "Grundrisse und Räume",
    photos: "Fotos",
    notes: "Notizen",
    timeline: "Chronik",
    documents: "Dokumentenliste",
    costs: "Beträge und Summen",
  },
  start: "{{formatName}} exportieren",
  steps: {
    pdf: "PDF-Bericht wird erstellt",
    dxf: "DXF-Plan wird erstellt",
    ifc: "IFC-Modell wird erstellt",
    usdz: "USDZ-Modell wird erstellt",
    json: "JSON-Datei wird erstellt",
    zip: "ZIP wird gepackt",
  },
  progress: { preparing: "Wird vorbereitet", step: "{{stepNumber}} von {{stepCount}}" },
  errors: {
    unreadablePhoto:
      "Ein Foto fehlt oder ist beschädigt. Entfernen Sie es und versuchen Sie es erneut.",
    unreadableReportPhoto:
      "Das Foto „{{photoLabel}}“ fehlt oder ist beschädigt. Löschen Sie es oder exportieren Sie ohne Fotos.",
    tooManyPhotos:
      "Ein Bericht fasst höchstens {{maxCount}} Fotos. Exportieren Sie die Etagen einzeln oder ohne Fotos.",
    pdfTooLarge: "Das PDF wäre für dieses Gerät zu groß. Versuchen Sie es mit weniger Fotos.",
  },
  estimateRemark: "Mit ≈ markierte Flächen sind Schätzungen aus einem unvollständigen Scan.",
  assumedThicknessRemark: "Wand- und Deckenstärken sind angenommen, nicht gemessen.",
} satisfies typeof en;
