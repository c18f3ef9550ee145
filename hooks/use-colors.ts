import { useTheme } from "@react-navigation/native";
import { colorsByScheme, type ThemePalette } from "@/constants/tokens";

/** Returns hex colors for props that take no className, such as Skia's and those of icons. */
export function useColors(): ThemePalette {
  return colorsByScheme[useTheme().dark ? "dark" : "light"];
}
