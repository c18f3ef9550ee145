import JSZip from "jszip";
import { DEMO_IDS } from "@/dev/demo/ids";
import { expect, test } from "@/e2e/support/fixtures";
import { readPdfPages } from "@/e2e/support/pdf-text";
import { suspendPrinting } from "@/e2e/support/printing";

test.beforeEach(async ({ app }) => {
  await app.loadDemoData();
  await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}/export`);
});

async function exportFormat(app, formatName: string) {
  await app.pressControl(new RegExp(`^${formatName}`), "radio");
  return app.receiveSharedFile(() => app.pressControl(`Export ${formatName}`));
}

test("the PDF report has a cover, the floors' plans and no page that the layout did not number", async ({
  app,
}) => {
  const { fileName, content } = await exportFormat(app, "PDF");

  const pages = await readPdfPages(content);
  expect(fileName).toBe("Lake House.pdf");
  expect(pages[0]).toContain("Lake House");
  expect(pages.join()).toContain("Living room");
  expect(pages.map((text) => text.match(/\d+ \/ \d+$/)?.[0])).toEqual(
    pages.map((_, index) => `${index + 1} / ${pages.length}`),
  );
});

test("a floor is exported as DXF, IFC, USDZ and JSON", async ({ app }) => {
  const signatures = {
    DXF: "$ACADVER",
    IFC: "FILE_SCHEMA(('IFC4'))",
    USDZ: "#usda 1.0",
    JSON: '"format": "raumfolio-export"',
  };
  await app.pressControl("Ground", "radio");

  for (const [formatName, signature] of Object.entries(signatures)) {
    const { fileName, content } = await exportFormat(app, formatName);

    expect(fileName).toBe(`Lake House - Ground.${formatName.toLowerCase()}`);
    expect(content.toString()).toContain(signature);
    expect(content.toString()).toContain("Living room");
  }
});

test("the ZIP holds every format, with the ticked sections", async ({ app }) => {
  await app.pressControl(/^Photos/, "checkbox");
  await app.pressControl(/^Notes/, "checkbox");

  const archive = await JSZip.loadAsync((await exportFormat(app, "ZIP")).content);

  expect(Object.keys(archive.files)).toEqual(
    ["pdf", "dxf", "ifc", "usdz", "json"].map((extension) => `Lake House.${extension}`),
  );
  const json = JSON.parse(await archive.file("Lake House.json").async("string"));
  expect(json.sections).toEqual(["plans", "notes"]);
});

test("a canceled export is not shared", async ({ app, page }) => {
  const sharedFileNames: string[] = [];
  page.on("download", (download) => sharedFileNames.push(download.suggestedFilename()));
  const finishPrinting = await suspendPrinting(page, () => app.pressControl("Export PDF"));

  await app.pressControl("Cancel");
  await finishPrinting();
  await exportFormat(app, "JSON");

  expect(sharedFileNames).toEqual(["Lake House.json"]);
});

test("a full disk gives a message", async ({ app }) => {
  await app.setSimulation({ isStorageFull: true });

  await app.pressControl("Export PDF");

  await expect(app.getText("Not enough storage")).toBeVisible();
});
