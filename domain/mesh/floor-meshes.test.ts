import { buildFurnishedRoom, buildRoomGrid } from "@/dev/testing/export-buildings";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { computeSignedArea, isPointInPolygon } from "@/domain/geometry/polygons";
import { buildFloorMeshes } from "@/domain/mesh/floor-meshes";
import { buildFurnitureMeshes } from "@/domain/mesh/furniture-meshes";
import type { Mesh } from "@/domain/mesh/types";

const roomMeshes = buildFloorMeshes(buildFloorGeometry([buildFurnishedRoom("room")]));

function listMaterialsAt(meshes: Mesh[], x: number, y: number, heightM: number) {
  return meshes
    .filter(({ prisms }) =>
      prisms.some(
        ({ footprint, bottomM, topM }) =>
          bottomM < heightM && heightM < topM && isPointInPolygon({ x, y }, footprint),
      ),
    )
    .map((mesh) => mesh.material);
}

function buildItemMeshes(category: string, rotation = 0) {
  const size = { widthM: 2, depthM: 1, heightM: 1, elevationM: 0 };
  return buildFurnitureMeshes({ ...size, id: "item", category, center: { x: 0, y: 0 }, rotation });
}

test("a room has one floor mesh with its name and area", () => {
  const floorMeshes = roomMeshes.filter((mesh) => mesh.kind === "floor");

  expect(floorMeshes.map((mesh) => mesh.roomName)).toEqual(["Living room"]);
  expect(computeSignedArea(floorMeshes[0].prisms[0].footprint)).toBeCloseTo(12);
});

test.each([
  { position: "in a door", y: 1.5, heightM: 1, expected: [] },
  { position: "above a door", y: 1.5, heightM: 2.2, expected: ["wall"] },
  { position: "below a door", y: 1.5, heightM: -0.01, expected: ["wall"] },
  { position: "beside a door", y: 0.5, heightM: 1, expected: ["wall"] },
])("the materials $position are $expected", ({ y, heightM, expected }) => {
  expect(listMaterialsAt(roomMeshes, 4.08, y, heightM)).toEqual(expected);
});

test("a window is a hole that holds a frame and a pane", () => {
  const materials = [0.5, 0.92, 1.5, 2.18, 2.3].flatMap((heightM) =>
    listMaterialsAt(roomMeshes, 2.4, 3.08, heightM),
  );

  expect(materials).toEqual(["wall", "frame", "glazing", "frame", "wall"]);
});

test("every prism is counter-clockwise and has a volume", () => {
  const meshes = buildFloorMeshes(buildFloorGeometry(buildRoomGrid("room", 3, 2)));

  for (const { footprint, bottomM, topM } of meshes.flatMap((mesh) => mesh.prisms)) {
    expect(computeSignedArea(footprint)).toBeGreaterThan(0);
    expect(topM).toBeGreaterThan(bottomM);
  }
});

test("a sofa's backrest turns with the sofa", () => {
  const meshes = buildItemMeshes("sofa", Math.PI / 2);

  expect(listMaterialsAt(meshes, 0.4, 0, 0.9)).toEqual(["fabric"]);
  expect(listMaterialsAt(meshes, -0.4, 0, 0.9)).toEqual([]);
});

test.each(["piano", "constructor"])(
  "the unknown category %s becomes its bounding box",
  (category) => {
    expect(buildItemMeshes(category)).toMatchObject([{ prisms: [{ bottomM: 0, topM: 1 }] }]);
  },
);
