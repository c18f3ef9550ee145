import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/tokens";
import { useColors } from "@/hooks/use-colors";

const VARIANT_CLASSES = {
  title: "font-black text-title",
  compactTitle: "font-black text-title-compact",
  heading: "font-black text-heading",
  rowTitle: "font-bold text-body",
  body: "font-normal text-body",
  action: "font-bold text-secondary",
  secondary: "font-medium text-secondary",
  caption: "font-bold text-caption",
  label: "font-bold text-label uppercase",
};

type TextVariant = keyof typeof VARIANT_CLASSES;

const MUTED_VARIANTS: TextVariant[] = ["secondary", "label"];
const TITLE_VARIANTS: TextVariant[] = ["title", "compactTitle"];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits the same width, for areas and amounts. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color,
  isTabular = false,
  className = "",
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? "muted" : "foreground");
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      // NativeWind appends to a style array in place, which would corrupt a memoized one.
      style={StyleSheet.flatten([
        { color: colors[colorName] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ])}
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(variant) ? 1.2 : 2}
      {...textProps}
    />
  );
}
