import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import type { HapticEffect, Haptics } from "@/services/device/haptics";

const PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  save: () => notificationAsync(NotificationFeedbackType.Success),
  snap: () => impactAsync(ImpactFeedbackStyle.Light),
  delete: () => impactAsync(ImpactFeedbackStyle.Medium),
};

export function createNativeHaptics(): Haptics {
  return {
    playEffect(effect) {
      // A device without a vibrator rejects, which must not fail the action that it accompanies.
      PLAYERS[effect]().catch(() => undefined);
    },
  };
}
