// Draws the icons and splash images into assets/. Run: npx tsx dev/scripts/generate-icons.ts
import { chromium } from "@playwright/test";
import { colorsByScheme } from "@/constants/tokens";
import { findChromiumPath } from "@/dev/chromium-path";

interface MarkColors {
  wall: string;
  room: string;
  door: string;
}

interface IconSpecification {
  fileName: string;
  colors: MarkColors;
  /** The height of the mark as a fraction of the image. */
  markRatio: number;
  background?: string;
  sizePx?: number;
}

const { light, dark } = colorsByScheme;
const ON_DARK = { wall: dark.foreground, room: "#F2C879", door: dark.accent };
const ON_LIGHT = { ...ON_DARK, wall: light.wall };
const MONOCHROME = { wall: "white", room: "none", door: "none" };

const ICONS: IconSpecification[] = [
  { fileName: "icon.png", colors: ON_DARK, markRatio: 0.58, background: light.primary },
  { fileName: "icon-dark.png", colors: ON_DARK, markRatio: 0.58 },
  { fileName: "adaptive-icon.png", colors: ON_DARK, markRatio: 0.4 },
  { fileName: "adaptive-icon-monochrome.png", colors: MONOCHROME, markRatio: 0.4 },
  { fileName: "notification-icon.png", colors: MONOCHROME, markRatio: 0.85, sizePx: 96 },
  { fileName: "splash.png", colors: ON_LIGHT, markRatio: 0.66 },
  { fileName: "splash-dark.png", colors: ON_DARK, markRatio: 0.66 },
];

/** The letter R as a floor plan, 100 units high: the bowl is a room, and the leg a door's swing. */
function buildMarkSvg({ wall, room, door }: MarkColors, markRatio: number): string {
  const side = 100 / markRatio;
  return `
    <svg viewBox="${41 - side / 2} ${50 - side / 2} ${side} ${side}" style="display: block">
      <path d="M36 100V52A48 48 0 0 1 84 100Z" fill="${door}" />
      <path d="M5 5H70V48H5Z" fill="${room}" />
      <g fill="none" stroke="${wall}">
        <path d="M5 100V5H70V48H5" stroke-width="10" />
        <path d="M36 100V51A49 49 0 0 1 84 100" stroke-width="4" />
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const { fileName, colors, markRatio, background = "none", sizePx = 1024 } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    const markSvg = buildMarkSvg(colors, markRatio);
    await page.setContent(`<body style="margin: 0; background: ${background}">${markSvg}</body>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
