import { fireEvent, screen } from "expo-router/testing-library";
import {
  answerDialog,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from "@/__tests__/support/render-app";
import { findDocument, listDocuments } from "@/database/documents";
import { createId } from "@/database/ids";
import { countRowsByTable } from "@/database/integrity";
import { createPhoto } from "@/database/photos";
import { writeCacheFile } from "@/dev/fakes/cache-files";
import { renderPicture } from "@/dev/pictures";
import { createPdfBytes, createTestDocument, createTestEvent } from "@/dev/testing/test-documents";
import { listBuildingAndCacheFiles } from "@/dev/testing/test-files";
import { createTestProperty } from "@/dev/testing/test-property";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { addDocument } from "@/services/documents/documents";
import { updateSettings } from "@/services/settings/settings";

const buildingId = "house";
const DOCUMENTS_URL = `/buildings/${buildingId}/documents`;

let services;

beforeEach(async () => {
  services = await createTestServices();
  createTestBuilding(services.database, { id: buildingId });
});

function addInvoice(title, details = {}) {
  const sourceUri = writeCacheFile(services.fileStore, "invoice.pdf", createPdfBytes());
  return addDocument(services, sourceUri, { buildingId, title, category: "invoice", ...details });
}

async function importFiles(files) {
  services.mediaPicker.queueSelection(files);
  await pressControl("Add document");
  await pressControl(/Choose files/);
}

async function captureFirstPage() {
  await renderApp(services, DOCUMENTS_URL);
  await pressControl("Add document");
  await pressControl(/Take photos/);
}

describe("documents", () => {
  test("a 30 MB PDF is rejected with a size message", async () => {
    addInvoice("Boiler");
    addInvoice("Roof");
    const expectedFiles = listBuildingAndCacheFiles(services);
    await renderApp(services, DOCUMENTS_URL);

    await importFiles([{ name: "Plans.pdf", content: createPdfBytes(30_000_000) }]);

    expect(services.dialogPresenter.getOpenDialog().message).toBe(
      "Plans.pdf\nThis file is 30.0 MB. A document can be at most 25 MB.",
    );
    expect(listDocuments(services.database, { buildingId })).toHaveLength(2);
    expect(listBuildingAndCacheFiles(services)).toEqual(expectedFiles);
  });

  test("a batch is filed under the selected category", async () => {
    addInvoice("Boiler");
    await renderApp(services, DOCUMENTS_URL);
    await pressControl("Contracts", "radio");

    await importFiles(
      ["Lease_1.pdf", "Lease_2.pdf"].map((name) => ({ name, content: createPdfBytes() })),
    );

    expect(screen.getAllByText(/^Lease \d$/)).toHaveLength(2);
  });

  test("two camera pages leave one PDF and no other file", async () => {
    await captureFirstPage();

    await answerDialog(services, "Add page");
    await answerDialog(services, "Done");

    expect(listBuildingAndCacheFiles(services)).toMatchObject([
      { path: expect.stringMatching(/documents\/.*\.pdf$/) },
    ]);
  });

  test("discarded camera pages leave no file", async () => {
    await captureFirstPage();

    await answerDialog(services, "Discard");

    expect(listBuildingAndCacheFiles(services)).toEqual([]);
  });

  test("a camera failure keeps the earlier pages", async () => {
    await captureFirstPage();
    jest.spyOn(services.mediaPicker, "takePhoto").mockRejectedValue(new Error("Camera is in use"));

    await answerDialog(services, "Add page");

    expect(services.dialogPresenter.getOpenDialog().title).toBe("1 page captured");
  });

  test("a capture continues after Android destroyed the app behind the camera", async () => {
    await captureFirstPage();
    jest.spyOn(services.mediaPicker, "takePhoto").mockReturnValue(new Promise(() => {}));
    await answerDialog(services, "Add page");
    screen.unmount();
    services.mediaPicker.setPendingImages([{ name: "a.jpg", content: renderPicture("paper", 60) }]);

    await renderApp(services);
    await answerDialog(services, "Done");

    expect(screen.getByText("Open PDF")).toBeOnTheScreen();
  });

  test("camera pages can be saved again after a storage failure", async () => {
    await captureFirstPage();
    services.simulation.setState({ isStorageFull: true });
    await answerDialog(services, "Done");
    services.simulation.setState({ isStorageFull: false });

    await answerDialog(services, "Try again");

    expect(listDocuments(services.database, { buildingId })).toHaveLength(1);
  });

  test("the delete action removes the row and its file after confirmation", async () => {
    addInvoice("Boiler");
    await renderApp(services, DOCUMENTS_URL);

    fireEvent(screen.getByRole("button", { name: /Boiler/ }), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await answerDialog(services, "Delete");

    expect(screen.getByText("No documents yet")).toBeOnTheScreen();
    expect(listBuildingAndCacheFiles(services)).toEqual([]);
  });

  test("a PDF opens in the system viewer under its title", async () => {
    await renderApp(services, `/documents/${addInvoice("Boiler").id}`);

    await pressControl(/Open PDF/);

    expect(services.documentPreviewer.openedUris).toEqual([
      expect.stringMatching(/\/Boiler\.pdf$/),
    ]);
  });
});

test("deleting a building removes its rows and files, and no others", async () => {
  addInvoice("Boiler");
  const expected = {
    rowCounts: countRowsByTable(services.database),
    files: listBuildingAndCacheFiles(services),
  };
  const { building } = createTestProperty(services);
  await renderApp(services, `/buildings/${building.id}`);

  await pressControl("Delete building");
  await answerDialog(services, "Delete");

  expect({
    rowCounts: countRowsByTable(services.database),
    files: listBuildingAndCacheFiles(services),
  }).toEqual(expected);
});

test("search shows further matches of one kind on request", async () => {
  for (let index = 0; index < 8; index++) createTestDocument(services.database, { buildingId });
  await renderApp(services, "/search");
  await enterText("Search", "boiler");

  await pressControl("Show 3 more");

  expect(screen.getAllByText("Boiler service")).toHaveLength(8);
});

describe("the amount field", () => {
  async function typeAmountAndBlur(text) {
    await renderApp(services, `/documents/${addInvoice("Boiler").id}/edit`);
    await enterText("Amount (optional)", text);
    fireEvent(screen.getByLabelText("Amount (optional)"), "blur");
    await flushUpdates();
  }

  test("shows the parsed amount on blur", async () => {
    await typeAmountAndBlur("1.200,-");

    expect(screen.getByLabelText("Amount (optional)")).toHaveDisplayValue("1,200.00");
  });

  test("names its currency if another one is typed", async () => {
    await typeAmountAndBlur("16.55 CHF");

    expect(screen.getByText(/This field is in EUR/)).toBeOnTheScreen();
  });

  test("stores a currency that was found by its name", async () => {
    await typeAmountAndBlur("640");
    await pressControl("Currency: EUR");

    await enterText("Search currencies", "zloty");
    await pressControl(/PLN/, "radio");
    await pressControl("Save");

    expect(listDocuments(services.database, {})).toMatchObject([
      { amountMinor: 64000, currency: "PLN" },
    ]);
  });

  test("keeps the stored currency after the default currency changes", async () => {
    const { id } = addInvoice("Boiler", { amountMinor: 1655, currency: "EUR" });
    await updateSettings(services, { currency: "JPY" });
    await renderApp(services, `/documents/${id}/edit`);

    await enterText("Title", "Burner");
    await pressControl("Save");

    expect(findDocument(services.database, id)).toMatchObject({
      title: "Burner",
      amountMinor: 1655,
      currency: "EUR",
    });
  });
});

describe("query counts", () => {
  /** Adds rowCount documents, photos and events. Every event links to all of them. */
  function addLinkedRows(rowCount) {
    const { database } = services;
    const createIds = (createRow) => Array.from({ length: rowCount }, () => createRow().id);
    const linkedDocIds = createIds(() => createTestDocument(database, { buildingId }));
    const linkedPhotoIds = createIds(() =>
      createPhoto(database, { buildingId, path: `${createId()}.jpg`, caption: "Boiler" }),
    );
    const [eventId] = createIds(() =>
      createTestEvent(database, { buildingId, linkedDocIds, linkedPhotoIds }),
    );
    return { eventId, documentId: linkedDocIds[0] };
  }

  async function countStatements(url) {
    services.databaseDriver.onStatement = jest.fn();
    const { unmount } = await renderApp(services, url);
    if (url === "/search") await enterText("Search", "boiler");
    expect(screen.getAllByText(/^Boiler/)).not.toHaveLength(0);
    unmount();
    return services.databaseDriver.onStatement.mock.calls.length;
  }

  test.each([
    ["Documents", () => DOCUMENTS_URL],
    ["Timeline", () => "/timeline"],
    ["Search", () => "/search"],
    ["a document", ({ documentId }) => `/documents/${documentId}`],
    ["an event", ({ eventId }) => `/events/${eventId}`],
  ])("%s runs as many statements for 9 rows as for 1", async (_name, buildUrl) => {
    const expectedCount = await countStatements(buildUrl(addLinkedRows(1)));

    expect(await countStatements(buildUrl(addLinkedRows(8)))).toBe(expectedCount);
  });
});
