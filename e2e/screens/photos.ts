import { expect } from "@playwright/test";
import { DEMO_IDS } from "@/dev/demo/ids";
import type { Scenario } from "@/e2e/support/scenarios";

const FLOOR_ROUTE = `/floors/${DEMO_IDS.lakeHouseGround}`;

/** Makes a photo throw while it renders, and recovers through the root error screen. */
const recoverFromRenderError: Scenario = async ({ app, page, t, captureState }) => {
  // Expo's development overlay would cover the screen.
  await page.addStyleTag({
    content: "#error-overlay, #error-toast { display: none !important }",
  });
  const restoreFileStore = await page.evaluateHandle(() => {
    const { fileStore } = window.raumfolioDev.device;
    const { getDisplayUri } = fileStore;
    fileStore.getDisplayUri = () => {
      throw new Error("Simulated render error");
    };
    return () => Object.assign(fileStore, { getDisplayUri });
  });
  await app.openRoute(FLOOR_ROUTE);
  await app.getText(t("common.errors.renderTitle")).waitFor();
  await captureState("render-error");

  await restoreFileStore.evaluate((restore) => void restore());
  await page.clearConsoleMessages();
  await page.clearPageErrors();
  await app.pressControl(t("common.retry"));
  await app.getText(t("common.errors.renderTitle")).waitFor({ state: "hidden" });
  await page.getByRole("heading").first().waitFor();
};

export const browseNotesAndPhotos: Scenario = async (context) => {
  const { app, page, t, captureState } = context;
  await app.loadDemoData();
  await recoverFromRenderError(context);
  await app.openRoute(FLOOR_ROUTE);
  await app.getControl(t("photos.add")).scrollIntoViewIfNeeded();
  await captureState("photos-strip");

  await app.pressControl(/^Damp patch under the kitchen window/);
  await captureState("notes-edit");
  await app.enterText(t("notes.text"), "The seal of the outer sill is cracked. ".repeat(130));
  await app.pressControl(t("notes.save"));
  await captureState("notes-too-long");
  await app.pressControl(t("common.close"));
  await app.answerDialog(t("common.discard.confirm"));

  const caption = "Living room with the new oak floor";
  await app.pressControl(caption);
  const image = page.getByRole("img", { name: caption });
  await expect(image).toBeInViewport();
  await captureState("photos-pager");
  await image.dblclick({ force: true, delay: 40 });
  await captureState("photos-zoomed");
  await app.pressControl(caption);
  await captureState("photos-caption");
};
