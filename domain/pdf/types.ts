// All lengths are points (1/72 inch).
import type { Html } from "@/domain/pdf/html";

export interface Size {
  width: number;
  height: number;
}

/** The smallest unit of pagination. A block is never split across pages. */
export interface PdfBlock {
  content: Html;
  height: number;
  /** Dropped at the top of a page. */
  marginTop: number;
  /** Forbids a page break between this block and the next. */
  keepWithNext?: boolean;
  /** Repeated above this block if it starts a page, such as a table's header row. */
  repeatedHeader?: PdfBlock;
}

/** Lays content out for the page's content area. */
export type PdfPart = (contentSize: Size) => PdfBlock[];

export interface PdfDocument {
  title: string;
  language: string;
  footerText: string;
  /** Each chapter starts on a new page. A chapter without blocks adds no page. */
  chapters: PdfPart[][];
}

export type PdfFontWeight = 400 | 500 | 700 | 900;

/** One weight of Inter as a Base64 TrueType file. */
export interface PdfFont {
  weight: PdfFontWeight;
  base64: string;
}
