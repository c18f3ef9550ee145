import { de } from "@/locales/de";
import { en } from "@/locales/en";

function listPlaceholdersByKey(texts: object, prefix = ""): [string, string[]][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string[]][] =>
    typeof value === "string"
      ? [
          [
            prefix + key,
            [...new Set(value.match(/{{\w+}}/g))].filter((name) => name !== "{{count}}").sort(),
          ],
        ]
      : listPlaceholdersByKey(value, `${prefix}${key}.`),
  );
}

test("German has every English key, with the same placeholders", () => {
  expect(Object.fromEntries(listPlaceholdersByKey(de))).toEqual(
    Object.fromEntries(listPlaceholdersByKey(en)),
  );
});
