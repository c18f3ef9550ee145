import { useLocalSearchParams } from "expo-router";
import ListingForm from "@/components/listing/listing-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findBuilding } from "@/database/buildings";
import { LISTING_STEPS } from "@/domain/listing/listing";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function EditListingScreen() {
  const { buildingId, step } = useLocalSearchParams<{ buildingId: string; step?: string }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  if (!building) return <MissingRecordScreen />;
  const initialStep = LISTING_STEPS.find((candidate) => candidate === step) ?? "offer";
  return <ListingForm building={building} initialStep={initialStep} />;
}
