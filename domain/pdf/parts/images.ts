import { html, trustMarkup, type Html } from "@/domain/pdf/html";
import { layoutText, renderLines, sumHeights } from "@/domain/pdf/text-layout";
import type { PdfBlock, PdfPart, Size } from "@/domain/pdf/types";

export interface PdfPhoto {
  dataUri: string;
  caption?: string;
  /** A muted line below the caption, such as the room and date. */
  detail?: string;
}

export interface PhotoGridOptions {
  columnCount: number;
  /** A tile's width divided by its height. */
  aspectRatio: number;
  /** "cover" crops a photo to its tile. "contain" shows all of it, as evidence requires. */
  fit: "cover" | "contain";
}

const TILE_GAP = 12;
const CAPTION_GAP = 6;
const MAX_CAPTION_LINE_COUNT = 16;

/** Rows of photos. A photo and its caption stay on one page. */
export function createPhotoGrid(photos: PdfPhoto[], options: PhotoGridOptions): PdfPart {
  return ({ width }) => {
    const { columnCount, aspectRatio, fit } = options;
    const tileWidth = (width - TILE_GAP * (columnCount - 1)) / columnCount;
    const tileSize = { width: tileWidth, height: tileWidth / aspectRatio };
    return Array.from({ length: Math.ceil(photos.length / columnCount) }, (_, rowIndex) => {
      const rowPhotos = photos.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
      return layoutPhotoRow(rowPhotos, tileSize, fit);
    });
  };
}

function layoutPhotoRow(
  photos: PdfPhoto[],
  tileSize: Size,
  fit: PhotoGridOptions["fit"],
): PdfBlock {
  const captions = photos.map(({ caption = "", detail = "" }) => [
    ...layoutText(caption, "body", tileSize.width, MAX_CAPTION_LINE_COUNT),
    ...layoutText(detail, "footnote", tileSize.width, 2),
  ]);
  const captionHeight = Math.max(...captions.map(sumHeights));
  const tiles = photos.map(
    (photo, index) =>
      html`<figure style="width:${tileSize.width}pt">
        ${renderImage(photo.dataUri, tileSize, fit, "photo")}
        <figcaption style="padding-top:${CAPTION_GAP}pt">
          ${renderLines(captions[index])}
        </figcaption>
      </figure>`,
  );
  return {
    content: html`<div class="row" style="gap:${TILE_GAP}pt">${tiles}</div>`,
    height: tileSize.height + (captionHeight > 0 ? CAPTION_GAP + captionHeight : 0),
    marginTop: 14,
  };
}

function renderImage(
  dataUri: string,
  size: Size,
  fit: PhotoGridOptions["fit"],
  className: string,
): Html {
  const style = `width:${size.width}pt;height:${size.height}pt;object-fit:${fit}`;
  return html`<img class="${className}" style="${style}" src="${dataUri}" alt="" />`;
}

/** An uncropped image that fills a page's content area, such as a photographed document page. */
export function createPageImage(dataUri: string): PdfPart {
  return (contentSize) => [
    {
      content: renderImage(dataUri, contentSize, "contain", ""),
      height: contentSize.height,
      marginTop: 0,
    },
  ];
}

/** A vector drawing. heightFraction is its share of the content height; renderSvg escapes its text. */
export function createDrawing(renderSvg: (size: Size) => string, heightFraction: number): PdfPart {
  return (contentSize) => {
    const height = Math.floor(contentSize.height * heightFraction);
    const content = trustMarkup(renderSvg({ width: contentSize.width, height }));
    return [{ content, height, marginTop: 16 }];
  };
}
