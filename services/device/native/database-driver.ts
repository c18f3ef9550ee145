import { drizzle } from "drizzle-orm/expo-sqlite";
import { addDatabaseChangeListener, openDatabaseSync } from "expo-sqlite";
import type { DatabaseDriver } from "@/services/device/database-driver";
import { createFinalizingClient } from "@/services/device/native/finalizing-client";

/** expo-sqlite emits one event per changed row; listener runs once per burst. */
function subscribeToChanges(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const subscription = addDatabaseChangeListener(() => {
    timer ??= setTimeout(() => {
      timer = undefined;
      listener();
    }, 0);
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function createNativeDatabaseDriver(): DatabaseDriver {
  return {
    open(directoryUri, fileName) {
      const client = openDatabaseSync(fileName, { enableChangeListener: true }, directoryUri);
      return {
        database: drizzle(createFinalizingClient(client)),
        subscribe: subscribeToChanges,
        close: () => client.closeSync(),
      };
    },
  };
}
