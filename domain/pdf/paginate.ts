import type { PdfBlock, PdfPart } from "@/domain/pdf/types";

export interface PositionedBlock {
  block: PdfBlock;
  /** Distance from the top of the content area. */
  top: number;
}

/** Distributes blocks over pages of contentHeight, in order. No page is empty. */
export function paginateBlocks(blocks: PdfBlock[], contentHeight: number): PositionedBlock[][] {
  const pages: PositionedBlock[][] = [];
  let bottom = Infinity;

  function appendBlock(block: PdfBlock): void {
    const page = pages[pages.length - 1];
    const top = page.length === 0 ? 0 : bottom + block.marginTop;
    page.push({ block, top });
    bottom = top + block.height;
  }

  for (const group of groupBlocks(blocks, contentHeight)) {
    if (bottom + measureGroupHeight(group) > contentHeight) {
      pages.push([]);
      if (group[0].repeatedHeader) appendBlock(group[0].repeatedHeader);
    }
    group.forEach(appendBlock);
  }
  return pages;
}

/** Forbids a page break inside part, unless it is longer than a page. */
export function keepOnOnePage(part: PdfPart): PdfPart {
  return (contentSize) =>
    part(contentSize).map((block, index, blocks) => ({
      ...block,
      keepWithNext: index < blocks.length - 1,
    }));
}

/** Joins blocks that keepWithNext links, as far as the group still fits on an empty page. */
function groupBlocks(blocks: PdfBlock[], contentHeight: number): PdfBlock[][] {
  const groups: PdfBlock[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1) ?? [];
    const availableHeight = contentHeight - (group[0]?.repeatedHeader?.height ?? 0);
    if (group.at(-1)?.keepWithNext && measureGroupHeight([...group, block]) <= availableHeight) {
      group.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

function measureGroupHeight(group: PdfBlock[]): number {
  return group.reduce((total, block) => total + block.marginTop + block.height, 0);
}
