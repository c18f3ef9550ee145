import type en from "@/locales/en/arrange";

export default {
  selection: "Auswahl zum Verschieben",
  wholeFloor: "Ganze Etage",
  plan: "Grundriss, {{name}} ausgewählt",
  rotateLeft: "Um 90° nach links drehen",
  rotateRight: "Um 90° nach rechts drehen",
  alignAutomatically: "An der Etage darunter ausrichten",
  moves: {
    left: "Nach links schieben",
    right: "Nach rechts schieben",
    up: "Nach oben schieben",
    down: "Nach unten schieben",
  },
  roomHint: "Raum ziehen: Er rastet an Wänden und Türen ein.",
  floorHint: "Etage über den Umriss von „{{name}}“ ziehen.",
  overlap: "{{first}} und {{second}} überlappen sich.",
  overlapCount: "Räume überlappen sich an {{overlapCount}} Stellen.",
  empty: {
    title: "Noch nichts anzuordnen",
    message: "Legen Sie zuerst die Räume dieser Etage an und schieben Sie sie dann an ihren Platz.",
  },
} satisfies typeof en;
