export interface ExportScope {
  buildingId: string;
  /** null selects the whole building. */
  floorId: string | null;
}

export const EXPORT_FORMATS = ["pdf", "dxf", "ifc", "usdz", "json", "zip"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type SingleFileFormat = Exclude<ExportFormat, "zip">;

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  pdf: "application/pdf",
  dxf: "application/dxf",
  ifc: "application/x-step",
  usdz: "model/vnd.usdz+zip",
  json: "application/json",
  zip: "application/zip",
};

/** "costs" governs every amount: on documents, on timeline events and the totals. */
export const EXPORT_SECTIONS = [
  "plans",
  "photos",
  "notes",
  "timeline",
  "documents",
  "costs",
] as const;
export type ExportSection = (typeof EXPORT_SECTIONS)[number];

/** The other sections are private and need an explicit selection. */
export const DEFAULT_EXPORT_SECTIONS: readonly ExportSection[] = ["plans", "photos"];

const FORMATS_WITHOUT_GEOMETRY: SingleFileFormat[] = ["pdf", "json"];

export function listAvailableFormats(roomCount: number): readonly ExportFormat[] {
  return roomCount > 0 ? EXPORT_FORMATS : FORMATS_WITHOUT_GEOMETRY;
}

export function hasSelectableSections(format: ExportFormat): boolean {
  return format === "zip" || FORMATS_WITHOUT_GEOMETRY.includes(format);
}

/** The timeline belongs to the building, so the export of a floor does not offer it. */
export function listScopeSections({ floorId }: ExportScope): ExportSection[] {
  return EXPORT_SECTIONS.filter((section) => section !== "timeline" || floorId === null);
}

export function listArchivedFormats(hasGeometry: boolean): SingleFileFormat[] {
  return hasGeometry
    ? EXPORT_FORMATS.filter((format) => format !== "zip")
    : FORMATS_WITHOUT_GEOMETRY;
}
