import { createDocument } from "@/database/documents";
import { createId } from "@/database/ids";
import type { Building } from "@/database/schema/buildings";
import type { NewDocument, StoredDocument } from "@/database/schema/documents";
import type { Floor } from "@/database/schema/floors";
import { notes } from "@/database/schema/notes";
import { photos, type Photo } from "@/database/schema/photos";
import type { Room } from "@/database/schema/rooms";
import { createTimelineEvent } from "@/database/timeline-events";
import { renderPicture } from "@/dev/pictures";
import { createTestBuilding, createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import type { Services } from "@/services/services";
import { buildFilePath, storeFiles } from "@/services/storage/stored-files";

interface TestProperty {
  building: Building;
  floor: Floor;
  room: Room;
  photo: Photo;
  invoice: StoredDocument;
}

const PHOTO_WIDTH_PX = 32;

/** Stores an invoice whose file content ends with its title, unless values say otherwise. */
export function storeTestDocument(
  services: Services,
  buildingId: string,
  values: Partial<NewDocument> = {},
): StoredDocument {
  const { title = "Boiler invoice" } = values;
  const content = `%PDF-1.7 ${title}`;
  const path = buildFilePath(buildingId, "documents", `${createId()}.pdf`);
  return storeFiles(services, [{ path, content }], (transaction) =>
    createDocument(transaction, {
      buildingId,
      title,
      category: "invoice",
      date: "2026-03-14",
      filePath: path,
      mimeType: "application/pdf",
      sizeBytes: content.length,
      ...values,
    }),
  );
}

export function storeTestPhoto(services: Services, floor: Floor, caption: string): Photo {
  const path = buildFilePath(floor.buildingId, "photos", `${createId()}.jpg`);
  const values = { buildingId: floor.buildingId, floorId: floor.id, path, caption };
  return storeFiles(
    services,
    [{ path, content: renderPicture("facade", PHOTO_WIDTH_PX) }],
    (transaction) => transaction.insert(photos).values(values).returning().get(),
  );
}

/** Creates a building with one record of every kind that an export can contain. */
export function createTestProperty(services: Services): TestProperty {
  const { database } = services;
  const building = createTestBuilding(database, {
    addressLabel: "Seeweg 4, Starnberg",
    yearBuilt: 1974,
  });
  const floor = createTestFloor(database, { buildingId: building.id });
  const room = createTestRoom(database, { floorId: floor.id });
  const photo = storeTestPhoto(services, floor, "South facade");
  const invoice = storeTestDocument(services, building.id, {
    amountMinor: 432109,
    currency: "EUR",
  });
  database.insert(notes).values({ floorId: floor.id, text: "Spare key under the mat" }).run();
  createTimelineEvent(database, {
    buildingId: building.id,
    title: "Roof repaired",
    date: "2026-05-02",
    category: "repair",
    costMinor: 87654,
    currency: "CHF",
    linkedDocIds: [invoice.id],
    linkedPhotoIds: [photo.id],
  });
  return { building, floor, room, photo, invoice };
}
