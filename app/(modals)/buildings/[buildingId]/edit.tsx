import { useLocalSearchParams } from "expo-router";
import BuildingForm from "@/components/buildings/building-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findBuilding } from "@/database/buildings";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function EditBuildingScreen() {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  return building ? <BuildingForm building={building} /> : <MissingRecordScreen />;
}
