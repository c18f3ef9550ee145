import path from "node:path";
import { MIGRATIONS } from "@/database/migrate";
import { BACKUP_FORMAT_VERSION } from "@/domain/backup/manifest";

/** Holds one directory per released version, each with a raumfolio.sqlite and a backup.zip. */
export const FIXTURES_DIRECTORY = path.join(__dirname, "../fixtures/storage");

export const CURRENT_FIXTURE_NAME = `format-${BACKUP_FORMAT_VERSION}-schema-${MIGRATIONS.length}`;
