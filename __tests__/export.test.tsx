import { screen } from "expo-router/testing-library";
import { flushUpdates, pressControl, renderApp } from "@/__tests__/support/render-app";
import { listCacheFiles } from "@/dev/testing/test-files";
import { createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

let services;
let floor;

beforeEach(async () => {
  services = await createTestServices();
  floor = createTestFloor(services.database);
  createTestRoom(services.database, { floorId: floor.id });
});

function openExportScreen() {
  return renderApp(services, `/buildings/${floor.buildingId}/export?floorId=${floor.id}`);
}

/** Makes printing wait, and returns the function that lets it finish. */
function suspendPrinting() {
  const { printToFile } = services.pdfRenderer;
  let resumePrinting;
  const resumed = new Promise((resolve) => (resumePrinting = resolve));
  services.pdfRenderer.printToFile = (...printArguments) =>
    resumed.then(() => printToFile(...printArguments));
  return resumePrinting;
}

function readRoomOutline(dxf) {
  const polyline = dxf
    .split("LWPOLYLINE")
    .find((entity) => /^\s*8\r?\nA-AREA\r?\n.*AcDbPolyline/ms.test(entity));
  const vertices = polyline.matchAll(/^\s*10\r?\n(\S+)\s+20\r?\n(\S+)/gm);
  return Array.from(vertices, ([, x, y]) => [Number(x), Number(y)]).slice(0, 4);
}

test("the DXF of a floor reaches the share sheet with the room outline", async () => {
  await openExportScreen();

  await pressControl(/DXF/, "radio");
  await pressControl("Export DXF");

  const [{ uri }] = services.shareSheet.sharedFiles;
  expect(uri).toMatch(/\.dxf$/);
  expect(readRoomOutline(await services.fileStore.readText(uri))).toEqual([
    [0, 0],
    [4, 0],
    [4, 3],
    [0, 3],
  ]);
});

test("a floor without rooms offers only PDF and JSON", async () => {
  createTestFloor(services.database, { buildingId: floor.buildingId, level: 1, label: "Attic" });
  await openExportScreen();
  await pressControl(/DXF/, "radio");

  await pressControl("Attic", "radio");

  expect(screen.queryAllByRole("radio", { name: /DXF|IFC|USDZ|ZIP/ })).toEqual([]);
  expect(screen.getByRole("radio", { name: /PDF report/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: /JSON/ })).toBeOnTheScreen();
});

test("private sections start unticked", async () => {
  await openExportScreen();

  await pressControl("Whole building", "radio");

  expect(
    screen.getAllByRole("checkbox", {
      name: /Notes|Timeline|Document index|Amounts/,
      checked: false,
    }),
  ).toHaveLength(4);
});

test("a full disk shows its message, and the export can be repeated", async () => {
  await openExportScreen();
  services.simulation.setState({ isStorageFull: true });
  await pressControl("Export PDF");
  expect(screen.getByText("Not enough storage")).toBeOnTheScreen();

  services.simulation.setState({ isStorageFull: false });
  await pressControl("Export PDF");

  expect(screen.queryByText("Not enough storage")).toBeNull();
  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

test.each(["Cancel", "Close"])(
  "%s during printing shares nothing and leaves no file",
  async (buttonName) => {
    const resumePrinting = suspendPrinting();
    await openExportScreen();
    await pressControl("Export PDF");
    expect(screen.getByRole("progressbar", { name: "Creating the PDF report" })).toBeOnTheScreen();

    await pressControl(buttonName);
    resumePrinting();
    await flushUpdates();

    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(listCacheFiles(services)).toEqual([]);
  },
);
