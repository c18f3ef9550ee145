import { formatDecimal } from "@/domain/export/format-decimal";

function escapeCharacter(character: string): string {
  if (character === '"' || character === "\\") return `\\${character}`;
  return `\\${character.charCodeAt(0).toString(8).padStart(3, "0")}`;
}

/** Returns text as a string literal, with control characters as octal escapes. */
export function formatUsdString(text: string): string {
  return `"${text.replace(/["\\\0-\x1f]/g, escapeCharacter)}"`;
}

/** USD is y up. Without the negated plan y, the model would be mirrored. */
export function formatVector(x: number, y: number, height: number): string {
  return `(${formatDecimal(x)},${formatDecimal(height)},${formatDecimal(-y)})`;
}

/** Formats a flat list of (x, y, height) triples. */
export function formatVectors(triples: number[]): string {
  const vectors: string[] = [];
  for (let offset = 0; offset < triples.length; offset += 3) {
    vectors.push(formatVector(triples[offset], triples[offset + 1], triples[offset + 2]));
  }
  return vectors.join();
}
