import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import HandoversTile from "@/components/handover/handovers-tile";
import { ActionTile, TileGrid } from "@/components/ui/action-tile";
import UpkeepTile from "@/components/upkeep/upkeep-tile";
import { countBuildingContents } from "@/database/record-counts";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function BuildingLinks({ buildingId }: { buildingId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const counts = useDatabaseQuery(countBuildingContents, buildingId);
  return (
    <TileGrid>
      <ActionTile
        icon="documents-outline"
        title={t("buildings.detail.documents")}
        subtitle={t("buildings.documentCount", { count: counts.document })}
        onPress={() => router.navigate(`/buildings/${buildingId}/documents`)}
      />
      <ActionTile
        icon="time-outline"
        title={t("buildings.detail.timeline")}
        subtitle={t("buildings.eventCount", { count: counts.event })}
        onPress={() => router.navigate(`/buildings/${buildingId}/timeline`)}
      />
      <HandoversTile buildingId={buildingId} />
      <UpkeepTile buildingId={buildingId} />
      <ActionTile
        icon="share-outline"
        title={t("buildings.detail.export")}
        subtitle={t("buildings.detail.exportHint")}
        onPress={() => router.navigate(`/buildings/${buildingId}/export`)}
      />
      <ActionTile
        icon="newspaper-outline"
        title={t("listing.title")}
        subtitle={t("listing.hint")}
        onPress={() => router.navigate(`/buildings/${buildingId}/listing`)}
      />
      <ActionTile
        icon="briefcase-outline"
        title={t("listing.saleArchive.title")}
        subtitle={t("listing.saleArchive.hint")}
        onPress={() => router.navigate(`/buildings/${buildingId}/sale-pack`)}
      />
    </TileGrid>
  );
}
