// Each weight is imported by its subpath; the package root would bundle every weight.
import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import { NotoSans_400Regular_Italic } from '@expo-google-fonts/noto-sans/400Regular_Italic';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './typography';

/** True once loading has ended. After a failure, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: BIZUDPGothic_400Regular,
    [FONT_FAMILIES.bold]: BIZUDPGothic_700Bold,
    [FONT_FAMILIES.italic]: NotoSans_400Regular_Italic,
  });
  return isLoaded || error !== null;
}
