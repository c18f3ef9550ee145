import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { ThemeScope } from "@/context/theme-provider";

/** Gives a camera or photo screen the dark theme in either appearance. */
export function DarkScreen({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeScope>
  );
}
