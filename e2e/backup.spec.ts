import type { Page } from "@playwright/test";
import { drizzle } from "drizzle-orm/sql-js";
import JSZip from "jszip";
import initSqlJs from "sql.js";
import { readAllRows } from "@/dev/testing/read-all-rows";
import { corruptDatabase, openBackupScreen } from "@/e2e/support/backup";
import { expect, test } from "@/e2e/support/fixtures";

/** Returns every row, every stored file as base64, and the deviceId. */
async function readStoredData(page: Page) {
  const { database, files, deviceId } = await page.evaluate(async () => {
    const { fileStore, settingsStore } = window.raumfolioDev.device;
    const directory = `${fileStore.documentDirectory}data/${await settingsStore.getItem("dataDirectory")}`;
    const contentByPath = {};
    for (const { path } of fileStore.listFiles(`${directory}/buildings`)) {
      contentByPath[path] = await fileStore.readBase64(`${directory}/buildings/${path}`);
    }
    return {
      database: await fileStore.readBase64(`${directory}/raumfolio.sqlite`),
      files: contentByPath,
      deviceId: JSON.parse(await settingsStore.getItem("settings")).deviceId,
    };
  });
  const sqlJs = await initSqlJs();
  const rows = readAllRows(drizzle(new sqlJs.Database(Buffer.from(database, "base64"))));
  return { rows, files, deviceId };
}

test("back up, delete all and restore gives equal rows and byte-equal files", async ({
  app,
  page,
  t,
}) => {
  await app.loadDemoData();
  await openBackupScreen({ app, t });
  const backup = await app.receiveSharedFile(() => app.pressControl("Back up now"));
  const original = await readStoredData(page);
  expect(Object.keys(original.files).length).toBeGreaterThan(10);

  await app.pressControl("Back");
  await app.pressControl("Delete all data");
  await app.answerDialog("Delete everything");
  await app.pressControl("Buildings", "tab");
  await expect(app.getText("No buildings yet")).toBeVisible();
  expect((await readStoredData(page)).files).toEqual({});

  await app.pressControl("Restore a backup");
  await app.selectFiles(() => app.pressControl("Choose backup file"), {
    "backup.zip": backup.content,
  });
  await app.pressControl("Restore this backup");
  await app.answerDialog("Done");
  await expect(app.getText("Lake House")).toBeVisible();
  await app.reload();

  expect(await readStoredData(page)).toEqual(original);
});

test("the recovery screen shares the raw files of a database that does not open", async ({
  app,
  page,
}) => {
  await app.loadDemoData();
  const { files } = await readStoredData(page);
  await corruptDatabase(page);
  await app.reload();

  const { content } = await app.receiveSharedFile(() => app.pressControl("Share the raw files"));

  const archive = await JSZip.loadAsync(content);
  expect(archive.file(/\/buildings\//)).toHaveLength(Object.keys(files).length);
});
