import { useLocalSearchParams } from "expo-router";
import SaleArchiveForm from "@/components/listing/sale-archive-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findBuilding } from "@/database/buildings";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function SaleArchiveScreen() {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  return building ? <SaleArchiveForm building={building} /> : <MissingRecordScreen />;
}
