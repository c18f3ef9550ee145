import { drizzle } from "drizzle-orm/sql-js";
import type { SqlJsStatic } from "sql.js";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import type { DatabaseConnection, DatabaseDriver } from "@/services/device/database-driver";
import { joinUri } from "@/services/device/file-store";
import { CHANGE_COUNTER_OFFSET, readChangeCounter } from "@/services/storage/database-file";

export interface FakeDatabaseDriver extends DatabaseDriver {
  /** Called before each statement. Tests count statements here, or throw to make one fail. */
  onStatement?: (statement: string) => void;
  listOpenUris(): string[];
}

/**
 * Runs sql.js in memory, and saves the database to the file store after each burst of writes. A save
 * keeps every commit and rolls back an open transaction, as SQLite's journal does after a kill.
 */
function openConnection(
  sqlJs: SqlJsStatic,
  { fileStore, simulation }: FakeEnvironment,
  uri: string,
  onStatement: (statement: string) => void,
): DatabaseConnection {
  if (!fileStore.exists(uri)) fileStore.setFile(uri, new Uint8Array());
  const client = new sqlJs.Database(new Uint8Array(fileStore.readBytesSync(uri)));
  const listeners = new Set<() => void>();
  let hasUnsavedWrites = false;
  let isInTransaction = false;

  function saveWrites(): void {
    if (!hasUnsavedWrites) return;
    hasUnsavedWrites = false;
    if (isInTransaction) client.run("rollback");
    isInTransaction = false;
    // SQLite does not recreate a file that was removed while it was open.
    if (!fileStore.exists(uri)) return;
    const bytes = client.export();
    // export() resets the change counter, which SQLite increments in a real file.
    const previousCounter = fileStore.getSize(uri) > 0 ? readChangeCounter(fileStore, uri) : 0;
    new DataView(bytes.buffer, bytes.byteOffset).setUint32(
      CHANGE_COUNTER_OFFSET,
      previousCounter + 1,
    );
    fileStore.setFile(uri, bytes);
  }

  function logQuery(statement: string): void {
    onStatement(statement);
    if (/^(begin|commit$|rollback$)/.test(statement))
      isInTransaction = statement.startsWith("begin");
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

/** Like expo-sqlite, it shares one connection per file, and closes it with its last reference. */
export function createFakeDatabaseDriver(
  sqlJs: SqlJsStatic,
  environment: FakeEnvironment,
): FakeDatabaseDriver {
  const connections = new Map<string, { connection: DatabaseConnection; referenceCount: number }>();
  const driver: FakeDatabaseDriver = {
    listOpenUris: () => [...connections.keys()],
    open(directoryUri, fileName) {
      const uri = joinUri(directoryUri, fileName);
      const shared = connections.get(uri) ?? {
        connection: openConnection(sqlJs, environment, uri, (statement) =>
          driver.onStatement?.(statement),
        ),
        referenceCount: 0,
      };
      shared.referenceCount += 1;
      connections.set(uri, shared);
      return {
        ...shared.connection,
        close() {
          shared.referenceCount -= 1;
          if (shared.referenceCount > 0) return;
          connections.delete(uri);
          shared.connection.close();
        },
      };
    },
  };
  return driver;
}
