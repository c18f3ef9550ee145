import { sql } from "drizzle-orm";
import type { Database } from "@/database/database";

/** Returns the rows of every table, by table name. */
export function readAllRows(database: Database): Record<string, unknown[]> {
  const tableNames = database.values<[string]>(
    sql`select name from sqlite_master where type = 'table'`,
  );
  return Object.fromEntries(
    tableNames.map(([name]) => [
      name,
      database.all(sql`select * from ${sql.identifier(name)} order by rowid`),
    ]),
  );
}
