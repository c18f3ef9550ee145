import { getPageSize } from "@/domain/pdf/page-size";
import { createFigureCard } from "@/domain/pdf/parts/figures";
import { createPageImage, createPhotoGrid } from "@/domain/pdf/parts/images";
import { createTable } from "@/domain/pdf/parts/table";
import { createHeading, createParagraph, createTitle } from "@/domain/pdf/parts/text";
import { renderDocumentHtml } from "@/domain/pdf/render-document";

function renderChapters(chapters, text = "Report") {
  return renderDocumentHtml(
    { title: text, language: "en", footerText: text, chapters },
    getPageSize("DE"),
    [],
  );
}

test("every part escapes user text", async () => {
  const text = "<b>A&B</b>";
  const figure = { label: text, value: text };

  const markup = await renderChapters(
    [
      [
        createTitle({ overline: text, title: text, figure }),
        createHeading(text),
        createParagraph(text),
        createFigureCard([figure]),
        createTable(
          [{ header: text, weight: 1 }],
          [[text], [{ text, detail: text }], [{ badge: text, tone: "info" }]],
        ),
        createPhotoGrid([{ dataUri: "data:,", caption: text, detail: text }], {
          columnCount: 2,
          aspectRatio: 1,
          fit: "cover",
        }),
      ],
    ],
    text,
  );

  expect(markup).not.toContain("<b>");
  expect(markup).toContain("&#60;b&#62;A&#38;B");
});

test("each chapter with content starts a numbered page", async () => {
  const markup = await renderChapters([
    [createParagraph("One")],
    [createTable([], [])],
    [createParagraph("Two")],
  ]);

  expect(markup.match(/\d \/ \d/g)).toEqual(["1 / 2", "2 / 2"]);
});

test("each page image fills one page", async () => {
  const markup = await renderChapters([[createPageImage("data:,a"), createPageImage("data:,b")]]);

  expect(markup.match(/<section/g)).toHaveLength(2);
});

test.each([
  ["US", 612],
  ["CA", 612],
  ["DE", 595],
  ["GB", 595],
  [null, 595],
])("the page of region %s is %d points wide", (regionCode, expectedWidth) => {
  expect(getPageSize(regionCode).width).toBe(expectedWidth);
});
