import { computeBounds } from "@/domain/geometry/bounds";
import { computeDistance, computeMidpoint } from "@/domain/geometry/points";
import {
  PARTIES,
  type HandoverRecord,
  type Party,
  type Signatures,
  type Stroke,
} from "@/domain/handover/types";

export type HandoverStatus = "draft" | "signed" | "declined";

/** Strokes are stored in this coordinate space, whatever the size of the screen. */
export const SIGNATURE_PAD_SIZE = { width: 1000, height: 600 };
export const SIGNATURE_STROKE_WIDTH = 8;
/** Taps and accidental touches stay below this total length. */
const MIN_SIGNATURE_LENGTH = 150;
/** Limits the magnification, which would turn a small or flat signature into a bar. */
const MIN_VIEW_BOX_HEIGHT = SIGNATURE_PAD_SIZE.height / 2;

export function findPendingParty(signatures: Signatures): Party | undefined {
  return PARTIES.find((party) => !signatures[party]);
}

export function hasAnySignature(signatures: Signatures): boolean {
  return PARTIES.some((party) => signatures[party]);
}

export function getHandoverStatus({ finishedAt, signatures }: HandoverRecord): HandoverStatus {
  if (!finishedAt) return "draft";
  return PARTIES.every((party) => signatures[party]?.status === "signed") ? "signed" : "declined";
}

export function hasSignatureLength(strokes: Stroke[]): boolean {
  const segmentLengths = strokes.flatMap((stroke) =>
    stroke.slice(1).map((point, index) => computeDistance(stroke[index], point)),
  );
  return segmentLengths.reduce((total, length) => total + length, 0) >= MIN_SIGNATURE_LENGTH;
}

/** Returns SVG path data that smooths each stroke with quadratic curves between its midpoints. */
export function buildSignaturePath(strokes: Stroke[]): string {
  return strokes
    .map((stroke) => {
      const curves = stroke.map((point, index) => {
        const end = computeMidpoint(point, stroke[index + 1] ?? point);
        return `Q${point.x} ${point.y} ${end.x} ${end.y}`;
      });
      return `M${stroke[0].x} ${stroke[0].y}${curves.join("")}`;
    })
    .join("");
}

/** Returns the SVG viewBox that crops the pad to strokes, with their lowest point at the bottom. */
export function computeSignatureViewBox(strokes: Stroke[]): string {
  const { minX, minY, maxX, maxY } = computeBounds(strokes.flat());
  const margin = SIGNATURE_STROKE_WIDTH;
  const width = maxX - minX + 2 * margin;
  const height = Math.max(maxY - minY + 2 * margin, MIN_VIEW_BOX_HEIGHT);
  return [minX - margin, maxY + margin - height, width, height].join(" ");
}
