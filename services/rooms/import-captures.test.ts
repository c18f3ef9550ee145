import { listRooms } from "@/database/rooms";
import { writeCacheFile } from "@/dev/fakes/cache-files";
import {
  buildCapturedRoom,
  buildCapturedStructure,
  buildRectangleOutline,
} from "@/dev/fakes/roomplan-json";
import { createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { unitePolygons } from "@/domain/geometry/clipping";
import { describeError } from "@/services/errors";
import { importCaptures, readCaptureFiles } from "@/services/rooms/import-captures";
import { getLocalization } from "@/services/settings/localization";
import { getFileUri } from "@/services/storage/stored-files";

const outline = buildRectangleOutline(4, 3);
let services;
let floorId;

beforeEach(async () => {
  services = await createTestServices();
  floorId = createTestFloor(services.database).id;
});

const writeFile = (content) => ({
  name: "scan.json",
  uri: writeCacheFile(services.fileStore, "scan.json", content),
});
const buildFloor = () => buildFloorGeometry(listRooms(services.database, floorId));
const countSeparateRooms = () =>
  unitePolygons(buildFloor().rooms.map((room) => room.outline)).length;

async function importDocuments(documents, keepEstimates = false) {
  const files = documents.map((document) => writeFile(JSON.stringify(document, null, 1)));
  return importCaptures(services, floorId, await readCaptureFiles(services, files), {
    keepEstimates,
  });
}

test("rooms are named after their type, without repeating a name", async () => {
  const labels = ["bedroom", "bedroom", "unidentified"];

  const rooms = await importDocuments(labels.map((label) => buildCapturedRoom({ outline, label })));

  expect(rooms.map((room) => room.name)).toEqual(["Bedroom", "Bedroom 2", "Room 3"]);
});

test("the capture is stored unchanged", async () => {
  const document = { ...buildCapturedRoom({ outline }), coreModel: "opaque" };

  const [room] = await importDocuments([document]);

  expect(await services.fileStore.readText(getFileUri(services, room.rawCapturePath))).toBe(
    JSON.stringify(document, null, 1),
  );
});

test("separate scans with the same origin lie beside each other", async () => {
  const buildRotatedRoom = (rotation) =>
    buildCapturedRoom({ outline, placement: { x: 0, y: 0, rotation } });

  await importDocuments([0, 0.4, 1.2].map(buildRotatedRoom));
  await importDocuments([0, 2].map(buildRotatedRoom));

  expect(countSeparateRooms()).toBe(5);
  expect(buildFloor().walls).toHaveLength(20);
});

test("the rooms of a structure keep their shared wall", async () => {
  await importDocuments([
    buildCapturedStructure([{ outline }, { outline, placement: { x: 4.12, y: 0, rotation: 0 } }]),
  ]);

  expect(buildFloor().walls).toHaveLength(7);
});

test("the stories of a structure lie beside each other", async () => {
  const structure = buildCapturedStructure([{ outline }, { outline }]);
  structure.rooms[1].story = 1;

  await importDocuments([structure]);

  expect(countSeparateRooms()).toBe(2);
});

test("a scan with low coverage is skipped by default", async () => {
  expect(await importDocuments([buildCapturedRoom({ outline, wallIndexes: [0, 1] })])).toEqual([]);
});

test("a kept scan with low coverage is an estimate", async () => {
  const rooms = await importDocuments([buildCapturedRoom({ outline, wallIndexes: [0, 1] })], true);

  expect(rooms).toMatchObject([{ areaM2: 12, isEstimate: true }]);
});

test("a scan under 0.5 m² cannot be kept", async () => {
  expect(
    await importDocuments([buildCapturedRoom({ outline: buildRectangleOutline(0.6, 0.6) })], true),
  ).toEqual([]);
});

test("a full disk saves no room", async () => {
  const captures = await readCaptureFiles(services, [
    writeFile(JSON.stringify(buildCapturedRoom({ outline }))),
  ]);
  services.simulation.setState({ isStorageFull: true });

  expect(() => importCaptures(services, floorId, captures, { keepEstimates: false })).toThrow();
  expect(listRooms(services.database, floorId)).toEqual([]);
});

test.each([
  ["is larger than 50 MB", () => new Uint8Array(50_000_001)],
  ["has more than 5,000 elements", () => JSON.stringify({ walls: Array(5001).fill({}) })],
  ["is not a valid JSON file", () => "%PDF-1.7"],
  ["is not a RoomPlan scan", () => "{}"],
  ["has missing or impossible measurements", () => '{"walls":[{}]}'],
])("the message names a file that %s", async (cause, createContent) => {
  const error = await readCaptureFiles(services, [writeFile(createContent())]).catch(
    (reason) => reason,
  );

  expect(describeError(getLocalization(services).t, error)).toContain(`“scan.json” ${cause}`);
});
