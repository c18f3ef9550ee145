import { z } from "zod";

// The parts of RoomPlan's CapturedRoom JSON that the app reads. World coordinates are meters,
// right-handed, y up.

const MAX_COORDINATE_M = 1000;
const MAX_EXTENT_M = 200;
const AXIS_LENGTH_TOLERANCE = 0.02;

const coordinateSchema = z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M);

/** False for a scaled or row-major matrix, which would give wrong sizes and positions. */
function hasUnitAxes(transform: number[]): boolean {
  return [0, 4, 8].every(
    (index) =>
      Math.abs(Math.hypot(...transform.slice(index, index + 4)) - 1) < AXIS_LENGTH_TOLERANCE,
  );
}

const elementSchema = z.object({
  identifier: z.string().optional(),
  parentIdentifier: z.string().nullish(),
  /** Width, height and depth along the local axes. */
  dimensions: z.array(z.number().min(0).max(MAX_EXTENT_M)).length(3),
  /** Local to world, column-major. */
  transform: z.array(coordinateSchema).length(16).refine(hasUnitAxes, "Expected axes of length 1"),
});

const floorSchema = elementSchema.extend({
  polygonCorners: z.array(z.array(coordinateSchema).length(3)).default([]),
});

/** Swift encodes an enum case as an object with one key, such as {"sofa": {}}. */
const objectSchema = elementSchema.extend({ category: z.record(z.string(), z.unknown()) });

/** Keeps one of several elements that have the same position and size. */
function removeDuplicates<Element extends CapturedElement>(elements: Element[]): Element[] {
  const elementsByShape = new Map(
    elements.map((element) => [`${element.transform};${element.dimensions}`, element]),
  );
  return [...elementsByShape.values()];
}

export const capturedRoomSchema = z.object({
  story: z.number().default(0),
  walls: z.array(elementSchema).transform(removeDuplicates),
  doors: z.array(elementSchema).transform(removeDuplicates).default([]),
  windows: z.array(elementSchema).transform(removeDuplicates).default([]),
  openings: z.array(elementSchema).transform(removeDuplicates).default([]),
  objects: z.array(objectSchema).transform(removeDuplicates).default([]),
  floors: z.array(floorSchema).default([]),
  sections: z.array(z.object({ label: z.unknown() })).default([]),
});

export type CapturedRoom = z.infer<typeof capturedRoomSchema>;
export type CapturedElement = z.infer<typeof elementSchema>;
