import type { Language } from "@/domain/languages";

/** One way to read typed digits: "1.234" is 1.234 or 1234. */
export interface DecimalInterpretation {
  isNegative: boolean;
  integerDigits: string;
  fractionDigits: string;
  decimalMark: DecimalMark;
}

export type DecimalParseError =
  "notANumber" | "misplacedSeparator" | "ambiguousSeparator" | "tooManyDecimals" | "tooLarge";

/** scaledValue is the integer value × 10^fractionDigitCount. */
export type DecimalParseResult =
  { isValid: true; scaledValue: number } | { isValid: false; error: DecimalParseError };

type DecimalMark = "." | ",";

const DECIMAL_MARKS: Record<Language, DecimalMark> = { en: ".", de: "," };
const GROUP_MARKS: Record<Language, string> = { en: ",", de: "." };
const MAX_INTEGER_DIGIT_COUNT = 11;
const NUMBER_PATTERN = /^[+-]?[.,]?\d[\d.,' ]*$/;
/** Plain digits, groups of three, or Indian groups of two before the last three. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{3}\2)*\d{3}|[1-9]\d?,(\d{2},)+\d{3})$/;

/** Maps typographic variants to ASCII, drops the dash of "120,-" and moves the sign of "45,00-" to the front. */
function normalizeNumberText(text: string): string {
  return text
    .replace(/[’‘´`]/g, "'")
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/([.,])-{1,2}$/, "$1")
    .replace(/^(.*\d) ?-$/, "-$1")
    .replace(/^([+-]) /, "$1");
}

function interpretNumber(
  numberText: string,
  decimalMark: DecimalMark,
): DecimalInterpretation | null {
  const [integerPart = "", fractionDigits = "", ...extraParts] = numberText
    .replace(/^[+-]/, "")
    .split(decimalMark);
  if (extraParts.length > 0 || !INTEGER_PATTERN.test(integerPart) || /\D/.test(fractionDigits)) {
    return null;
  }
  return {
    isNegative: numberText.startsWith("-"),
    integerDigits: integerPart.replace(/\D/g, "").replace(/^0+/, ""),
    fractionDigits,
    decimalMark,
  };
}

/** Returns the distinct values that text can mean with either decimal mark: none, one, or two as for "18.204". */
export function listDecimalInterpretations(text: string): DecimalInterpretation[] {
  const numberText = normalizeNumberText(text);
  if (!NUMBER_PATTERN.test(numberText)) return [];
  const decimalMarks: DecimalMark[] = /[.,]/.test(numberText) ? [".", ","] : ["."];
  return decimalMarks.flatMap((decimalMark) => interpretNumber(numberText, decimalMark) ?? []);
}

/** Converts interpretation to an integer count of 10^-fractionDigitCount units, without rounding. */
export function scaleDecimalInterpretation(
  interpretation: DecimalInterpretation,
  fractionDigitCount: number,
): DecimalParseResult {
  const fractionDigits = interpretation.fractionDigits.replace(/0+$/, "");
  if (fractionDigits.length > fractionDigitCount)
    return { isValid: false, error: "tooManyDecimals" };
  if (interpretation.integerDigits.length > MAX_INTEGER_DIGIT_COUNT) {
    return { isValid: false, error: "tooLarge" };
  }
  const magnitude = Number(
    interpretation.integerDigits + fractionDigits.padEnd(fractionDigitCount, "0"),
  );
  return {
    isValid: true,
    scaledValue: interpretation.isNegative && magnitude > 0 ? -magnitude : magnitude,
  };
}

/** Parses text with either decimal mark. language decides only where both marks give a value, as in "1.234". */
export function parseDecimalNumber(
  text: string,
  fractionDigitCount: number,
  language: Language,
): DecimalParseResult {
  const interpretations = listDecimalInterpretations(text);
  const isAmbiguous = interpretations.length > 1;
  const interpretation = interpretations.find(
    ({ decimalMark }) => !isAmbiguous || decimalMark === DECIMAL_MARKS[language],
  );
  if (!interpretation) {
    const hasOnlyNumberCharacters = NUMBER_PATTERN.test(normalizeNumberText(text));
    return { isValid: false, error: hasOnlyNumberCharacters ? "misplacedSeparator" : "notANumber" };
  }
  if (isAmbiguous && interpretation.fractionDigits.length > fractionDigitCount) {
    return { isValid: false, error: "ambiguousSeparator" };
  }
  return scaleDecimalInterpretation(interpretation, fractionDigitCount);
}

/** Writes digits with the group and decimal marks of language. fractionDigits may be empty. */
export function joinDecimalDigits(
  integerDigits: string,
  fractionDigits: string,
  language: Language,
): string {
  const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, GROUP_MARKS[language]);
  return fractionDigits ? integerPart + DECIMAL_MARKS[language] + fractionDigits : integerPart;
}
