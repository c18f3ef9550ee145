// The print engines of iOS and Android break lines and pages differently. Lines are therefore
// broken here, which makes every block's height known before printing.
import { getGlyphWidth } from "@/domain/pdf/glyph-widths";
import { html, type Html } from "@/domain/pdf/html";
import { TEXT_STYLES, type TextStyleName } from "@/domain/pdf/text-styles";

export interface TextLine {
  content: Html;
  height: number;
}

const ELLIPSIS = "…";
/** A run of spaces, or a word up to and including its next hyphen. */
const TOKEN_PATTERN = / +|[^ -]+-*|-+/g;

export function measureTextWidth(text: string, styleName: TextStyleName): number {
  const { fontSize, weight, letterSpacingEm = 0, isUppercase } = TEXT_STYLES[styleName];
  let widthEm = 0;
  for (const character of isUppercase ? text.toUpperCase() : text) {
    widthEm += getGlyphWidth(character, weight > 400) + letterSpacingEm;
  }
  return widthEm * fontSize;
}

export function wrapText(text: string, styleName: TextStyleName, maxWidth: number): string[] {
  return text
    .trim()
    .replace(/\t/g, " ")
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(paragraph, styleName, maxWidth));
}

function wrapParagraph(paragraph: string, styleName: TextStyleName, maxWidth: number): string[] {
  const tokens = (paragraph.match(TOKEN_PATTERN) ?? []).flatMap((token) =>
    measureTextWidth(token, styleName) > maxWidth ? Array.from(token) : [token],
  );
  const lines = [""];
  let lineWidth = 0;
  for (const token of tokens) {
    const tokenWidth = measureTextWidth(token, styleName);
    if (lineWidth > 0 && lineWidth + tokenWidth > maxWidth && !token.startsWith(" ")) {
      lines.push("");
      lineWidth = 0;
    }
    lines[lines.length - 1] += token;
    lineWidth += tokenWidth;
  }
  return lines.map((line) => line.trimEnd());
}

/** Wraps text to maxWidth. Text beyond maxLineCount is replaced by an ellipsis. */
export function layoutText(
  text: string,
  styleName: TextStyleName,
  maxWidth: number,
  maxLineCount = Infinity,
): TextLine[] {
  if (text.trim() === "") return [];
  let lines = wrapText(text, styleName, maxWidth);
  if (lines.length > maxLineCount) {
    const reducedWidth = maxWidth - measureTextWidth(ELLIPSIS, styleName);
    lines = wrapText(text, styleName, reducedWidth).slice(0, maxLineCount);
    lines[maxLineCount - 1] += ELLIPSIS;
  }
  return lines.map((line) => ({
    content: html`<p class="${styleName}">${line}</p>`,
    height: TEXT_STYLES[styleName].lineHeight,
  }));
}

export function sumHeights(items: { height: number }[]): number {
  return items.reduce((total, item) => total + item.height, 0);
}

export function renderLines(lines: TextLine[]): Html[] {
  return lines.map((line) => line.content);
}
