import {
  createHandoverPhotoRow,
  createHandoverRow,
  listPlanRooms,
  updateDraftRow,
} from "@/database/handovers";
import { createId } from "@/database/ids";
import { DEMO_IDS } from "@/dev/demo/ids";
import { drawSignatureStrokes } from "@/dev/demo/signature-strokes";
import { renderPicture, type PictureName } from "@/dev/pictures";
import {
  addDefect,
  createHandoverRoom,
  createKeySet,
  createMeter,
  createMoveOutContent,
  setFields,
  updateItem,
} from "@/domain/handover/content";
import type { HandoverContent } from "@/domain/handover/types";
import { updateHandover } from "@/services/handover/drafts";
import { finishHandover } from "@/services/handover/finish-handover";
import type { Services } from "@/services/services";
import { buildFilePath, storeFiles } from "@/services/storage/stored-files";

export const DEMO_HANDOVER_IDS = {
  moveIn: "00000000-0000-4000-8000-000000008101",
  moveOut: "00000000-0000-4000-8000-000000008102",
};

const TILE_DEFECT_ID = "00000000-0000-4000-8000-000000008111";
const WORKTOP_DEFECT_ID = "00000000-0000-4000-8000-000000008112";
const buildingId = DEMO_IDS.cityFlat;

function createMoveInContent({ database }: Services): HandoverContent {
  const inspectedRooms = listPlanRooms(database, buildingId).map(({ id, name }) => ({
    ...createHandoverRoom(id, name, id),
    isInspected: true,
  }));
  const addTileDefect = addDefect(
    DEMO_IDS.cityFlatBath,
    TILE_DEFECT_ID,
    "Cracked tile beside the basin",
  );
  return addTileDefect({
    buildingName: "City Flat",
    address: "Lindenstraße 12, München",
    unitLabel: "Flat 5",
    date: "2026-06-01",
    moveInDate: null,
    landlordName: "Anna Berger",
    tenantName: "Jonas Weber",
    rooms: [...inspectedRooms, createHandoverRoom("cellar", "Cellar")],
    meters: [
      {
        ...createMeter("electricity", "electricity"),
        serialNumber: "1ESY 4410",
        readingText: "46905.5",
        reading: 46_905_500,
      },
      {
        ...createMeter("coldWater", "coldWater"),
        serialNumber: "77310",
        readingText: "412.338",
        reading: 412_338,
      },
      {
        ...createMeter("hotWater", "hotWater"),
        serialNumber: "77311",
        readingText: "96.12",
        reading: 96_120,
      },
    ],
    keys: [
      { ...createKeySet("frontDoor", "Front door"), count: 3 },
      { ...createKeySet("letterBox", "Letter box"), count: 2 },
    ],
    agreements:
      "The cellar is inspected once the previous tenant has cleared it, by 15 June at the latest.",
  });
}

function addDemoPhoto(
  services: Services,
  handoverId: string,
  subjectId: string,
  pictureName: PictureName,
  takenAt: string,
): void {
  const id = createId();
  const path = buildFilePath(buildingId, "handovers", `${id}.jpg`);
  storeFiles(services, [{ path, content: renderPicture(pictureName) }], (transaction) =>
    createHandoverPhotoRow(transaction, { id, handoverId, subjectId, path, takenAt }),
  );
}

async function addSignedMoveIn(services: Services, content: HandoverContent): Promise<void> {
  const id = DEMO_HANDOVER_IDS.moveIn;
  createHandoverRow(services.database, { id, buildingId, kind: "moveIn", content });
  addDemoPhoto(services, id, TILE_DEFECT_ID, "bathroom", "2026-06-01T08:41:00.000Z");
  updateDraftRow(services.database, id, {
    signatures: {
      landlord: {
        status: "signed",
        strokes: drawSignatureStrokes(9),
        recordedAt: "2026-06-01T09:01:00.000Z",
      },
      tenant: {
        status: "signed",
        strokes: drawSignatureStrokes(7),
        recordedAt: "2026-06-01T09:03:00.000Z",
      },
    },
  });
  await finishHandover(services, id, { finishedAt: "2026-06-01T09:04:00.000Z" });
}

function addDraftMoveOut(services: Services, moveInContent: HandoverContent): void {
  const { moveOut: id, moveIn: moveInId } = DEMO_HANDOVER_IDS;
  createHandoverRow(services.database, {
    id,
    buildingId,
    kind: "moveOut",
    moveInId,
    content: createMoveOutContent(moveInContent),
  });
  const updates = [
    setFields({ date: "2026-12-30" }),
    updateItem("rooms", DEMO_IDS.cityFlatLivingRoom, { isInspected: true }),
    updateItem("rooms", DEMO_IDS.cityFlatBath, { isInspected: true }),
    addDefect(DEMO_IDS.cityFlatKitchen, WORKTOP_DEFECT_ID, "Burn mark on the worktop, 4 cm"),
    updateItem("meters", "electricity", { readingText: "48213", reading: 48_213_000 }),
    updateItem("meters", "coldWater", { readingText: "437.102", reading: 437_102 }),
    updateItem("keys", "frontDoor", { count: 3 }),
    updateItem("keys", "letterBox", { count: 1 }),
  ];
  for (const update of updates) updateHandover(services, id, update);
  addDemoPhoto(services, id, WORKTOP_DEFECT_ID, "kitchen", "2026-12-30T09:35:00.000Z");
  addDemoPhoto(services, id, "electricity", "meter", "2026-12-30T09:50:00.000Z");
}

/** Adds a signed move-in and its draft move-out to the City Flat. */
export async function addDemoHandovers(services: Services): Promise<void> {
  const moveInContent = createMoveInContent(services);
  await addSignedMoveIn(services, moveInContent);
  addDraftMoveOut(services, moveInContent);
}
