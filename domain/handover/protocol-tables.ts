import type { TFunction } from "i18next";
import { CONDITION_TONES, countMissingKeys, getRoomCondition } from "@/domain/handover/findings";
import {
  describeCondition,
  describeConsumption,
  describeMoveInFindings,
  describeReading,
  getMeterName,
} from "@/domain/handover/texts";
import type { HandoverContent, HandoverPhoto } from "@/domain/handover/types";
import type { Language } from "@/domain/languages";
import { createTable, type TableCell, type TableColumn } from "@/domain/pdf/parts/table";
import type { PdfPart } from "@/domain/pdf/types";

interface TableContext {
  t: TFunction;
  language: Language;
  content: HandoverContent;
  /** In print order, which gives them their numbers. The photos of one subject are adjacent. */
  photos: HandoverPhoto[];
}

const NO_VALUE = "–";

/** Appends a reference such as "(photos 1–2)" if subjectId has photos. */
function appendPhotoNumbers({ t, photos }: TableContext, text: string, subjectId: string): string {
  const photoNumbers = photos.flatMap((photo, index) =>
    photo.subjectId === subjectId ? index + 1 : [],
  );
  if (photoNumbers.length === 0) return text.trim();
  const reference = t("handover.protocol.photoReference", {
    count: photoNumbers.length,
    firstNumber: photoNumbers[0],
    lastNumber: photoNumbers.at(-1),
  });
  return `${text.trim()} (${reference})`;
}

function createColumns(nameHeader: string, valueHeaders: string[]): TableColumn[] {
  return [
    { header: nameHeader, weight: 1.9 },
    ...valueHeaders.map((header): TableColumn => ({ header, weight: 1, align: "right" })),
  ];
}

export function createMeterTable(context: TableContext): PdfPart {
  const { t, language, content } = context;
  const valueHeaders = content.moveInDate
    ? [t("handover.kinds.moveIn"), t("handover.kinds.moveOut"), t("handover.meters.consumption")]
    : [t("handover.meters.reading")];
  const rows = content.meters.map((meter): TableCell[] => {
    const name = appendPhotoNumbers(context, getMeterName(t, meter), meter.id);
    const reading = describeReading(t, meter.reading, meter.kind, language);
    if (!content.moveInDate) return [name, { text: reading, style: "strong" }];
    return [
      name,
      meter.moveIn ? describeReading(t, meter.moveIn.reading, meter.kind, language) : NO_VALUE,
      reading,
      { text: describeConsumption(t, meter, language) ?? NO_VALUE, style: "strong" },
    ];
  });
  return createTable(createColumns(t("handover.protocol.meter"), valueHeaders), rows);
}

export function createKeyTable({ t, content }: TableContext): PdfPart {
  const valueHeaders = content.moveInDate
    ? [t("handover.kinds.moveIn"), t("handover.kinds.moveOut"), t("handover.protocol.missing")]
    : [t("handover.keys.count")];
  const rows = content.keys.map((keySet): TableCell[] => {
    const count = String(keySet.count ?? t("handover.keys.notCounted"));
    if (!content.moveInDate) return [keySet.name, { text: count, style: "strong" }];
    const missingCount = countMissingKeys(keySet);
    return [
      keySet.name,
      String(keySet.moveIn?.count ?? NO_VALUE),
      count,
      { text: String(missingCount ?? NO_VALUE), style: missingCount ? "danger" : "strong" },
    ];
  });
  return createTable(createColumns(t("handover.protocol.key"), valueHeaders), rows);
}

export function createRoomTable(context: TableContext): PdfPart {
  const { t, content } = context;
  return createTable(
    [
      { header: t("handover.protocol.room"), weight: 1 },
      { header: t("handover.protocol.finding"), weight: 1.7 },
      { header: t("handover.protocol.condition"), align: "right" },
    ],
    content.rooms.map((room) => [
      room.name,
      {
        text: room.defects
          .map(({ id, description }, index) => {
            const finding = appendPhotoNumbers(context, description, id);
            return room.defects.length > 1 ? `${index + 1}. ${finding}` : finding;
          })
          .join("\n"),
        detail: describeMoveInFindings(t, content, room),
      },
      { badge: describeCondition(t, room), tone: CONDITION_TONES[getRoomCondition(room)] },
    ]),
  );
}
