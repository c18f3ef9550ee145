/** The last such number: an earlier one, or one at the start, is a house or post office box number. */
const FIVE_DIGIT_PATTERN = /^[\s\S]*[\s,-](\d{5})\b/;
/** Four digits count only between a separator and a town, unlike an apartment number. */
const FOUR_DIGIT_PATTERN = /[,\n]\s*(?:[A-Z]{1,2}-)?(\d{4})\s+[^\d,]+(?:,[^\d,]+)?$/;

/** Returns the numeric postal code in address, or null if it has none that is unmistakable. */
export function findPostalCode(address: string): string | null {
  const match = FIVE_DIGIT_PATTERN.exec(address) ?? FOUR_DIGIT_PATTERN.exec(address);
  return match?.[1] ?? null;
}
