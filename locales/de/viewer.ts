import type en from "@/locales/en/viewer";

export default {
  wholeFloor: "Ganze Etage",
  scope: "Angezeigter Bereich",
  reset: "Ansicht zurücksetzen",
  turnLeft: "Nach links drehen",
  turnRight: "Nach rechts drehen",
  gestureHint: "Zum Drehen ziehen, mit zwei Fingern zoomen",
  viewInAr: "In AR ansehen",
  preparingModel: "Modell wird erstellt …",
  ceilingHeight: "{{height}} hoch",
  doorCount_one: "{{count}} Tür",
  doorCount_other: "{{count}} Türen",
  windowCount_one: "{{count}} Fenster",
  windowCount_other: "{{count}} Fenstern",
  description: "3D-Modell mit {{doors}} und {{windows}}. {{rooms}}.",
  empty: {
    title: "Noch nichts zu sehen",
    message: "Scannen oder zeichnen Sie einen Raum, dann erscheint er hier in 3D.",
  },
} satisfies typeof en;
