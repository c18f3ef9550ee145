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

function getInterval({ offsetM, widthM }: Opening): Interval {
  return { from: offsetM, to: offsetM + widthM };
}

function compareByPriority(a: Opening, b: Opening): number {
  return (
    KIND_PRIORITIES[b.kind] - KIND_PRIORITIES[a.kind] ||
    Number(b.swing !== null) - Number(a.swing !== null) ||
    Math.round((b.widthM - a.widthM) * 1000)
  );
}

function isDuplicate(a: Opening, b: Opening): boolean {
  return computeOverlap(getInterval(a), getInterval(b)) > Math.min(a.widthM, b.widthM) / 2;
}

/** Keeps one of each set of duplicates and shortens openings that overlap slightly. */
export function mergeOpenings(openings: Opening[]): Opening[] {
  if (openings.length < 2) return openings;
  const merged: Opening[] = [];
  for (const opening of [...openings].sort(compareByPriority)) {
    if (merged.some((other) => isDuplicate(opening, other))) continue;
    const [remainder] = subtractIntervals(getInterval(opening), merged.map(getInterval));
    if (!remainder) continue;
    merged.push({ ...opening, offsetM: remainder.from, widthM: remainder.to - remainder.from });
  }
  return merged.sort((a, b) => a.offsetM - b.offsetM);
}
