export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const SQUARE_FEET_PER_SQUARE_METER = 10.7639;
export const METERS_PER_INCH = 0.0254;
export const INCHES_PER_FOOT = 12;
export const METERS_PER_FOOT = 0.3048;

export const AREA_UNITS: Record<UnitSystem, string> = { metric: "m²", imperial: "ft²" };

export interface RoomArea {
  areaM2: number;
  isEstimate: boolean;
}

/** Rounds area to two decimal places. */
export function roundArea(area: number): number {
  return Math.round(area * 100) / 100;
}

export function convertArea(areaM2: number, unitSystem: UnitSystem): number {
  return unitSystem === "metric" ? areaM2 : areaM2 * SQUARE_FEET_PER_SQUARE_METER;
}

/** Sums the rounded areas, so that a total equals the sum of the figures shown beside it. */
export function sumAreas(areas: readonly number[]): number {
  return roundArea(areas.reduce((sum, area) => sum + roundArea(area), 0));
}
