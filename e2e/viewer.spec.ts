import type { Page } from "@playwright/test";
import { DEMO_IDS } from "@/dev/demo/ids";
import { expect, test } from "@/e2e/support/fixtures";
import { dragFingers, getCenter } from "@/e2e/support/pointer";
import { ANIMATION_DURATION_MS } from "@/e2e/support/scenarios";

const getModel = (page: Page) => page.getByRole("img", { name: /^3D model/ });

/** Returns a function that tells whether the model still looks as it does now. */
async function captureView(page: Page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const initialImage = await getModel(page).screenshot();
  return async () => initialImage.equals(await getModel(page).screenshot());
}

/** Moves each finger horizontally between two offsets from the model's center. */
async function moveFingers(page: Page, paths: [startX: number, endX: number][]) {
  const { x, y } = await getCenter(getModel(page));
  await dragFingers(
    page,
    paths.map(([startX, endX]) => ({ start: { x: x + startX, y }, end: { x: x + endX, y } })),
  );
}

const GESTURES = {
  drag: (page: Page) => moveFingers(page, [[-80, 80]]),
  pinch: (page: Page) =>
    moveFingers(page, [
      [-30, -120],
      [30, 120],
    ]),
  "double tap": (page: Page) => getModel(page).dblclick(),
};

for (const [gestureName, performGesture] of Object.entries(GESTURES)) {
  test(`Reset undoes a ${gestureName} on the 3D model`, async ({ app, page }) => {
    await app.loadDemoData();
    await app.openRoute(`/floors/${DEMO_IDS.lakeHouseGround}/viewer`);
    await getModel(page).locator("canvas").waitFor();
    const isInitialView = await captureView(page);

    await performGesture(page);
    await expect.poll(isInitialView).toBe(false);
    await app.pressControl("Reset view");

    await expect.poll(isInitialView).toBe(true);
  });
}
