import { Platform, type TextInputProps } from "react-native";
import { useColors } from "@/hooks/use-colors";

/** Returns the TextInput props that color the cursor and selected text. */
export function useSelectionColors(): Pick<
  TextInputProps,
  "cursorColor" | "selectionColor" | "selectionHandleColor"
> {
  const colors = useColors();
  return {
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // iOS derives a translucent highlight from selectionColor. Android paints it as it is.
    selectionColor: Platform.OS === "android" ? colors["info-fill"] : colors.accent,
  };
}
