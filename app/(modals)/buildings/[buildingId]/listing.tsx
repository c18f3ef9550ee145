import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import ListingOverview from "@/components/listing/listing-overview";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { findBuilding } from "@/database/buildings";
import { findListing } from "@/database/listings";
import type { ListingStep } from "@/domain/listing/listing";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function ListingScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  const listing = useDatabaseQuery(findListing, buildingId);

  function openForm(step: ListingStep): void {
    router.navigate(`/buildings/${buildingId}/edit-listing?step=${step}`);
  }

  if (!building) return <MissingRecordScreen />;
  if (listing) return <ListingOverview building={building} listing={listing} onEdit={openForm} />;
  return (
    <ScreenContainer navigation="close" overline={building.name} title={t("listing.title")}>
      <EmptyListMessage
        icon="newspaper-outline"
        title={t("listing.empty.title")}
        message={t("listing.empty.message")}
      >
        <PillButton label={t("listing.empty.action")} onPress={() => openForm("offer")} />
      </EmptyListMessage>
    </ScreenContainer>
  );
}
