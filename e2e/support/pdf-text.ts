import { extractText } from "unpdf";

/** Returns the text of each page, with every run of whitespace as one space. */
export async function readPdfPages(content: Uint8Array) {
  const { text: pageTexts } = await extractText(new Uint8Array(content));
  return pageTexts.map((pageText) => pageText.replace(/\s+/g, " "));
}

export async function readPdfText(content: Uint8Array) {
  return (await readPdfPages(content)).join(" ");
}
