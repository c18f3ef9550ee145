import { getAxisPoint, projectOntoAxis, type WallAxis } from "@/domain/floor-plan/wall-axis";
import { computeOverlap, type Interval, subtractIntervals } from "@/domain/geometry/intervals";
import { computeDotProduct } from "@/domain/geometry/points";
import type { DoorSwing, Opening, OpeningKind } from "@/domain/geometry/types";

/** An open door is often a door in one room's scan and a plain opening in the other's. */
const KIND_PRIORITIES: Record<OpeningKind, number> = { door: 2, window: 1, opening: 0 };

function reverseSwing({ hinge, side }: DoorSwing): DoorSwing {
  return { hinge: hinge === "start" ? "end" : "start", side: side === "left" ? "right" : "left" };
}

/** Expresses an opening of sourceAxis on wall. widthM is negative if it lies outside wall. */
export function transferOpening(
  opening: Opening,
  sourceAxis: WallAxis,
  wall: { id: string; axis: WallAxis; heightM: number },
): Opening {
  const { from, to } = projectOntoAxis(wall.axis, {
    start: getAxisPoint(sourceAxis, opening.offsetM, 0),
    end: getAxisPoint(sourceAxis, opening.offsetM + opening.widthM, 0),
  });
  const offsetM = Math.max(from, 0);
  const isReversed = computeDotProduct(sourceAxis.direction, wall.axis.direction) < 0;
  return {
    ...opening,
    wallId: wall.id,
    offsetM,
    widthM: Math.min(to, wall.axis.length) - offsetM,
    heightM: Math.min(opening.heightM, wall.heightM - opening.sillM),
    swing: opening.swing && isReversed ? reverseSwing(opening.swing) : opening.swing,
  };
}

export function getOpeningInterval({ offsetM, widthM }: Opening): Interval {
  return { from: offsetM, to: offsetM + widthM };
}

export function getHeightInterval({ sillM, heightM }: Opening): Interval {
  return { from: sillM, to: sillM + heightM };
}

function compareByPriority(a: Opening, b: Opening): number {
  return (
    KIND_PRIORITIES[b.kind] - KIND_PRIORITIES[a.kind] ||
    Number(b.swing !== null) - Number(a.swing !== null) ||
    Math.round((b.widthM - a.widthM) * 1000)
  );
}

/** True if a and b share more than half of the shorter one. */
function doMostlyOverlap(a: Interval, b: Interval): boolean {
  return computeOverlap(a, b) > Math.min(a.to - a.from, b.to - b.from) / 2;
}

function doCoincideInPlan(a: Opening, b: Opening): boolean {
  return doMostlyOverlap(getOpeningInterval(a), getOpeningInterval(b));
}

/** Returns the part of opening that is clear of others, or null if it repeats one of them. */
function trimOpening(opening: Opening, others: Opening[]): Opening | null {
  const height = getHeightInterval(opening);
  const occupiedWidths: Interval[] = [];
  const occupiedHeights: Interval[] = [];
  for (const other of others) {
    if (doCoincideInPlan(opening, other)) occupiedHeights.push(getHeightInterval(other));
    else occupiedWidths.push(getOpeningInterval(other));
  }
  if (occupiedHeights.some((occupied) => doMostlyOverlap(height, occupied))) return null;

  const [freeWidth] = subtractIntervals(getOpeningInterval(opening), occupiedWidths);
  const [freeHeight] = subtractIntervals(height, occupiedHeights);
  if (!freeWidth || !freeHeight) return null;
  return {
    ...opening,
    offsetM: freeWidth.from,
    widthM: freeWidth.to - freeWidth.from,
    sillM: freeHeight.from,
    heightM: freeHeight.to - freeHeight.from,
  };
}

/** Keeps one of each set of duplicates and trims openings that overlap slightly. */
export function mergeOpenings(openings: Opening[]): Opening[] {
  if (openings.length < 2) return openings;
  const merged: Opening[] = [];
  for (const opening of [...openings].sort(compareByPriority)) {
    const trimmed = trimOpening(opening, merged);
    if (trimmed) merged.push(trimmed);
  }
  return merged.sort((a, b) => a.offsetM - b.offsetM);
}

/** Of stacked openings, such as a door and its transom, a plan shows the door or the wider one. */
export function listPlanOpenings(openings: Opening[]): Opening[] {
  if (openings.length < 2) return openings;
  const visible: Opening[] = [];
  for (const opening of [...openings].sort(compareByPriority)) {
    if (!visible.some((other) => doCoincideInPlan(opening, other))) visible.push(opening);
  }
  return visible;
}
