import { text } from "drizzle-orm/sqlite-core";
import { createId } from "@/database/ids";
import { getCurrentInstant } from "@/domain/dates";

// The return types are inferred: Drizzle derives each row type from them.

export function defineIdColumn() {
  return text("id").primaryKey().$defaultFn(createId);
}

/** An instant that defaults to the time of the insert. */
export function defineInstantColumn(columnName: string) {
  return text(columnName).notNull().$defaultFn(getCurrentInstant);
}

/** The row's text after normalizeSearchText. Each write sets it, since SQLite folds only ASCII case. */
export function defineSearchTextColumn() {
  return text("search_text").notNull().default("");
}
