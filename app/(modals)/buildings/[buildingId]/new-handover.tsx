import { useLocalSearchParams } from "expo-router";
import NewHandoverForm from "@/components/handover/new-handover-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findBuilding } from "@/database/buildings";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function NewHandoverScreen() {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  return building ? <NewHandoverForm building={building} /> : <MissingRecordScreen />;
}
