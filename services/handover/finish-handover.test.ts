import { listDocuments } from "@/database/documents";
import { findHandover } from "@/database/handovers";
import { listTimelineEvents } from "@/database/timeline-events";
import { createPickedImage } from "@/dev/testing/test-files";
import {
  createTestMoveIn,
  signAndFinish,
  signAsBothParties,
  TEST_SIGNATURE,
} from "@/dev/testing/test-handovers";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import {
  addDefect,
  addItems,
  createHandoverRoom,
  setFields,
  updateItem,
} from "@/domain/handover/content";
import { recordSignature, startMoveOut, updateHandover } from "@/services/handover/drafts";
import { finishHandover } from "@/services/handover/finish-handover";
import { addHandoverPhotos } from "@/services/handover/handover-photos";
import { getFileUri } from "@/services/storage/stored-files";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** The fake renderer's PDF is the HTML. */
async function readProtocolText(handoverId) {
  const { pdfPath } = findHandover(services.database, handoverId);
  const markup = await services.fileStore.readText(getFileUri(services, pdfPath));
  return markup.replace(/<[^>]*>/g, " ").replace(/\s+/g, " ");
}

async function printMoveOut(update) {
  const moveIn = await signAndFinish(services, createTestMoveIn(services));
  const { id } = startMoveOut(services, moveIn.id);
  updateHandover(services, id, update);
  await signAndFinish(services, id);
  return readProtocolText(id);
}

function expectNothingStored(handoverId) {
  expect(findHandover(services.database, handoverId).finishedAt).toBeNull();
  expect(listDocuments(services.database, {})).toEqual([]);
  expect(listTimelineEvents(services.database, {})).toEqual([]);
  for (const directory of [services.dataDirectory, services.fileStore.cacheDirectory]) {
    expect(
      services.fileStore.listFiles(directory).filter(({ path }) => path.endsWith(".pdf")),
    ).toEqual([]);
  }
}

describe("finishHandover", () => {
  test("files the PDF as a document and links it to a new event", async () => {
    const handover = await signAndFinish(services, createTestMoveIn(services));

    const [document] = listDocuments(services.database, {});
    expect(document).toMatchObject({
      title: "Move-in protocol, Jonas Weber",
      filePath: handover.pdfPath,
    });
    expect(listTimelineEvents(services.database, {})).toMatchObject([
      {
        id: handover.eventId,
        category: "handover",
        date: "2024-06-01",
        linkedDocIds: [document.id],
      },
    ]);
  });

  test("refuses a draft with one signature", async () => {
    const handoverId = createTestMoveIn(services);
    recordSignature(services, handoverId, "landlord", TEST_SIGNATURE);

    await expect(finishHandover(services, handoverId)).rejects.toThrow("signatureMissing");
  });

  test("stores nothing if the draft is edited while it prints", async () => {
    const handoverId = createTestMoveIn(services);
    signAsBothParties(services, handoverId);

    const result = finishHandover(services, handoverId);
    updateHandover(services, handoverId, setFields({ agreements: "Repaint" }));

    await expect(result).rejects.toThrow("changedWhileFinishing");
    expectNothingStored(handoverId);
  });

  test("stores nothing if it is canceled after printing", async () => {
    const handoverId = createTestMoveIn(services);
    signAsBothParties(services, handoverId);
    const controller = new AbortController();
    const control = {
      signal: controller.signal,
      onProgress: ({ fraction }) => fraction === 1 && controller.abort(),
    };

    await expect(finishHandover(services, handoverId, { control })).rejects.toThrow("aborted");

    expectNothingStored(handoverId);
  });

  test("stores nothing if its last write fails", async () => {
    const handoverId = createTestMoveIn(services);
    signAsBothParties(services, handoverId);
    services.databaseDriver.onStatement = (statement) => {
      if (statement.startsWith('update "handovers"')) throw new Error("database or disk is full");
    };

    await expect(finishHandover(services, handoverId)).rejects.toThrow("disk is full");

    expectNothingStored(handoverId);
  });
});

describe("the protocol", () => {
  test("records a refusal and is then not called signed", async () => {
    const handoverId = createTestMoveIn(services);
    recordSignature(services, handoverId, "landlord", TEST_SIGNATURE);
    recordSignature(services, handoverId, "tenant", { status: "declined" });

    await finishHandover(services, handoverId);

    const text = await readProtocolText(handoverId);
    expect(text).toContain("Declined to sign Tenant");
    expect(text).not.toContain("Signed and locked");
  });

  test("holds nothing of another handover in the building", async () => {
    const building = createTestBuilding(services.database);
    await signAndFinish(
      services,
      createTestMoveIn(
        services,
        { tenantName: "Mia Neumann", agreements: "Deposit withheld" },
        building,
      ),
    );

    const { id } = await signAndFinish(services, createTestMoveIn(services, {}, building));

    const text = await readProtocolText(id);
    expect(text).toContain("Jonas Weber");
    expect(text).not.toMatch(/Neumann|Deposit/);
  });

  test("numbers the photos by subject, whatever order they were taken in", async () => {
    const handoverId = createTestMoveIn(services);
    for (const subjectId of ["tile", "electricity", "tile"]) {
      await addHandoverPhotos(services, { handoverId, subjectId }, [createPickedImage(services)]);
    }

    await signAndFinish(services, handoverId);

    const text = await readProtocolText(handoverId);
    expect(text).toContain("Cracked tile (photos 1–2)");
    expect(text).toContain("Electricity (photo 3)");
  });

  test("prints markup in a name as text", async () => {
    const { id } = await signAndFinish(
      services,
      createTestMoveIn(services, { tenantName: "<b>Jo</b>" }),
    );

    expect(await readProtocolText(id)).toContain("&#60;b&#62;Jo&#60;/b&#62;");
  });

  test("tells a new defect from one of the move-in", async () => {
    const text = await printMoveOut(addDefect("kitchen", "burn", "Burn mark"));

    expect(text).toContain("Kitchen Burn mark At move-in: Cracked tile New defect");
  });

  test("says that a room added at move-out was not inspected at move-in", async () => {
    const text = await printMoveOut(addItems("rooms", [createHandoverRoom("attic", "Attic")]));

    expect(text).toContain("Attic Not inspected at move-in");
  });

  test("prints an address of the maximum length in full", async () => {
    const address = `${"Hinterhaus ".repeat(17)}80331 München`;

    const { id } = await signAndFinish(services, createTestMoveIn(services, { address }));

    expect(await readProtocolText(id)).toContain(address);
  });

  test("prints no negative consumption", async () => {
    const text = await printMoveOut(
      updateItem("meters", "electricity", { readingText: "12", reading: 12_000 }),
    );

    expect(text).toContain("18,204.0 kWh 12.0 kWh Below move-in");
  });
});
