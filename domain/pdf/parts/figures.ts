import { html } from "@/domain/pdf/html";
import {
  layoutText,
  measureTextWidth,
  renderLines,
  sumHeights,
  type TextLine,
} from "@/domain/pdf/text-layout";
import type { PdfPart } from "@/domain/pdf/types";

export interface Figure {
  label: string;
  value: string;
}

const CARD_PADDING = 20;

export function measureFigureWidth({ label, value }: Figure): number {
  return Math.max(measureTextWidth(label, "label"), measureTextWidth(value, "heading"));
}

export function layoutFigure({ label, value }: Figure, maxWidth: number): TextLine[] {
  return [...layoutText(label, "label", maxWidth), ...layoutText(value, "heading", maxWidth)];
}

/** A rounded card with up to four key figures side by side. */
export function createFigureCard(figures: Figure[]): PdfPart {
  return ({ width }) => {
    if (figures.length === 0) return [];
    const naturalWidths = figures.map(measureFigureWidth);
    const freeWidth =
      width - 2 * CARD_PADDING - naturalWidths.reduce((total, next) => total + next);
    const columnWidths = naturalWidths.map(
      (naturalWidth) => naturalWidth + freeWidth / figures.length,
    );
    const columns = figures.map((figure, index) => layoutFigure(figure, columnWidths[index]));
    const columnElements = columns.map(
      (lines, index) =>
        html`<div style="width:${columnWidths[index]}pt">${renderLines(lines)}</div>`,
    );
    return [
      {
        content: html`<div class="row card" style="padding:0 ${CARD_PADDING}pt">
          ${columnElements}
        </div>`,
        height: Math.max(...columns.map(sumHeights)) + 2 * CARD_PADDING,
        marginTop: 16,
      },
    ];
  };
}
