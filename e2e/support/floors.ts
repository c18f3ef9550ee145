import type { FlowContext } from "@/e2e/support/app-driver";
import { addBuilding } from "@/e2e/support/buildings";

/** From the Buildings tab, adds a building with a ground floor and opens that floor. */
export async function openNewFloor({ app, page, t }: FlowContext, buildingName: string) {
  await addBuilding({ app, t }, buildingName);
  await app.pressControl(t("buildings.detail.addFloor"));
  await app.getText(t("buildings.levels.ground")).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await app.getText(t("floors.empty.title")).waitFor();
}

/** Imports document as a JSON file, through the menu of the open Floor detail. */
export async function importScan({ app, page, t }: FlowContext, document: object) {
  await app.pressControl(t("common.more"));
  await app.selectFiles(() => app.getText(t("capture.import.hint")).click(), {
    "scan.json": JSON.stringify(document),
  });
}
