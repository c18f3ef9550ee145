import { type ObjectSpecification, buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { addPoints } from "@/domain/geometry/points";
import type { Point } from "@/domain/geometry/types";

/** RoomPlan's category, then width, depth and height in meters. */
const FURNITURE = {
  doubleBed: ["bed", 1.7, 2.05, 0.85],
  singleBed: ["bed", 0.95, 2, 0.8],
  sofa: ["sofa", 2.4, 0.9, 0.85],
  chair: ["chair", 0.45, 0.48, 0.88],
  coffeeTable: ["table", 1.1, 0.55, 0.42],
  diningTable: ["table", 1.7, 0.9, 0.75],
  desk: ["table", 1.3, 0.65, 0.74],
  wardrobe: ["storage", 1.8, 0.6, 2.1],
  counter: ["storage", 1.2, 0.6, 0.9],
  stove: ["stove", 0.6, 0.6, 0.9],
  refrigerator: ["refrigerator", 0.6, 0.6, 1.85],
  washer: ["washerDryer", 0.6, 0.6, 0.85],
  bathtub: ["bathtub", 1.75, 0.75, 0.58],
  sink: ["sink", 0.6, 0.45, 0.85],
  toilet: ["toilet", 0.4, 0.62, 0.78],
  stairs: ["stairs", 0.85, 2.4, 2.2],
} as const;

const ROTATIONS = { north: 0, west: Math.PI / 2, south: Math.PI, east: -Math.PI / 2 };

/** Returns an item centered at x and y, whose front looks toward facing. */
export function buildObject(
  name: keyof typeof FURNITURE,
  x: number,
  y: number,
  facing: keyof typeof ROTATIONS,
): ObjectSpecification {
  const [category, widthM, depthM, heightM] = FURNITURE[name];
  return { category, center: { x, y }, widthM, depthM, heightM, rotation: ROTATIONS[facing] };
}

/** x and y are the lower left corner. */
export function buildRectangleAt(x: number, y: number, widthM: number, depthM: number): Point[] {
  return buildRectangleOutline(widthM, depthM).map((corner) => addPoints(corner, { x, y }));
}
