import type { TFunction } from "i18next";
import type { SearchRecord } from "@/database/search-records";
import { createSearchMatcher, normalizeSearchText } from "@/domain/search-text";
import { getYear } from "@/domain/year-sections";

/** SQLite folds only ASCII case, so records are normalized once in memory and scanned per keystroke. */
export type SearchIndex = { record: SearchRecord; normalizedText: string }[];

/** Documents and events are also found by category name and year, as in "boiler invoice 2019". */
export function buildSearchIndex(records: SearchRecord[], t: TFunction): SearchIndex {
  const documentCategoryNames = t("documents.categories", { returnObjects: true });
  const eventCategoryNames = t("timeline.categories", { returnObjects: true });

  function getSearchableText(record: SearchRecord): string {
    switch (record.kind) {
      case "building":
        return `${record.title} ${record.addressLabel ?? ""}`;
      case "document":
        return `${record.title} ${documentCategoryNames[record.category]} ${getYear(record.date)}`;
      case "event":
        return `${record.title} ${eventCategoryNames[record.category]} ${getYear(record.date)} ${record.description}`;
      default:
        return record.title;
    }
  }

  return records.map((record) => ({
    record,
    normalizedText: normalizeSearchText(getSearchableText(record)),
  }));
}

export function searchRecords(index: SearchIndex, query: string): SearchRecord[] {
  const isMatch = createSearchMatcher(query);
  return index.filter((entry) => isMatch(entry.normalizedText)).map((entry) => entry.record);
}
