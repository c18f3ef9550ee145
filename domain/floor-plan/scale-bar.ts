import type { Formatters } from "@/domain/formatters";
import { METERS_PER_FOOT } from "@/domain/units";

export interface ScaleBar {
  /** Points. */
  width: number;
  segmentCount: number;
  label: string;
}

/** Returns the longest bar of 1, 2 or 5 × 10ⁿ meters or feet that is at most maxWidth points. */
export function computeScaleBar(scale: number, maxWidth: number, formatters: Formatters): ScaleBar {
  const isMetric = formatters.unitSystem === "metric";
  const pointsPerUnit = isMetric ? scale : scale * METERS_PER_FOOT;
  const maxLength = maxWidth / pointsPerUnit;
  const exponent = Math.floor(Math.log10(maxLength));
  const digit = [5, 2].find((value) => value * 10 ** exponent <= maxLength) ?? 1;
  const length = digit * 10 ** exponent;
  return {
    width: length * pointsPerUnit,
    segmentCount: digit === 2 ? 4 : 5,
    label: `${formatters.formatNumber(length, Math.max(0, -exponent))} ${isMetric ? "m" : "ft"}`,
  };
}
