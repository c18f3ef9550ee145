import type { Page } from "@playwright/test";
import type { FlowContext } from "@/e2e/support/app-driver";

/** Goes from any tab through Settings to the backup screen. */
export async function openBackupScreen({ app, t }: Omit<FlowContext, "page">) {
  await app.pressControl(t("common.tabs.settings"), "tab");
  await app.pressControl(new RegExp(t("backup.settingsRow")));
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
