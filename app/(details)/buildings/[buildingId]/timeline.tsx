import { useLocalSearchParams } from "expo-router";
import EventList from "@/components/timeline/event-list";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findBuilding } from "@/database/buildings";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function BuildingTimelineScreen() {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  if (!building) return <MissingRecordScreen />;
  return <EventList navigation="back" overline={building.name} buildingId={buildingId} />;
}
