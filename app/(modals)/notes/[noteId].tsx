import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import NoteForm from "@/components/notes/note-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findNote } from "@/database/notes";
import { useServices } from "@/hooks/use-services";

export default function EditNoteScreen() {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const { database } = useServices();
  // Read once, so that the form is still mounted to leave the screen after it deletes the note.
  const [note] = useState(() => findNote(database, noteId));
  if (!note) return <MissingRecordScreen />;
  return <NoteForm note={note} floorId={note.floorId} roomId={note.roomId} />;
}
