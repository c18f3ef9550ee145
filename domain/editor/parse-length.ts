import { EditError } from "@/domain/editor/edit-error";
import { INCHES_PER_FOOT, METERS_PER_FOOT, METERS_PER_INCH, type UnitSystem } from "@/domain/units";

const UNITS_PER_METER: Record<string, number> = { m: 1, cm: 100, mm: 1000 };

/** A fraction ("1/2", "9 1/2") or a decimal number with either separator. */
const NUMBER = "((?:\\d+[ -])?\\d+/[1-9]\\d*|\\d+(?:[.,]\\d*)?|[.,]\\d+)";
const UNITLESS_PATTERN = new RegExp(`^${NUMBER}$`);
const METRIC_PATTERN = new RegExp(`^${NUMBER} ?(m|cm|mm)$`);
const FEET_AND_INCHES_PATTERN = new RegExp(`^${NUMBER} ?'(?:[ ,-]*${NUMBER} ?"?)?$`);
const INCHES_PATTERN = new RegExp(`^${NUMBER} ?"$`);
/** "4m20" or "4 m 5 cm". "4m2" is excluded because it also reads as an area. */
const METERS_AND_CENTIMETERS_PATTERN = /^(\d+) ?m ?(\d\d|\d(?= ?cm))(?: ?cm)?$/;
const THOUSANDS_PATTERN = /^([1-9]\d{0,2})[., '](\d{3} ?[cm]m)$/;

/** Maps typographic quotes, fraction characters and unit names to their ASCII short forms. */
function normalizeLengthText(text: string): string {
  return text
    .replace(/[¹²³]/g, "^")
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .replace(/[‘’‚′´`]/g, "'")
    .replace(/[“”„″]|''/g, '"')
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\u200b-\u200f]/g, "")
    .replace(/\u2044/g, "/")
    .replace(/[\u2010-\u2015]/g, "-")
    .replace(/feet|foot|fuß|ft\.?/, "'")
    .replace(/inches|inch|zoll|in\.?/, '"')
    .replace(/[cz]enti/, "c")
    .replace(/milli/, "m")
    .replace(/met(er|re)s?/, "m")
    .replace(/\s+/g, " ")
    .trim()
    .replace(THOUSANDS_PATTERN, "$1$2");
}

function parseNumber(text: string): number {
  if (!text.includes("/")) return Number(text.replace(",", "."));
  const [denominator, numerator, wholeNumber = 0] = text.split(/[ /-]/).map(Number).reverse();
  return wholeNumber + numerator / denominator;
}

function parseMetricLength(text: string): number | null {
  const match = METRIC_PATTERN.exec(text);
  if (match) return parseNumber(match[1]) / UNITS_PER_METER[match[2]];
  const mixedMatch = METERS_AND_CENTIMETERS_PATTERN.exec(text);
  return mixedMatch && Number(mixedMatch[1]) + Number(mixedMatch[2]) / UNITS_PER_METER.cm;
}

function parseImperialLength(text: string): number | null {
  const inchesMatch = INCHES_PATTERN.exec(text);
  if (inchesMatch) return parseNumber(inchesMatch[1]) * METERS_PER_INCH;
  const match = FEET_AND_INCHES_PATTERN.exec(text);
  if (!match) return null;
  const inches = parseNumber(match[2] ?? "0");
  if (inches >= INCHES_PER_FOOT) return null;
  return parseNumber(match[1]) * METERS_PER_FOOT + inches * METERS_PER_INCH;
}

/**
 * Returns the length in meters. Throws an EditError if text is not a length.
 * A number without a unit is in meters or in feet, according to unitSystem.
 */
export function parseLength(text: string, unitSystem: UnitSystem): number {
  const lengthText = normalizeLengthText(text);
  if (UNITLESS_PATTERN.test(lengthText)) {
    return parseNumber(lengthText) * (unitSystem === "imperial" ? METERS_PER_FOOT : 1);
  }
  const lengthM = parseMetricLength(lengthText) ?? parseImperialLength(lengthText);
  if (lengthM === null) throw new EditError("invalidLength", `text="${text}" is not a length`);
  return lengthM;
}

/** True if text is only the start of a number, as "0." is of "0.8". */
export function isLengthPrefix(text: string): boolean {
  return /^0?[.,]?$/.test(text.trim());
}
