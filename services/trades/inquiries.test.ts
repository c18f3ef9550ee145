import { countInquiries, listInquiries } from "@/database/inquiries";
import { createPhoto } from "@/database/photos";
import { findTimelineEvent } from "@/database/timeline-events";
import { SAMPLE_COMPANIES } from "@/dev/fakes/sample-companies";
import { renderPicture } from "@/dev/pictures";
import {
  createQueuedInquiry,
  createSentInquiry,
  createTestDraft,
  getTestInquiry,
} from "@/dev/testing/test-inquiries";
import { createTestBuilding, createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { pickInquiryInput } from "@/domain/trades/inquiry-form";
import { recoverPendingPhotos, withPendingTarget } from "@/services/photos/pending-photos";
import { deletePhoto } from "@/services/photos/photos";
import { buildFilePath, getFileUri, storeFiles } from "@/services/storage/stored-files";
import { copyDeclinedInquiry, saveDraft } from "@/services/trades/inquiries";
import { addInquiryToTimeline } from "@/services/trades/inquiry-event";
import { createInquiryPdf } from "@/services/trades/inquiry-pdf";
import { addInquiryImages, selectBuildingPhotos } from "@/services/trades/inquiry-photos";
import { createFormSeed } from "@/services/trades/inquiry-prefill";
import { refreshOpenInquiries } from "@/services/trades/refresh-inquiries";

let services, database, buildingId;

const getInquiry = (id) => getTestInquiry(services, id);
const readStoredFile = (path) => services.fileStore.readText(getFileUri(services, path));

function createBuildingPhoto(content) {
  const path = buildFilePath(buildingId, "photos", `${content}.jpg`);
  return storeFiles(services, [{ path, content }], (transaction) =>
    createPhoto(transaction, { buildingId, path }),
  );
}

function savePrefilledDraft(prefill) {
  const { inquiryId, initialValues, initialPhotoPaths } = createFormSeed(database, {
    tradeCategory: "plumbing",
    ...prefill,
  });
  saveDraft(services, { id: inquiryId, input: initialValues, step: "job", initialPhotoPaths });
  return getInquiry(inquiryId);
}

function pickImageFiles(...contents) {
  services.mediaPicker.queueSelection(contents.map((content) => ({ name: "photo.jpg", content })));
  return services.mediaPicker.pickLibraryImages();
}

beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
  buildingId = createTestBuilding(database, { addressLabel: "Seeweg 4, Starnberg" }).id;
});

describe("drafts", () => {
  test("a floor fills in its building, label and address", () => {
    const building = createTestBuilding(database, {
      addressLabel: "Lindenstraße 12, 81545 München",
    });
    const floor = createTestFloor(database, { buildingId: building.id, label: "Cellar" });

    expect(savePrefilledDraft({ floorId: floor.id })).toMatchObject({
      buildingId: building.id,
      floorLabel: "Cellar",
      siteAddress: "Lindenstraße 12, 81545 München",
      postalCode: "81545",
    });
  });

  test("contact details and the building's postal code are remembered", () => {
    createTestDraft(services, { buildingId });

    expect(createFormSeed(database, {}).initialValues).toMatchObject({
      contactName: "Marlene Vogt",
      contactPhone: "089 99998 200",
      postalCode: "82319",
    });
  });

  test("a path that is no stored photo is not attached", () => {
    const { path } = createBuildingPhoto("leak");

    const seed = createFormSeed(database, { photoPaths: `raumfolio.sqlite,../other.jpg,${path}` });

    expect(seed.initialPhotoPaths).toEqual([path]);
  });

  test("a full disk leaves no draft without its photos", () => {
    const { path } = createBuildingPhoto("leak");
    services.simulation.setState({ isStorageFull: true });

    expect(() => savePrefilledDraft({ photoPaths: path })).toThrow("ENOSPC");
    expect(countInquiries(database)).toBe(0);
  });

  test("a queued inquiry cannot be edited", () => {
    const inquiry = getInquiry(createQueuedInquiry(services));
    const input = { ...pickInquiryInput(inquiry), description: "Changed" };

    saveDraft(services, { id: inquiry.id, input, step: "job", initialPhotoPaths: [] });

    expect(getInquiry(inquiry.id)).toEqual(inquiry);
  });

  test("the list counts each inquiry's own pending photos", () => {
    createTestDraft(services, { photoCount: 1 });
    createTestDraft(services, { photoCount: 3 });

    expect(listInquiries(database, 10).map(({ pendingPhotoCount }) => pendingPhotoCount)).toEqual([
      3, 1,
    ]);
  });
});

