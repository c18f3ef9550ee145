import type { TFunction } from "i18next";
import type { ExportData } from "@/domain/export/export-data";
import type { Formatters } from "@/domain/formatters";
import { joinLabels } from "@/domain/labels";
import type { Figure } from "@/domain/pdf/parts/figures";
import { createTitle } from "@/domain/pdf/parts/text";
import type { PdfPart } from "@/domain/pdf/types";

export interface ReportContext {
  data: ExportData;
  /** The downscaled image of each entry of data.photos, in the same order. */
  photoDataUris: string[];
  t: TFunction;
  formatters: Formatters;
}

export function createChapterTitle(
  { data }: ReportContext,
  title: string,
  figure?: Figure,
): PdfPart {
  return createTitle({
    overline: joinLabels(data.building.name, data.building.addressLabel),
    title,
    figure,
  });
}
