/** Markup that is safe to insert. Plain strings are escaped on insertion. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | Html[] | string | number | null;

export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.reduce(
      (markup, literal, index) => markup + serializeValue(values[index - 1]) + literal,
    ),
  };
}

/** Wraps markup that its producer has already escaped, such as a plan's SVG. */
export function trustMarkup(markup: string): Html {
  return { markup };
}

function serializeValue(value: HtmlValue): string {
  if (value === null) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (typeof value === "object") return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
