// Advance widths of Inter for U+0020 to U+007E, in hundredths of an em, rounded up.
const REGULAR_WIDTHS = [
  29, 29, 47, 64, 65, 99, 65, 30, 37, 37, 51, 67, 29, 46, 29, 37, 64, 41, 61, 62, 65, 60, 63, 57,
  62, 63, 29, 31, 67, 67, 67, 52, 97, 69, 66, 74, 73, 61, 60, 75, 75, 27, 58, 68, 57, 91, 76, 77,
  64, 77, 65, 65, 65, 75, 69, 99, 69, 68, 63, 37, 37, 37, 48, 46, 33, 57, 62, 58, 62, 59, 38, 62,
  60, 25, 25, 55, 25, 88, 60, 60, 62, 62, 38, 53, 33, 60, 57, 82, 55, 57, 56, 43, 34, 43, 67,
];
/** The wider of Bold and Black. No digit is narrower than a tabular one. */
const HEAVY_WIDTHS = [
  24, 39, 63, 67, 67, 105, 70, 38, 39, 39, 61, 70, 38, 48, 38, 42, 72, 65, 65, 67, 71, 65, 68, 65,
  68, 68, 38, 38, 70, 70, 70, 61, 106, 80, 67, 75, 73, 62, 59, 76, 75, 30, 60, 76, 57, 96, 77, 78,
  66, 79, 67, 67, 69, 74, 80, 109, 79, 78, 70, 39, 42, 39, 50, 50, 41, 60, 65, 61, 65, 61, 43, 65,
  65, 30, 30, 61, 30, 95, 65, 63, 65, 65, 44, 59, 40, 65, 64, 88, 61, 64, 59, 51, 41, 51, 70,
];
const FIRST_CODE_POINT = 0x20;

// Estimates, in em, for characters outside the tables. They err on the wide side.
const LOWERCASE_LETTER_WIDTH = 0.72;
const FULL_WIDTH = 1.02;
const EMOJI_WIDTH = 1.3;

/** Returns the width of one code point in em. An accented letter is as wide as its base letter. */
export function getGlyphWidth(character: string, isHeavy: boolean): number {
  const widths = isHeavy ? HEAVY_WIDTHS : REGULAR_WIDTHS;
  const width =
    widths[character.charCodeAt(0) - FIRST_CODE_POINT] ??
    widths[character.normalize("NFD").charCodeAt(0) - FIRST_CODE_POINT];
  if (width !== undefined) return width / 100;
  if (character.length > 1) return EMOJI_WIDTH;
  return character === character.toUpperCase() ? FULL_WIDTH : LOWERCASE_LETTER_WIDTH;
}
