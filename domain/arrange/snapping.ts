// These functions run on the UI thread during a drag. A worklet must be defined above its callers.
import { convertToRadians } from "@/domain/geometry/angles";
import { composePlacements, transformSegment } from "@/domain/geometry/placements";
import {
  addPoints,
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  computeMidpoint,
  movePoint,
  rotatePoint,
  subtractPoints,
} from "@/domain/geometry/points";
import {
  computeDirection,
  computeLength,
  getPointAlong,
  projectPoint,
} from "@/domain/geometry/segments";
import type { Placement, Point, Segment } from "@/domain/geometry/types";

/** The wall faces and doors of the dragged shape, in its own coordinates. */
export interface SnapFeatures {
  edges: Segment[];
  doors: Segment[];
}

/** The segments onto which edges and doors of the same direction snap. */
export interface SnapGuides extends SnapFeatures {
  /** Continuations of other walls. They apply only once an edge has snapped. */
  flushEdges: Segment[];
}

export interface SnapResult {
  placement: Placement;
  /** The guides that the placement touches. Empty if nothing snapped. */
  guides: Segment[];
}

/** Turning by angle about source, then moving source to target, puts a feature on guide. */
interface SnapMatch {
  guide: Segment;
  source: Point;
  target: Point;
  angle: number;
}

/** A feature snaps to a guide whose direction differs by at most 8°. */
const MIN_SNAP_COSINE = Math.cos(convertToRadians(8));
const ROTATION_STEP = Math.PI / 4;
const MAX_ROTATION_SNAP_ANGLE = convertToRadians(4);
/** The second guide must cross the first at 30° or more to fix the position along it. */
const MIN_CROSSING_SINE = 0.5;

/** Returns placement, turned by angle about pivot, which is in the placement's target system. */
export function rotatePlacement(placement: Placement, angle: number, pivot: Point): Placement {
  "worklet";
  const origin = subtractPoints(pivot, rotatePoint(pivot, angle));
  return composePlacements(placement, { x: origin.x, y: origin.y, rotation: angle });
}

/** Returns the nearest multiple of 45° if angle is close to it, else angle. */
export function snapAngle(angle: number): number {
  "worklet";
  const nearestAngle = Math.round(angle / ROTATION_STEP) * ROTATION_STEP;
  return Math.abs(nearestAngle - angle) <= MAX_ROTATION_SNAP_ANGLE ? nearestAngle : angle;
}

function computeAngleBetween(from: Segment, to: Segment): number {
  "worklet";
  const a = computeDirection(from);
  const b = computeDirection(to);
  return Math.atan2(computeCrossProduct(a, b), computeDotProduct(a, b));
}

function matchDoor(door: Segment, guide: Segment): SnapMatch {
  "worklet";
  return {
    guide,
    source: computeMidpoint(door.start, door.end),
    target: computeMidpoint(guide.start, guide.end),
    angle: computeAngleBetween(door, guide),
  };
}

/** Matches the middle of the stretch in which edge and guide run side by side, if there is one. */
function matchEdge(edge: Segment, guide: Segment): SnapMatch | null {
  "worklet";
  const from = Math.max(projectPoint(edge, guide.start).offset, 0);
  const to = Math.min(projectPoint(edge, guide.end).offset, computeLength(edge));
  if (from >= to) return null;
  const source = getPointAlong(edge, (from + to) / 2);
  const target = getPointAlong(guide, projectPoint(guide, source).offset);
  return { guide, source, target, angle: computeAngleBetween(edge, guide) };
}

function findClosestMatch(
  features: readonly Segment[],
  placement: Placement,
  guides: readonly Segment[],
  matchFeature: (feature: Segment, guide: Segment) => SnapMatch | null,
  toleranceM: number,
): SnapMatch | null {
  "worklet";
  let closestMatch: SnapMatch | null = null;
  let closestDistanceM = toleranceM;
  const guideDirections = guides.map((guide) => computeDirection(guide));
  for (const feature of features) {
    const placedFeature = transformSegment(feature, placement);
    const direction = computeDirection(placedFeature);
    for (let index = 0; index < guides.length; index++) {
      if (computeDotProduct(direction, guideDirections[index]) < MIN_SNAP_COSINE) continue;
      const match = matchFeature(placedFeature, guides[index]);
      if (!match) continue;
      const distanceM = computeDistance(match.source, match.target);
      if (distanceM >= closestDistanceM) continue;
      closestMatch = match;
      closestDistanceM = distanceM;
    }
  }
  return closestMatch;
}

function applyMatch(placement: Placement, { source, target, angle }: SnapMatch): Placement {
  "worklet";
  const rotated = rotatePlacement(placement, angle, source);
  return { ...rotated, ...addPoints(rotated, subtractPoints(target, source)) };
}

/** Slides placement along guide until a second edge meets a guide, which makes a corner. */
function snapAlongGuide(
  features: SnapFeatures,
  placement: Placement,
  guide: Segment,
  guides: SnapGuides,
  toleranceM: number,
): SnapResult {
  "worklet";
  const crossGuides = guides.edges
    .concat(guides.flushEdges)
    .filter((other) => Math.abs(Math.sin(computeAngleBetween(other, guide))) >= MIN_CROSSING_SINE);
  const match = findClosestMatch(features.edges, placement, crossGuides, matchEdge, toleranceM);
  if (!match) return { placement, guides: [guide] };
  const gapM = projectPoint(match.guide, match.source).leftDistance;
  const distanceM = -gapM / Math.sin(computeAngleBetween(match.guide, guide));
  return {
    placement: { ...placement, ...movePoint(placement, computeDirection(guide), distanceM) },
    guides: [guide, match.guide],
  };
}

/** Snaps a door onto a door if one is within toleranceM, else a wall onto a wall. */
export function snapPlacement(
  features: SnapFeatures,
  placement: Placement,
  guides: SnapGuides,
  toleranceM: number,
): SnapResult {
  "worklet";
  const door = findClosestMatch(features.doors, placement, guides.doors, matchDoor, toleranceM);
  if (door) return { placement: applyMatch(placement, door), guides: [door.guide] };
  const edge = findClosestMatch(features.edges, placement, guides.edges, matchEdge, toleranceM);
  if (!edge) return { placement, guides: [] };
  return snapAlongGuide(features, applyMatch(placement, edge), edge.guide, guides, toleranceM);
}
