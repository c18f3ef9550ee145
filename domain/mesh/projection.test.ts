import fc from "fast-check";
import { checkDrawOrder } from "@/dev/testing/draw-order";
import { buildFurnishedRoom, buildRoomGrid } from "@/dev/testing/export-buildings";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { computeBounds } from "@/domain/geometry/bounds";
import { DEFAULT_CAMERA } from "@/domain/mesh/camera";
import { createProjection, projectScene } from "@/domain/mesh/projection";
import { buildScene } from "@/domain/mesh/scene";
import type { RoomRecord } from "@/domain/rooms";

const VIEWPORT = { width: 390, height: 450 };
const FROM_SOUTH = 0;
const FROM_NORTH = Math.PI;

function projectRoom(room: RoomRecord, azimuth: number) {
  const scene = buildScene(buildFloorGeometry([room]));
  return projectScene(scene, createProjection(scene, { ...DEFAULT_CAMERA, azimuth }, VIEWPORT));
}

function listSurfaces(room: RoomRecord, azimuth: number) {
  return projectRoom(room, azimuth).map((face) => face.surface);
}

function generateHundredths(min: number, max: number) {
  return fc.integer({ min, max }).map((value) => value / 100);
}

test("the face drawn last is the nearest one, also where furniture and walls intersect", () => {
  const item = fc.record({
    id: fc.constant("item"),
    category: fc.constantFrom("bed", "chair", "sofa", "storage", "table", "television"),
    center: fc.record({ x: generateHundredths(0, 400), y: generateHundredths(0, 300) }),
    rotation: generateHundredths(0, 628),
    widthM: generateHundredths(30, 300),
    depthM: generateHundredths(10, 200),
    heightM: generateHundredths(30, 220),
    elevationM: generateHundredths(0, 120),
  });
  const angles = fc.record({
    azimuth: generateHundredths(0, 628).map((azimuth) => azimuth + 0.005),
    elevation: generateHundredths(15, 155),
  });

  fc.assert(
    fc.property(fc.array(item, { minLength: 3, maxLength: 8 }), angles, (furniture, camera) => {
      const [firstRoom, ...otherRooms] = buildRoomGrid("room", 2, 2);
      const floor = buildFloorGeometry([{ ...firstRoom, furniture }, ...otherRooms]);

      const { hitCount, errors } = checkDrawOrder(floor, { ...DEFAULT_CAMERA, ...camera }, 300);

      expect(hitCount).toBeGreaterThan(10);
      expect(errors).toEqual([]);
    }),
    { seed: 1, numRuns: 16 },
  );
});

test("the plan is not mirrored: seen from the south, east is right and north is up", () => {
  const scene = buildScene(buildFloorGeometry([buildFurnishedRoom("room")]));
  const camera = { ...DEFAULT_CAMERA, azimuth: FROM_SOUTH };
  const { projectVertex } = createProjection(scene, camera, VIEWPORT);

  const southWest = projectVertex({ x: 0, y: 0 }, 0);
  const northEast = projectVertex({ x: 4, y: 3 }, 0);

  expect(northEast.x).toBeGreaterThan(southWest.x);
  expect(northEast.y).toBeLessThan(southWest.y);
});

test.each([0, 1, 2, 3, 4, 5])("the model fits the viewport at azimuth %d", (azimuth) => {
  const faces = projectRoom(buildFurnishedRoom("room", 12, 3), azimuth);

  const { minX, minY, maxX, maxY } = computeBounds(faces.flatMap((face) => face.points));

  expect(Math.min(minX, minY, VIEWPORT.width - maxX, VIEWPORT.height - maxY)).toBeGreaterThan(0);
});

test("a window shows in a far wall and not in a lowered one", () => {
  const room = buildFurnishedRoom("room");

  expect(listSurfaces(room, FROM_SOUTH)).toContain("glazing");
  expect(listSurfaces(room, FROM_NORTH)).not.toContain("glazing");
});

test("a television disappears with the wall that it hangs on", () => {
  const television = {
    id: "television",
    category: "television",
    center: { x: 2, y: 0.05 },
    rotation: 0,
    widthM: 1.2,
    depthM: 0.1,
    heightM: 0.7,
    elevationM: 1.2,
  };
  const room = { ...buildFurnishedRoom("room"), furniture: [television] };

  expect(listSurfaces(room, FROM_NORTH)).toContain("screen");
  expect(listSurfaces(room, FROM_SOUTH)).not.toContain("screen");
});
