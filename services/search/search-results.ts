import type { TFunction } from "i18next";
import type { Database } from "@/database/database";
import {
  searchBuildings,
  searchDocuments,
  searchEvents,
  searchNotes,
  searchPhotos,
  searchRooms,
  searchTasks,
  type SearchPage,
  type SearchRecord,
} from "@/database/search-records";

export type SearchKind = SearchRecord["kind"];

/** The number of records to read per kind. A missing kind has INITIAL_GROUP_SIZE. */
export type GroupLimits = Partial<Record<SearchKind, number>>;

export interface SearchGroup extends SearchPage {
  kind: SearchKind;
}

type ResultItem =
  | { type: "heading" | "showMore"; key: string; group: SearchGroup }
  | { type: "record"; key: string; record: SearchRecord };

export const INITIAL_GROUP_SIZE = 5;

/** Returns one group for each kind of record that matches query. */
export function loadSearchGroups(
  database: Database,
  t: TFunction,
  query: string,
  limits: GroupLimits,
): SearchGroup[] {
  if (query === "") return [];

  const getLimit = (kind: SearchKind): number => limits[kind] ?? INITIAL_GROUP_SIZE;
  const documentSearch = {
    query,
    categoryNames: t("documents.categories", { returnObjects: true }),
  };
  const eventSearch = { query, categoryNames: t("timeline.categories", { returnObjects: true }) };
  const groups: SearchGroup[] = [
    { kind: "building", ...searchBuildings(database, query, getLimit("building")) },
    { kind: "room", ...searchRooms(database, query, getLimit("room")) },
    { kind: "document", ...searchDocuments(database, documentSearch, getLimit("document")) },
    { kind: "event", ...searchEvents(database, eventSearch, getLimit("event")) },
    { kind: "task", ...searchTasks(database, query, getLimit("task")) },
    { kind: "note", ...searchNotes(database, query, getLimit("note")) },
    { kind: "photo", ...searchPhotos(database, query, getLimit("photo")) },
  ];
  return groups.filter(({ matchCount }) => matchCount > 0);
}

/** Flattens groups into list items. A group with unread matches ends with a showMore item. */
export function buildResultItems(groups: SearchGroup[]): ResultItem[] {
  return groups.flatMap((group) => {
    const items: ResultItem[] = [
      { type: "heading", key: `${group.kind}-heading`, group },
      ...group.records.map((record): ResultItem => ({ type: "record", key: record.id, record })),
    ];
    if (group.records.length < group.matchCount)
      items.push({ type: "showMore", key: `${group.kind}-show-more`, group });
    return items;
  });
}
