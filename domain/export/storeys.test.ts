import { buildExportBuilding, buildFurnishedRoom } from "@/dev/testing/export-buildings";
import { forEachStorey } from "@/domain/export/storeys";

async function listStoreys(building) {
  const storeys = [];
  await forEachStorey(
    building,
    async () => {},
    (storey) => storeys.push(storey),
  );
  return storeys;
}

test("a storey lies at the sum of the heights and slabs below it", async () => {
  const tallRoom = { ...buildFurnishedRoom("b"), heightM: 3 };
  const storeys = await listStoreys(buildExportBuilding([buildFurnishedRoom("a")], [tallRoom], []));

  expect(storeys.map((storey) => storey.elevationM)).toEqual([0, 2.85, 6.1]);
});

test("a floor without rooms lifts the floor above it", async () => {
  const storeys = await listStoreys(buildExportBuilding([], [buildFurnishedRoom("a")]));

  expect(storeys[1].elevationM).toBe(2.75);
});

test("a storey's geometry is in building coordinates", async () => {
  const building = buildExportBuilding([buildFurnishedRoom("a")]);
  building.floors[0].placement = { x: 10, y: 20, rotation: Math.PI / 2 };
  const [storey] = await listStoreys(building);

  expect(storey.geometry.rooms[0].outline[1]).toEqual({
    x: expect.closeTo(10),
    y: expect.closeTo(24),
  });
});

test("a rejection from onProgress stops before the next floor", async () => {
  const writeStorey = jest.fn();
  const cancellation = new Error("canceled");

  await expect(
    forEachStorey(buildExportBuilding([], []), () => Promise.reject(cancellation), writeStorey),
  ).rejects.toBe(cancellation);
  expect(writeStorey).toHaveBeenCalledTimes(1);
});
