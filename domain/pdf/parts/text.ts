import { html } from "@/domain/pdf/html";
import { layoutFigure, measureFigureWidth, type Figure } from "@/domain/pdf/parts/figures";
import { layoutText, renderLines, sumHeights } from "@/domain/pdf/text-layout";
import type { TextStyleName } from "@/domain/pdf/text-styles";
import type { PdfPart } from "@/domain/pdf/types";

interface TitleOptions {
  /** The small uppercase line above the title. */
  overline: string;
  title: string;
  /** Shown at the right edge. */
  figure?: Figure;
  marginTop?: number;
}

const FIGURE_GAP = 24;
const MAX_LARGE_TITLE_LINE_COUNT = 2;

export function createTitle({ overline, title, figure, marginTop = 44 }: TitleOptions): PdfPart {
  return ({ width }) => {
    const textWidth = figure ? width - measureFigureWidth(figure) - FIGURE_GAP : width;
    const largeTitleLines = layoutText(title, "title", textWidth);
    const titleLines =
      largeTitleLines.length > MAX_LARGE_TITLE_LINE_COUNT
        ? layoutText(title, "heading", textWidth)
        : largeTitleLines;
    const lines = [...layoutText(overline, "label", textWidth, 2), ...titleLines];
    const content = html`<header class="row spread align-end">
      <div>${renderLines(lines)}</div>
      <div class="text-right">${figure ? renderLines(layoutFigure(figure, width)) : null}</div>
    </header>`;
    return [{ content, height: sumHeights(lines), marginTop, keepWithNext: true }];
  };
}

/** A heading stays on the page of the part that follows it. */
export function createHeading(text: string, styleName: TextStyleName = "heading"): PdfPart {
  return ({ width }) =>
    layoutText(text, styleName, width).map((line, index) => ({
      ...line,
      marginTop: index === 0 ? 24 : 0,
      keepWithNext: true,
    }));
}

/** Text of any length. A page break never leaves a paragraph's first or last line alone. */
export function createParagraph(
  text: string,
  styleName: TextStyleName = "body",
  marginTop = 10,
): PdfPart {
  return ({ width }) =>
    text.split(/\n\s*\n/).flatMap((paragraph) =>
      layoutText(paragraph, styleName, width).map((line, index, lines) => ({
        ...line,
        marginTop: index === 0 ? marginTop : 0,
        keepWithNext: lines.length > 1 && (index === 0 || index === lines.length - 2),
      })),
    );
}
