import type { IconName } from "@/components/ui/icon";
import type { EventCategory } from "@/domain/timeline-events";

export const EVENT_ICONS: Record<EventCategory, IconName> = {
  renovation: "hammer-outline",
  repair: "build-outline",
  damage: "water-outline",
  handover: "key-outline",
  inspection: "search-outline",
  other: "flag-outline",
};
