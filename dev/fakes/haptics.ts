import type { HapticEffect, Haptics } from "@/services/device/haptics";

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: (effect) => void playedEffects.push(effect) };
}
