import type { Database } from "@/database/database";
import { createDocument } from "@/database/documents";
import { createId } from "@/database/ids";
import type { NewDocument, StoredDocument } from "@/database/schema/documents";
import type { NewTimelineEvent, TimelineEvent } from "@/database/schema/timeline-events";
import { createTimelineEvent } from "@/database/timeline-events";
import type { EventLinks } from "@/domain/timeline-events";
import { buildFilePath } from "@/services/storage/stored-files";

/** Returns sizeBytes bytes that start with the PDF signature. */
export function createPdfBytes(sizeBytes = 100): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(new TextEncoder().encode("%PDF-1.7\n"));
  return bytes;
}

/** Creates the row of an invoice, without its file. */
export function createTestDocument(
  database: Database,
  values: Partial<NewDocument> & { buildingId: string },
): StoredDocument {
  const filePath = buildFilePath(values.buildingId, "documents", `${createId()}.pdf`);
  return createDocument(database, {
    title: "Boiler service",
    category: "invoice",
    date: "2024-03-14",
    mimeType: "application/pdf",
    sizeBytes: 100,
    filePath,
    ...values,
  });
}

export function createTestEvent(
  database: Database,
  values: Partial<NewTimelineEvent & EventLinks> & { buildingId: string },
): TimelineEvent {
  return createTimelineEvent(database, {
    title: "Boiler repaired",
    category: "repair",
    date: "2024-03-14",
    ...values,
  });
}
