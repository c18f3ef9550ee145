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

/** Returns the form of text that a matcher from createSearchMatcher expects. */
export function normalizeSearchText(text: string): string {
  return listSpellings(foldCharacters(text)).join("\n");
}

/** Returns a predicate that holds if normalizedText contains every word of query, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const terms = foldCharacters(query).split(/\s+/).map(listSpellings);
  return (normalizedText) =>
    terms.every((spellings) => spellings.some((spelling) => normalizedText.includes(spelling)));
}

const EXCERPT_LEADING_WORD_COUNT = 3;

/** Returns text from shortly before the first word that matches a word of query, or null if none does. */
export function createExcerpt(text: string, query: string): string | null {
  const matchers = query.trim().split(/\s+/).map(createSearchMatcher);
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) =>
    matchers.some((isMatch) => isMatch(normalizeSearchText(word))),
  );
  if (matchIndex === -1) return null;
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  return (startIndex > 0 ? "…" : "") + words.slice(startIndex).join(" ");
}
