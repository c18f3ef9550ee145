import type { TFunction } from "i18next";
import type { Instant } from "@/domain/dates";
import type { Formatters } from "@/domain/formatters";
import { filterPhotos, listPhotoSubjectIds } from "@/domain/handover/content";
import { createSignatureBlock } from "@/domain/handover/protocol-signatures";
import {
  createKeyTable,
  createMeterTable,
  createRoomTable,
} from "@/domain/handover/protocol-tables";
import { describeLock, getPhotoSubjectName, getProtocolTitle } from "@/domain/handover/texts";
import {
  PARTIES,
  type HandoverContent,
  type HandoverPhoto,
  type HandoverRecord,
} from "@/domain/handover/types";
import { joinLabels } from "@/domain/labels";
import { createPhotoGrid, type PhotoGridOptions } from "@/domain/pdf/parts/images";
import { createTable } from "@/domain/pdf/parts/table";
import { createHeading, createParagraph, createTitle } from "@/domain/pdf/parts/text";
import type { PdfDocument, PdfPart } from "@/domain/pdf/types";

interface EmbeddedPhoto extends HandoverPhoto {
  dataUri: string;
}

interface ProtocolData extends HandoverRecord {
  finishedAt: Instant;
  photos: EmbeddedPhoto[];
}

const PHOTO_GRID_OPTIONS: PhotoGridOptions = { columnCount: 2, aspectRatio: 4 / 3, fit: "contain" };

function createPartyTable(
  t: TFunction,
  { formatDate }: Formatters,
  content: HandoverContent,
): PdfPart {
  const fields = [
    ...PARTIES.map((party) => ({
      header: t(`handover.parties.${party}`),
      value: content[`${party}Name`],
    })),
    { header: t("handover.details.unitLabel"), value: content.unitLabel.trim() },
    {
      header: t("handover.kinds.moveIn"),
      value: content.moveInDate ? formatDate(content.moveInDate) : "",
    },
  ].filter(({ value }) => value !== "");
  return createTable(
    fields.map(({ header }) => ({ header, weight: 1 })),
    [fields.map(({ value }) => value)],
  );
}

export function buildProtocolDocument(
  t: TFunction,
  formatters: Formatters,
  handover: ProtocolData,
): PdfDocument {
  const { language, formatDate, formatDateTime } = formatters;
  const { kind, content, finishedAt } = handover;
  const photos = listPhotoSubjectIds(content).flatMap((subjectId) =>
    filterPhotos(handover.photos, subjectId),
  );
  const tableContext = { t, language, content, photos };
  const photoTiles = photos.map(({ dataUri, subjectId, takenAt }, index) => ({
    dataUri,
    caption: joinLabels(
      t("handover.photos.numbered", { number: index + 1 }),
      getPhotoSubjectName(t, content, subjectId),
    ),
    detail: formatDateTime(takenAt),
  }));
  const agreementParts = content.agreements.trim()
    ? [createHeading(t("handover.steps.agreements")), createParagraph(content.agreements)]
    : [];

  return {
    title: getProtocolTitle(t, handover),
    language,
    footerText: joinLabels(
      getProtocolTitle(t, handover),
      describeLock(t, handover, formatDateTime(finishedAt)),
    ),
    chapters: [
      [
        createTitle({
          overline: joinLabels(formatDate(content.date), content.buildingName),
          title: t(`handover.protocolTitles.${kind}`),
        }),
        createParagraph(content.address.trim()),
        createPartyTable(t, formatters, content),
        createMeterTable(tableContext),
        createKeyTable(tableContext),
        createRoomTable(tableContext),
        createPhotoGrid(photoTiles, PHOTO_GRID_OPTIONS),
        ...agreementParts,
        createSignatureBlock(t, formatters, handover),
      ],
    ],
  };
}
