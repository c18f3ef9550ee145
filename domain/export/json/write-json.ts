import type { ExportData } from "@/domain/export/export-data";
import type { ExportSection } from "@/domain/export/export-options";

const FORMAT_NAME = "raumfolio-export";
const FORMAT_VERSION = 1;

// Fields are listed, so that a new database column is not exported by accident.
const BUILDING_FIELDS = ["id", "name", "addressLabel", "type", "yearBuilt", "createdAt"] as const;
const FLOOR_FIELDS = [
  "id",
  "buildingId",
  "level",
  "label",
  "areaM2",
  "isEstimate",
  "placement",
  "createdAt",
] as const;
const ROOM_FIELDS = [
  "id",
  "floorId",
  "name",
  "roomType",
  "outline",
  "heightM",
  "areaM2",
  "isEstimate",
  "placement",
  "walls",
  "openings",
  "furniture",
  "captureMethod",
  "modelPath",
  "rawCapturePath",
  "scannedAt",
] as const;
const ATTACHMENT_FIELDS = ["id", "floorId", "roomId", "scanSessionId"] as const;
const NOTE_FIELDS = [...ATTACHMENT_FIELDS, "text", "createdAt", "updatedAt"] as const;
const PHOTO_FIELDS = [...ATTACHMENT_FIELDS, "path", "caption", "takenAt"] as const;
const DOCUMENT_FIELDS = [
  "id",
  "buildingId",
  "floorId",
  "category",
  "title",
  "date",
  "validUntil",
  "filePath",
  "mimeType",
  "sizeBytes",
] as const;
const EVENT_FIELDS = [
  "id",
  "buildingId",
  "title",
  "date",
  "category",
  "description",
  "createdAt",
] as const;

/** The format is described in docs/exports.md. An unselected section has no key. */
export function writeJson(data: ExportData, estimateRemark: string): string {
  const { building, sections } = data;
  const hasCosts = sections.includes("costs");

  function selectSection<Value>(section: ExportSection, value: Value): Value | undefined {
    return sections.includes(section) ? value : undefined;
  }

  const rooms = building.floors.flatMap((floor) => floor.rooms);
  const documents = data.documents.map((document) => ({
    ...pickFields(document, DOCUMENT_FIELDS),
    ...(hasCosts && pickFields(document, ["amountMinor", "currency"])),
  }));
  const timelineEvents = data.timelineEvents.map((event) => ({
    ...pickFields(event, EVENT_FIELDS),
    ...(hasCosts && pickFields(event, ["costMinor", "currency"])),
    linkedDocIds: selectSection("documents", event.linkedDocIds) ?? [],
    linkedPhotoIds: selectSection("photos", event.linkedPhotoIds) ?? [],
  }));

  const content = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: data.exportedAt,
    scope: data.scope,
    sections,
    remarks: rooms.some((room) => room.isEstimate) ? [estimateRemark] : [],
    building: pickFields(building, BUILDING_FIELDS),
    floors: building.floors.map((floor) => pickFields(floor, FLOOR_FIELDS)),
    rooms: selectSection("plans", rooms)?.map((room) => pickFields(room, ROOM_FIELDS)),
    photos: selectSection("photos", data.photos)?.map((photo) => pickFields(photo, PHOTO_FIELDS)),
    notes: selectSection("notes", data.notes)?.map((note) => pickFields(note, NOTE_FIELDS)),
    documents: selectSection("documents", documents),
    timelineEvents: selectSection("timeline", timelineEvents),
    totals: selectSection("costs", data.totals),
  };
  return JSON.stringify(content, null, 2);
}

function pickFields<Source>(source: Source, fields: readonly (keyof Source)[]): object {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}
