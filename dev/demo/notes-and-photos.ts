import { createNote } from "@/database/notes";
import { createPhoto } from "@/database/photos";
import { listRooms } from "@/database/rooms";
import { DEMO_IDS } from "@/dev/demo/ids";
import { renderPicture, type PictureName } from "@/dev/pictures";
import type { RoomType } from "@/domain/rooms";
import type { Services } from "@/services/services";
import { buildFilePath, storeFiles } from "@/services/storage/stored-files";

interface DemoEntry {
  floorId: string;
  /** The entry belongs to the floor's first room of this type. */
  roomType?: RoomType;
  text: string;
  time: string;
}

type DemoPhotoName = Exclude<PictureName, "paper">;

/** The photos of the Lake House. */
export const DEMO_PHOTO_IDS: Record<DemoPhotoName, string> = {
  facade: "00000000-0000-4000-8000-000000009001",
  livingRoom: "00000000-0000-4000-8000-000000009002",
  kitchen: "00000000-0000-4000-8000-000000009003",
  dampPatch: "00000000-0000-4000-8000-000000009004",
  bathroom: "00000000-0000-4000-8000-000000009005",
  bedroom: "00000000-0000-4000-8000-000000009006",
  meter: "00000000-0000-4000-8000-000000009007",
  boiler: "00000000-0000-4000-8000-000000009008",
};

const { lakeHouse, lakeHouseBasement, lakeHouseGround, lakeHouseUpper, cityFlatFloor } = DEMO_IDS;

const PHOTOS: (DemoEntry & { name: DemoPhotoName })[] = [
  {
    name: "facade",
    floorId: lakeHouseGround,
    text: "The house from the garden",
    time: "2026-06-14T09:05:00.000Z",
  },
  {
    name: "livingRoom",
    floorId: lakeHouseGround,
    roomType: "living",
    text: "Living room with the new oak floor",
    time: "2026-06-14T09:32:00.000Z",
  },
  {
    name: "kitchen",
    floorId: lakeHouseGround,
    roomType: "kitchen",
    text: "Fitted kitchen",
    time: "2026-06-14T09:24:00.000Z",
  },
  {
    name: "dampPatch",
    floorId: lakeHouseGround,
    roomType: "kitchen",
    text: "Damp patch under the window",
    time: "2026-09-21T16:42:00.000Z",
  },
  {
    name: "bathroom",
    floorId: lakeHouseGround,
    roomType: "bathroom",
    text: "Bathroom after the renovation",
    time: "2026-06-14T09:18:00.000Z",
  },
  {
    name: "bedroom",
    floorId: lakeHouseUpper,
    roomType: "bedroom",
    text: "Main bedroom",
    time: "2026-06-14T09:45:00.000Z",
  },
  {
    name: "meter",
    floorId: lakeHouseBasement,
    text: "Electricity meter, 48,213 kWh",
    time: "2026-07-01T07:10:00.000Z",
  },
  {
    name: "boiler",
    floorId: lakeHouseBasement,
    text: "Gas boiler",
    time: "2026-03-12T10:20:00.000Z",
  },
];

const NOTES: DemoEntry[] = [
  {
    floorId: lakeHouseGround,
    roomType: "kitchen",
    text: "Damp patch under the kitchen window. Check the seal of the outer sill before winter.",
    time: "2026-09-21T16:40:00.000Z",
  },
  {
    floorId: lakeHouseGround,
    roomType: "living",
    text: "The socket by the door is loose.",
    time: "2026-06-14T09:20:00.000Z",
  },
  {
    floorId: lakeHouseUpper,
    roomType: "bedroom",
    text: "Wall paint: sage grey, matt. Half a tin is left in the basement.",
    time: "2026-05-03T14:00:00.000Z",
  },
  {
    floorId: lakeHouseBasement,
    text: "The main water valve is to the left of the boiler.",
    time: "2026-03-12T10:25:00.000Z",
  },
  {
    floorId: cityFlatFloor,
    text: "The caretaker, Mr Özdemir, has the key to the meter room.",
    time: "2026-04-08T11:00:00.000Z",
  },
];

export async function addDemoNotesAndPhotos(services: Services): Promise<void> {
  const { database } = services;

  function findLocation({ floorId, roomType }: DemoEntry): { floorId: string; roomId?: string } {
    const room = listRooms(database, floorId).find((entry) => entry.roomType === roomType);
    return { floorId, roomId: room?.id };
  }

  for (const note of NOTES) {
    const { text, time } = note;
    createNote(database, { ...findLocation(note), text, createdAt: time, updatedAt: time });
  }
  for (const photo of PHOTOS) {
    const id = DEMO_PHOTO_IDS[photo.name];
    const path = buildFilePath(lakeHouse, "photos", `${id}.jpg`);
    const row = {
      ...findLocation(photo),
      id,
      path,
      buildingId: lakeHouse,
      caption: photo.text,
      takenAt: photo.time,
    };
    storeFiles(services, [{ path, content: renderPicture(photo.name) }], (transaction) =>
      createPhoto(transaction, row),
    );
  }
}
