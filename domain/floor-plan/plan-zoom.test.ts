import { convertViewToPlan } from "@/domain/floor-plan/plan-viewport";
import { applyZoom, INITIAL_ZOOM, panZoom, scaleZoom } from "@/domain/floor-plan/plan-zoom";

const size = { width: 300, height: 200 };
const viewport = { x: 20, y: 180, scale: 40 };
const focalPoint = { x: 100, y: 60 };
const tripleZoom = scaleZoom(INITIAL_ZOOM, 3, focalPoint, size);

test("zooming keeps the plan's point under the focal point", () => {
  expect(convertViewToPlan(focalPoint, applyZoom(viewport, tripleZoom))).toEqual({ x: 2, y: 3 });
});

test("zooming out stops at the fitted view", () => {
  expect(applyZoom(viewport, scaleZoom(tripleZoom, 0.2, { x: 0, y: 0 }, size))).toEqual(viewport);
});

test("panning stops at the edges of the plan", () => {
  expect(panZoom(tripleZoom, { x: 5000, y: -5000 }, size)).toEqual({ factor: 3, x: 0, y: -400 });
});
