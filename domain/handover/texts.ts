// The wording that the screens and the PDF share, so that the parties sign what is printed.
import type { TFunction } from "i18next";
import {
  computeConsumption,
  COUNT_NAMES,
  countFindings,
  getRoomCondition,
} from "@/domain/handover/findings";
import { formatReading } from "@/domain/handover/meter-reading";
import { getHandoverStatus } from "@/domain/handover/signatures";
import type {
  HandoverContent,
  HandoverRecord,
  HandoverRoom,
  KeySet,
  Meter,
  MeterKind,
} from "@/domain/handover/types";
import { joinLabels } from "@/domain/labels";
import type { Language } from "@/domain/languages";

export function getProtocolTitle(t: TFunction, { kind, content }: HandoverRecord): string {
  return `${t(`handover.protocolTitles.${kind}`)}, ${content.tenantName.trim()}`;
}

/** Names each count above zero: "3 meters, 4 keys, 1 key missing". */
export function summarizeFindings(t: TFunction, content: HandoverContent): string {
  const counts = countFindings(content);
  return COUNT_NAMES.filter((name) => counts[name] > 0)
    .map((name) => t(`handover.counts.${name}`, { count: counts[name] }))
    .join(", ");
}

export function describeCondition(t: TFunction, room: HandoverRoom): string {
  return t(`handover.conditions.${getRoomCondition(room)}`, { count: room.defects.length });
}

/** Returns one line per defect of the move-in, or the remark that the room was not inspected then. */
export function describeMoveInFindings(
  t: TFunction,
  { moveInDate }: HandoverContent,
  { moveIn }: HandoverRoom,
): string {
  if (!moveInDate) return "";
  if (!moveIn?.isInspected) return t("handover.rooms.notInspectedAtMoveIn");
  return moveIn.defects
    .map(({ description }) => t("handover.atMoveIn", { value: description }))
    .join("\n");
}

export function getMeterName(t: TFunction, { kind, serialNumber }: Meter): string {
  return joinLabels(t(`handover.meterKinds.${kind}`), serialNumber.trim());
}

export function describeReading(
  t: TFunction,
  reading: number | null,
  kind: MeterKind,
  language: Language,
): string {
  return reading === null ? t("handover.meters.notRead") : formatReading(reading, kind, language);
}

/** Returns null if a reading is missing. */
export function describeConsumption(t: TFunction, meter: Meter, language: Language): string | null {
  const consumption = computeConsumption(meter);
  if (consumption === null) return null;
  return consumption < 0
    ? t("handover.meters.belowMoveIn")
    : formatReading(consumption, meter.kind, language);
}

export function describeMoveInReading(
  t: TFunction,
  { kind, moveIn }: Meter,
  language: Language,
): string {
  return moveIn
    ? t("handover.atMoveIn", { value: describeReading(t, moveIn.reading, kind, language) })
    : "";
}

export function describeMoveInCount(t: TFunction, { moveIn }: KeySet): string {
  return moveIn
    ? t("handover.atMoveIn", { value: moveIn.count ?? t("handover.keys.notCounted") })
    : "";
}

/** Returns the name of the meter subjectId, or of the room that has the defect subjectId. */
export function getPhotoSubjectName(
  t: TFunction,
  { rooms, meters }: HandoverContent,
  subjectId: string,
): string | undefined {
  const meter = meters.find(({ id }) => id === subjectId);
  return meter
    ? getMeterName(t, meter)
    : rooms.find(({ defects }) => defects.some(({ id }) => id === subjectId))?.name;
}

export function describeLock(t: TFunction, handover: HandoverRecord, time: string): string {
  return t(
    getHandoverStatus(handover) === "signed" ? "handover.signedAndLocked" : "handover.locked",
    { time },
  );
}
