import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import EventList from "@/components/timeline/event-list";
import { FilterChips } from "@/components/ui/choice-chips";
import { listBuildings } from "@/database/buildings";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function TimelineScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ buildingId?: string }>();
  const buildings = useDatabaseQuery(listBuildings);
  // The parameter can outlive its building.
  const buildingId = buildings.find(({ id }) => id === params.buildingId)?.id;
  const buildingOptions = [
    { value: undefined, label: t("timeline.filters.allBuildings") },
    ...buildings.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <EventList
      buildingId={buildingId}
      buildingFilter={
        buildings.length > 1 && (
          <FilterChips
            label={t("timeline.form.building")}
            options={buildingOptions}
            value={buildingId}
            onChange={(selectedId) => router.setParams({ buildingId: selectedId })}
          />
        )
      }
    />
  );
}
