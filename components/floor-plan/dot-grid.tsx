import { Path } from "@shopify/react-native-skia";
import type { ViewSize } from "@/domain/floor-plan/plan-viewport";

export const DOT_DIAMETER = 2;
const DOT_SPACING = 16;

/** Returns SVG path data whose stroke, with round caps, is a grid of dots. */
export function buildDotGridPath({ width, height }: ViewSize): string {
  const dots: string[] = [];
  for (let y = DOT_SPACING / 2; y < height; y += DOT_SPACING) {
    for (let x = DOT_SPACING / 2; x < width; x += DOT_SPACING) dots.push(`M${x} ${y}h0.01`);
  }
  return dots.join("");
}

export default function DotGrid({ width, height, color }: ViewSize & { color: string }) {
  const path = buildDotGridPath({ width, height });
  if (path === "") return null;
  return (
    <Path path={path} color={color} style="stroke" strokeWidth={DOT_DIAMETER} strokeCap="round" />
  );
}
