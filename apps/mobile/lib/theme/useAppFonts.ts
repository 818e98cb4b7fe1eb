import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { useFonts } from 'expo-font';

import { IconSet } from './IconSet';
import { fonts } from './tokens';

/** Returns true once loading has ended. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.pixel]: PressStart2P_400Regular,
    [fonts.body]: PlusJakartaSans_500Medium,
    [fonts.bodyBold]: PlusJakartaSans_700Bold,
    ...IconSet.font,
  });
  return isLoaded || error !== null;
}
