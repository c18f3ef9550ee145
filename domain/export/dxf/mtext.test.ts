import { formatMtextContent } from "@/domain/export/dxf/mtext";

test.each([
  ["Küche 台所", "Küche 台所"],
  ["\\P{x}", "\\\\P\\{x\\}"],
  ["%%d", "{%}{%}d"],
  ["\\U+0041", "\\\\U{+}0041"],
  ["a^J", "a^ J"],
  ["a\r\n\tb", "a^M\\P^Ib"],
  ["", ""],
])("formatMtextContent writes %j as %j", (text, expected) => {
  expect(formatMtextContent(text)).toBe(`1\n${expected}\n`);
});

test("long text is divided into values of at most 250 characters, the last in group 1", () => {
  expect(formatMtextContent("%".repeat(81))).toBe(`3\n${"{%}".repeat(80)}\n1\n{%}\n`);
});

test("a surrogate pair is not divided between two values", () => {
  expect(formatMtextContent(`${"a".repeat(79)}🏠b`)).toContain("🏠\n1\nb");
});
