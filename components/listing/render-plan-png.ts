import {
  PaintStyle,
  Skia,
  StrokeJoin,
  TextAlign,
  type SkCanvas,
  type SkPaint,
  type SkTypefaceFontProvider,
} from "@shopify/react-native-skia";
import { colorsByScheme, type ColorName } from "@/constants/tokens";
import { buildUprightFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { buildPlanDrawing } from "@/domain/floor-plan/plan-drawing";
import { buildPlanPaths } from "@/domain/floor-plan/plan-paths";
import { TEXT_STYLES, type PlanStroke } from "@/domain/floor-plan/plan-style";
import {
  convertPlanToView,
  createInsets,
  fitBounds,
  type PlanViewport,
} from "@/domain/floor-plan/plan-viewport";
import type { PlanDrawing, PlanText } from "@/domain/floor-plan/types";
import type { Formatters } from "@/domain/formatters";
import type { Point } from "@/domain/geometry/types";
import type { PdfFont } from "@/domain/pdf/types";
import type { RoomRecord } from "@/domain/rooms";

interface PlanImageOptions {
  caption: string;
  formatters: Formatters;
  fonts: PdfFont[];
}

interface CenteredText extends Pick<PlanText, "text" | "layer"> {
  center: Point;
  fontSize: number;
}

const colors = colorsByScheme.light;
/** In points. Property portals show pictures at 4:3. */
const IMAGE_SIZE = { width: 640, height: 480 };
const PIXEL_RATIO = 3;
const PLAN_INSETS = { ...createInsets(24), bottom: 48 };
const CAPTION_LAYOUT = {
  layer: "roomArea",
  center: { x: IMAGE_SIZE.width / 2, y: IMAGE_SIZE.height - 24 },
  fontSize: 11,
} as const;

/** Returns a light, labeled plan of rooms as PNG bytes. */
export function renderPlanPng(
  rooms: RoomRecord[],
  { caption, formatters, fonts }: PlanImageOptions,
): Uint8Array {
  const floor = buildUprightFloorGeometry(rooms);
  const viewport = fitBounds(floor.bounds, IMAGE_SIZE, PLAN_INSETS);
  const drawing = buildPlanDrawing(floor, {
    formatters,
    scale: viewport.scale,
    hasDimensions: false,
    labelOverflow: "shrink",
  });

  const surface = Skia.Surface.Make(
    IMAGE_SIZE.width * PIXEL_RATIO,
    IMAGE_SIZE.height * PIXEL_RATIO,
  );
  if (!surface) throw new Error(`Skia allocated no surface at pixelRatio=${PIXEL_RATIO}.`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(colors.background));
  canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
  drawShapes(canvas, drawing, viewport);

  const fontProvider = createFontProvider(fonts);
  for (const { text, layer, position, fontSizeM } of drawing.texts) {
    const center = convertPlanToView(position, viewport);
    drawText(canvas, fontProvider, { text, layer, center, fontSize: fontSizeM * viewport.scale });
  }
  drawText(canvas, fontProvider, { ...CAPTION_LAYOUT, text: caption });

  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return bytes;
}

function drawShapes(canvas: SkCanvas, drawing: PlanDrawing, { x, y, scale }: PlanViewport): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(scale, -scale);
  for (const { data, fill, stroke } of buildPlanPaths(drawing)) {
    const path = Skia.Path.MakeFromSVGString(data);
    if (!path) throw new Error(`Skia cannot parse the path data=${data}`);
    if (fill) canvas.drawPath(path, createPaint(fill));
    if (stroke) canvas.drawPath(path, createStrokePaint(stroke, scale));
  }
  canvas.restore();
}

function createPaint(color: ColorName): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors[color]));
  return paint;
}

function createStrokePaint(
  { color, width, opacity = 1, dash }: PlanStroke,
  scale: number,
): SkPaint {
  const paint = createPaint(color);
  paint.setAlphaf(opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(width / scale);
  if (dash) paint.setPathEffect(Skia.PathEffect.MakeDash([dash / scale, dash / scale]));
  return paint;
}

function createFontProvider(fonts: PdfFont[]): SkTypefaceFontProvider {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const { weight, base64 } of fonts) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBase64(base64));
    if (!typeface) throw new Error(`Skia cannot read the font with weight=${weight}.`);
    fontProvider.registerFont(typeface, "Inter");
  }
  return fontProvider;
}

/** A paragraph, because canvas.drawText has no fallback font for scripts that Inter lacks. */
function drawText(
  canvas: SkCanvas,
  fontProvider: SkTypefaceFontProvider,
  { text, layer, center, fontSize }: CenteredText,
): void {
  const { color, isBold } = TEXT_STYLES[layer];
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, fontProvider)
    .pushStyle({
      color: Skia.Color(colors[color]),
      fontFamilies: ["Inter"],
      fontSize,
      fontStyle: { weight: isBold ? 700 : 500 },
    })
    .addText(text)
    .build();
  paragraph.layout(IMAGE_SIZE.width);
  paragraph.paint(canvas, center.x - IMAGE_SIZE.width / 2, center.y - paragraph.getHeight() / 2);
}
