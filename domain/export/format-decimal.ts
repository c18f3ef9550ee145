const SCALE = 100_000;

/** Formats value with at most five decimals, which is 0.01 mm for a length in meters. */
export function formatDecimal(value: number): string {
  if (!Number.isFinite(value)) throw new RangeError(`value=${value} is not a finite number`);
  return String(Math.round(value * SCALE) / SCALE);
}
