export type EditErrorReason =
  | "invalidLength"
  | "invalidAngle"
  | "wallTooShort"
  | "wallTooLong"
  | "tooFewWalls"
  | "outlineCrossing"
  | "areaTooSmall"
  | "ceilingOutOfRange"
  | "openingTooSmall"
  | "openingOutsideWall"
  | "openingAboveWall"
  | "openingsOverlap"
  | "openingsDoNotFit"
  | "noFreeWallSpace";

/** An edit that would leave the room invalid. The editor shows reason at the edited field. */
export class EditError extends Error {
  constructor(
    readonly reason: EditErrorReason,
    message: string,
  ) {
    super(message);
    this.name = "EditError";
  }
}

type EditResult<T> = { value: T; error: null } | { value: null; error: EditErrorReason };

/** Returns the value of edit, or the reason of the EditError that it throws. */
export function attemptEdit<T>(edit: () => T): EditResult<T> {
  try {
    return { value: edit(), error: null };
  } catch (error) {
    if (error instanceof EditError) return { value: null, error: error.reason };
    throw error;
  }
}
