import fc from "fast-check";
import { paginateBlocks } from "@/domain/pdf/paginate";
import { createPhotoGrid } from "@/domain/pdf/parts/images";
import { createTable } from "@/domain/pdf/parts/table";
import { createHeading, createParagraph } from "@/domain/pdf/parts/text";

const CONTENT_SIZE = { width: 500, height: 680 };
const COLUMNS = [
  { header: "Title", weight: 1 },
  { header: "Description", weight: 1 },
];

function paginateParts(parts) {
  return paginateBlocks(
    parts.flatMap((part) => part(CONTENT_SIZE)),
    CONTENT_SIZE.height,
  );
}

const textArbitrary = fc
  .integer({ min: 1, max: 1000 })
  .map((wordCount) => "word ".repeat(wordCount));
const partArbitrary = fc.oneof(
  textArbitrary.map((text) => createParagraph(text)),
  fc.array(textArbitrary, { minLength: 1, maxLength: 3 }).map((texts) =>
    createTable(
      COLUMNS,
      texts.map((text) => ["Row", text]),
    ),
  ),
  fc.array(textArbitrary, { minLength: 1, maxLength: 5 }).map((captions) =>
    createPhotoGrid(
      captions.map((caption) => ({ dataUri: "data:,", caption })),
      { columnCount: 2, aspectRatio: 1.5, fit: "contain" },
    ),
  ),
);
const pagesArbitrary = fc
  .array(partArbitrary, { minLength: 1, maxLength: 6 })
  .map((parts) => paginateParts(parts.flatMap((part) => [createHeading("Heading"), part])));
const RUN_OPTIONS = { seed: 1, numRuns: 40 };

test("no block extends below the content area", () => {
  fc.assert(
    fc.property(pagesArbitrary, (pages) =>
      pages.flat().every(({ block, top }) => top + block.height <= CONTENT_SIZE.height),
    ),
    RUN_OPTIONS,
  );
});

test("no page ends with a heading or a table header", () => {
  fc.assert(
    fc.property(pagesArbitrary, (pages) =>
      pages.every((page) => !/Heading|Description/.test(page.at(-1).block.content.markup)),
    ),
    RUN_OPTIONS,
  );
});

test("a table repeats its header on every page", () => {
  const rows = Array.from({ length: 60 }, (_, index) => [`Row ${index}`, "Text"]);

  const pages = paginateParts([createTable(COLUMNS, rows)]);

  expect(pages.map((page) => page[0].block.content.markup.includes("Description"))).toEqual([
    true,
    true,
    true,
  ]);
});

test("a table cell longer than a page keeps all its text", () => {
  const pages = paginateParts([createTable(COLUMNS, [["Row", "word ".repeat(1000)]])]);

  const markup = pages
    .flat()
    .map(({ block }) => block.content.markup)
    .join("");
  expect(markup.match(/word/g)).toHaveLength(1000);
});

test("a column without a weight is wide enough for each cell on one line", () => {
  const columns = [{ header: "Date" }, { header: "Title", weight: 1 }];

  const [[, row]] = paginateParts([createTable(columns, [["28 Sep 2026", "word ".repeat(40)]])]);

  expect(row.block.content.markup).toContain(">28 Sep 2026<");
});