describe("photos", () => {
  test("the inquiry keeps its copy when the original is deleted", async () => {
    const photo = createBuildingPhoto("leak");
    const { id } = savePrefilledDraft({ photoPaths: photo.path });

    deletePhoto(services, photo.id);

    expect(await readStoredFile(getInquiry(id).photos[0].path)).toBe("leak");
  });

  test("changing the selection replaces only the copies of building photos", () => {
    const inquiry = getInquiry(createTestDraft(services, { buildingId, photoCount: 1 }));
    const [firstPhoto, secondPhoto] = ["first", "second"].map(createBuildingPhoto);
    selectBuildingPhotos(services, inquiry, [firstPhoto.id]);

    selectBuildingPhotos(services, inquiry, [secondPhoto.id]);

    expect(getInquiry(inquiry.id).photos.map(({ sourcePhotoId }) => sourcePhotoId)).toEqual([
      null,
      secondPhoto.id,
    ]);
  });

  test("a sixth photo is refused", () => {
    const inquiry = getInquiry(createTestDraft(services, { buildingId, photoCount: 5 }));

    expect(() => selectBuildingPhotos(services, inquiry, [createBuildingPhoto("leak").id])).toThrow(
      "tooManyPhotos",
    );
  });

  test("a photo taken while Android ended the app is added to its draft", async () => {
    const id = createTestDraft(services, { buildingId });
    void withPendingTarget(services, { inquiry: { id, buildingId } }, () => new Promise(() => {}));
    services.mediaPicker.setPendingImages([
      { name: "pipe.jpg", content: renderPicture("boiler", 40) },
    ]);

    await recoverPendingPhotos(services);

    expect(getInquiry(id).photos).toHaveLength(1);
  });

  test("an unreadable image does not stop the next one", async () => {
    const inquiry = getInquiry(createTestDraft(services));
    const images = await pickImageFiles("not an image", renderPicture("boiler", 80));

    await expect(addInquiryImages(services, inquiry, images)).rejects.toThrow("photos.unreadable");
    expect(getInquiry(inquiry.id).photos).toHaveLength(1);
  });
});

test("the PDF has the text, the contact and the photos", async () => {
  const id = createTestDraft(services, { description: "The <b> valve drips all day." });
  await addInquiryImages(
    services,
    getInquiry(id),
    await pickImageFiles(renderPicture("boiler", 80)),
  );

  const { uri } = await createInquiryPdf(services, getInquiry(id));

  const html = await services.fileStore.readText(uri);
  expect(html).toContain("The &#60;b&#62; valve drips all day.");
  expect(html).toContain("089 99998 200");
  expect(html.match(/data:image\/jpeg/g)).toHaveLength(1);
});

test("the copy of a declined inquiry excludes its company and its past dates", async () => {
  const companyId = SAMPLE_COMPANIES.funke.id;
  const id = await createSentInquiry(services, {
    companyId,
    preferredDates: ["2020-01-01", "2099-01-01"],
    photoCount: 1,
  });

  const draft = getInquiry(copyDeclinedInquiry(services, getInquiry(id)));

  expect(draft).toMatchObject({
    status: "draft",
    companyId: null,
    declinedCompanyIds: [companyId],
    preferredDates: ["2099-01-01"],
    photos: [{ uploadState: "pending" }],
  });
});

test("copying a declined inquiry twice creates one draft", async () => {
  const inquiry = getInquiry(await createSentInquiry(services));
  const draftId = copyDeclinedInquiry(services, inquiry);

  expect(copyDeclinedInquiry(services, inquiry)).toBe(draftId);
});

test("a finished inquiry becomes a repair on the day of its appointment", async () => {
  const { backend } = services.httpClient;
  const id = await createSentInquiry(services, { photoCount: 1 });
  for (const status of ["accepted", "scheduled", "done"]) {
    backend.advanceStatus(backend.inquiries[0], status, { appointment: "2024-03-05T23:30" });
  }
  await refreshOpenInquiries(services);

  const event = findTimelineEvent(database, addInquiryToTimeline(services, getInquiry(id)));

  expect(event).toMatchObject({
    title: "Plumbing · Funke Haustechnik",
    category: "repair",
    date: "2024-03-05",
  });
  expect(await readStoredFile(event.photoPaths[0])).toBe("photo 0");
});
