import { useLocalSearchParams } from "expo-router";
import DrawRoomForm from "@/components/editor/draw-room-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findFloor } from "@/database/floors";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function DrawRoomScreen() {
  const { floorId } = useLocalSearchParams<{ floorId: string }>();
  const floor = useDatabaseQuery(findFloor, floorId);
  return floor ? <DrawRoomForm floor={floor} /> : <MissingRecordScreen />;
}
