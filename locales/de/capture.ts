import type en from "@/locales/en/capture";

export default {
  incomplete: "Scan unvollständig, bitte erneut versuchen",
  keepEstimate: "Als Schätzung behalten",
  import: {
    action: "Scan importieren",
    hint: "RoomPlan-JSON-Dateien aus anderen Scan-Apps",
    lowCoverage_one:
      "Bei einem Raum fehlen zu viele Wände, seine Fläche ist daher nur geschätzt. Wenn Sie ihn behalten, wird er mit ≈ gekennzeichnet.",
    lowCoverage_other:
      "Bei {{count}} Räumen fehlen zu viele Wände, ihre Flächen sind daher nur geschätzt. Wenn Sie sie behalten, werden sie mit ≈ gekennzeichnet.",
    running: "Scan wird importiert …",
    skip: "Überspringen",
    imported_one: "{{count}} Raum importiert",
    imported_other: "{{count}} Räume importiert",
    partlyImported:
      "{{importedCount}} von {{roomCount}} Räumen importiert. Bei den übrigen ist der Scan unvollständig.",
  },
  errors: {
    fileTooLarge: "„{{name}}“ ist größer als {{maxMegabytes}} MB. Es wurde nichts importiert.",
    tooManyElements:
      "„{{name}}“ enthält mehr als {{maxElements}} Elemente. Es wurde nichts importiert.",
    tooManyWalls:
      "Ein Raum in „{{name}}“ hat mehr als {{maxWalls}} Wände oder Ecken. Es wurde nichts importiert.",
    invalidJson:
      "„{{name}}“ ist keine gültige JSON-Datei in UTF-8. Wählen Sie einen RoomPlan-JSON-Export.",
    notCapture: "„{{name}}“ ist kein RoomPlan-Scan. Wählen Sie einen RoomPlan-JSON-Export.",
    invalidElement:
      "„{{name}}“ enthält fehlende oder ungültige Maße. Exportieren Sie den Scan erneut.",
  },
} satisfies typeof en;
