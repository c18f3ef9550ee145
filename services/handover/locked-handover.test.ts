import { listDocuments } from "@/database/documents";
import { findHandover } from "@/database/handovers";
import { listPhotos } from "@/database/photos";
import { deleteTimelineEvent, listTimelineEvents } from "@/database/timeline-events";
import { createPickedImage } from "@/dev/testing/test-files";
import { createTestMoveIn, signAndFinish } from "@/dev/testing/test-handovers";
import { createTestBuilding, createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { setFields, updateItem } from "@/domain/handover/content";
import { deleteBuilding } from "@/services/buildings/buildings";
import { deleteFloor } from "@/services/buildings/floors";
import { deleteDocument } from "@/services/documents/documents";
import { findOrCreateDamageEvent } from "@/services/handover/damage-event";
import {
  deleteDraft,
  recordSignature,
  startMoveOut,
  updateHandover,
} from "@/services/handover/drafts";
import { finishHandover } from "@/services/handover/finish-handover";
import { addHandoverPhotos, deleteHandoverPhoto } from "@/services/handover/handover-photos";
import { deletePhoto } from "@/services/photos/photos";
import { getFileUri } from "@/services/storage/stored-files";

let services;
let planRoom;
let handover;

beforeEach(async () => {
  services = await createTestServices();
  const building = createTestBuilding(services.database);
  const floor = createTestFloor(services.database, { buildingId: building.id });
  planRoom = createTestRoom(services.database, { floorId: floor.id });
  const handoverId = createTestMoveIn(services, {}, building);
  updateHandover(services, handoverId, updateItem("rooms", "kitchen", { planRoomId: planRoom.id }));
  await addHandoverPhotos(services, { handoverId, subjectId: "tile" }, [
    createPickedImage(services),
  ]);
  handover = await signAndFinish(services, handoverId);
});

function listExistingPaths() {
  return [handover.pdfPath, handover.photos[0].path].filter((path) =>
    services.fileStore.exists(getFileUri(services, path)),
  );
}

function expectUnchangedHandover() {
  expect(findHandover(services.database, handover.id)).toEqual(handover);
  expect(listExistingPaths()).toHaveLength(2);
}

function logDamage() {
  const [room] = handover.content.rooms;
  return findOrCreateDamageEvent(services, handover, room, room.defects[0]);
}

test.each([
  ["updateHandover", () => updateHandover(services, handover.id, setFields({ tenantName: "Mia" }))],
  [
    "recordSignature",
    () => recordSignature(services, handover.id, "tenant", { status: "declined" }),
  ],
  [
    "addHandoverPhotos",
    () =>
      addHandoverPhotos(services, { handoverId: handover.id, subjectId: "tile" }, [
        createPickedImage(services),
      ]),
  ],
  ["deleteHandoverPhoto", () => deleteHandoverPhoto(services, handover.id, handover.photos[0].id)],
  ["finishHandover", () => finishHandover(services, handover.id)],
  ["deleteDraft", () => deleteDraft(services, handover.id)],
])("%s refuses a locked handover", async (_name, callService) => {
  await expect(async () => callService()).rejects.toThrow("handover.errors.locked");

  expectUnchangedHandover();
});

test.each([
  ["deleting its room with the floor", () => deleteFloor(services, planRoom.floorId)],
  [
    "deleting its document",
    () => deleteDocument(services, listDocuments(services.database, {})[0].id),
  ],
  [
    "deleting its draft move-out",
    () => deleteDraft(services, startMoveOut(services, handover.id).id),
  ],
  [
    "deleting its photo through another draft",
    () => deleteHandoverPhoto(services, createTestMoveIn(services), handover.photos[0].id),
  ],
])("%s changes nothing in a locked handover", (_name, callService) => {
  callService();

  expectUnchangedHandover();
});

test("deleting its event only unlinks a locked handover", () => {
  deleteTimelineEvent(services.database, handover.eventId);

  expect(findHandover(services.database, handover.id)).toEqual({ ...handover, eventId: null });
});

test("deleting the building deletes its locked handover and the files", async () => {
  startMoveOut(services, handover.id);

  await deleteBuilding(services, handover.buildingId);

  expect(findHandover(services.database, handover.id)).toBeUndefined();
  expect(listExistingPaths()).toEqual([]);
});

describe("a damage event", () => {
  test("has the defect's text, and its photo in the room of the floor plan", () => {
    logDamage();

    const [photo] = listPhotos(services.database, { roomId: planRoom.id });
    expect(listTimelineEvents(services.database, { category: "damage" })).toMatchObject([
      { title: "Defect: Kitchen", description: "Cracked tile", linkedPhotoIds: [photo.id] },
    ]);
  });

  test("is created once per defect", () => {
    logDamage();
    logDamage();

    expect(listTimelineEvents(services.database, { category: "damage" })).toHaveLength(1);
  });

  test("has its own copy of the photo", () => {
    logDamage();

    deletePhoto(services, listPhotos(services.database, {})[0].id);

    expectUnchangedHandover();
  });
});
