// The syntax of ISO 10303-21, in which IFC files are written.
import { formatDecimal } from "@/domain/export/format-decimal";
import { createTextBuffer } from "@/domain/export/text-buffer";

/** The name of an entity instance, such as "#12". */
export type StepReference = string;

export interface StepWriter {
  /** Appends an instance such as "IFCDIRECTION((0.,0.,1.))". */
  add: (instance: string) => StepReference;
  getData: () => string;
}

export function createStepWriter(): StepWriter {
  const data = createTextBuffer();
  let instanceCount = 0;
  return {
    add: (instance) => {
      const reference = `#${++instanceCount}`;
      data.append(`${reference}=${instance};\n`);
      return reference;
    },
    getData: data.getText,
  };
}

/** A REAL needs its decimal point, or it is read as an INTEGER. */
export function formatReal(value: number): string {
  const text = formatDecimal(value);
  return text.includes(".") ? text : `${text}.`;
}

function escapeCharacter(character: string): string {
  if (character === "'" || character === "\\") return character + character;
  const digits = character.codePointAt(0)!.toString(16).toUpperCase();
  return digits.length <= 4
    ? `\\X2\\${digits.padStart(4, "0")}\\X0\\`
    : `\\X4\\${digits.padStart(8, "0")}\\X0\\`;
}

/** Returns text as a STRING literal in printable ASCII, or the unset marker for null. */
export function formatString(text: string | null): string {
  return text === null ? "$" : `'${text.replace(/['\\]|[^ -~]/gu, escapeCharacter)}'`;
}
