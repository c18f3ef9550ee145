import { useLocalSearchParams } from "expo-router";
import NoteForm from "@/components/notes/note-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findFloor } from "@/database/floors";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function NewNoteScreen() {
  const { floorId = "", roomId } = useLocalSearchParams<{ floorId?: string; roomId?: string }>();
  const floor = useDatabaseQuery(findFloor, floorId);
  return floor ? <NoteForm floorId={floorId} roomId={roomId} /> : <MissingRecordScreen />;
}
