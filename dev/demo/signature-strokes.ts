import type { Stroke } from "@/domain/handover/types";

const POINT_COUNT = 140;

/** Returns slanted loops and an underline that resemble handwriting. loopCount varies the shape. */
export function drawSignatureStrokes(loopCount: number): Stroke[] {
  const loops = Array.from({ length: POINT_COUNT }, (_, index) => {
    const fraction = index / (POINT_COUNT - 1);
    const angle = fraction * loopCount * 2 * Math.PI;
    const amplitude = 28 + 95 * Math.cos(fraction * loopCount * 0.8) ** 6;
    const height = amplitude * (1 - Math.cos(angle));
    return {
      x: Math.round(130 + fraction * 700 + 36 * Math.sin(angle) + 0.35 * height),
      y: Math.round(400 - height - fraction * 30),
    };
  });
  return [
    loops,
    [
      { x: 180, y: 450 },
      { x: 520, y: 415 },
      { x: 880, y: 410 },
    ],
  ];
}
