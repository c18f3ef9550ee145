export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const SQUARE_FEET_PER_SQUARE_METER = 10.7639;
export const METERS_PER_INCH = 0.0254;
export const INCHES_PER_FOOT = 12;
export const METERS_PER_FOOT = 0.3048;

export const AREA_UNITS: Record<UnitSystem, string> = { metric: "m²", imperial: "ft²" };

/** Rounds areaM2 to 0.01 m². */
export function roundArea(areaM2: number): number {
  return Math.round(areaM2 * 100) / 100;
}

/** Sums the rounded areas, so that a total equals the sum of the figures shown beside it. */
export function sumAreas(areasM2: readonly number[]): number {
  return roundArea(areasM2.reduce((sum, areaM2) => sum + roundArea(areaM2), 0));
}
