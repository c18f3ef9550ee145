import type { ColorName } from "@/constants/tokens";
import type { PdfFontWeight } from "@/domain/pdf/types";

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  weight: PdfFontWeight;
  color: ColorName;
  letterSpacingEm?: number;
  isUppercase?: boolean;
}

export type TextStyleName =
  "title" | "heading" | "label" | "body" | "strong" | "danger" | "secondary" | "footnote";

export const TEXT_STYLES: Record<TextStyleName, TextStyle> = {
  title: { fontSize: 33, lineHeight: 38, weight: 900, color: "foreground", letterSpacingEm: -0.03 },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    weight: 900,
    color: "foreground",
    letterSpacingEm: -0.02,
  },
  label: {
    fontSize: 9.5,
    lineHeight: 15,
    weight: 700,
    color: "muted",
    letterSpacingEm: 0.08,
    isUppercase: true,
  },
  body: { fontSize: 11, lineHeight: 17, weight: 400, color: "foreground" },
  strong: { fontSize: 11, lineHeight: 17, weight: 700, color: "foreground" },
  danger: { fontSize: 11, lineHeight: 17, weight: 700, color: "danger" },
  secondary: { fontSize: 10, lineHeight: 15, weight: 400, color: "muted" },
  footnote: { fontSize: 8.5, lineHeight: 12, weight: 400, color: "muted" },
};
