import { useLocalSearchParams } from "expo-router";
import DocumentList from "@/components/documents/document-list";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findBuilding } from "@/database/buildings";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function DocumentsScreen() {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  return building ? <DocumentList building={building} /> : <MissingRecordScreen />;
}
