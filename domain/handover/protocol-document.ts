import type { TFunction } from "i18next";
import type { Instant } from "@/domain/dates";
import type { Formatters } from "@/domain/formatters";
import { createSignatureBlock } from "@/domain/handover/protocol-signatures";
import {
  createKeyTable,
  createMeterTable,
  createRoomTable,
} from "@/domain/handover/protocol-tables";
import { getHandoverStatus } from "@/domain/handover/signatures";
import { getMeterName, getProtocolTitle } from "@/domain/handover/texts";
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

/** Orders photos by defect and then by meter, and names the room or meter that each one shows. */
function arrangePhotos(
  t: TFunction,
  { content, photos }: ProtocolData,
): (EmbeddedPhoto & { subjectName: string })[] {
  const subjects = [
    ...content.rooms.flatMap((room) => room.defects.map(({ id }) => ({ id, name: room.name }))),
    ...content.meters.map((meter) => ({ id: meter.id, name: getMeterName(t, meter) })),
  ];
  return subjects.flatMap(({ id, name }) =>
    photos
      .filter((photo) => photo.subjectId === id)
      .map((photo) => ({ ...photo, subjectName: name })),
  );
}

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
  const photos = arrangePhotos(t, handover);
  const tableContext = { t, language, content, photos };
  const photoTiles = photos.map(({ dataUri, subjectName, takenAt }, index) => ({
    dataUri,
    caption: joinLabels(t("handover.photos.numbered", { number: index + 1 }), subjectName),
    detail: formatDateTime(takenAt),
  }));
  const agreementParts = content.agreements.trim()
    ? [createHeading(t("handover.steps.agreements")), createParagraph(content.agreements)]
    : [];
  const footerKey =
    getHandoverStatus(handover) === "signed" ? "handover.signedAndLocked" : "handover.locked";

  return {
    title: getProtocolTitle(t, handover),
    language,
    footerText: joinLabels(
      getProtocolTitle(t, handover),
      t(footerKey, { time: formatDateTime(finishedAt) }),
    ),
    chapters: [
      [
        createTitle({
          eyebrow: joinLabels(
            formatDate(content.date),
            content.buildingName,
            content.address.trim(),
          ),
          title: t(`handover.protocolTitles.${kind}`),
        }),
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
