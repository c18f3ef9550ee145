import { html, type Html } from "@/domain/pdf/html";
import {
  layoutText,
  measureTextWidth,
  renderLines,
  sumHeights,
  type TextLine,
} from "@/domain/pdf/text-layout";
import type { TextStyleName } from "@/domain/pdf/text-styles";
import type { PdfBlock, PdfPart } from "@/domain/pdf/types";

export type BadgeTone = "neutral" | "success" | "warning" | "info";

export type TableCell =
  | string
  | { text: string; style?: TextStyleName; /** Muted lines below the text. */ detail?: string }
  | { badge: string; tone: BadgeTone };

export interface TableColumn {
  /** The table has no header row if every column's header is empty. */
  header: string;
  /** The column's relative share of the free width. Without it, the column fits its widest cell. */
  weight?: number;
  align?: "left" | "right";
}

interface SizedColumn extends TableColumn {
  width: number;
}

const COLUMN_GAP = 12;
const ROW_PADDING = 5;
const BADGE_PADDING = { horizontal: 10, vertical: 3 };
/** A row with more lines is cut into slices, between which a page may break. */
const SLICE_LINE_COUNT = 8;

/** A table of any length. Its header repeats on every page; without rows it is omitted. */
export function createTable(columns: TableColumn[], rows: TableCell[][]): PdfPart {
  return ({ width }) => {
    if (rows.length === 0) return [];
    const sizedColumns = sizeColumns(columns, rows, width);
    const header = layoutHeader(sizedColumns);
    const rowBlocks = rows.flatMap((cells) => layoutRow(cells, sizedColumns));
    return [
      header,
      ...rowBlocks.map((block, index) => ({
        ...block,
        repeatedHeader: header,
        keepWithNext: index === rowBlocks.length - 2,
      })),
    ];
  };
}

function sizeColumns(
  columns: TableColumn[],
  rows: TableCell[][],
  tableWidth: number,
): SizedColumn[] {
  const fittedWidths = columns.map(({ header, weight }, index) =>
    weight === undefined
      ? measureColumnWidth(
          header,
          rows.map((row) => row[index]),
        )
      : 0,
  );
  const freeWidth = fittedWidths.reduce(
    (remainder, width) => remainder - width,
    tableWidth - COLUMN_GAP * (columns.length - 1),
  );
  const totalWeight = columns.reduce((total, { weight = 0 }) => total + weight, 0);
  return columns.map((column, index) => ({
    ...column,
    width:
      column.weight === undefined ? fittedWidths[index] : (freeWidth * column.weight) / totalWeight,
  }));
}

function measureColumnWidth(header: string, cells: TableCell[]): number {
  const headerWidth = measureTextWidth(header, "label");
  return Math.ceil(
    cells.reduce((maxWidth, cell) => Math.max(maxWidth, measureCellWidth(cell)), headerWidth),
  );
}

function measureCellWidth(cell: TableCell): number {
  if (typeof cell === "string") return measureTextWidth(cell, "body");
  if ("badge" in cell) return measureTextWidth(cell.badge, "label") + 2 * BADGE_PADDING.horizontal;
  return measureTextWidth(cell.text, cell.style ?? "body");
}

function layoutHeader(columns: SizedColumn[]): PdfBlock {
  const cells = columns.map((column) => layoutText(column.header, "label", column.width));
  const textHeight = Math.max(...cells.map(sumHeights));
  if (textHeight === 0) return { content: html``, height: 0, marginTop: 8, keepWithNext: true };
  return {
    content: html`<div class="row spread rule-strong">${renderCells(cells, columns)}</div>`,
    height: textHeight + ROW_PADDING + 2,
    marginTop: 20,
    keepWithNext: true,
  };
}

function layoutRow(row: TableCell[], columns: SizedColumn[]): PdfBlock[] {
  const cells = row.map((cell, index) => layoutCell(cell, columns[index].width));
  const lineCount = Math.max(...cells.map((lines) => lines.length));
  const sliceCount = Math.ceil(lineCount / SLICE_LINE_COUNT);
  return Array.from({ length: sliceCount }, (_, sliceIndex) => {
    const startIndex = sliceIndex * SLICE_LINE_COUNT;
    const slices = cells.map((lines) => lines.slice(startIndex, startIndex + SLICE_LINE_COUNT));
    const isLast = sliceIndex === sliceCount - 1;
    const paddingTop = sliceIndex === 0 ? ROW_PADDING : 0;
    const paddingBottom = isLast ? ROW_PADDING : 0;
    const alignment = lineCount === 1 ? "center" : "flex-start";
    const className = isLast ? "row spread rule" : "row spread";
    const style = `padding:${paddingTop}pt 0 ${paddingBottom}pt;align-items:${alignment}`;
    return {
      content: html`<div class="${className}" style="${style}">
        ${renderCells(slices, columns)}
      </div>`,
      height: Math.max(...slices.map(sumHeights)) + paddingTop + paddingBottom,
      marginTop: 0,
    };
  });
}

function layoutCell(cell: TableCell, width: number): TextLine[] {
  if (typeof cell === "string") return layoutText(cell, "body", width);
  if ("badge" in cell) {
    const lines = layoutText(cell.badge, "label", width - 2 * BADGE_PADDING.horizontal);
    const content = html`<div class="badge badge-${cell.tone}">${renderLines(lines)}</div>`;
    return [{ content, height: sumHeights(lines) + 2 * BADGE_PADDING.vertical }];
  }
  return [
    ...layoutText(cell.text, cell.style ?? "body", width),
    ...layoutText(cell.detail ?? "", "secondary", width),
  ];
}

function renderCells(cells: TextLine[][], columns: SizedColumn[]): Html[] {
  return columns.map(({ width, align = "left" }, index) => {
    const lines = renderLines(cells[index]);
    return html`<div class="text-${align}" style="width:${width}pt">${lines}</div>`;
  });
}
