import { computeAngle, computeLength } from "@/domain/geometry/segments";
import type { Segment } from "@/domain/geometry/types";

const RIGHT_ANGLE = Math.PI / 2;
const BIN_COUNT = 90;
const BIN_WIDTH = RIGHT_ANGLE / BIN_COUNT;

/** Reduces angle modulo 90° to the range [-45°, 45°). */
function reduceAngle(angle: number): number {
  return angle - Math.round(angle / RIGHT_ANGLE) * RIGHT_ANGLE;
}

/**
 * Returns the direction, modulo 90°, that most of the segments' length follows, in [-π/4, π/4).
 * Rotating by its negation makes those segments horizontal or vertical.
 */
export function computeDominantAngle(segments: readonly Segment[]): number {
  const bins = Array.from({ length: BIN_COUNT }, (_, index) => ({
    angle: index * BIN_WIDTH,
    length: 0,
    weightedDeviation: 0,
  }));
  for (const segment of segments) {
    const angle = reduceAngle(computeAngle(segment));
    const length = computeLength(segment);
    const nearestIndex = Math.round(angle / BIN_WIDTH) + BIN_COUNT;
    for (let index = nearestIndex - 1; index <= nearestIndex + 1; index++) {
      const bin = bins[index % BIN_COUNT];
      bin.length += length;
      bin.weightedDeviation += reduceAngle(angle - bin.angle) * length;
    }
  }
  const peak = bins.reduce((best, bin) => (bin.length > best.length ? bin : best));
  return peak.length === 0 ? 0 : reduceAngle(peak.angle + peak.weightedDeviation / peak.length);
}
