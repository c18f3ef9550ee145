export const MIN_WALL_LENGTH_M = 0.01;
export const MAX_WALL_LENGTH_M = 200;
export const MIN_CEILING_HEIGHT_M = 0.5;
export const MAX_CEILING_HEIGHT_M = 20;
export const MIN_OPENING_SIZE_M = 0.1;

/** Absorbs floating-point error in comparisons of lengths. */
export const LENGTH_EPSILON_M = 1e-6;
