import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EventRow from "@/components/timeline/event-row";
import TimelineEmptyMessage from "@/components/timeline/timeline-empty-message";
import YearHeading from "@/components/timeline/year-heading";
import { FilterChips } from "@/components/ui/choice-chips";
import type { IconAction } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen-container";
import UpkeepSummary from "@/components/upkeep/upkeep-summary";
import { listBuildings } from "@/database/buildings";
import { joinLabels } from "@/domain/labels";
import { EVENT_CATEGORIES, type EventCategory } from "@/domain/timeline-events";
import { insertYearHeadings } from "@/domain/year-sections";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { usePageLimit } from "@/hooks/use-page-limit";
import { loadTimelinePage, TIMELINE_PAGE_SIZE } from "@/services/timeline/timeline-page";

interface EventListProps extends Pick<ScreenProps, "navigation" | "overline"> {
  /** undefined lists the events of all buildings. */
  buildingId: string | undefined;
  buildingFilter?: ReactNode;
}

export default function EventList({
  buildingId,
  buildingFilter,
  navigation,
  overline,
}: EventListProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasBuildings = useDatabaseQuery(listBuildings).length > 0;
  const [category, setCategory] = useState<EventCategory>();
  const [areCategoriesShown, setAreCategoriesShown] = useState(false);
  const { limit, loadMore } = usePageLimit(TIMELINE_PAGE_SIZE);
  const { events, eventCount, yearTotals, handovers } = useDatabaseQuery(
    loadTimelinePage,
    { buildingId, category },
    limit,
  );

  const categoryOptions = [
    { value: undefined, label: t("timeline.filters.allCategories") },
    ...EVENT_CATEGORIES.map((value) => ({ value, label: t(`timeline.categories.${value}`) })),
  ];
  const addAction: IconAction = {
    icon: "add",
    label: t("timeline.add"),
    onPress: () => router.navigate({ pathname: "/events/new", params: { buildingId, category } }),
  };
  const filterAction: IconAction = {
    icon: areCategoriesShown ? "funnel" : "funnel-outline",
    label: t(areCategoriesShown ? "timeline.filters.hide" : "timeline.filters.show"),
    onPress() {
      setCategory(undefined);
      setAreCategoriesShown(!areCategoriesShown);
    },
  };

  return (
    <ListScreen
      navigation={navigation}
      overline={joinLabels(overline, eventCount > 0 && t("timeline.count", { count: eventCount }))}
      title={t("timeline.title")}
      actions={eventCount > 0 || areCategoriesShown ? [filterAction] : undefined}
      floatingAction={eventCount > 0 || category ? addAction : undefined}
      listHeader={
        <View className="gap-2 pb-4">
          {buildingFilter}
          {areCategoriesShown && (
            <FilterChips
              label={t("timeline.form.category")}
              options={categoryOptions}
              value={category}
              onChange={setCategory}
            />
          )}
          {hasBuildings && !category && <UpkeepSummary buildingId={buildingId} />}
        </View>
      }
      data={insertYearHeadings(events)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={() => loadMore(events.length)}
      renderItem={({ item }) =>
        item.type === "year" ? (
          <YearHeading
            year={item.year}
            totals={yearTotals.filter(({ year }) => year === item.year)}
          />
        ) : (
          <EventRow
            event={item.entry}
            handover={handovers.find(({ eventId }) => eventId === item.entry.id)}
            isLastOfYear={item.isLastOfYear}
          />
        )
      }
      emptyMessage={
        <TimelineEmptyMessage
          hasBuildings={hasBuildings}
          hasCategoryFilter={category !== undefined}
          addAction={addAction}
          onClearCategory={() => setCategory(undefined)}
        />
      }
    />
  );
}
