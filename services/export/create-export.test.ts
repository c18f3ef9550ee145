import JSZip from "jszip";
import { createPhoto } from "@/database/photos";
import { updateRoom } from "@/database/rooms";
import { listCacheFiles } from "@/dev/testing/test-files";
import { createTestDraft } from "@/dev/testing/test-inquiries";
import { createTestProperty, storeTestDocument, storeTestPhoto } from "@/dev/testing/test-property";
import { createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import {
  DEFAULT_EXPORT_SECTIONS,
  EXPORT_FORMATS,
  EXPORT_SECTIONS,
} from "@/domain/export/export-options";
import { isStorageFullError } from "@/services/errors";
import { createExport } from "@/services/export/create-export";
import { MAX_REPORT_PHOTO_COUNT } from "@/services/export/write-report-file";
import { getFileUri } from "@/services/storage/stored-files";
import { TaskCanceledError } from "@/services/tasks/progress-tracker";

let services;
let property;

beforeEach(async () => {
  services = await createTestServices();
  property = createTestProperty(services);
});

function runExport(request, control?) {
  const defaults = {
    buildingId: property.building.id,
    floorId: null,
    sections: DEFAULT_EXPORT_SECTIONS,
  };
  return createExport(services, { ...defaults, ...request }, control);
}

async function exportText(request) {
  return services.fileStore.readText((await runExport(request)).uri);
}

async function exportJson(request = {}) {
  return JSON.parse(await exportText({ format: "json", ...request }));
}

async function exportArchive(request = {}) {
  const { uri } = await runExport({ format: "zip", ...request });
  return JSZip.loadAsync(await services.fileStore.readBytes(uri), { checkCRC32: true });
}

async function readCompleteArchiveText() {
  const archive = await exportArchive({ sections: EXPORT_SECTIONS });
  const texts = await Promise.all(archive.file(/./).map((entry) => entry.async("string")));
  return texts.join();
}

describe.each(["pdf", "json"])("the sections of %s", (format) => {
  const CONTENT_BY_SECTION = [
    ["plans", /Study/],
    ["photos", /South facade/],
    ["notes", /Spare key/],
    ["timeline", /Roof repaired/],
    ["documents", /Boiler invoice/],
    ["costs", /4,321\.09|876\.54|Minor/],
  ];

  test.each(CONTENT_BY_SECTION)("%s is included when selected", async (section, content) => {
    expect(await exportText({ format, sections: [section] })).toMatch(content);
  });

  test.each(CONTENT_BY_SECTION)("%s is absent when unselected", async (section, content) => {
    const sections = EXPORT_SECTIONS.filter((other) => other !== section);

    expect(await exportText({ format, sections })).not.toMatch(content);
  });

  test("a floor's export holds nothing of another floor or of the timeline", async () => {
    const upperFloor = createTestFloor(services.database, {
      buildingId: property.building.id,
      level: 1,
      label: "Attic",
    });

    const text = await exportText({ format, floorId: upperFloor.id, sections: EXPORT_SECTIONS });

    expect(CONTENT_BY_SECTION.filter(([, content]) => content.test(text))).toEqual([]);
  });
});

describe("JSON", () => {
  test("is versioned and has the entities' fields", async () => {
    expect(await exportJson({ sections: EXPORT_SECTIONS })).toMatchObject({
      format: "raumfolio-export",
      version: 1,
      building: { name: "Lake House", yearBuilt: 1974 },
      floors: [{ level: 0, areaM2: 12 }],
      rooms: [{ floorId: property.floor.id, outline: property.room.outline, heightM: 2.5 }],
      timelineEvents: [{ costMinor: 87654, linkedDocIds: [property.invoice.id] }],
    });
  });

  test("has one total per currency and source", async () => {
    expect((await exportJson({ sections: ["costs"] })).totals).toEqual({
      invoices: [{ amountMinor: 432109, currency: "EUR" }],
      timelineEvents: [{ amountMinor: 87654, currency: "CHF" }],
    });
  });

  test("leaves a contract's amount out of the totals", async () => {
    const contract = { category: "contract", amountMinor: 50_000_000, currency: "EUR" };
    storeTestDocument(services, property.building.id, contract);

    const { totals } = await exportJson({ sections: ["costs"] });

    expect(totals.invoices).toEqual([{ amountMinor: 432109, currency: "EUR" }]);
  });

  test("has no links to unselected records", async () => {
    const { timelineEvents } = await exportJson({ sections: ["timeline"] });

    expect(timelineEvents).toMatchObject([{ linkedDocIds: [], linkedPhotoIds: [] }]);
  });
});

describe("PDF", () => {
  test("follows the language and unit settings", async () => {
    services.settings.setState({ language: "de", unitSystem: "imperial" });

    expect(await exportText({ format: "pdf" })).toMatch(/Bodenfläche.*129,17 ft²/s);
  });

  test("embeds downscaled photos", async () => {
    const resizeToJpeg = jest.spyOn(services.imageProcessor, "resizeToJpeg");

    await runExport({ format: "pdf" });

    expect(resizeToJpeg.mock.calls).toMatchObject([
      [expect.stringContaining(property.photo.path), { maxSidePx: 900 }],
    ]);
  });

  test("stops downscaling once it is canceled", async () => {
    storeTestPhoto(services, property.floor, "North facade");
    const resizeToJpeg = jest.spyOn(services.imageProcessor, "resizeToJpeg");
    const controller = new AbortController();
    const onProgress = ({ fraction }) => fraction > 0 && controller.abort();

    await expect(
      runExport({ format: "pdf" }, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(TaskCanceledError);

    expect(resizeToJpeg).toHaveBeenCalledTimes(1);
  });

  test("is not printed if it is canceled during the layout", async () => {
    const printToFile = jest.spyOn(services.pdfRenderer, "printToFile");
    const controller = new AbortController();
    const onProgress = ({ fraction }) => fraction > 0 && controller.abort();

    await expect(
      runExport({ format: "pdf", sections: ["plans"] }, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(TaskCanceledError);

    expect(printToFile).not.toHaveBeenCalled();
  });

  test("names the floor and caption of an unreadable photo", async () => {
    const { path } = storeTestPhoto(services, property.floor, "North facade");
    services.fileStore.remove(getFileUri(services, path));

    await expect(runExport({ format: "pdf" })).rejects.toMatchObject({
      messageKey: "export.errors.unreadableReportPhoto",
      values: { photoLabel: "Ground · North facade" },
    });
  });

  test("refuses more than MAX_REPORT_PHOTO_COUNT photos", async () => {
    for (let index = 0; index < MAX_REPORT_PHOTO_COUNT; index++) {
      createPhoto(services.database, { buildingId: property.building.id, path: `${index}.jpg` });
    }

    await expect(runExport({ format: "pdf" })).rejects.toMatchObject({
      messageKey: "export.errors.tooManyPhotos",
    });
  });
});

describe("ZIP", () => {
  test("holds every other format", async () => {
    expect(Object.keys((await exportArchive()).files)).toEqual(
      ["pdf", "dxf", "ifc", "usdz", "json"].map((extension) => `Lake House.${extension}`),
    );
  });

  test("holds no CAD file without the plans section", async () => {
    const archive = await exportArchive({ sections: ["notes"] });

    expect(Object.keys(archive.files)).toEqual(["Lake House.pdf", "Lake House.json"]);
  });

  test("holds the deviceId in no entry", async () => {
    expect(await readCompleteArchiveText()).not.toContain(services.settings.getState().deviceId);
  });

  test("holds an inquiry's contact in no entry", async () => {
    const contact = { contactName: "Marlene Vogt", contactPhone: "089 99998 200" };
    createTestDraft(services, { buildingId: property.building.id, ...contact });

    expect(await readCompleteArchiveText()).not.toMatch(/Marlene Vogt|089 99998 200/);
  });

  test("holds a capture's coreModel in no entry", async () => {
    const rawCapturePath = "capture.json";
    services.fileStore.write(getFileUri(services, rawCapturePath), '{"coreModel":"AAAA"}');
    updateRoom(services.database, property.room.id, { rawCapturePath });

    expect(await readCompleteArchiveText()).not.toContain("coreModel");
  });

  test("reports progress that rises from 0 to 1", async () => {
    const fractions = [];
    const onProgress = ({ fraction }) => fractions.push(fraction);

    await runExport({ format: "zip" }, { signal: new AbortController().signal, onProgress });

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  const STEP_NUMBERS = [1, 2, 3, 4, 5, 6];

  test.each(STEP_NUMBERS)("leaves no file if canceled in step %d", async (canceledStepNumber) => {
    const controller = new AbortController();
    const onProgress = ({ stepNumber, fraction }) =>
      stepNumber === canceledStepNumber && fraction === stepNumber / 6 && controller.abort();

    await expect(
      runExport({ format: "zip" }, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(TaskCanceledError);

    expect(listCacheFiles(services)).toEqual([]);
  });

  test.each(STEP_NUMBERS)(
    "leaves no file if the disk fills in step %d",
    async (failingStepNumber) => {
      const onProgress = ({ stepNumber }) =>
        services.simulation.setState({ isStorageFull: stepNumber === failingStepNumber });

      const error = await runExport(
        { format: "zip" },
        { signal: new AbortController().signal, onProgress },
      ).catch((reason) => reason);

      expect(isStorageFullError(error)).toBe(true);
      expect(listCacheFiles(services)).toEqual([]);
    },
  );
});

test.each(["pdf", "dxf", "ifc", "usdz", "json"])(
  "%s remarks on an estimated area",
  async (format) => {
    createTestRoom(services.database, {
      floorId: property.floor.id,
      isEstimate: true,
      placement: { x: 6, y: 0, rotation: 0 },
    });

    expect(await exportText({ format })).toContain("estimates from an incomplete scan");
  },
);

test("a floor's IFC has the elevation that the floor has in its building", async () => {
  const attic = createTestFloor(services.database, { buildingId: property.building.id, level: 1 });
  createTestRoom(services.database, { floorId: attic.id });

  const text = await exportText({ format: "ifc", floorId: attic.id });

  expect(text).toMatch(/IFCBUILDINGSTOREY\(.*,2\.75\);/);
});

test("JSON returns a room name with special characters unchanged", async () => {
  const name = `Küche 'Süd' 台所 <b>\\P{x} %%d $& "`;
  updateRoom(services.database, property.room.id, { name });

  expect((await exportJson()).rooms[0].name).toBe(name);
});

test.each(EXPORT_FORMATS)("a floor's %s file is named after building and floor", async (format) => {
  const { fileName } = await runExport({ format, floorId: property.floor.id });

  expect(fileName).toBe(`Lake House - Ground.${format}`);
});

test.each(["dxf", "ifc", "usdz", "zip"])(
  "%s is refused for a floor without rooms",
  async (format) => {
    const emptyFloor = createTestFloor(services.database, {
      buildingId: property.building.id,
      level: 1,
    });

    await expect(runExport({ format, floorId: emptyFloor.id })).rejects.toMatchObject({
      messageKey: "export.needsRooms",
    });
  },
);

test("an export removes the previous one from the cache", async () => {
  await runExport({ format: "pdf" });

  await runExport({ format: "zip" });

  expect(listCacheFiles(services)).toMatchObject([{ path: expect.stringMatching(/\.zip$/) }]);
});
