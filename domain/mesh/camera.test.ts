import {
  DEFAULT_CAMERA,
  interpolateCamera,
  MAX_ZOOM,
  orbitCamera,
  panCamera,
  zoomCamera,
} from "@/domain/mesh/camera";

const VIEWPORT = { width: 400, height: 600 };
const VIEWPORT_CENTER = { x: 200, y: 300 };

test("orbitCamera keeps the camera above the floor", () => {
  expect(orbitCamera(DEFAULT_CAMERA, 0, -10).elevation).toBeGreaterThan(0);
});

test("orbitCamera stops at the view from straight above", () => {
  expect(orbitCamera(DEFAULT_CAMERA, 0, 10).elevation).toBe(Math.PI / 2);
});

test("interpolateCamera does not unwind full turns", () => {
  const start = orbitCamera(DEFAULT_CAMERA, 6 * Math.PI + 1, 0);

  const camera = interpolateCamera(start, DEFAULT_CAMERA, 0.5);

  expect(camera.azimuth).toBeCloseTo(DEFAULT_CAMERA.azimuth + 0.5);
});

test("zoomCamera keeps the point under the fingers in position", () => {
  const camera = zoomCamera(DEFAULT_CAMERA, 2, { x: 300, y: 250 }, VIEWPORT);

  expect(camera).toMatchObject({ zoom: 2, offsetX: -100, offsetY: 50 });
});

test("zoomCamera stops at the maximum zoom", () => {
  expect(zoomCamera(DEFAULT_CAMERA, 100, VIEWPORT_CENTER, VIEWPORT).zoom).toBe(MAX_ZOOM);
});

test("panCamera keeps the model's center in the viewport", () => {
  expect(panCamera(DEFAULT_CAMERA, { x: 5000, y: 0 }, VIEWPORT).offsetX).toBe(200);
});
