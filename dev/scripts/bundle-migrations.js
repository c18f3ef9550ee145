// Collects drizzle-kit's SQL files into one JSON file that Metro, Jest and Node can all import.
const fs = require("node:fs");
const path = require("node:path");
const { readMigrationFiles } = require("drizzle-orm/migrator");

const migrationsDirectory = path.join(__dirname, "../../database/migrations");
const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
fs.writeFileSync(
  path.join(migrationsDirectory, "statements.json"),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
