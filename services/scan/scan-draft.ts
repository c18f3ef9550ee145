import { createNote, updateNoteText } from "@/database/notes";
import { updatePhotoCaption } from "@/database/photos";
import { createCaptionSchema, createNoteTextSchema } from "@/domain/attachments";
import type { ScanScope } from "@/services/scan/scanned-rooms";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";

/** The text in the side panel's editor: a new note, an existing note or a photo's caption. */
export type ScanDraft = { text: string; error?: string } & (
  { kind: "newNote" } | { kind: "note" | "photo"; id: string }
);

/** Stores draft, or returns the user's message if its text is invalid. A blank new note is dropped. */
export function storeDraft(
  services: Services,
  { floorId, scanSessionId }: ScanScope,
  draft: ScanDraft,
): string | null {
  const { database } = services;
  const { t } = getLocalization(services);
  if (draft.kind === "newNote" && draft.text.trim() === "") return null;

  if (draft.kind === "photo") {
    const caption = createCaptionSchema(t).safeParse(draft.text);
    if (!caption.success) return caption.error.issues[0].message;
    updatePhotoCaption(database, draft.id, caption.data);
    return null;
  }

  const text = createNoteTextSchema(t).safeParse(draft.text);
  if (!text.success) return text.error.issues[0].message;
  if (draft.kind === "newNote") createNote(database, { floorId, scanSessionId, text: text.data });
  else updateNoteText(database, draft.id, text.data);
  return null;
}
