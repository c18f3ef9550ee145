import type { CalendarDate } from "@/domain/dates";

export type YearSectionItem<Entry> =
  | { type: "year"; key: string; year: string }
  | { type: "entry"; key: string; entry: Entry; isLastOfYear: boolean };

export function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

/** Flattens entries, which are sorted by date, into list items with a heading before each year. */
export function insertYearHeadings<Entry extends { id: string; date: CalendarDate }>(
  entries: Entry[],
): YearSectionItem<Entry>[] {
  const years = entries.map((entry) => getYear(entry.date));
  return entries.flatMap((entry, index): YearSectionItem<Entry>[] => {
    const year = years[index];
    const entryItem = {
      type: "entry",
      key: entry.id,
      entry,
      isLastOfYear: years[index + 1] !== year,
    } as const;
    return years[index - 1] === year ? [entryItem] : [{ type: "year", key: year, year }, entryItem];
  });
}
