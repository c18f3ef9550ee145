import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import BuildingLinks from "@/components/buildings/building-links";
import FloorList from "@/components/buildings/floor-list";
import { useDeleteBuilding } from "@/components/buildings/use-delete-building";
import NotesAndPhotosStrip from "@/components/photos/notes-and-photos-strip";
import { FigureCard, type Figure } from "@/components/ui/labeled-value";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { listFloorOverviews } from "@/database/building-overviews";
import { findBuilding } from "@/database/buildings";
import { joinLabels } from "@/domain/labels";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useGoBack } from "@/hooks/use-go-back";

export default function BuildingDetailScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTotalArea } = useFormatters();
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useDatabaseQuery(findBuilding, buildingId);
  const floors = useDatabaseQuery(listFloorOverviews, buildingId);
  const deleteBuilding = useDeleteBuilding(useGoBack());
  if (!building) return <MissingRecordScreen />;

  const rooms = floors.flatMap((floor) => floor.rooms);
  const figures: Figure[] = [
    { label: t("buildings.detail.floorArea"), value: formatTotalArea(rooms) },
    { label: t("buildings.detail.rooms"), value: String(rooms.length) },
  ];
  if (building.yearBuilt !== null)
    figures.push({ label: t("buildings.detail.built"), value: String(building.yearBuilt) });

  return (
    <ScreenContainer
      navigation="back"
      title={building.name}
      overline={joinLabels(t(`buildings.types.${building.type}`), building.addressLabel)}
      actions={[
        {
          icon: "create-outline",
          label: t("buildings.edit"),
          onPress: () => router.navigate(`/buildings/${buildingId}/edit`),
        },
      ]}
    >
      <FigureCard figures={figures} />
      <FloorList buildingId={buildingId} floors={floors} />
      <View className="mt-6">
        <BuildingLinks buildingId={buildingId} />
      </View>
      <NotesAndPhotosStrip buildingId={buildingId} />
      <PillButton
        variant="danger"
        icon="trash-outline"
        label={t("buildings.delete")}
        className="mt-8"
        onPress={() => deleteBuilding(building)}
      />
    </ScreenContainer>
  );
}
