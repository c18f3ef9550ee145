import type { Database } from "@/database/database";

export interface DatabaseConnection {
  database: Database;
  /** Calls listener once, shortly after one or more writes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  close(): void;
}

export interface DatabaseDriver {
  /** Opens the SQLite file, and creates it if it is missing. */
  open(directoryUri: string, fileName: string): DatabaseConnection;
}
