import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import type { IconAction } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";
import { SwipeToDelete } from "@/components/ui/swipe-to-delete";
import DueItemRow from "@/components/upkeep/due-item-row";
import PermissionNotice from "@/components/upkeep/permission-notice";
import SuggestionList from "@/components/upkeep/suggestion-list";
import { useDeleteTask } from "@/components/upkeep/use-delete-task";
import { listBuildings } from "@/database/buildings";
import { listDueItems } from "@/database/due-items";
import { insertStatusHeadings, type DueItem } from "@/domain/upkeep/due-items";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useToday } from "@/hooks/use-today";

function UpkeepRow({ item }: { item: DueItem }) {
  const deleteTask = useDeleteTask();
  if (item.kind === "document") return <DueItemRow item={item} />;
  return (
    <SwipeToDelete itemId={item.id} onDelete={() => deleteTask(item)}>
      {(deleteActionProps) => <DueItemRow item={item} {...deleteActionProps} />}
    </SwipeToDelete>
  );
}

export default function UpkeepScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const { buildingId } = useLocalSearchParams<{ buildingId?: string }>();
  const building = useDatabaseQuery(listBuildings).find(({ id }) => id === buildingId);
  const items = useDatabaseQuery(listDueItems, buildingId);
  if (buildingId && !building) return <MissingRecordScreen />;

  const addAction: IconAction = {
    icon: "add",
    label: t("upkeep.add"),
    onPress: () => router.navigate({ pathname: "/tasks/new", params: { buildingId } }),
  };

  return (
    <ListScreen
      navigation="back"
      overline={building?.name ?? t("timeline.filters.allBuildings")}
      title={t("upkeep.title")}
      floatingAction={items.length > 0 ? addAction : undefined}
      footer={items.length === 0 && <PillButton {...addAction} />}
      listHeader={
        items.some(({ reminderLeadDays }) => reminderLeadDays !== null) && <PermissionNotice />
      }
      data={insertStatusHeadings(items, today)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === "status" ? (
          <AppText role="heading" variant="label" className="pt-5">
            {t(`upkeep.statuses.${item.status}`)}
          </AppText>
        ) : (
          <UpkeepRow item={item.entry} />
        )
      }
      emptyMessage={
        <View>
          <EmptyListMessage
            icon="calendar-outline"
            title={t("upkeep.empty.title")}
            message={t("upkeep.empty.message")}
          />
          <SuggestionList buildingId={buildingId} />
        </View>
      }
    />
  );
}
