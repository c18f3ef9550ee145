import {
  buildExportBuilding,
  buildFurnishedRoom,
  buildRoomGrid,
  WRITER_OPTIONS,
} from "@/dev/testing/export-buildings";
import { writeUsdz } from "@/domain/export/usdz/write-usdz";

const room = buildFurnishedRoom("a");

async function writeLayer(...roomsByFloor) {
  return Buffer.from(
    await writeUsdz(buildExportBuilding(...roomsByFloor), WRITER_OPTIONS),
  ).toString();
}

function listFloorMeshes(layer) {
  return layer.match(/def Mesh "Floor_[^}]*/g);
}

test("each room has one floor mesh", async () => {
  expect(listFloorMeshes(await writeLayer(buildRoomGrid("a", 3, 2)))).toHaveLength(6);
});

test("plan y becomes negative z, so that the model is not mirrored", async () => {
  expect(listFloorMeshes(await writeLayer([room]))[0]).toContain("(4,0,-3)");
});

test("the model is centered on the origin and stands on the ground", async () => {
  expect((await writeLayer([room])).match(/translate = (.*)/)[1]).toBe("(-2,0.05,1.5)");
});

test("the slab of an upper storey rests on the 2.6 m walls below", async () => {
  const layer = await writeLayer([room], [buildFurnishedRoom("b")]);

  expect(layer).toMatch(/"Storey_1".*\n.*translate = \(0,2\.85,0\)/);
  expect(listFloorMeshes(layer)[1]).toContain("(4,-0.25,-3)");
});

test("every mesh is bound to a defined material", async () => {
  const layer = await writeLayer([room]);
  const materialNames = layer.match(/(?<=material:binding = <\/Building\/Materials\/)\w+/g);

  expect(materialNames).toHaveLength(layer.match(/def Mesh/g).length);
  expect(layer.match(/(?<=def Material ")\w+/g)).toEqual(expect.arrayContaining(materialNames));
});

test("quotes, backslashes and line breaks in a name are escaped", async () => {
  expect(await writeLayer([{ ...room, name: 'Küche "a\\b"\n' }])).toContain(
    'displayName = "Küche \\"a\\\\b\\"\\012"',
  );
});

test("a storey names the rooms that are estimates", async () => {
  expect(await writeLayer([{ ...room, isEstimate: true }])).toContain(
    'doc = "The area is an estimate.\\012≈ Living room"',
  );
});
