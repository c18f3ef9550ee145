import { buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { formatRoomSize } from "@/domain/floor-plan/room-size";
import { createFormatters } from "@/domain/formatters";
import { transformPoints } from "@/domain/geometry/placements";

test.each([
  ["metric", "4.00 × 3.00 m"],
  ["imperial", "13′ 1″ × 9′ 10″"],
])("a rotated room is measured along its walls in %s units", (unitSystem, expectedText) => {
  const outline = transformPoints(buildRectangleOutline(3, 4), { x: 5, y: 1, rotation: 0.7 });

  expect(formatRoomSize(outline, createFormatters({ language: "en", unitSystem }))).toBe(
    expectedText,
  );
});
