import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@/e2e/support/fixtures";
import { ANIMATION_DURATION_MS, listScenarios } from "@/e2e/support/scenarios";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
/** Chromium itself logs this when it composites a WebGL canvas without a GPU. */
const GPU_NOTICE_PATTERN = /GL Driver Message .*GPU stall due to ReadPixels/;

for (const [name, runScenario] of listScenarios()) {
  test(`${name} has no accessibility violation and logs no warning`, async ({ app, page, t }) => {
    async function captureState(stateName: string) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(WCAG_TAGS)
        .exclude("[data-testid=dev-menu]")
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
      );
      expect.soft(findings, stateName).toEqual([]);
    }
    await runScenario({ app, page, t, captureState });

    const warnings = (await page.consoleMessages())
      .filter((message) => ["warning", "error"].includes(message.type()))
      .map((message) => message.text())
      .filter((text) => !GPU_NOTICE_PATTERN.test(text));
    expect([...warnings, ...(await page.pageErrors())]).toEqual([]);
  });
}
