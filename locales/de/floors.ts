import type en from "@/locales/en/floors";

export default {
  scan: "Raum scannen",
  draw: "Zeichnen",
  drawRoom: "Raum zeichnen",
  arrange: "Anordnen",
  export: "Exportieren",
  view3d: "3D-Ansicht",
  rename: "Etage umbenennen",
  name: "Name",
  delete: "Etage löschen",
  empty: {
    title: "Noch keine Räume",
    message: "Scannen oder zeichnen Sie einen Raum, dann erscheint hier der Grundriss.",
    messageWithoutLidar: "Zeichnen Sie einen Raum, dann erscheint hier der Grundriss.",
  },
  noLidar: {
    title: "Zum Scannen ist ein Gerät mit LiDAR nötig",
    message: "Sie können Räume nach eigenen Maßen zeichnen oder einen Scan importieren.",
  },
  plan: {
    label: "Grundriss: {{name}}",
    zoomIn: "Vergrößern",
    viewer: "3D",
    fit: "Ganzen Grundriss zeigen",
  },
} satisfies typeof en;
