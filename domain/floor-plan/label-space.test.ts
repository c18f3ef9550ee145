import { buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { findLabelBox } from "@/domain/floor-plan/label-space";
import { computeBounds } from "@/domain/geometry/bounds";

test("a label without a free position covers as little furniture as possible", () => {
  const outline = buildRectangleOutline(4, 3);
  const bounds = computeBounds(outline);
  const obstacles = [{ ...bounds, maxX: 3 }];

  const box = findLabelBox({ outline, bounds, barriers: [], otherLabels: [], obstacles }, 2, 1);

  expect(box.maxX).toBeCloseTo(3.9);
});
