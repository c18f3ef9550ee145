/** Lower-cases text, strips diacritics in either Unicode form and straightens typographic quotes and dashes. */
function foldCharacters(text: string): string {
  if (/^[\n -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad\u200b]/g, "")
    .replace(/ß/g, "ss")
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015]/g, "-");
}

/**
 * Returns foldedText and, if it differs, the spelling with "ae", "oe" and "ue" read as umlauts.
 * Both are needed: "kueche" must match "kuche", and "elektroeinbau" must still contain "einbau".
 */
function listSpellings(foldedText: string): string[] {
  const collapsedText = foldedText.replace(/([aou])e/g, "$1");
  return collapsedText === foldedText ? [foldedText] : [foldedText, collapsedText];
}

/** Returns the form of text that is searched, and that the search_text columns store. */
export function normalizeSearchText(text: string): string {
  return listSpellings(foldCharacters(text)).join("\n");
}

/** The alternative spellings of one word of a query. */
export type SearchTerm = string[];

export function listSearchTerms(query: string): SearchTerm[] {
  return foldCharacters(query).split(/\s+/).filter(Boolean).map(listSpellings);
}

export function containsTerm(normalizedText: string, term: SearchTerm): boolean {
  return term.some((spelling) => normalizedText.includes(spelling));
}

/** Returns a predicate that holds if text contains every word of query, in any order. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const terms = listSearchTerms(query);
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return terms.every((term) => containsTerm(normalizedText, term));
  };
}

const EXCERPT_LEADING_WORD_COUNT = 3;

/** Returns text from shortly before the first word that matches a word of query, or null if none does. */
export function createExcerpt(text: string, query: string): string | null {
  const terms = listSearchTerms(query);
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) =>
    terms.some((term) => containsTerm(normalizeSearchText(word), term)),
  );
  if (matchIndex === -1) return null;
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  return (startIndex > 0 ? "…" : "") + words.slice(startIndex).join(" ");
}
