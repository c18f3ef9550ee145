// Starts the production iOS bundle on every route with the demo database, and once without data.
// Arguments: the bundle runner's path, the bundle's path.
import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { loadDemoData } from "@/dev/demo";
import { EXPECTED_TEXTS } from "@/dev/scripts/expected-texts";
import { getRouteUrl, listRoutePatterns } from "@/dev/testing/route-urls";
import { createTestServices } from "@/dev/testing/test-services";
import { getDatabaseUri } from "@/services/storage/database-file";

const [runnerPath, bundlePath] = process.argv.slice(2);

function startBundle(url: string, expectedText: string, ...runnerArguments: string[]): void {
  const { status } = spawnSync(
    "node",
    [
      runnerPath,
      bundlePath,
      "--scheme",
      "raumfolio",
      "--route",
      url,
      "--expect-text",
      expectedText,
      ...runnerArguments,
    ],
    { stdio: "inherit" },
  );
  if (status !== 0) {
    console.error(`The bundle failed on url=${url}.`);
    process.exitCode = 1;
  }
}

async function startEveryRoute(): Promise<void> {
  const services = await createTestServices();
  await loadDemoData(services);
  const databasePath = path.join(path.dirname(bundlePath), "demo.sqlite");
  writeFileSync(
    databasePath,
    await services.fileStore.readBytes(getDatabaseUri(services.dataDirectory)),
  );

  startBundle("/", "No buildings yet");
  for (const pattern of listRoutePatterns()) {
    const expectedText = EXPECTED_TEXTS[pattern];
    if (!expectedText) throw new Error(`EXPECTED_TEXTS has no entry for pattern=${pattern}.`);
    startBundle(getRouteUrl(services.database, pattern), expectedText, "--database", databasePath);
  }
}

void startEveryRoute();
