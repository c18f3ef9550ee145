import { sql } from "drizzle-orm";
import type { Database } from "@/database/database";

/** Throws if a page or a record of database is malformed. */
export function assertIntegrity(database: Database): void {
  const [[result]] = database.values<[string]>(sql`pragma quick_check(1)`);
  if (result !== "ok") throw new Error(`The database is corrupt: quick_check=${result}`);
}

/** Returns the row count of every table by name. A new table is included without a change here. */
export function countRowsByTable(database: Database): Record<string, number> {
  const tableNames = database.values<[string]>(
    sql`select name from sqlite_master where type = 'table' and name not glob 'sqlite_*' order by name`,
  );
  return Object.fromEntries(
    tableNames.map(([tableName]) => {
      const [[rowCount]] = database.values<[number]>(
        sql`select count(*) from ${sql.identifier(tableName)}`,
      );
      return [tableName, rowCount];
    }),
  );
}
