import { eq, sql, type Column, type SQL } from "drizzle-orm";

/** Drizzle omits the LIMIT clause for a negative value. */
export const NO_LIMIT = -1;

/** Returns `column = value`, or no condition if value is undefined. */
export function matchOptionalValue(column: Column, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** Returns `column in values` with one bound parameter, so SQLite's parameter limit does not apply. */
export function matchOptionalValues(column: Column, values: string[] | undefined): SQL | undefined {
  return values && sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
