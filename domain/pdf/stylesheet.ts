import { colorsByScheme } from "@/constants/tokens";
import { TEXT_STYLES, type TextStyle } from "@/domain/pdf/text-styles";
import type { PdfFont, Size } from "@/domain/pdf/types";

const colors = colorsByScheme.light;

/** A page box as tall as the paper overflows by rounding, and the engine adds a blank page. */
const PAGE_HEIGHT_TOLERANCE = 4;

const PART_RULES = `
.row { display: flex; height: 100%; }
.row > * { flex: none; }
.spread { justify-content: space-between; }
.align-end { align-items: flex-end; }
.text-right { text-align: right; }
.rule { border-bottom: 0.75pt solid ${colors.border}; }
.rule-strong { border-bottom: 1pt solid ${colors.foreground}; }
.card { align-items: center; border: 0.75pt solid ${colors.border}; border-radius: 24pt; }
.photo { border-radius: 16pt; background: ${colors.surface}; }
.badge { display: inline-block; padding: 3pt 10pt; border-radius: 11pt; vertical-align: top; }
.badge p { color: inherit; }
.badge-neutral { color: ${colors.muted}; background: ${colors.surface}; }
.badge-success { color: ${colors["success-text"]}; background: ${colors["success-fill"]}; }
.badge-warning { color: ${colors["warning-text"]}; background: ${colors["warning-fill"]}; }
.badge-info { color: ${colors["info-text"]}; background: ${colors["info-fill"]}; }`;

/** Uses no ligatures or tabular figures: PDF readers copy those glyphs as private-use characters. */
export function renderStylesheet(pageSize: Size, fonts: PdfFont[]): string {
  const textRules = Object.entries(TEXT_STYLES).map(([name, style]) => renderTextRule(name, style));
  return `${fonts.map(renderFontFace).join("\n")}
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html {
  font-family: Inter, sans-serif;
  font-variant-ligatures: none;
  text-rendering: geometricPrecision;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
p { white-space: nowrap; }
img, svg { display: block; }
.page {
  position: relative;
  overflow: hidden;
  width: ${pageSize.width}pt;
  height: ${pageSize.height - PAGE_HEIGHT_TOLERANCE}pt;
}
.page + .page { page-break-before: always; }
.block { position: absolute; }
.block > svg { width: 100%; height: 100%; }
${textRules.join("\n")}${PART_RULES}`;
}

function renderFontFace({ weight, base64 }: PdfFont): string {
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

function renderTextRule(name: string, style: TextStyle): string {
  return `.${name} {
  height: ${style.lineHeight}pt;
  color: ${colors[style.color]};
  font-size: ${style.fontSize}pt;
  font-weight: ${style.weight};
  line-height: ${style.lineHeight}pt;
  letter-spacing: ${style.letterSpacingEm ?? 0}em;
  text-transform: ${style.isUppercase ? "uppercase" : "none"};
}`;
}
