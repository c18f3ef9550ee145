import { buildCapturedStructure } from "@/dev/fakes/roomplan-json";
import { SAMPLE_ROOMS } from "@/dev/fakes/sample-rooms";

import { expect, test } from "./support/fixtures";
import { importScan, openNewFloor } from "./support/floors";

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
