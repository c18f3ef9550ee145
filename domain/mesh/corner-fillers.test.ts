import { buildFurnishedRoom } from "@/dev/testing/export-buildings";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { computeArea, listEdges } from "@/domain/geometry/polygons";
import { buildCornerFillers } from "@/domain/mesh/corner-fillers";

test("a wall between two right angles is squared at both ends", () => {
  const { walls } = buildFloorGeometry([buildFurnishedRoom("room")]);
  const expectedArea = expect.closeTo(walls[0].thicknessM ** 2 / 2, 6);

  const [{ prisms }] = buildCornerFillers(walls);

  expect(prisms.map((prism) => computeArea(prism.footprint))).toEqual([expectedArea, expectedArea]);
});

test("only the right angle of a triangular room is squared", () => {
  const outline = [
    { x: 0, y: 0 },
    { x: 4, y: 0 },
    { x: 0, y: 4 },
  ];
  const walls = listEdges(outline).map((edge, index) => ({
    ...edge,
    id: `${index}`,
    heightM: 2.5,
  }));
  const floor = buildFloorGeometry([
    { ...buildFurnishedRoom("room"), outline, walls, openings: [] },
  ]);

  expect(buildCornerFillers(floor.walls).flatMap((mesh) => mesh.prisms)).toHaveLength(2);
});
