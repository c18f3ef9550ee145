import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { AppDriver } from "./app-driver";

interface FlowContext {
  app: AppDriver;
  page: Page;
  t: TFunction;
}

/** From the Buildings tab, adds a building with a ground floor and opens that floor. */
export async function openNewFloor({ app, page, t }: FlowContext, buildingName: string) {
  await app.pressControl(t("buildings.add"));
  await app.enterText(t("buildings.form.name"), buildingName);
  await app.pressControl(t("buildings.form.save"));
  await app.pressControl(t("buildings.detail.addFloor"));
  await app.getText(t("buildings.levels.ground")).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await app.getText(t("floors.empty.title")).waitFor();
}

/** Imports document as a JSON file, through the menu of the open Floor detail. */
export async function importScan({ app, page, t }: FlowContext, document: object) {
  await app.pressControl(t("common.more"));
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    app.getText(t("capture.import.hint")).click(),
  ]);
  await fileChooser.setFiles({
    name: "scan.json",
    mimeType: "application/json",
    buffer: Buffer.from(JSON.stringify(document)),
  });
}
