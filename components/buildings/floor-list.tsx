import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PlanThumbnail from "@/components/floor-plan/plan-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { MenuPanel } from "@/components/ui/menu-panel";
import { PillButton } from "@/components/ui/pill-button";
import { SectionHeader } from "@/components/ui/section-header";
import type { FloorOverview } from "@/database/building-overviews";
import { getDefaultFloorLabel, listUnusedLevels } from "@/domain/floors";
import { joinLabels } from "@/domain/labels";
import { useAction } from "@/hooks/use-action";
import { useCountLabels } from "@/hooks/use-count-labels";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { addFloor } from "@/services/buildings/floors";

function FloorRow({ floor }: { floor: FloorOverview }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTotalArea } = useFormatters();
  const getCountLabels = useCountLabels();
  const { photo, note } = floor.counts;
  const [attachmentLabel] = getCountLabels({ photo, note });
  return (
    <ListRow
      title={floor.label}
      subtitle={joinLabels(t("buildings.roomCount", { count: floor.roomCount }), attachmentLabel)}
      value={formatTotalArea(floor.rooms)}
      hasChevron
      onPress={() => router.navigate(`/floors/${floor.id}`)}
      leading={
        <View className="h-14 w-14 items-center justify-center rounded-2xl bg-surface">
          {floor.roomCount > 0 ? (
            <PlanThumbnail rooms={floor.rooms} padding={9} />
          ) : (
            <Icon name="layers-outline" color="muted" />
          )}
        </View>
      }
    />
  );
}

function NoFloorsCard({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <Card className="mt-4 p-4">
      <AppText role="heading" variant="rowTitle">
        {t("buildings.detail.noFloorsTitle")}
      </AppText>
      <AppText variant="secondary">{t("buildings.detail.noFloorsMessage")}</AppText>
      <PillButton
        icon="add"
        label={t("buildings.detail.addFloor")}
        className="mt-4"
        onPress={onAdd}
      />
    </Card>
  );
}

export default function FloorList({
  buildingId,
  floors,
}: {
  buildingId: string;
  floors: FloorOverview[];
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const unusedLevels = listUnusedLevels(floors);
  const hasUnusedLevel = unusedLevels.length > 0;
  const [addLevel] = useAction((level: number) => {
    const { id } = addFloor(services, buildingId, level);
    services.haptics.playEffect("save");
    router.navigate(`/floors/${id}`);
  });
  const openPanel = (): void => setIsPanelOpen(true);

  return (
    <View>
      {floors.length === 0 ? (
        <NoFloorsCard onAdd={openPanel} />
      ) : (
        <SectionHeader
          title={t("buildings.detail.floors")}
          action={{
            label: t(
              hasUnusedLevel ? "buildings.detail.addFloor" : "buildings.detail.allLevelsUsed",
            ),
            icon: hasUnusedLevel ? "add" : undefined,
            disabled: !hasUnusedLevel,
            onPress: openPanel,
          }}
        />
      )}
      {floors.map((floor) => (
        <FloorRow key={floor.id} floor={floor} />
      ))}
      <MenuPanel
        title={t("buildings.detail.addFloor")}
        isOpen={isPanelOpen}
        onClose={() => setIsPanelOpen(false)}
        items={unusedLevels.map((level) => ({
          icon: level === 0 ? "home-outline" : "layers-outline",
          title: getDefaultFloorLabel(t, level),
          onPress: () => addLevel(level),
        }))}
      />
    </View>
  );
}
