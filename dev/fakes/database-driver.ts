import { drizzle } from "drizzle-orm/sql-js";
import type { SqlJsStatic } from "sql.js";
import type { DatabaseConnection, DatabaseDriver } from "@/services/device/database-driver";
import { joinUri } from "@/services/device/file-store";
import type { FakeEnvironment } from "./environment";

export interface FakeDatabaseDriver extends DatabaseDriver {
  /** Called before each statement. Tests count statements here, or throw to make one fail. */
  onStatement?: (statement: string) => void;
}

/** Runs sql.js in memory, and saves the database to the file store after each burst of writes. */
function openConnection(
  sqlJs: SqlJsStatic,
  { fileStore, simulation }: FakeEnvironment,
  uri: string,
  onStatement: (statement: string) => void,
): DatabaseConnection {
  const client = new sqlJs.Database(
    fileStore.exists(uri) ? new Uint8Array(fileStore.readBytesSync(uri)) : null,
  );
  const listeners = new Set<() => void>();
  let hasUnsavedWrites = false;

  function saveWrites(): void {
    if (!hasUnsavedWrites) return;
    hasUnsavedWrites = false;
    fileStore.setFile(uri, client.export());
    // export() reopens the database, which resets this pragma.
    client.run("pragma foreign_keys = on");
  }

  function logQuery(statement: string): void {
    onStatement(statement);
    if (simulation.getState().isStorageFull && /^\s*(insert|update)/i.test(statement)) {
      throw new Error("database or disk is full");
    }
    if (
      hasUnsavedWrites ||
      !/^\s*(insert|update|delete|create|alter|drop|pragma user_version =)/i.test(statement)
    )
      return;
    hasUnsavedWrites = true;
    void Promise.resolve().then(() => {
      saveWrites();
      for (const listener of [...listeners]) listener();
    });
  }

  return {
    database: drizzle(client, { logger: { logQuery } }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close() {
      saveWrites();
      listeners.clear();
      client.close();
    },
  };
}

/** Like expo-sqlite, it hands out one shared connection per open file. */
export function createFakeDatabaseDriver(
  sqlJs: SqlJsStatic,
  environment: FakeEnvironment,
): FakeDatabaseDriver {
  const connections = new Map<string, DatabaseConnection>();
  const driver: FakeDatabaseDriver = {
    open(directoryUri, fileName) {
      const uri = joinUri(directoryUri, fileName);
      const connection =
        connections.get(uri) ??
        openConnection(sqlJs, environment, uri, (statement) => driver.onStatement?.(statement));
      connections.set(uri, connection);
      return {
        ...connection,
        close() {
          connections.delete(uri);
          connection.close();
        },
      };
    },
  };
  return driver;
}
