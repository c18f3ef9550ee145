// RoomPlan and the editor record only the inner face of a wall, so these values are assumptions.
export const EXTERIOR_WALL_THICKNESS_M = 0.16;
export const PARTITION_THICKNESS_M = 0.12;

/** Two rooms share a wall if their faces are at most this far apart. */
export const MAX_SHARED_THICKNESS_M = 0.4;
/** Applies where two rooms touch or overlap slightly. */
export const MIN_SHARED_THICKNESS_M = 0.08;
