import { useLocalSearchParams } from "expo-router";
import FloorForm from "@/components/floors/floor-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findFloor } from "@/database/floors";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function RenameFloorScreen() {
  const { floorId } = useLocalSearchParams<{ floorId: string }>();
  const floor = useDatabaseQuery(findFloor, floorId);
  return floor ? <FloorForm floor={floor} /> : <MissingRecordScreen />;
}
