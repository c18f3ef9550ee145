import type { IconName } from "@/components/ui/icon";
import type { DueItem } from "@/domain/upkeep/due-items";
import type { TaskSuggestion } from "@/domain/upkeep/maintenance-tasks";

export const DUE_ITEM_ICONS: Record<DueItem["kind"], IconName> = {
  task: "calendar-outline",
  document: "document-text-outline",
};

export const SUGGESTION_ICONS: Record<TaskSuggestion["name"], IconName> = {
  heatingService: "flame-outline",
  smokeAlarms: "radio-outline",
  gutters: "rainy-outline",
  waterFilter: "water-outline",
};
