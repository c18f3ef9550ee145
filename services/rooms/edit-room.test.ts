import { findRoom } from "@/database/rooms";
import { writeCacheFile } from "@/dev/fakes/cache-files";
import { buildCapturedStructure, buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { buildParsedRoom } from "@/dev/testing/room-records";
import { listBuildingFiles } from "@/dev/testing/test-files";
import { createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { parseCapture } from "@/domain/capture/parse-capture";
import { deleteRoom, resetRoomToScan, updateRoomGeometry } from "@/services/rooms/edit-room";
import { saveCapturedRooms, saveDrawnRoom } from "@/services/rooms/save-rooms";

const outline = buildRectangleOutline(4, 3);
const { geometry: widerGeometry } = buildParsedRoom({ outline: buildRectangleOutline(4.5, 3) });
let services;
let room;

beforeEach(async () => {
  services = await createTestServices();
  const structure = buildCapturedStructure([
    { outline },
    { outline, placement: { x: 9, y: 2, rotation: 0.3 } },
  ]);
  const parsedRoom = parseCapture(JSON.stringify(structure)).rooms[1];
  const modelUri = writeCacheFile(services.fileStore, "room.usdz", "model");
  [room] = saveCapturedRooms(services, createTestFloor(services.database).id, [
    { parsedRoom, name: "Study", modelUri },
  ]);
});

test("a new geometry gives a scanned room its area and marks it as corrected", () => {
  updateRoomGeometry(services, room.id, widerGeometry);

  expect(findRoom(services.database, room.id)).toMatchObject({
    areaM2: 13.5,
    captureMethod: "corrected",
  });
});

test("an edited drawn room stays a drawn room", () => {
  const { id } = saveDrawnRoom(services, room.floorId, {
    name: "Shed",
    roomType: "storage",
    geometry: room,
  });

  updateRoomGeometry(services, id, widerGeometry);

  expect(findRoom(services.database, id).captureMethod).toBe("drawn");
});

test("a corrected room from a structure is reset to its scan", async () => {
  updateRoomGeometry(services, room.id, widerGeometry);

  await resetRoomToScan(services, room.id);

  expect(findRoom(services.database, room.id)).toEqual(room);
});

test("deleting a room removes its capture and its model", () => {
  expect(listBuildingFiles(services)).toHaveLength(2);

  deleteRoom(services, room.id);

  expect(listBuildingFiles(services)).toEqual([]);
});
