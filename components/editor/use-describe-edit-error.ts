import { useTranslation } from "react-i18next";
import { MIN_ROOM_AREA_M2 } from "@/domain/capture/scan-quality";
import type { EditErrorReason } from "@/domain/editor/edit-error";
import {
  MAX_CEILING_HEIGHT_M,
  MAX_WALL_LENGTH_M,
  MIN_CEILING_HEIGHT_M,
  MIN_OPENING_SIZE_M,
} from "@/domain/editor/limits";
import { useFormatters } from "@/hooks/use-formatters";

/** Returns a function that gives the message for a rejected edit, with limits in the user's units. */
export function useDescribeEditError(): (reason?: EditErrorReason | null) => string | undefined {
  const { t } = useTranslation();
  const { formatArea, formatLength, unitSystem } = useFormatters();
  return (reason) => {
    if (!reason) return undefined;
    return t(`editor.errors.${reason}`, {
      lengthExample: t(`editor.lengthExamples.${unitSystem}`),
      maxWallLength: formatLength(MAX_WALL_LENGTH_M),
      minArea: formatArea(MIN_ROOM_AREA_M2),
      minHeight: formatLength(MIN_CEILING_HEIGHT_M),
      maxHeight: formatLength(MAX_CEILING_HEIGHT_M),
      minOpeningSize: formatLength(MIN_OPENING_SIZE_M),
    });
  };
}
