import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_900Black } from "@expo-google-fonts/inter/900Black";
import { fontFamilies } from "@/constants/tokens";

/** Font assets by family. The subpath imports keep the other weights out of the bundle. */
export const FONT_SOURCES = {
  [fontFamilies.normal]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.black]: Inter_900Black,
};
