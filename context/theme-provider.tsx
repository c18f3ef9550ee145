import { ThemeProvider as NavigationThemeProvider, type Theme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { colorScheme, vars } from "nativewind";
import { useEffect, type PropsWithChildren } from "react";
import { useColorScheme, View } from "react-native";
import { colorsByScheme, fontFamilies, type ColorScheme } from "@/constants/tokens";
import type { Settings } from "@/domain/settings";

/** Converts "#rrggbb" to "r g b", the form that opacity modifiers such as bg-primary/50 need. */
function convertHexToChannels(hex: string): string {
  return [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16)).join(" ");
}

function createVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(colorsByScheme[scheme]);
  return vars(
    Object.fromEntries(
      entries.map(([name, hex]) => [`--color-${name}`, convertHexToChannels(hex)]),
    ),
  );
}

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, card, foreground, border, danger } = colorsByScheme[scheme];
  return {
    dark: scheme === "dark",
    colors: { primary, background, card, border, text: foreground, notification: danger },
    fonts: {
      regular: { fontFamily: fontFamilies.normal, fontWeight: "normal" },
      medium: { fontFamily: fontFamilies.medium, fontWeight: "normal" },
      bold: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
      heavy: { fontFamily: fontFamilies.black, fontWeight: "normal" },
    },
  };
}

const VARIABLES = { light: createVariables("light"), dark: createVariables("dark") };
const NAVIGATION_THEMES = {
  light: createNavigationTheme("light"),
  dark: createNavigationTheme("dark"),
};

/** Applies one color scheme to its subtree, for token classes and for useColors. */
export function ThemeScope({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  return (
    <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </NavigationThemeProvider>
  );
}

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Settings["appearance"] }>) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  // This calls Appearance.setColorScheme, so alerts, pickers and the keyboard follow.
  useEffect(() => colorScheme.set(appearance), [appearance]);
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {/* Screen transitions uncover the white root view unless a background lies over it. */}
      <View className="flex-1 bg-background">{children}</View>
    </ThemeScope>
  );
}
