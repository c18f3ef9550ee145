// A DXF value holds at most 250 characters. An escape is up to 3 characters for each input
// character, and must not be divided between two values.
const CHUNK_PATTERN = /[^]{1,80}/gu;

const ESCAPES: Record<string, string> = {
  "\\": "\\\\",
  "{": "\\{",
  "}": "\\}",
  "\n": "\\P",
  "^": "^ ",
  // Braces break up "%%d", "%<field>%", "\U+0041" and "\M+1", which readers decode first.
  "%": "{%}",
  "+": "{+}",
};

/** Other control characters use caret notation: a tab is "^I". */
function escapeCharacter(character: string): string {
  return ESCAPES[character] ?? `^${String.fromCharCode(character.charCodeAt(0) + 64)}`;
}

/** Returns the content tags of an MTEXT entity that shows text literally. */
export function formatMtextContent(text: string): string {
  const chunks = text.match(CHUNK_PATTERN) ?? [""];
  return chunks
    .map((chunk, index) => {
      const groupCode = index === chunks.length - 1 ? 1 : 3;
      return `${groupCode}\n${chunk.replace(/[\\{}^%+\0-\x1f]/g, escapeCharacter)}\n`;
    })
    .join("");
}
