import { buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { buildRoomRecord } from "@/dev/testing/room-records";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { buildPlanDrawing } from "@/domain/floor-plan/plan-drawing";
import { buildWallMeshes } from "@/domain/mesh/wall-meshes";

/** Returns a floor whose first wall has a 2 m door and a window above it, up to 2.4 m. */
function buildFloorWithTransom(transomSillM) {
  const room = buildRoomRecord("a", { outline: buildRectangleOutline(4, 3), heightM: 2.6 });
  const position = { wallId: room.walls[0].id, offsetM: 1, widthM: 0.9, swing: null };
  const openings = [
    { ...position, id: "door", kind: "door", sillM: 0, heightM: 2 },
    {
      ...position,
      id: "transom",
      kind: "window",
      sillM: transomSillM,
      heightM: 2.4 - transomSillM,
    },
  ];
  return buildFloorGeometry([{ ...room, openings }]);
}

test("a wall keeps both a door and its transom", () => {
  const [wall] = buildFloorWithTransom(2.1).walls;

  expect(wall.openings.map((opening) => opening.id)).toEqual(["a/door", "a/transom"]);
});

test("a transom that reaches into its door starts at the top of the door", () => {
  const [wall] = buildFloorWithTransom(1.95).walls;

  expect(wall.openings[1]).toMatchObject({ sillM: 2, heightM: expect.closeTo(0.4) });
});

test("the model has wall below, between and above a door and its transom", () => {
  const [wall] = buildFloorWithTransom(2.1).walls;

  const [{ prisms }] = buildWallMeshes(wall, 0);

  expect(prisms.slice(1, -1)).toMatchObject([
    { topM: 0 },
    { bottomM: 2, topM: 2.1 },
    { bottomM: expect.closeTo(2.4), topM: expect.closeTo(2.6) },
  ]);
});

test("the plan shows a door without its transom", () => {
  const { polygons } = buildPlanDrawing(buildFloorWithTransom(2.1));

  expect(polygons.filter(({ layer }) => ["door", "window"].includes(layer))).toMatchObject([
    { layer: "door" },
  ]);
});
