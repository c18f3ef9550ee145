import type en from "@/locales/en/scan";

export default {
  finish: "Abschließen",
  scanAgain: "Erneut scannen",
  saveCaptured: "Bisherigen Scan speichern",
  searching: "Wände werden gesucht",
  processing: "Raum wird berechnet …",
  permissionMessage:
    "Raumfolio erfasst Räume mit der Kamera. Erlauben Sie den Zugriff in den Einstellungen. Der Scan bleibt auf diesem Gerät.",
  lowCoverageMessage:
    "Für ein genaues Aufmaß fehlen zu viele Wände. Eine geschätzte Fläche wird mit ≈ gekennzeichnet.",
  mergeFailed:
    "Ihre Räume sind gespeichert, ließen sich aber nicht zusammenfügen. Prüfen Sie ihre Lage unter „Anordnen“.",
  instructions: {
    normal: "Gehen Sie langsam die Wände entlang",
    moveCloseToWall: "Gehen Sie näher zur Wand",
    moveAwayFromWall: "Treten Sie etwas zurück",
    slowDown: "Bitte langsamer",
    turnOnLight: "Sorgen Sie für mehr Licht",
    lowTexture: "Richten Sie die Kamera auf Ecken oder Möbel",
  },
  counts: {
    wallCount_one: "{{count}} Wand",
    wallCount_other: "{{count}} Wände",
    doorCount_one: "{{count}} Tür",
    doorCount_other: "{{count}} Türen",
    windowCount_one: "{{count}} Fenster",
    windowCount_other: "{{count}} Fenster",
    objectCount_one: "{{count}} Objekt",
    objectCount_other: "{{count}} Objekte",
  },
  panel: {
    open: "Notizen",
    toggle: "Notizen und Fotos: {{attachmentCount}}",
    title: "Dieser Scan",
    empty: "Was Sie jetzt notieren oder fotografieren, gehört zu diesem Raum.",
  },
  cancel: {
    title: "Scan abbrechen?",
    message: "Der Raum, den Sie gerade scannen, wird nicht gespeichert.",
    attachmentsMessage:
      "Der Raum wird nicht gespeichert. Möchten Sie die Notizen und Fotos auf dieser Etage behalten?",
    resume: "Weiterscannen",
    discardScan: "Scan verwerfen",
    discardAttachments: "Notizen und Fotos verwerfen",
    keepAttachments: "Notizen und Fotos behalten",
  },
  naming: {
    overline: "Raum gespeichert",
    title: "Raumname",
    suggestions: "Namensvorschläge",
    scanNext: "Nächster Raum",
    nextRoomHint:
      "Verdecken Sie die Kamera auf dem Weg zum nächsten Raum nicht, damit die Räume zusammenpassen.",
  },
  errors: {
    deviceNotSupported: {
      title: "Dieses Gerät kann keine Räume scannen",
      message:
        "Zum Scannen sind LiDAR und mindestens iOS 17 nötig. Sie können den Raum stattdessen zeichnen.",
    },
    deviceTooHot: {
      title: "Das Gerät ist zu warm",
      message: "Der Scan wurde vorsorglich beendet. Lassen Sie das Gerät einige Minuten abkühlen.",
    },
    exceedSceneSizeLimit: {
      title: "Zu groß für einen Scan",
      message: "Scannen Sie Raum für Raum und große Räume in Abschnitten von etwa 9 × 9 m.",
    },
    invalidARConfiguration: {
      title: "Die Kamera ließ sich nicht starten",
      message: "Schließen Sie andere Apps, die die Kamera nutzen, und scannen Sie erneut.",
    },
    worldTrackingFailure: {
      title: "Der Scan hat die Orientierung verloren",
      message:
        "Sorgen Sie für mehr Licht, halten Sie die Kamera frei und bewegen Sie sich langsam.",
    },
    insufficientInput: {
      title: "$t(capture.incomplete)",
      message: "Gehen Sie alle Wände ab, bis der Umriss des Raums geschlossen ist.",
    },
    storageFull: {
      title: "$t(common.errors.storageFull)",
      message:
        "Der Scan ist noch nicht gespeichert. Geben Sie Speicherplatz frei und speichern Sie ihn dann.",
    },
    internalError: {
      title: "Der Scan wurde unerwartet beendet",
      message: "Ihre Notizen, Fotos und fertigen Räume sind gespeichert.",
    },
  },
} satisfies typeof en;
