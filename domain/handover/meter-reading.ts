import {
  joinDecimalDigits,
  listDecimalInterpretations,
  scaleDecimalInterpretation,
} from "@/domain/decimal-number";
import type { MeterKind } from "@/domain/handover/types";
import type { Language } from "@/domain/languages";

type ReadingError = "notANumber" | "negative" | "tooManyDecimals" | "tooLarge";

interface ParsedReading {
  /** In thousandths, ascending: none for blank or invalid text, and two for text such as "18.204". */
  candidates: number[];
  error?: ReadingError;
}

const FRACTION_DIGIT_COUNT = 3;
export const READING_SCALE = 10 ** FRACTION_DIGIT_COUNT;
/** A meter's display pads with zeros, which must not hide that "018.204" can have a group mark. */
const ZERO_PADDING_PATTERN = /^0+(?=[1-9]\d?\D)/;

/** Heating has no unit, since its meters count kWh, MWh or dimensionless allocator units. */
export const METER_UNITS: Record<MeterKind, string> = {
  electricity: "kWh",
  gas: "m³",
  coldWater: "m³",
  hotWater: "m³",
  heating: "",
  other: "",
};

/** Reads text with either decimal mark. The app's language never decides between two candidates. */
export function parseReading(text: string): ParsedReading {
  if (text.trim() === "") return { candidates: [] };
  const interpretations = listDecimalInterpretations(text.trim().replace(ZERO_PADDING_PATTERN, ""));
  if (interpretations.length === 0) return { candidates: [], error: "notANumber" };

  const candidates: number[] = [];
  for (const interpretation of interpretations) {
    if (interpretation.isNegative) return { candidates: [], error: "negative" };
    const result = scaleDecimalInterpretation(interpretation, FRACTION_DIGIT_COUNT);
    if (!result.isValid) {
      return {
        candidates: [],
        error: result.error === "tooLarge" ? "tooLarge" : "tooManyDecimals",
      };
    }
    candidates.push(result.scaledValue);
  }
  return { candidates: candidates.sort((first, second) => first - second) };
}

/** Returns the value of text, or null unless it has exactly one. */
export function parseUnambiguousReading(text: string): number | null {
  const { candidates } = parseReading(text);
  return candidates.length === 1 ? candidates[0] : null;
}

/** Writes at least one decimal, so that the group mark of "18,204.0" cannot be read as a decimal mark. */
export function formatReading(reading: number, kind: MeterKind, language: Language): string {
  const integerDigits = String(Math.floor(reading / READING_SCALE));
  const fractionDigits = String(reading % READING_SCALE)
    .padStart(FRACTION_DIGIT_COUNT, "0")
    .replace(/0{1,2}$/, "");
  return `${joinDecimalDigits(integerDigits, fractionDigits, language)} ${METER_UNITS[kind]}`.trim();
}
