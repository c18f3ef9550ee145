import type { Database } from "@/database/database";
import { listNotes } from "@/database/notes";
import { listPhotos, type PhotoFilter } from "@/database/photos";
import type { Note } from "@/database/schema/notes";
import type { Photo } from "@/database/schema/photos";

export type Attachment = (Note & { kind: "note" }) | (Photo & { kind: "photo" });

function getTimestamp(attachment: Attachment): number {
  return Date.parse(attachment.kind === "note" ? attachment.createdAt : attachment.takenAt);
}

/** Returns the notes and photos that match filter in one list, newest first. Notes need floorId. */
export function listAttachments(
  database: Database,
  filter: Omit<PhotoFilter, "ids">,
  limit?: number,
): Attachment[] {
  const { floorId } = filter;
  const notes = floorId ? listNotes(database, { ...filter, floorId }, limit) : [];
  return [
    ...listPhotos(database, filter, limit).map((photo) => ({ ...photo, kind: "photo" as const })),
    ...notes.map((note) => ({ ...note, kind: "note" as const })),
  ]
    .sort((first, second) => getTimestamp(second) - getTimestamp(first))
    .slice(0, limit);
}
