import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from "expo-sqlite";

type QueryResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  "changes" | "lastInsertRowId" | "getAllSync" | "getFirstSync"
>;

/**
 * Returns the part of client that Drizzle calls. Drizzle prepares a statement for each query and
 * never finalizes it, and expo-sqlite frees it, with its bound values, only when client closes.
 */
export function createFinalizingClient(client: SQLiteDatabase): SQLiteDatabase {
  function runQuery(
    source: string,
    execute: (statement: SQLiteStatement) => QueryResult,
  ): QueryResult {
    const statement = client.prepareSync(source);
    try {
      const result = execute(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        runQuery(source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        runQuery(source, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  } as SQLiteDatabase;
}
