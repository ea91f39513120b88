// Subpath imports keep the other weights and icon families out of the bundle.
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";

import { FONT_FAMILIES } from "@/constants/textStyles";

const FONT_SOURCES = {
  [FONT_FAMILIES[400]]: Inter_400Regular,
  [FONT_FAMILIES[500]]: Inter_500Medium,
  [FONT_FAMILIES[600]]: Inter_600SemiBold,
  [FONT_FAMILIES[700]]: Inter_700Bold,
  [FONT_FAMILIES[800]]: Inter_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
