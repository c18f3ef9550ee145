import { buildUprightFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { renderPlanSvg, type PlanSvgOptions } from "@/domain/floor-plan/plan-svg";
import { createDrawing } from "@/domain/pdf/parts/images";
import type { PdfPart } from "@/domain/pdf/types";
import type { RoomRecord } from "@/domain/rooms";

/** A vector plan of rooms. heightFraction is its share of the page's content height. */
export function createFloorPlan(
  rooms: RoomRecord[],
  heightFraction: number,
  options: Omit<PlanSvgOptions, "width" | "height">,
): PdfPart {
  return createDrawing(
    (size) => renderPlanSvg(buildUprightFloorGeometry(rooms), { ...size, ...options }),
    heightFraction,
  );
}
