import { useLocalSearchParams } from "expo-router";
import HandoverList from "@/components/handover/handover-list";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findBuilding } from "@/database/buildings";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function HandoversScreen() {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  return building ? <HandoverList building={building} /> : <MissingRecordScreen />;
}
