import { useLocalSearchParams } from "expo-router";
import RoomForm from "@/components/rooms/room-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findRoom } from "@/database/rooms";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function EditRoomScreen() {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const room = useDatabaseQuery(findRoom, roomId);
  return room ? <RoomForm room={room} /> : <MissingRecordScreen />;
}
