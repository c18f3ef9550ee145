import { colorsByScheme } from "@/constants/tokens";
import { buildPlanDrawing } from "@/domain/floor-plan/plan-drawing";
import { buildPlanPaths, type PlanPath } from "@/domain/floor-plan/plan-paths";
import { BASELINE_OFFSET_EM, type PlanStroke, TEXT_STYLES } from "@/domain/floor-plan/plan-style";
import {
  convertPlanToView,
  createInsets,
  fitAnnotatedFloor,
  fitBounds,
  type PlanViewport,
  type ViewSize,
} from "@/domain/floor-plan/plan-viewport";
import { computeScaleBar, type ScaleBar } from "@/domain/floor-plan/scale-bar";
import type { FloorGeometry, PlanAnnotationOptions, PlanText } from "@/domain/floor-plan/types";
import type { Formatters } from "@/domain/formatters";
import { convertToDegrees } from "@/domain/geometry/angles";
import { html } from "@/domain/pdf/html";

const colors = colorsByScheme.light;

const SCALE_BAR_SPACE = 26;
const SCALE_BAR_HEIGHT = 4;

export interface PlanSvgOptions
  extends ViewSize, Pick<PlanAnnotationOptions, "hasDimensions" | "labelOverflow"> {
  padding?: number;
  /** With formatters, the plan has room labels, a scale bar and, by default, dimensions. */
  formatters?: Formatters;
}

function renderStroke({ color, width, opacity = 1, dash }: PlanStroke, scale: number): string {
  const dashArray = dash ? (dash / scale).toPrecision(3) : "none";
  return `stroke="${colors[color]}" stroke-width="${(width / scale).toPrecision(3)}" stroke-opacity="${opacity}" stroke-dasharray="${dashArray}"`;
}

function renderPath({ data, fill, stroke }: PlanPath, scale: number): string {
  const strokeAttributes = stroke ? renderStroke(stroke, scale) : "";
  return `<path d="${data}" fill="${fill ? colors[fill] : "none"}" ${strokeAttributes}/>`;
}

function renderText(text: PlanText, viewport: PlanViewport): string {
  const { color, isBold } = TEXT_STYLES[text.layer];
  const { x, y } = convertPlanToView(text.position, viewport);
  const fontSize = text.fontSizeM * viewport.scale;
  const degrees = convertToDegrees(-text.rotation);
  const transform = `translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${degrees.toFixed(1)})`;
  return `<text transform="${transform}" y="${(fontSize * BASELINE_OFFSET_EM).toFixed(2)}" text-anchor="middle" font-size="${fontSize.toFixed(2)}" font-weight="${isBold ? 700 : 500}" fill="${colors[color]}">${html`${text.text}`.markup}</text>`;
}

function renderScaleBar({ width, segmentCount, label }: ScaleBar, x: number, y: number): string {
  const segmentWidth = width / segmentCount;
  const segments = Array.from({ length: segmentCount }, (_, index) => {
    const fill = index % 2 === 0 ? colors.wall : colors.background;
    return `<rect x="${(index * segmentWidth).toFixed(2)}" width="${segmentWidth.toFixed(2)}" height="${SCALE_BAR_HEIGHT}" fill="${fill}" stroke="${colors.wall}" stroke-width="0.6"/>`;
  });
  const text = `<text x="${(width + 10).toFixed(2)}" y="5.2" font-size="9" font-weight="500" fill="${colors.muted}">${label}</text>`;
  return `<g transform="translate(${x} ${y})">${segments.join("")}${text}</g>`;
}

/** Renders floor, fitted to width × height points, in the light colors. */
export function renderPlanSvg(floor: FloorGeometry, options: PlanSvgOptions): string {
  const { width, height, padding = 2, formatters, hasDimensions = true, labelOverflow } = options;
  const insets = { ...createInsets(padding), bottom: padding + (formatters ? SCALE_BAR_SPACE : 0) };
  const viewport =
    formatters && hasDimensions
      ? fitAnnotatedFloor(floor, options, insets)
      : fitBounds(floor.bounds, options, insets);
  const { x, y, scale } = viewport;
  const drawing = buildPlanDrawing(
    floor,
    formatters && { formatters, scale, hasDimensions, labelOverflow },
  );
  const scaleBar = formatters && computeScaleBar(scale, width / 3, formatters);

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="Inter, sans-serif">`,
    `<g transform="matrix(${scale} 0 0 ${-scale} ${x} ${y})" stroke-linejoin="round">`,
    ...buildPlanPaths(drawing).map((path) => renderPath(path, scale)),
    "</g>",
    ...drawing.texts.map((text) => renderText(text, viewport)),
    scaleBar ? renderScaleBar(scaleBar, padding, height - padding - 2 * SCALE_BAR_HEIGHT) : "",
    "</svg>",
  ].join("");
}
