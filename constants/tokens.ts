// The only source of colors, fonts and sizes. tailwind.config.js loads this file in Node,
// so it must not import anything.
const light = {
  background: "#FFFFFF",
  card: "#FFFFFF",
  surface: "#F6F7F9",
  foreground: "#000000",
  muted: "#5B6472",
  border: "#E5E5E5",
  primary: "#0F172A",
  accent: "#2563EB",
  danger: "#DC2626",
  "danger-fill": "#FEE2E2",
  "danger-text": "#991B1B",
  "success-fill": "#DCFCE7",
  "success-text": "#166534",
  "warning-fill": "#FEF3C7",
  "warning-text": "#92400E",
  "info-fill": "#DBEAFE",
  "info-text": "#1E40AF",
  wall: "#0F172A",
  "grid-dot": "#DDE1E7",
  "room-other": "#FFFFFF",
  "room-living": "#FBF3E4",
  "room-kitchen": "#E7F5EC",
  "room-bedroom": "#EFECFA",
  "room-bath": "#E3F0FB",
};

export type ThemePalette = typeof light;
export type ColorName = keyof ThemePalette;

const dark: ThemePalette = {
  background: "#000000",
  card: "#121212",
  surface: "#16181D",
  foreground: "#FFFFFF",
  muted: "#A1A8B3",
  border: "#333333",
  primary: "#F1F5F9",
  accent: "#60A5FA",
  danger: "#F87171",
  "danger-fill": "#3B1414",
  "danger-text": "#FCA5A5",
  "success-fill": "#0F2E1C",
  "success-text": "#86EFAC",
  "warning-fill": "#33260A",
  "warning-text": "#FCD34D",
  "info-fill": "#12254A",
  "info-text": "#93C5FD",
  wall: "#E2E8F0",
  "grid-dot": "#2A2E36",
  "room-other": "#1B1E24",
  "room-living": "#2E281C",
  "room-kitchen": "#1A2B22",
  "room-bedroom": "#252238",
  "room-bath": "#182735",
};

export const colorsByScheme = { light, dark };
export type ColorScheme = keyof typeof colorsByScheme;

/** One family per weight. Each key is a class: font-normal, font-medium, font-bold, font-black. */
export const fontFamilies = {
  normal: "Inter_400Regular",
  medium: "Inter_500Medium",
  bold: "Inter_700Bold",
  black: "Inter_900Black",
};

/** Each key is a class, such as text-title. */
export const fontSizes = {
  title: ["36px", { lineHeight: "42px", letterSpacing: "-1.1px" }],
  "title-compact": ["28px", { lineHeight: "34px", letterSpacing: "-0.8px" }],
  heading: ["20px", { lineHeight: "26px", letterSpacing: "-0.4px" }],
  body: ["16px", { lineHeight: "22px" }],
  secondary: ["14px", { lineHeight: "20px" }],
  caption: ["12px", { lineHeight: "16px" }],
  label: ["11px", { lineHeight: "16px", letterSpacing: "1.1px" }],
};

/** Sizes in points. */
export const layoutSizes = {
  gutter: 20,
  maxContentWidth: 680,
  floatingButtonClearance: 104,
};
