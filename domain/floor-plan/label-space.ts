import {
  doBoundsOverlap,
  doesSegmentCrossBounds,
  getBoundsCenter,
  getBoundsSize,
} from "@/domain/geometry/bounds";
import { computeLabelPoint } from "@/domain/geometry/label-point";
import { isPointInPolygon } from "@/domain/geometry/polygons";
import type { Bounds, Point, Segment } from "@/domain/geometry/types";

const GRID_STEPS = [0, 0.3, -0.3, 0.6, -0.6, 0.9, -0.9];
/** Label positions as fractions of the free space around the room's center, nearest first. */
const GRID_OFFSETS: Point[] = GRID_STEPS.flatMap((x) => GRID_STEPS.map((y) => ({ x, y }))).sort(
  (a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y),
);

/** The part of a room that is available to its label. */
export interface LabelSpace {
  outline: Point[];
  bounds: Bounds;
  /** Outline edges and wall faces, which a label never crosses. */
  barriers: Segment[];
  /** The labels of overlapping rooms, which a label never covers. */
  otherLabels: Bounds[];
  /** Furniture and door swings, which a label covers only if there is no other position. */
  obstacles: Bounds[];
}

function createBox({ x, y }: Point, width: number, height: number): Bounds {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

function isBoxInside(box: Bounds, space: LabelSpace): boolean {
  return (
    isPointInPolygon(getBoundsCenter(box), space.outline) &&
    !space.barriers.some((barrier) => doesSegmentCrossBounds(barrier, box)) &&
    !space.otherLabels.some((label) => doBoundsOverlap(label, box))
  );
}

function computeCoveredArea(box: Bounds, obstacles: Bounds[]): number {
  let area = 0;
  for (const obstacle of obstacles) {
    const width = Math.min(box.maxX, obstacle.maxX) - Math.max(box.minX, obstacle.minX);
    const height = Math.min(box.maxY, obstacle.maxY) - Math.max(box.minY, obstacle.minY);
    if (width > 0 && height > 0) area += width * height;
  }
  return area;
}

/** Returns the best position for a label of width × height, or null if it does not fit. */
export function findLabelBox(space: LabelSpace, width: number, height: number): Bounds | null {
  const size = getBoundsSize(space.bounds);
  const rangeX = (size.width - width) / 2;
  const rangeY = (size.height - height) / 2;
  if (rangeX < 0 || rangeY < 0) return null;

  const center = getBoundsCenter(space.bounds);
  let obstructedBox: Bounds | null = null;
  let minCoveredArea = Infinity;
  for (const { x, y } of GRID_OFFSETS) {
    const box = createBox({ x: center.x + x * rangeX, y: center.y + y * rangeY }, width, height);
    const coveredArea = computeCoveredArea(box, space.obstacles);
    if (coveredArea >= minCoveredArea || !isBoxInside(box, space)) continue;
    if (coveredArea === 0) return box;
    obstructedBox = box;
    minCoveredArea = coveredArea;
  }
  if (obstructedBox) return obstructedBox;

  // The grid can miss the arms of a narrow, angled room.
  const box = createBox(computeLabelPoint(space.outline), width, height);
  return isBoxInside(box, space) ? box : null;
}
