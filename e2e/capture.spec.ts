import { computeBounds } from "@/domain/geometry/bounds";
import { computeArea } from "@/domain/geometry/polygons";
import { expect, test } from "@/e2e/support/fixtures";
import { openNewFloor } from "@/e2e/support/floors";
import { dragPointer, getCenter, startDrag } from "@/e2e/support/pointer";

/** Brings a new room, which starts 0.8 m below its neighbor, close enough to snap. */
const SNAP_OFFSET_PX = { x: 5, y: -28 };

test.beforeEach(async ({ app, page, t }) => {
  await app.setSimulation({ hasLidar: false });
  await openNewFloor({ app, page, t }, "Lake House");
  await app.pressControl("Draw");
  await typeWallLengths(app, ["400 cm", "3,00"]);
  await saveRoom(app, "Study");
});

async function typeWallLengths(app, lengths: string[]) {
  const field = app.getControl("Selected wall", "textbox");
  for (const length of lengths) {
    await field.pressSequentially(length);
    await field.press("Enter");
  }
}

async function saveRoom(app, name?: string) {
  if (name) await app.enterText("Name", name);
  await app.pressControl("Save room");
  await expect(app.getControl("Save room")).toBeHidden();
}

/** Adds an L-shaped room, which opens Arrange, and returns the drag that snaps it to the first room. */
async function prepareSnap(app, page) {
  await app.pressControl("Draw");
  await app.pressControl("L-shape", "radio");
  await typeWallLengths(app, ["5", "2.5", "2", "1.5"]);
  await saveRoom(app, "Hall");
  const start = await getCenter(page.getByRole("img", { name: /Hall selected/ }).getByText("Hall"));
  return [start, { x: start.x + SNAP_OFFSET_PX.x, y: start.y + SNAP_OFFSET_PX.y }] as const;
}

async function tapDimension(page, text: string) {
  const { x, y } = await getCenter(
    page
      .getByRole("img", { name: /^Plan of the room/ })
      .getByText(text)
      .first(),
  );
  await page.mouse.click(x, y);
}

async function exportDxf(app) {
  await app.pressControl("Export");
  await app.pressControl(/^DXF/, "radio");
  const { content } = await app.receiveSharedFile(() => app.pressControl("Export DXF"));
  return content.toString().replace(/\s*\n\s*/g, "\n");
}

function readRoomOutlines(dxf: string) {
  return dxf
    .split(/\n0\n(?=[A-Z])/)
    .filter((entity) => entity.startsWith("LWPOLYLINE") && entity.includes("\nA-AREA\n"))
    .map((entity) =>
      [...entity.matchAll(/\n10\n(.+)\n20\n(.+)/g)].map(([, x, y]) => ({
        x: Number(x),
        y: Number(y),
      })),
    );
}

test("two drawn rooms snap together, survive a reload and open in 3D", async ({ app, page }) => {
  await expect(app.getControl("Scan room")).toBeHidden();
  await expect(app.getControl(/Study.*12\.00 m²/)).toBeVisible();

  await dragPointer(page, ...(await prepareSnap(app, page)));
  await app.pressControl("Done");
  await expect(app.getText("29.00 m²")).toBeVisible();
  await app.reload();
  await app.pressControl("View 3D");

  await expect(page.getByLabel(/^3D model.*Study, 12\.00 m².*Hall, 17\.00 m²/)).toBeVisible();
  await app.pressControl("Close");
  const [study, hall] = readRoomOutlines(await exportDxf(app)).map(computeBounds);
  expect(study.minY - hall.maxY).toBeCloseTo(0.12, 3);
  expect(hall.minX).toBeCloseTo(study.minX, 3);
});

test("a drag plays a haptic when it snaps and is stored once, on release", async ({
  app,
  page,
}) => {
  await startDrag(page, ...(await prepareSnap(app, page)));

  await expect
    .poll(() => page.evaluate(() => window.raumfolioDev.device.haptics.playedEffects))
    .toContain("snap");
  await expect(app.getControl("Undo")).toBeDisabled();
  await page.mouse.up();
  await app.pressControl("Undo");
  await expect(app.getControl("Undo")).toBeDisabled();
});

test("a wall corrected to 4.5 m gives 13.50 m² in the room, floor, DXF and building", async ({
  app,
  page,
}) => {
  await app.pressControl(/Study/);
  await app.pressControl("Correct measurements");
  await tapDimension(page, "3.00 m");
  await expect(app.getControl("Selected wall", "textbox")).toHaveValue("3.00 m");
  await tapDimension(page, "4.00 m");
  await expect(app.getControl("Selected wall", "textbox")).toHaveValue("4.00 m");
  await app.enterText("Selected wall", "4.5");
  await saveRoom(app);

  await expect(app.getControl("Floor plan of Study", "img")).toContainText("13.50 m²");
  await app.pressControl("Back");
  await expect(app.getControl(/Study.*13\.50 m²/)).toBeVisible();
  await expect(app.getText("12.00 m²")).toHaveCount(0);
  const dxf = await exportDxf(app);
  expect(dxf).toContain("13.50 m");
  expect(readRoomOutlines(dxf).map(computeArea)).toEqual([expect.closeTo(13.5)]);
  await app.pressControl("Close");
  await app.pressControl("Back");
  await expect(app.getControl("Lake House", "heading")).toBeVisible();
  await expect(app.getText("13.50 m²")).toHaveCount(2);
});
