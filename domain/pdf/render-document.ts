import { html, trustMarkup, type Html } from "@/domain/pdf/html";
import { paginateBlocks, type PositionedBlock } from "@/domain/pdf/paginate";
import { renderStylesheet } from "@/domain/pdf/stylesheet";
import { layoutText, renderLines, sumHeights } from "@/domain/pdf/text-layout";
import type { PdfDocument, PdfFont, Size } from "@/domain/pdf/types";

const PAGE_MARGIN = 44;
const BOTTOM_MARGIN = 64;
const FOOTER_GAP = 20;
const PAGE_NUMBER_WIDTH = 60;

/**
 * Returns a self-contained HTML page with one fixed-size box per PDF page. onProgress is awaited
 * after each chapter, and its rejection cancels.
 */
export async function renderDocumentHtml(
  document: PdfDocument,
  pageSize: Size,
  fonts: PdfFont[],
  onProgress?: (fraction: number) => Promise<void>,
): Promise<string> {
  const contentSize = {
    width: pageSize.width - 2 * PAGE_MARGIN,
    height: pageSize.height - PAGE_MARGIN - BOTTOM_MARGIN,
  };
  const pages: PositionedBlock[][] = [];
  for (const [chapterIndex, parts] of document.chapters.entries()) {
    const blocks = parts.flatMap((layoutPart) => layoutPart(contentSize));
    pages.push(...paginateBlocks(blocks, contentSize.height));
    await onProgress?.((chapterIndex + 1) / document.chapters.length);
  }
  const pageElements = pages.map((page, pageIndex) => {
    const pageLabel = `${pageIndex + 1} / ${pages.length}`;
    const footer = layoutFooter(document.footerText, pageLabel, contentSize);
    const blockElements = [...page, footer].map((block) => renderBlock(block, contentSize.width));
    return html`<section class="page">${blockElements}</section>`;
  });
  return html`<!doctype html>
    <html lang="${document.language}">
      <head>
        <meta charset="utf-8" />
        <title>${document.title}</title>
        ${trustMarkup(`<style>${renderStylesheet(pageSize, fonts)}</style>`)}
      </head>
      <body>
        ${pageElements}
      </body>
    </html>`.markup;
}

function layoutFooter(text: string, pageLabel: string, contentSize: Size): PositionedBlock {
  const lines = layoutText(text, "footnote", contentSize.width - PAGE_NUMBER_WIDTH, 2);
  const content = html`<footer class="row spread">
    <div>${renderLines(lines)}</div>
    <p class="footnote">${pageLabel}</p>
  </footer>`;
  return {
    block: { content, height: sumHeights(lines), marginTop: 0 },
    top: contentSize.height + FOOTER_GAP,
  };
}

function renderBlock({ block, top }: PositionedBlock, width: number): Html {
  const style = `left:${PAGE_MARGIN}pt;top:${PAGE_MARGIN + top}pt;width:${width}pt;height:${block.height}pt`;
  return html`<div class="block" style="${style}">${block.content}</div>`;
}
