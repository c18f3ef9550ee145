export type HapticEffect = "save" | "snap" | "delete";

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
