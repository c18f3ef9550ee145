import { mapToFootprint } from "@/domain/geometry/placements";
import type { Furniture, Point } from "@/domain/geometry/types";

type Interval = [minimum: number, maximum: number];

/** A polygon in fractions of the furniture's footprint: x from the left, y from the front. */
type Shape = Point[];

const FULL: Interval = [0, 1];
const OVAL_VERTEX_COUNT = 24;
const MIN_DOUBLE_BED_WIDTH_M = 1.3;
const SEAT_WIDTH_M = 0.75;
const TREAD_DEPTH_M = 0.26;
const MAX_SECTION_COUNT = 30;

function createRectangle([left, right]: Interval, [front, back]: Interval): Shape {
  return [
    { x: left, y: front },
    { x: right, y: front },
    { x: right, y: back },
    { x: left, y: back },
  ];
}

/** Returns a superellipse: an ellipse at exponent 2, and closer to a rectangle above that. */
function createOval(x: Interval, y: Interval, exponent = 2): Shape {
  function computeCoordinate([minimum, maximum]: Interval, unitOffset: number): number {
    const offset = Math.sign(unitOffset) * Math.abs(unitOffset) ** (2 / exponent);
    return (minimum + maximum + offset * (maximum - minimum)) / 2;
  }
  return Array.from({ length: OVAL_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / OVAL_VERTEX_COUNT;
    return { x: computeCoordinate(x, Math.cos(angle)), y: computeCoordinate(y, Math.sin(angle)) };
  });
}

/** Splits an interval into equal sections. approximateCount is rounded and clamped. */
function splitInterval([minimum, maximum]: Interval, approximateCount: number): Interval[] {
  const count = Math.min(Math.max(Math.round(approximateCount), 1), MAX_SECTION_COUNT);
  const size = (maximum - minimum) / count;
  return Array.from({ length: count }, (_, index) => [
    minimum + index * size,
    minimum + (index + 1) * size,
  ]);
}

const FOOTPRINT = createRectangle(FULL, FULL);

function listShapes({ category, widthM, depthM }: Furniture): Shape[] {
  switch (category) {
    case "bathtub":
      return [FOOTPRINT, createOval([0.05, 0.95], [0.11, 0.89], 4)];
    case "bed": {
      const blanket = createRectangle(FULL, [0, 0.72]);
      const fold = createRectangle(FULL, [0.62, 0.72]);
      const pillows = splitInterval([0.04, 0.96], widthM < MIN_DOUBLE_BED_WIDTH_M ? 1 : 2).map(
        ([left, right]) => createOval([left + 0.04, right - 0.04], [0.77, 0.95], 6),
      );
      return [FOOTPRINT, blanket, fold, ...pillows];
    }
    case "chair":
      return [createOval(FULL, FULL, 6), createRectangle(FULL, [0.82, 1])];
    case "fireplace":
      return [FOOTPRINT, createRectangle([0.2, 0.8], [0, 0.6])];
    case "dishwasher":
    case "oven":
    case "refrigerator":
      return [FOOTPRINT, createRectangle(FULL, [0, 0.12])];
    case "sink": {
      const basin = createOval([0.1, 0.9], [0.12, 0.8], 3);
      const tap = createRectangle([0.46, 0.54], [0.6, 0.92]);
      return [FOOTPRINT, basin, tap];
    }
    case "sofa": {
      const backrest = createRectangle(FULL, [0.76, 1]);
      const seats = splitInterval([0.1, 0.9], widthM / SEAT_WIDTH_M);
      return [FOOTPRINT, backrest, ...seats.map((x) => createRectangle(x, [0, 0.76]))];
    }
    case "stairs":
      return splitInterval(FULL, depthM / TREAD_DEPTH_M).map((y) => createRectangle(FULL, y));
    case "stove": {
      const intervals: Interval[] = [
        [0.12, 0.44],
        [0.56, 0.88],
      ];
      const burners = intervals.flatMap((x) => intervals.map((y) => createOval(x, y)));
      return [FOOTPRINT, ...burners];
    }
    case "toilet":
      return [createOval([0.06, 0.94], [0, 0.72], 2.4), createRectangle(FULL, [0.72, 1])];
    case "washerDryer":
      return [FOOTPRINT, createOval([0.18, 0.82], [0.18, 0.82])];
    default:
      return [FOOTPRINT];
  }
}

/** Returns the polygons of item's plan symbol in drawing order. They stay inside its footprint. */
export function buildFurnitureSymbol(item: Furniture): Point[][] {
  return listShapes(item).map((shape) => mapToFootprint(shape, item));
}
