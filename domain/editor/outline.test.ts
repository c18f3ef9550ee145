import { formatCorners } from "@/dev/testing/room-geometries";
import { attemptEdit } from "@/domain/editor/edit-error";
import { buildOutline, validateSteps } from "@/domain/editor/outline";
import { computeSignedArea } from "@/domain/geometry/polygons";

function createSteps(lengths, turnDegrees = 90) {
  return lengths.map((lengthM, index) => ({ lengthM, turnDegrees: index === 0 ? 0 : turnDegrees }));
}

test("the last wall closes the outline", () => {
  expect(formatCorners(buildOutline(createSteps([4, 3, 4])))).toEqual(["0,0", "0,3", "4,0", "4,3"]);
});

test("walls measured clockwise give a counter-clockwise outline", () => {
  expect(computeSignedArea(buildOutline(createSteps([4, 3, 4], -90)))).toBe(12);
});

test("a typed last wall that misses the first corner by centimeters still closes", () => {
  const outline = buildOutline(createSteps([4, 3, 3.98, 3.03]));

  expect(formatCorners(outline)).toEqual(["0,0", "0.02,3", "4,0", "4,3"]);
});

test("a turn may have any angle", () => {
  const hexagon = buildOutline(createSteps([2, 2, 2, 2, 2], 60));

  expect(computeSignedArea(hexagon)).toBeCloseTo(6 * Math.sqrt(3));
});

test.each([
  [[4], "tooFewWalls"],
  [[4, 3, 2, 5], "outlineCrossing"],
  [[4, 3, 2, 3], "outlineCrossing"],
  [[200.01, 3, 200], "wallTooLong"],
  [[200, 200], "wallTooLong"],
  [[4, 0, 4], "wallTooShort"],
  [[1, 0.49, 1], "areaTooSmall"],
  [[200, 3, 200], null],
  [[1, 0.5, 1], null],
])("buildOutline of the lengths %j gives the error %s", (lengths, expectedError) => {
  expect(attemptEdit(() => buildOutline(createSteps(lengths))).error).toBe(expectedError);
});

test("an open outline is valid although its closing wall would cross it", () => {
  const steps = [...createSteps([4, 3]), { turnDegrees: -90, lengthM: 4 }];

  expect(attemptEdit(() => validateSteps(steps)).error).toBeNull();
  expect(attemptEdit(() => buildOutline(steps)).error).toBe("outlineCrossing");
});
