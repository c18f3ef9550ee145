import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, IconTile, type IconName } from "@/components/ui/icon";
import { PillButton } from "@/components/ui/pill-button";
import { SectionHeader } from "@/components/ui/section-header";
import DueItemRow from "@/components/upkeep/due-item-row";
import { DUE_ITEM_ICONS } from "@/components/upkeep/upkeep-icons";
import { countDueItems, listDueItems } from "@/database/due-items";
import { joinLabels } from "@/domain/labels";
import { describeDueDate } from "@/domain/upkeep/due-items";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-today";

const MAX_ROW_COUNT = 3;

interface LinkCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function LinkCard({ icon, title, subtitle, onPress }: LinkCardProps) {
  return (
    <Card onPress={onPress} className="mt-2 flex-row items-center gap-3 p-3.5">
      <IconTile name={icon} />
      <View className="flex-1">
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}

/** The overdue and upcoming items that lead the Timeline tab. Without buildingId, those of all buildings. */
export default function UpkeepSummary({ buildingId }: { buildingId?: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const formatters = useFormatters();
  const today = useToday();
  const firstItems = useDatabaseQuery(listDueItems, buildingId, MAX_ROW_COUNT);
  const { overdue, upcoming } = useDatabaseQuery(countDueItems, buildingId, today);
  const dueCount = overdue + upcoming;
  const openList = (): void => router.navigate({ pathname: "/tasks", params: { buildingId } });

  if (firstItems.length === 0) {
    return (
      <LinkCard
        icon={DUE_ITEM_ICONS.task}
        title={t("upkeep.summary.planTitle")}
        subtitle={t("upkeep.summary.planMessage")}
        onPress={openList}
      />
    );
  }
  if (dueCount === 0) {
    const [nextItem] = firstItems;
    return (
      <LinkCard
        icon="checkmark-done"
        title={t("upkeep.summary.nothingDue")}
        subtitle={joinLabels(describeDueDate(t, formatters, nextItem, today), nextItem.title)}
        onPress={openList}
      />
    );
  }
  return (
    <View>
      <SectionHeader
        title={t("upkeep.title")}
        action={{ label: t("upkeep.showAll"), onPress: openList }}
      />
      <Card className="px-3.5 py-0.5">
        {firstItems.slice(0, dueCount).map((item, index) => (
          <DueItemRow key={item.id} item={item} hasDivider={index < dueCount - 1} />
        ))}
        {dueCount > MAX_ROW_COUNT && (
          <PillButton
            variant="text"
            label={t("upkeep.moreDue", { count: dueCount - MAX_ROW_COUNT })}
            onPress={openList}
          />
        )}
      </Card>
    </View>
  );
}
