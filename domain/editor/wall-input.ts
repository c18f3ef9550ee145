import { parseDecimalNumber } from "@/domain/decimal-number";
import { EditError } from "@/domain/editor/edit-error";
import { type WallStep, validateSteps } from "@/domain/editor/outline";
import { parseLength } from "@/domain/editor/parse-length";
import type { Formatters } from "@/domain/formatters";

export const TURN_DIRECTIONS = ["left", "right"] as const;

/** The wall-by-wall form, as typed. */
export interface WallInput {
  /** The step that the form replaces. steps.length adds one. */
  stepIndex: number;
  /** Empty keeps the length of an existing step. */
  lengthText: string;
  turnDirection: (typeof TURN_DIRECTIONS)[number];
  angleText: string;
}

type InputFormat = Pick<Formatters, "language" | "unitSystem">;

const ANGLE_FRACTION_DIGITS = 2;

/** A new wall turns at a right angle, in the direction in which the outline has been running. */
export function createWallInput(steps: readonly WallStep[], stepIndex = steps.length): WallInput {
  const totalTurnDegrees = steps.reduce((sum, step) => sum + step.turnDegrees, 0);
  const turnDegrees = steps[stepIndex]?.turnDegrees ?? (totalTurnDegrees > 0 ? 90 : -90);
  return {
    stepIndex,
    lengthText: "",
    turnDirection: turnDegrees > 0 ? "left" : "right",
    angleText: String(Math.abs(turnDegrees)),
  };
}

function parseTurn({ angleText, turnDirection }: WallInput, { language }: InputFormat): number {
  const result = parseDecimalNumber(angleText.replace("°", ""), ANGLE_FRACTION_DIGITS, language);
  const degrees = result.isValid ? result.scaledValue / 10 ** ANGLE_FRACTION_DIGITS : 0;
  if (degrees < 1 || degrees > 179) {
    throw new EditError("invalidAngle", `angleText="${angleText}" is not a number in [1, 179]`);
  }
  return turnDirection === "left" ? degrees : -degrees;
}

/** Returns steps with the wall that input describes. Throws an EditError if it is invalid. */
export function applyWallInput(
  steps: readonly WallStep[],
  input: WallInput,
  format: InputFormat,
): WallStep[] {
  const { stepIndex, lengthText } = input;
  const turnDegrees = stepIndex === 0 ? 0 : parseTurn(input, format);
  const hasLength = lengthText.trim() !== "";
  const nextSteps = [...steps];
  if (!hasLength && stepIndex >= steps.length) return nextSteps;
  const lengthM = hasLength ? parseLength(lengthText, format.unitSystem) : steps[stepIndex].lengthM;
  nextSteps[stepIndex] = { turnDegrees, lengthM };
  validateSteps(nextSteps);
  return nextSteps;
}
