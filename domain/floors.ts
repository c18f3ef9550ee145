import type { TFunction } from "i18next";

export const FLOOR_LEVELS = [-1, 0, 1, 2, 3, 4, 5];

export function listUnusedLevels(floors: readonly { level: number }[]): number[] {
  return FLOOR_LEVELS.filter((level) => floors.every((floor) => floor.level !== level));
}

export function getDefaultFloorLabel(t: TFunction, level: number): string {
  if (level === -1) return t("buildings.levels.basement");
  if (level === 0) return t("buildings.levels.ground");
  return t("buildings.levels.upper", { level });
}
