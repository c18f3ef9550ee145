import { MIN_ROOM_AREA_M2 } from "@/domain/capture/scan-quality";
import { EditError } from "@/domain/editor/edit-error";
import { LENGTH_EPSILON_M, MAX_WALL_LENGTH_M, MIN_WALL_LENGTH_M } from "@/domain/editor/limits";
import { convertToRadians } from "@/domain/geometry/angles";
import { addPoints, computeDistance, rotatePoint } from "@/domain/geometry/points";
import {
  computeArea,
  isSelfIntersecting,
  listEdges,
  orientCounterClockwise,
  removeCollinearCorners,
} from "@/domain/geometry/polygons";
import { computeLength, doSegmentsIntersect } from "@/domain/geometry/segments";
import type { Point, RoomGeometry, Segment } from "@/domain/geometry/types";

/** One measured wall. */
export interface WallStep {
  /** The change of direction before this wall. Positive turns left. */
  turnDegrees: number;
  lengthM: number;
}

/** A tape measurement that ends this close to its first corner counts as closed. */
const CLOSING_TOLERANCE_M = 0.1;
const COORDINATE_SCALE = 1e9;

function roundPoint({ x, y }: Point): Point {
  return {
    x: Math.round(x * COORDINATE_SCALE) / COORDINATE_SCALE,
    y: Math.round(y * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

/** Returns one segment per step. The first starts at the origin and heads along +x. */
export function traceWalls(steps: readonly WallStep[]): Segment[] {
  let corner = { x: 0, y: 0 };
  let heading = 0;
  return steps.map(({ turnDegrees, lengthM }) => {
    const start = corner;
    heading += convertToRadians(turnDegrees);
    corner = roundPoint(addPoints(start, rotatePoint({ x: lengthM, y: 0 }, heading)));
    return { start, end: corner };
  });
}

export function isTraceClosed(walls: readonly Segment[]): boolean {
  return (
    walls.length >= 3 &&
    computeDistance(walls[walls.length - 1].end, walls[0].start) < CLOSING_TOLERANCE_M
  );
}

function removeClosingWall(walls: Segment[]): Segment[] {
  return isTraceClosed(walls) ? walls.slice(0, -1) : walls;
}

export function validateWallLength(lengthM: number): void {
  if (lengthM < MIN_WALL_LENGTH_M) {
    throw new EditError("wallTooShort", `lengthM=${lengthM} is below ${MIN_WALL_LENGTH_M}`);
  }
  if (lengthM > MAX_WALL_LENGTH_M + LENGTH_EPSILON_M) {
    throw new EditError("wallTooLong", `lengthM=${lengthM} exceeds ${MAX_WALL_LENGTH_M}`);
  }
}

/** Checks the walls of an outline that may still be open. */
export function validateSteps(steps: readonly WallStep[]): void {
  steps.forEach((step) => validateWallLength(step.lengthM));
  const walls = removeClosingWall(traceWalls(steps));
  const crossingIndex = walls.findIndex((wall, index) =>
    walls.slice(index + 2).some((otherWall) => doSegmentsIntersect(wall, otherWall)),
  );
  if (crossingIndex !== -1) {
    throw new EditError("outlineCrossing", `steps[${crossingIndex}] intersects a later step`);
  }
}

export function validateOutline(outline: readonly Point[]): void {
  if (isSelfIntersecting(outline)) {
    throw new EditError("outlineCrossing", "outline intersects itself");
  }
  const areaM2 = computeArea(outline);
  if (areaM2 < MIN_ROOM_AREA_M2 - LENGTH_EPSILON_M) {
    throw new EditError("areaTooSmall", `areaM2=${areaM2} is below ${MIN_ROOM_AREA_M2}`);
  }
  validateWallLength(Math.max(...listEdges(outline).map(computeLength)));
}

/** Returns the counter-clockwise outline of steps, closed by a last wall to the first corner. */
export function buildOutline(steps: readonly WallStep[]): Point[] {
  if (steps.length < 2) {
    throw new EditError("tooFewWalls", `steps.length=${steps.length} cannot enclose an area`);
  }
  validateSteps(steps);
  const walls = removeClosingWall(traceWalls(steps));
  const corners = [...walls.map((wall) => wall.end), walls[0].start];
  const outline = orientCounterClockwise(removeCollinearCorners(corners));
  validateOutline(outline);
  return outline;
}

/** Returns an empty room with one wall per edge of outline. */
export function buildRoomGeometry(outline: Point[], heightM: number): RoomGeometry {
  const walls = listEdges(outline).map((edge, index) => ({
    ...edge,
    id: `wall-${index}`,
    heightM,
  }));
  return { outline, walls, openings: [], furniture: [], heightM };
}
