import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import SearchResultRow from "@/components/search/search-result-row";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { ListScreen } from "@/components/ui/list-screen";
import { SearchInput } from "@/components/ui/search-input";
import { SectionHeader } from "@/components/ui/section-header";
import { listSearchRecords } from "@/database/search-records";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { buildSearchIndex, searchRecords } from "@/services/search/search-index";
import {
  buildResultItems,
  COLLAPSED_GROUP_SIZE,
  type GroupHeading,
  type SearchKind,
} from "@/services/search/search-results";

export default function SearchScreen() {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState("");
  const [expandedKinds, setExpandedKinds] = useState<SearchKind[]>([]);
  const query = useDeferredValue(typedQuery.trim());
  const records = useDatabaseQuery(listSearchRecords);
  const index = useMemo(() => buildSearchIndex(records, t), [records, t]);
  const matches = query === "" ? [] : searchRecords(index, query);
  const emptyReason = query === "" ? "start" : "noMatches";

  function renderHeading({ kind, matchCount }: GroupHeading) {
    const action = expandedKinds.includes(kind)
      ? {
          label: t("search.showFewer"),
          onPress: () => setExpandedKinds(expandedKinds.filter((otherKind) => otherKind !== kind)),
        }
      : {
          label: t("search.showAll", { count: matchCount }),
          onPress: () => setExpandedKinds([...expandedKinds, kind]),
        };
    return (
      <SectionHeader
        title={t(`search.kinds.${kind}`)}
        action={matchCount > COLLAPSED_GROUP_SIZE ? action : undefined}
      />
    );
  }

  return (
    <ListScreen
      navigation="back"
      overline={
        query === ""
          ? t("timeline.filters.allBuildings")
          : t("search.resultCount", { count: matches.length })
      }
      title={t("search.title")}
      listHeader={
        <SearchInput
          label={t("search.title")}
          placeholder={t("search.placeholder")}
          value={typedQuery}
          onChange={setTypedQuery}
          autoFocus
        />
      }
      data={buildResultItems(matches, expandedKinds)}
      keyExtractor={(item) => (item.type === "heading" ? item.kind : item.record.id)}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === "heading" ? (
          renderHeading(item)
        ) : (
          <SearchResultRow record={item.record} query={query} />
        )
      }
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
