import type { IconName } from "@/components/ui/icon";
import type { TradeCategory } from "@/domain/trades/companies";

export const TRADE_ICONS: Record<TradeCategory, IconName> = {
  electrical: "flash-outline",
  plumbing: "water-outline",
  heating: "flame-outline",
  roofing: "home-outline",
  painting: "brush-outline",
  carpentry: "hammer-outline",
  flooring: "layers-outline",
  glazing: "grid-outline",
  other: "construct-outline",
};
