import { and, inArray, or, sql, type Column, type SQL } from "drizzle-orm";
import {
  containsTerm,
  listSearchTerms,
  normalizeSearchText,
  type SearchTerm,
} from "@/domain/search-text";

/** A query over records that are also found by category name and year: "boiler invoice 2019". */
export interface DatedSearch {
  query: string;
  /** The translated name of each category. */
  categoryNames: Record<string, string>;
}

/** Unlike LIKE, instr() has no wildcard characters. */
function matchTerm(text: Column | SQL, term: SearchTerm): SQL | undefined {
  return or(...term.map((spelling) => sql`instr(${text}, ${spelling}) > 0`));
}

/** Matches the rows whose searchText column contains every word of query. */
export function matchSearchText(searchText: Column, query: string): SQL | undefined {
  return and(...listSearchTerms(query).map((term) => matchTerm(searchText, term)));
}

/** Matches the rows that have every word of query in their text, category name or year. */
export function matchDatedSearch(
  table: { searchText: Column; category: Column; date: Column },
  { query, categoryNames }: DatedSearch,
): SQL | undefined {
  const conditions = listSearchTerms(query).map((term) => {
    const categories = Object.keys(categoryNames).filter((category) =>
      containsTerm(normalizeSearchText(categoryNames[category]), term),
    );
    return or(
      matchTerm(table.searchText, term),
      matchTerm(sql`substr(${table.date}, 1, 4)`, term),
      inArray(table.category, categories),
    );
  });
  return and(...conditions);
}
