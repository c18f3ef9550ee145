/** The server rejects NUL and lone surrogates. Unlike String.trim, it strips U+0085 (next line). */
const UNSENDABLE_CHARACTER = /^[\0\u0085\ud800-\udfff]$/;

/** Returns text as the server stores it, so that both sides measure the same length. */
export function toSendableText(text: string): string {
  return Array.from(text)
    .filter((character) => !UNSENDABLE_CHARACTER.test(character))
    .join("")
    .trim();
}
