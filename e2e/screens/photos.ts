import { expect } from "@playwright/test";
import { DEMO_IDS } from "@/dev/demo/ids";
import type { Scenario } from "@/e2e/support/scenarios";

export const browseNotesAndPhotos: Scenario = async ({ app, page, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute(`/floors/${DEMO_IDS.lakeHouseGround}`);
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
