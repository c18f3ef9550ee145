import type { FloorData } from "@/domain/export/export-data";
import type { ReportContext } from "@/domain/export/report/report-context";
import { joinLabels } from "@/domain/labels";
import { createPhotoGrid, type PhotoGridOptions } from "@/domain/pdf/parts/images";
import { createTable } from "@/domain/pdf/parts/table";
import type { PdfPart } from "@/domain/pdf/types";

const GRID_OPTIONS: PhotoGridOptions = { columnCount: 2, aspectRatio: 3 / 2, fit: "contain" };

/** floor is null for the photos that belong to no floor. */
export function buildPhotoParts(context: ReportContext, floor: FloorData | null): PdfPart[] {
  const photos = context.data.photos
    .map((photo, index) => ({ ...photo, dataUri: context.photoDataUris[index] }))
    .filter((photo) => photo.floorId === (floor?.id ?? null))
    .map(({ dataUri, caption, roomId, takenAt }) => ({
      dataUri,
      caption: caption ?? undefined,
      detail: joinLabels(findRoomName(floor, roomId), context.formatters.formatDate(takenAt)),
    }));
  return photos.length === 0 ? [] : [createPhotoGrid(photos, GRID_OPTIONS)];
}

export function buildNoteParts({ data, formatters }: ReportContext, floor: FloorData): PdfPart[] {
  const notes = data.notes.filter((note) => note.floorId === floor.id);
  if (notes.length === 0) return [];
  return [
    createTable(
      [
        { header: "", weight: 1 },
        { header: "", weight: 3 },
      ],
      notes.map(({ roomId, updatedAt, text }) => [
        {
          text: findRoomName(floor, roomId) ?? floor.label,
          style: "strong",
          detail: formatters.formatDate(updatedAt),
        },
        text,
      ]),
    ),
  ];
}

function findRoomName(floor: FloorData | null, roomId: string | null): string | undefined {
  return floor?.rooms.find((room) => room.id === roomId)?.name;
}
