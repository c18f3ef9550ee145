import type { Tone } from "@/components/ui/tones";
import type { DueStatus } from "@/domain/upkeep/due-items";

export const STATUS_TONES: Record<DueStatus, Tone> = {
  overdue: "danger",
  upcoming: "warning",
  later: "neutral",
};
