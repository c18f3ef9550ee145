import type { ExportFloor } from "@/domain/export/export-model";
import {
  describeContact,
  describeOffer,
  listFilledFigures,
  listKeyFigures,
  type ListingContext,
} from "@/domain/listing/listing-texts";
import { ENERGY_UNIT, formatQuantity } from "@/domain/listing/quantities";
import { keepOnOnePage } from "@/domain/pdf/paginate";
import { createFigureCard, type Figure } from "@/domain/pdf/parts/figures";
import { createFloorPlan } from "@/domain/pdf/parts/floor-plan";
import { createPhotoGrid, type PhotoGridOptions } from "@/domain/pdf/parts/images";
import { createTable } from "@/domain/pdf/parts/table";
import { createHeading, createParagraph, createTitle } from "@/domain/pdf/parts/text";
import type { PdfDocument, PdfPart } from "@/domain/pdf/types";

type ListedFloor = Pick<ExportFloor, "label" | "rooms">;

/** Has no field for notes, captions, documents or events, so none can reach the exposé. */
interface ListingDocumentContext extends ListingContext {
  /** The first is the cover. */
  photoDataUris: string[];
  floors: ListedFloor[];
}

const COVER_OPTIONS: PhotoGridOptions = { columnCount: 1, aspectRatio: 16 / 10, fit: "cover" };
const PREVIEW_OPTIONS: PhotoGridOptions = { columnCount: 3, aspectRatio: 5 / 4, fit: "cover" };
const GALLERY_OPTIONS: PhotoGridOptions = { columnCount: 2, aspectRatio: 4 / 3, fit: "cover" };
const PLAN_HEIGHT_FRACTION = 0.78;

export function buildListingDocument(context: ListingDocumentContext): PdfDocument {
  const { listing, floors, formatters } = context;
  return {
    title: listing.headline,
    language: formatters.language,
    footerText: describeContact(listing),
    chapters: [
      buildOverviewParts(context),
      ...floors.map((floor) => buildPlanChapter(context, floor)),
      [...buildEnergyParts(context), ...buildContactParts(context)],
    ],
  };
}

function buildOverviewParts(context: ListingDocumentContext): PdfPart[] {
  const { listing, photoDataUris } = context;
  const photos = photoDataUris.map((dataUri) => ({ dataUri }));
  const otherPhotos = photos.slice(1);
  // Three photos in the first row leave full rows of two if the count is odd.
  const previewCount =
    otherPhotos.length % 2 === 1 && otherPhotos.length > 1 ? PREVIEW_OPTIONS.columnCount : 0;
  return [
    createPhotoGrid(photos.slice(0, 1), COVER_OPTIONS),
    createTitle({ overline: describeOffer(context), title: listing.headline, marginTop: 22 }),
    createFigureCard(listKeyFigures(context)),
    createParagraph(listing.description ?? "", "body", 16),
    createPhotoGrid(otherPhotos.slice(0, previewCount), PREVIEW_OPTIONS),
    createPhotoGrid(otherPhotos.slice(previewCount), GALLERY_OPTIONS),
  ];
}

function buildEnergyParts({ listing, building, t, formatters }: ListingContext): PdfPart[] {
  const { certificateType, certificateDate } = listing;
  const heading = t("listing.steps.energy");
  if (certificateType === "unavailable") {
    return [createHeading(heading), createParagraph(t("listing.pdf.certificateUnavailable"))];
  }

  function formatEnergy(value: number | null): string | null {
    return value === null ? null : `${formatQuantity(value, formatters)} ${ENERGY_UNIT}`;
  }

  const figures = listFilledFigures([
    [
      t("listing.fields.certificateType"),
      certificateType && t(`listing.certificateTypes.${certificateType}`),
    ],
    [
      t("listing.fields.certificateDate"),
      certificateDate && formatters.formatDate(certificateDate),
    ],
    [t("listing.fields.finalEnergy"), formatEnergy(listing.finalEnergy)],
    [t("listing.fields.primaryEnergy"), formatEnergy(listing.primaryEnergy)],
    [t("listing.fields.energySource"), listing.energySource],
    [t("listing.fields.energyClass"), listing.energyClass],
  ]);
  if (figures.length > 0 && building.yearBuilt !== null) {
    figures.push({ label: t("buildings.form.yearBuilt"), value: String(building.yearBuilt) });
  }
  return buildFigureTableParts(heading, figures);
}

function buildContactParts({ listing, t }: ListingContext): PdfPart[] {
  const figures = listFilledFigures([
    [t("listing.fields.contactName"), listing.contactName],
    [t("listing.fields.contactPhone"), listing.contactPhone],
    [t("listing.fields.contactEmail"), listing.contactEmail],
  ]);
  return buildFigureTableParts(t("listing.steps.contact"), figures);
}

function buildFigureTableParts(heading: string, figures: Figure[]): PdfPart[] {
  if (figures.length === 0) return [];
  const table = createTable(
    [
      { header: "", weight: 1 },
      { header: "", weight: 2 },
    ],
    figures.map(({ label, value }) => [label, { text: value, style: "strong" }]),
  );
  return [createHeading(heading), keepOnOnePage(table)];
}

function buildPlanChapter(
  { t, formatters }: ListingContext,
  { label, rooms }: ListedFloor,
): PdfPart[] {
  const hasEstimate = rooms.some((room) => room.isEstimate);
  return [
    createTitle({ overline: t("listing.pdf.floorPlan"), title: label }),
    createFloorPlan(rooms, PLAN_HEIGHT_FRACTION, {
      formatters,
      hasDimensions: false,
      labelOverflow: "shrink",
    }),
    createParagraph(t("listing.pdf.planRemark"), "footnote"),
    ...(hasEstimate ? [createParagraph(t("export.estimateRemark"), "footnote", 0)] : []),
  ];
}
