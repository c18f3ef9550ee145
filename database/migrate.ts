import { sql } from "drizzle-orm";
import type { Database } from "@/database/database";
import bundledMigrations from "@/database/migrations/statements.json";

/** The SQL statements that lead from one schema version to the next. */
export type Migration = string[];

export const MIGRATIONS: Migration[] = bundledMigrations;

/** Returns the number of migrations that database has received. */
export function getSchemaVersion(database: Database): number {
  return database.values<[number]>(sql`pragma user_version`)[0][0];
}

/** Applies the pending migrations in one transaction, then turns foreign keys on. */
export function migrateDatabase(database: Database, migrations: Migration[] = MIGRATIONS): void {
  const schemaVersion = getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `schemaVersion=${schemaVersion} is newer than this app's, ${migrations.length}.`,
    );
  }
  if (schemaVersion < migrations.length) {
    // With foreign keys on, rebuilding a table cascades and deletes its child rows.
    database.run(sql`pragma foreign_keys = off`);
    database.transaction((transaction) => {
      for (const statement of migrations.slice(schemaVersion).flat()) {
        transaction.run(sql.raw(statement));
      }
      const violations = transaction.all(sql`pragma foreign_key_check`);
      if (violations.length > 0) {
        throw new Error(`Migration left foreign key violations: ${JSON.stringify(violations[0])}`);
      }
      transaction.run(sql.raw(`pragma user_version = ${migrations.length}`));
    });
  }
  database.run(sql`pragma foreign_keys = on`);
}
