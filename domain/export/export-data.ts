import type { BuildingType } from "@/domain/buildings";
import type { CalendarDate, Instant } from "@/domain/dates";
import type { DocumentCategory } from "@/domain/documents";
import type { ExportBuilding, ExportFloor } from "@/domain/export/export-model";
import type { ExportSection } from "@/domain/export/export-options";
import type { Money } from "@/domain/money";
import type { CaptureMethod, RoomRecord } from "@/domain/rooms";
import type { EventCategory, EventLinks } from "@/domain/timeline-events";

export interface RoomData extends RoomRecord {
  floorId: string;
  captureMethod: CaptureMethod;
  modelPath: string | null;
  rawCapturePath: string | null;
  scannedAt: Instant | null;
}

export interface FloorData extends ExportFloor {
  buildingId: string;
  createdAt: Instant;
  areaM2: number;
  isEstimate: boolean;
  rooms: RoomData[];
}

export interface BuildingData extends ExportBuilding {
  type: BuildingType;
  yearBuilt: number | null;
  createdAt: Instant;
  floors: FloorData[];
}

interface AttachmentData {
  id: string;
  floorId: string | null;
  roomId: string | null;
  scanSessionId: string | null;
}

interface NoteData extends AttachmentData {
  text: string;
  createdAt: Instant;
  updatedAt: Instant;
}

interface PhotoData extends AttachmentData {
  path: string;
  caption: string | null;
  takenAt: Instant;
}

interface DocumentData {
  id: string;
  buildingId: string;
  floorId: string | null;
  category: DocumentCategory;
  title: string;
  date: CalendarDate;
  validUntil: CalendarDate | null;
  amountMinor: number | null;
  currency: string | null;
  filePath: string;
  mimeType: string;
  sizeBytes: number;
}

interface EventData extends EventLinks {
  id: string;
  buildingId: string;
  title: string;
  date: CalendarDate;
  category: EventCategory;
  costMinor: number | null;
  currency: string | null;
  description: string;
  createdAt: Instant;
}

/** The input of the PDF report and the JSON export. The list of an unselected section is empty. */
export interface ExportData {
  scope: "building" | "floor";
  sections: readonly ExportSection[];
  exportedAt: Instant;
  /** Has only the floors in scope. */
  building: BuildingData;
  photos: PhotoData[];
  notes: NoteData[];
  documents: DocumentData[];
  timelineEvents: EventData[];
  /** Kept apart, because an event's cost is often the amount of its linked invoice. */
  totals: { invoices: Money[]; timelineEvents: Money[] };
}
