import JSZip from "jszip";
import UPNG from "upng-js";
import { colorsByScheme } from "@/constants/tokens";
import { DEMO_IDS } from "@/dev/demo/ids";
import { expect, test } from "@/e2e/support/fixtures";
import { readPdfText } from "@/e2e/support/pdf-text";

const BUILDING_ROUTE = `/buildings/${DEMO_IDS.lakeHouse}`;
const PRIVATE_NOTE = "The socket by the door is loose.";
const INVOICE_AMOUNT = "3,867.50";

test.beforeEach(({ app }) => app.loadDemoData());

test("a note and an invoice amount that the full report shows are absent from the exposé", async ({
  app,
}) => {
  await app.openRoute(`${BUILDING_ROUTE}/export`);
  for (const section of [/^Notes/, /^Document index/, /^Amounts/]) {
    await app.pressControl(section, "checkbox");
  }
  const report = await app.receiveSharedFile(() => app.pressControl("Export PDF"));
  await app.openRoute(`${BUILDING_ROUTE}/listing`);
  const listing = await app.receiveSharedFile(() => app.pressControl("Export exposé"));

  const reportText = await readPdfText(report.content);
  const listingText = await readPdfText(listing.content);
  expect(listingText).toContain("€890,000");
  for (const privateText of [PRIVATE_NOTE, INVOICE_AMOUNT]) {
    expect(reportText).toContain(privateText);
    expect(listingText).not.toContain(privateText);
  }
});

test("a new exposé survives a reload and is exported as typed", async ({ app }) => {
  await app.openRoute(`/buildings/${DEMO_IDS.cityFlat}/listing`);
  await app.pressControl("Create exposé");
  await app.pressControl("For rent", "radio");
  await app.enterText("Headline", "Quiet & <b>sunny</b>");
  await app.enterText("Monthly rent", "1.250,00");
  await app.enterText("Living area", "54,5");
  await app.pressControl("Next");
  await app.getControl("Photos and plans", "heading").waitFor();
  await app.pressControl("Next");
  await app.pressControl("Not yet available", "radio");
  await app.pressControl("Next");
  await app.enterText("Email", "anna@example.com");
  await app.pressControl("Save");
  await app.getControl("Export exposé").waitFor();
  await app.reload();

  await app.pressControl("Export exposé");
  const { content } = await app.receiveSharedFile(() => app.answerDialog("Export anyway"));

  const text = await readPdfText(content);
  for (const expectedText of [
    "Quiet & <b>sunny</b>",
    "€1,250",
    "54.5 m²",
    "not yet available",
    "anna@example.com",
  ]) {
    expect(text).toContain(expectedText);
  }
});

test("a floor's plan is shared as a PNG", async ({ app }) => {
  await app.openRoute(`${BUILDING_ROUTE}/listing`);

  const { fileName, content } = await app.receiveSharedFile(() =>
    app.pressControl("Share the plan of Ground as PNG"),
  );

  const image = UPNG.decode(content);
  const livingRoomFill = Buffer.from(colorsByScheme.light["room-living"].slice(1), "hex");
  expect(fileName).toBe("Floor plan - Ground.png");
  expect([image.width, image.height]).toEqual([1920, 1440]);
  expect(Buffer.from(UPNG.toRGBA8(image)[0]).includes(livingRoomFill)).toBe(true);
});

test("the sale pack holds the exposé, the plans, the chosen original and an index", async ({
  app,
}) => {
  await app.openRoute(`${BUILDING_ROUTE}/sale-pack`);
  await app.pressControl(/Energy certificate/, "checkbox");

  const { content } = await app.receiveSharedFile(() => app.pressControl("Export sale pack"));

  const archive = await JSZip.loadAsync(content);
  const readEntryText = async (path: string) =>
    readPdfText(await archive.file(path).async("uint8array"));
  const certificatePath = "Energy certificates/2026-10-06 - Energy certificate.pdf";
  expect(archive.file(/./).map((entry) => entry.name)).toEqual([
    "Exposé.pdf",
    "Plans and areas.pdf",
    certificatePath,
    "Index.pdf",
  ]);
  expect(await readEntryText("Index.pdf")).toContain(certificatePath);
  expect(await readEntryText("Plans and areas.pdf")).not.toContain(PRIVATE_NOTE);
});
