import type { SearchRecord } from "@/database/search-records";

export type SearchKind = SearchRecord["kind"];

export interface GroupHeading {
  type: "heading";
  kind: SearchKind;
  matchCount: number;
}

type ResultItem = GroupHeading | { type: "record"; record: SearchRecord };

export const COLLAPSED_GROUP_SIZE = 5;

/** Groups matches by kind. A group that is not in expandedKinds shows only its first records. */
export function buildResultItems(
  matches: SearchRecord[],
  expandedKinds: SearchKind[],
): ResultItem[] {
  const kinds = [...new Set(matches.map((record) => record.kind))];
  return kinds.flatMap((kind): ResultItem[] => {
    const group = matches.filter((record) => record.kind === kind);
    const visibleRecords = expandedKinds.includes(kind)
      ? group
      : group.slice(0, COLLAPSED_GROUP_SIZE);
    return [
      { type: "heading", kind, matchCount: group.length },
      ...visibleRecords.map((record): ResultItem => ({ type: "record", record })),
    ];
  });
}
