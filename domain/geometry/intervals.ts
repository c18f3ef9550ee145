/** A range of offsets along a line, with from <= to. */
export interface Interval {
  from: number;
  to: number;
}

/** Negative if a and b are apart. */
export function computeOverlap(a: Interval, b: Interval): number {
  return Math.min(a.to, b.to) - Math.max(a.from, b.from);
}

/** Returns the parts of interval that no entry of removed covers, in ascending order. */
export function subtractIntervals(interval: Interval, removed: readonly Interval[]): Interval[] {
  const remainders: Interval[] = [];
  let from = interval.from;
  for (const next of [...removed].sort((a, b) => a.from - b.from)) {
    if (next.from >= interval.to) break;
    if (next.from > from) remainders.push({ from, to: next.from });
    from = Math.max(from, next.to);
  }
  if (from < interval.to) remainders.push({ from, to: interval.to });
  return remainders;
}

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}
