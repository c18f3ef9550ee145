import { setCeilingHeight } from "@/domain/editor/ceiling-height";
import {
  getCornerSegment,
  moveOpening,
  setOpeningElevation,
  setOpeningWidth,
} from "@/domain/editor/openings";
import { resizeSide } from "@/domain/editor/resize-side";
import { type Selection, findSelectedOpening, getSelectedSide } from "@/domain/editor/selection";
import type { SegmentEnd } from "@/domain/editor/sides";
import { computeLength } from "@/domain/geometry/segments";
import type { Opening, RoomGeometry } from "@/domain/geometry/types";

type OpeningFieldName = "width" | "height" | "sill" | "fromLeft" | "fromRight";
export type LengthFieldName = "wallLength" | "ceilingHeight" | OpeningFieldName;

/** A length that the user can type, with the edit that changes it. */
interface LengthField {
  valueM: number;
  applyLength(lengthM: number): RoomGeometry;
}

/** The wall end from which each distance field is measured. */
export const MEASURED_ENDS: Partial<Record<LengthFieldName, SegmentEnd>> = {
  fromLeft: "end",
  fromRight: "start",
};

function getOpeningField(
  geometry: RoomGeometry,
  opening: Opening,
  name: OpeningFieldName,
  wallEnd: SegmentEnd,
): LengthField {
  switch (name) {
    case "width":
      return {
        valueM: opening.widthM,
        applyLength: (widthM) => setOpeningWidth(geometry, opening, widthM, wallEnd),
      };
    case "height":
      return {
        valueM: opening.heightM,
        applyLength: (heightM) => setOpeningElevation(geometry, opening, { heightM }),
      };
    case "sill":
      return {
        valueM: opening.sillM,
        applyLength: (sillM) => setOpeningElevation(geometry, opening, { sillM }),
      };
    case "fromLeft":
    case "fromRight":
      return {
        valueM: computeLength(getCornerSegment(geometry, opening, wallEnd)),
        applyLength: (distanceM) => moveOpening(geometry, opening, distanceM, wallEnd),
      };
  }
}

export function getLengthField(
  geometry: RoomGeometry,
  selection: Selection,
  name: LengthFieldName,
): LengthField {
  if (name === "ceilingHeight") {
    return {
      valueM: geometry.heightM,
      applyLength: (heightM) => setCeilingHeight(geometry, heightM),
    };
  }
  if (name === "wallLength") {
    const side = getSelectedSide(geometry, selection);
    return {
      valueM: computeLength(side),
      applyLength: (lengthM) => resizeSide(geometry, side, lengthM, selection.movingEnd),
    };
  }
  const opening = findSelectedOpening(geometry, selection);
  if (!opening) throw new Error(`Field name=${name} requires a selected opening`);
  return getOpeningField(geometry, opening, name, MEASURED_ENDS[name] ?? selection.measuredEnd);
}
