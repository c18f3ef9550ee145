import { test } from "@/e2e/support/fixtures";
import { ANIMATION_DURATION_MS, listScenarios } from "@/e2e/support/scenarios";

const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };

test.beforeEach(async ({ page, context, viewport }) => {
  const session = await context.newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: viewport?.width === 390 ? NOTCH_INSETS : STATUS_BAR_INSETS,
  });
});

for (const [name, runScenario] of listScenarios()) {
  test(name, async ({ app, page, t }, { project }) => {
    async function captureState(stateName: string) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${project.name.replace("screens-", "")}/${stateName}.png`,
        style: "[data-testid=dev-menu] { display: none }",
      });
    }
    await runScenario({ app, page, t, captureState });
  });
}
