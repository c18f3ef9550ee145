import { and, desc, eq, sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import { matchOptionalValue, NO_LIMIT } from "@/database/query-parts";
import { notes, type NewNote, type Note } from "@/database/schema/notes";
import { getCurrentInstant } from "@/domain/dates";
import { normalizeSearchText } from "@/domain/search-text";

export interface NoteFilter {
  floorId: string;
  roomId?: string;
  scanSessionId?: string;
}

export function createNote(database: Database, note: NewNote): Note {
  const searchText = normalizeSearchText(note.text);
  return database
    .insert(notes)
    .values({ ...note, searchText })
    .returning()
    .get();
}

export function updateNoteText(database: Database, noteId: string, text: string): void {
  database
    .update(notes)
    .set({ text, searchText: normalizeSearchText(text), updatedAt: getCurrentInstant() })
    .where(eq(notes.id, noteId))
    .run();
}

export function linkScanNotes(database: Database, scanSessionId: string, roomId: string): void {
  database.update(notes).set({ roomId }).where(eq(notes.scanSessionId, scanSessionId)).run();
}

export function deleteNote(database: Database, noteId: string): void {
  database.delete(notes).where(eq(notes.id, noteId)).run();
}

export function deleteScanNotes(database: Database, scanSessionId: string): void {
  database.delete(notes).where(eq(notes.scanSessionId, scanSessionId)).run();
}

export function findNote(database: Database, noteId: string): Note | undefined {
  return database.select().from(notes).where(eq(notes.id, noteId)).get();
}

/** Returns the newest note first. */
export function listNotes(database: Database, filter: NoteFilter, limit = NO_LIMIT): Note[] {
  return database
    .select()
    .from(notes)
    .where(
      and(
        eq(notes.floorId, filter.floorId),
        matchOptionalValue(notes.roomId, filter.roomId),
        matchOptionalValue(notes.scanSessionId, filter.scanSessionId),
      ),
    )
    .orderBy(desc(notes.createdAt), desc(sql`rowid`))
    .limit(limit)
    .all();
}
