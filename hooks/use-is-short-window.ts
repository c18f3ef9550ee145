import { useWindowDimensions } from "react-native";

/** True on a small phone, where full-size titles and pictures push the main action out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 700;
}
