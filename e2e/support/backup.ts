import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { AppDriver } from "./app-driver";
import { selectFiles } from "./documents";

/** Goes from any tab through Settings to the backup screen. */
export async function openBackupScreen(app: AppDriver, t: TFunction) {
  await app.pressControl(t("common.tabs.settings"), "tab");
  await app.pressControl(new RegExp(t("backup.settingsRow")));
}

export function selectBackupFile(page: Page, app: AppDriver, buttonLabel: string, content: Buffer) {
  return selectFiles(page, () => app.pressControl(buttonLabel), { "backup.zip": content });
}

export async function corruptDatabase(page: Page) {
  await page.evaluate(() => {
    const { fileStore } = window.raumfolioDev.device;
    const databasePath = [...fileStore.files.keys()].find((path) =>
      path.endsWith("/raumfolio.sqlite"),
    );
    fileStore.write(`file://${databasePath}`, "not a database".repeat(100));
  });
}
