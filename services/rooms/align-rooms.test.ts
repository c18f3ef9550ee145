import { findRoom, listRooms } from "@/database/rooms";
import { buildCapturedStructure, buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { buildParsedRoom } from "@/dev/testing/room-records";
import { createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { alignRoomsToStructure } from "@/services/rooms/align-rooms";
import { saveCapturedRooms } from "@/services/rooms/save-rooms";

const outline = buildRectangleOutline(4, 3);
const mergedRooms = [
  { outline, roomIndex: 0 },
  { outline, roomIndex: 1, placement: { x: 4.12, y: 0, rotation: 0 } },
];
let services;
let scannedRooms;

beforeEach(async () => {
  services = await createTestServices();
  const { floorId } = createTestRoom(services.database);
  scannedRooms = saveCapturedRooms(services, floorId, [
    { name: "First", parsedRoom: buildParsedRoom(mergedRooms[0]) },
    {
      name: "Second",
      parsedRoom: buildParsedRoom({ ...mergedRooms[1], placement: { x: 12, y: 5, rotation: 2 } }),
    },
  ]);
});

function alignRooms(specifications) {
  const roomIds = scannedRooms.map((room) => room.id);
  return alignRoomsToStructure(
    services,
    roomIds,
    JSON.stringify(buildCapturedStructure(specifications)),
  );
}

test("aligned rooms share a wall with each other and none with an earlier room", async () => {
  await alignRooms(mergedRooms);

  const { walls } = buildFloorGeometry(listRooms(services.database, scannedRooms[0].floorId));
  expect(walls.filter((wall) => wall.roomIds.length > 1)).toMatchObject([
    { roomIds: scannedRooms.map((room) => room.id), thicknessM: expect.closeTo(0.12) },
  ]);
});

test("a room that the structure lacks stays unchanged", async () => {
  await alignRooms([mergedRooms[0]]);

  expect(findRoom(services.database, scannedRooms[1].id)).toEqual(scannedRooms[1]);
});
