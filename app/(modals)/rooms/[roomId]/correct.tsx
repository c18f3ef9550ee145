import { useLocalSearchParams } from "expo-router";
import CorrectRoomForm from "@/components/editor/correct-room-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findRoom } from "@/database/rooms";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function CorrectRoomScreen() {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const room = useDatabaseQuery(findRoom, roomId);
  return room ? <CorrectRoomForm room={room} /> : <MissingRecordScreen />;
}
