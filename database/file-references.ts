import { sql } from "drizzle-orm";
import type { Database } from "@/database/database";

/**
 * Returns the relative path of every stored file that a row refers to. By convention these are the
 * values of all columns named `path` or `*_path`, so a new table cannot be forgotten here.
 */
export function listReferencedPaths(database: Database): Set<string> {
  const pathColumns = database.values<[string, string]>(sql`
    select tables.name, columns.name
    from sqlite_master as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and (columns.name = 'path' or columns.name glob '*_path')`);
  const selects = pathColumns.map(([tableName, columnName]) => {
    const column = sql.identifier(columnName);
    return sql`select ${column} from ${sql.identifier(tableName)} where ${column} is not null`;
  });
  return new Set(database.values<[string]>(sql.join(selects, sql` union all `)).flat());
}
