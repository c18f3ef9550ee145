export default {
  incomplete: "Scan incomplete, try again",
  keepEstimate: "Keep as estimate",
  import: {
    action: "Import scan",
    hint: "RoomPlan JSON from another app",
    lowCoverage_one:
      "Too many walls are missing from {{count}} room, so its area is only an estimate. If you keep it, it is marked with ≈.",
    lowCoverage_other:
      "Too many walls are missing from {{count}} rooms, so their areas are only estimates. If you keep them, they are marked with ≈.",
    running: "Importing the scan…",
    skip: "Skip",
    imported_one: "{{count}} room imported",
    imported_other: "{{count}} rooms imported",
    partlyImported:
      "{{importedCount}} of {{roomCount}} rooms imported. For the rest: Scan incomplete, try again",
  },
  errors: {
    fileTooLarge: "“{{name}}” is larger than {{maxMegabytes}} MB. Nothing was imported.",
    tooManyElements: "“{{name}}” has more than {{maxElements}} elements. Nothing was imported.",
    tooManyWalls:
      "A room in “{{name}}” has more than {{maxWalls}} walls or corners. Nothing was imported.",
    invalidJson: "“{{name}}” is not a valid JSON file in UTF-8. Choose a RoomPlan JSON export.",
    notCapture: "“{{name}}” is not a RoomPlan scan. Choose a RoomPlan JSON export.",
    invalidElement: "“{{name}}” has missing or impossible measurements. Export the scan again.",
  },
};
