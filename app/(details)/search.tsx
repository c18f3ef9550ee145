import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import SearchResultRow from "@/components/search/search-result-row";
import { AppText } from "@/components/ui/app-text";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { Icon } from "@/components/ui/icon";
import { ListScreen } from "@/components/ui/list-screen";
import { SearchInput } from "@/components/ui/search-input";
import { SectionHeader } from "@/components/ui/section-header";
import { TapTarget } from "@/components/ui/tap-target";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import {
  buildResultItems,
  loadSearchGroups,
  type GroupLimits,
  type SearchGroup,
} from "@/services/search/search-results";

const PAGE_SIZE = 50;

function ShowMoreButton({ group, onPress }: { group: SearchGroup; onPress: () => void }) {
  const { t } = useTranslation();
  const count = Math.min(PAGE_SIZE, group.matchCount - group.records.length);
  return (
    <TapTarget onPress={onPress} className="min-h-11 flex-row items-center justify-center gap-1.5">
      <AppText variant="action">{t("search.showMore", { count })}</AppText>
      <Icon name="chevron-down" size={16} />
    </TapTarget>
  );
}

export default function SearchScreen() {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState("");
  const [limits, setLimits] = useState<GroupLimits>({});
  const query = useDeferredValue(typedQuery.trim());
  const groups = useDatabaseQuery(loadSearchGroups, t, query, limits);
  const matchCount = groups.reduce((sum, group) => sum + group.matchCount, 0);
  const emptyReason = query === "" ? "start" : "noMatches";

  function changeQuery(text: string): void {
    setTypedQuery(text);
    setLimits({});
  }

  function extendGroup({ kind, records }: SearchGroup): void {
    setLimits({ ...limits, [kind]: records.length + PAGE_SIZE });
  }

  return (
    <ListScreen
      navigation="back"
      overline={
        query === ""
          ? t("timeline.filters.allBuildings")
          : t("search.resultCount", { count: matchCount })
      }
      title={t("search.title")}
      listHeader={
        <SearchInput
          label={t("search.title")}
          placeholder={t("search.placeholder")}
          value={typedQuery}
          onChange={changeQuery}
          autoFocus
        />
      }
      data={buildResultItems(groups)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => {
        switch (item.type) {
          case "heading":
            return <SectionHeader title={t(`search.kinds.${item.group.kind}`)} />;
          case "record":
            return <SearchResultRow record={item.record} query={query} />;
          case "showMore":
            return <ShowMoreButton group={item.group} onPress={() => extendGroup(item.group)} />;
        }
      }}
      emptyMessage={
        <EmptyListMessage
          icon="search-outline"
          title={t(`search.${emptyReason}.title`)}
          message={t(`search.${emptyReason}.message`)}
        />
      }
    />
  );
}
