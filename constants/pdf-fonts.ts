import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_900Black } from "@expo-google-fonts/inter/900Black";

export const PDF_FONT_ASSETS = [
  { weight: 400, assetId: Inter_400Regular },
  { weight: 500, assetId: Inter_500Medium },
  { weight: 700, assetId: Inter_700Bold },
  { weight: 900, assetId: Inter_900Black },
] as const;
