import type { IconName } from "@/components/ui/icon";
import type { HandoverKind, MeterKind } from "@/domain/handover/types";

export const HANDOVER_ICONS: Record<HandoverKind, IconName> = {
  moveIn: "enter-outline",
  moveOut: "exit-outline",
};

export const METER_ICONS: Record<MeterKind, IconName> = {
  electricity: "flash-outline",
  gas: "flame-outline",
  coldWater: "water-outline",
  hotWater: "water",
  heating: "thermometer-outline",
  other: "speedometer-outline",
};
