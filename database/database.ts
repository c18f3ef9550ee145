import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

/** A connection or a transaction: expo-sqlite on the phone, sql.js in tests and the preview. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;
