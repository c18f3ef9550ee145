import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeleteBuilding } from "@/components/buildings/use-delete-building";
import PlanThumbnail from "@/components/floor-plan/plan-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { StatusBadge } from "@/components/ui/status-badge";
import { SwipeToDelete } from "@/components/ui/swipe-to-delete";
import type { BuildingOverview } from "@/database/building-overviews";
import { useFormatters } from "@/hooks/use-formatters";

function CoverPlan({ building }: { building: BuildingOverview }) {
  const { t } = useTranslation();
  return (
    <View className="h-52 bg-surface">
      <PlanThumbnail rooms={[]} hasGrid />
      <View className="items-start px-3.5 pt-3.5">
        <StatusBadge tone="primary" label={t(`buildings.types.${building.type}`)} />
      </View>
      <View className="mx-3 mb-2.5 flex-1 items-center justify-center gap-2 pb-6">
        <PlanThumbnail rooms={building.coverRooms} padding={4} />
        {building.coverRooms.length === 0 && (
          <>
            <Icon name="scan-outline" size={32} color="muted" />
            <AppText variant="secondary">{t("buildings.noPlan")}</AppText>
          </>
        )}
      </View>
    </View>
  );
}

export default function BuildingCard({ building }: { building: BuildingOverview }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTotalArea } = useFormatters();
  const deleteBuilding = useDeleteBuilding();
  return (
    <View className="pb-[18px]">
      <SwipeToDelete itemId={building.id} isCard onDelete={() => deleteBuilding(building)}>
        {(deleteActionProps) => (
          <Card
            className="overflow-hidden"
            onPress={() => router.navigate(`/buildings/${building.id}`)}
            {...deleteActionProps}
          >
            <CoverPlan building={building} />
            <View className="gap-0.5 p-5">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <AppText variant="heading" numberOfLines={2} className="max-w-full">
                  {building.name}
                </AppText>
                <AppText variant="heading" isTabular>
                  {formatTotalArea(building.roomAreas)}
                </AppText>
              </View>
              <View className="flex-row items-center gap-1">
                {building.addressLabel !== null && (
                  <Icon name="location-outline" size={15} color="muted" />
                )}
                <AppText variant="secondary" numberOfLines={1} className="mr-2 flex-1">
                  {building.addressLabel}
                </AppText>
                <AppText variant="secondary">
                  {t("buildings.floorCount", { count: building.floorCount })}
                </AppText>
              </View>
            </View>
          </Card>
        )}
      </SwipeToDelete>
    </View>
  );
}
