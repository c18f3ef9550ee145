import { useWindowDimensions } from "react-native";

/** True if the system's text size is so large that side-by-side texts must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.35;
}
