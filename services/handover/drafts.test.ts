import { findHandover } from "@/database/handovers";
import { renderPicture } from "@/dev/pictures";
import { createPickedImage, listCacheFiles } from "@/dev/testing/test-files";
import { createTestMoveIn, signAndFinish, TEST_SIGNATURE } from "@/dev/testing/test-handovers";
import { createTestServices } from "@/dev/testing/test-services";
import {
  addDefect,
  removeDefect,
  removeItem,
  setFields,
  updateItem,
} from "@/domain/handover/content";
import {
  deleteDraft,
  recordSignature,
  startMoveOut,
  updateHandover,
} from "@/services/handover/drafts";
import {
  addHandoverPhotos,
  deleteHandoverPhoto,
  MAX_HANDOVER_PHOTO_COUNT,
} from "@/services/handover/handover-photos";
import { recoverPendingPhotos, withPendingTarget } from "@/services/photos/pending-photos";
import { getFileUri } from "@/services/storage/stored-files";

let services;
let handoverId;

const readHandover = () => findHandover(services.database, handoverId);
const addDefectPhotos = (images = [createPickedImage(services)]) =>
  addHandoverPhotos(services, { handoverId, subjectId: "tile" }, images);

beforeEach(async () => {
  services = await createTestServices();
  handoverId = createTestMoveIn(services);
  await addDefectPhotos();
});

describe("signatures", () => {
  test.each([
    [
      "editing a field",
      () => updateHandover(services, handoverId, setFields({ agreements: "Repaint" })),
    ],
    ["adding a photo", () => addDefectPhotos()],
    [
      "deleting a photo",
      () => deleteHandoverPhoto(services, handoverId, readHandover().photos[0].id),
    ],
  ])("%s clears a signature and a refusal", async (_name, editDraft) => {
    recordSignature(services, handoverId, "landlord", TEST_SIGNATURE);
    recordSignature(services, handoverId, "tenant", { status: "declined" });

    await editDraft();

    expect(readHandover().signatures).toEqual({});
  });

  test("an update that changes nothing keeps the signature", () => {
    recordSignature(services, handoverId, "landlord", TEST_SIGNATURE);

    updateHandover(services, handoverId, setFields({ tenantName: "Jonas Weber" }));

    expect(readHandover().signatures.landlord).toMatchObject(TEST_SIGNATURE);
  });

  test("a tap is not a signature", () => {
    const signature = { status: "signed", strokes: [[{ x: 5, y: 5 }]] };

    expect(() => recordSignature(services, handoverId, "tenant", signature)).toThrow(
      "signatureTooShort",
    );
  });

  test.each([
    ["a blank tenant", setFields({ tenantName: " " })],
    ["a defect without a description", addDefect("cellar", "mold")],
    [
      "an unresolved reading",
      updateItem("meters", "electricity", { readingText: "18.204", reading: null }),
    ],
    ["an unnamed key", updateItem("keys", "letterBox", { name: "" })],
    ["overlong agreements", setFields({ agreements: "x".repeat(5001) })],
  ])("a draft with %s cannot be signed", (_name, update) => {
    updateHandover(services, handoverId, update);

    expect(() => recordSignature(services, handoverId, "tenant", TEST_SIGNATURE)).toThrow(
      "incomplete",
    );
  });
});

describe("photos", () => {
  test.each([
    ["its defect", () => updateHandover(services, handoverId, removeDefect("tile"))],
    ["its room", () => updateHandover(services, handoverId, removeItem("rooms", "kitchen"))],
    ["the draft", () => deleteDraft(services, handoverId)],
  ])("a photo's file is deleted with %s", (_name, deleteOwner) => {
    const uri = getFileUri(services, readHandover().photos[0].path);

    deleteOwner();

    expect(services.fileStore.exists(uri)).toBe(false);
  });

  test("an unreadable image is reported and does not stop the next one", async () => {
    const images = [createPickedImage(services, "not an image"), createPickedImage(services)];

    await expect(addDefectPhotos(images)).rejects.toThrow("photos.unreadable");

    expect(readHandover().photos).toHaveLength(2);
  });

  test("a photo taken while Android ended the app is added to its meter", async () => {
    void withPendingTarget(
      services,
      { handoverId, subjectId: "electricity" },
      () => new Promise(() => {}),
    );
    services.mediaPicker.setPendingImages([
      { name: "meter.jpg", content: renderPicture("meter", 40) },
    ]);

    await recoverPendingPhotos(services);

    expect(readHandover().photos.map(({ subjectId }) => subjectId)).toEqual([
      "tile",
      "electricity",
    ]);
  });

  test("images beyond the limit are refused and leave no cache file", async () => {
    const images = Array.from({ length: MAX_HANDOVER_PHOTO_COUNT }, () =>
      createPickedImage(services),
    );

    await expect(addDefectPhotos(images)).rejects.toThrow("tooManyPhotos");

    expect(listCacheFiles(services)).toEqual([]);
  });
});

test("a room that loses its last defect is not declared free of defects", () => {
  updateHandover(services, handoverId, removeDefect("tile"));

  expect(readHandover().content.rooms[0].isInspected).toBe(false);
});

describe("startMoveOut", () => {
  test("refuses a move-in that is still a draft", () => {
    expect(() => startMoveOut(services, handoverId)).toThrow("moveInNotFinished");
  });

  test("takes the move-in's findings as the baseline and presumes none of its own", async () => {
    await signAndFinish(services, handoverId);

    expect(startMoveOut(services, handoverId).content).toMatchObject({
      tenantName: "Jonas Weber",
      rooms: [
        { isInspected: false, defects: [], moveIn: { defects: [{ description: "Cracked tile" }] } },
        { moveIn: { isInspected: false } },
      ],
      meters: [{ reading: null, moveIn: { reading: 18_204_000 } }],
      keys: [{ count: null, moveIn: { count: 2 } }],
    });
  });

  test("gives a draft that cannot be signed with a date before the move-in", async () => {
    await signAndFinish(services, handoverId);
    const { id } = startMoveOut(services, handoverId);
    updateHandover(services, id, setFields({ date: "2024-05-31" }));

    expect(() => recordSignature(services, id, "tenant", TEST_SIGNATURE)).toThrow("incomplete");
  });
});
