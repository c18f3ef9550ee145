import { getGlyphWidth } from "@/domain/pdf/glyph-widths";

/** Returns an upper bound for the width of text in Inter, in the unit of fontSize. */
export function estimateTextWidth(text: string, fontSize: number, isBold = false): number {
  let width = 0;
  for (const character of text) width += getGlyphWidth(character, isBold);
  return width * fontSize;
}
