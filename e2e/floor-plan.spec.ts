import { buildCapturedStructure } from "@/dev/fakes/roomplan-json";
import { SAMPLE_ROOMS } from "@/dev/fakes/sample-rooms";
import { expect, test } from "@/e2e/support/fixtures";
import { importScan, openNewFloor } from "@/e2e/support/floors";

test.beforeEach(({ app, page, t }) => openNewFloor({ app, page, t }, "Lake House"));

test("a scanned room becomes a floor plan and a DXF download", async ({ app }) => {
  await app.pressControl("Scan room");
  await app.pressControl("Finish");
  await app.enterText("Name", "Study");
  await app.pressControl("Done");
  await expect(app.getControl("Floor plan of Ground", "img")).toContainText("Study12.00 m²");

  await app.pressControl("Export");
  await app.pressControl(/DXF/, "radio");
  const { fileName, content } = await app.receiveSharedFile(() => app.pressControl("Export DXF"));

  expect(fileName).toBe("Lake House - Ground.dxf");
  expect(content.toString()).toMatch(/A-AREA\s+100\s+AcDbPolyline\s+90\s+4\s+70\s+1\s/);
  expect(content.toString()).toContain("Study");
});

test("a tap on the plan of an imported structure opens that room", async ({ app, page, t }) => {
  await importScan({ app, page, t }, buildCapturedStructure(SAMPLE_ROOMS));
  await page.getByRole("dialog").waitFor({ state: "hidden" });

  // A label lets pointer events through to the canvas.
  await app.getControl("Floor plan of Ground", "img").getByText("Kitchen").click({ force: true });

  await expect(app.getControl("Kitchen", "heading")).toBeVisible();
});

test("a second press on a closing panel adds no second floor", async ({ app, page }) => {
  await app.pressControl("Back");
  await app.pressControl("Add floor");
  const panel = page.getByRole("dialog");
  await panel.getByText("Basement").hover();

  // In the page, so that the second press comes before the panel has slid out.
  await panel.getByRole("button").evaluateAll(async ([basement, firstFloor]: HTMLElement[]) => {
    basement.click();
    await new Promise(requestAnimationFrame);
    firstFloor.click();
  });
  await panel.waitFor({ state: "hidden" });
  await app.pressControl("Back");

  await expect(app.getControl(/^Basement/)).toBeVisible();
  await expect(app.getText("Floor 1")).toBeHidden();
});

test("a deleted floor does not show the missing-record screen as it closes", async ({
  app,
  page,
  t,
}) => {
  const shownTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(document.body.innerText));
    observer.observe(document.body, { childList: true, subtree: true });
    return texts;
  });

  await app.pressControl("More actions");
  await app.pressControl(/Delete floor/);
  await app.answerDialog("Delete");
  await app.getText(t("buildings.detail.noFloorsTitle")).waitFor();

  expect((await shownTexts.jsonValue()).join()).not.toContain(t("common.missingRecord.title"));
});
