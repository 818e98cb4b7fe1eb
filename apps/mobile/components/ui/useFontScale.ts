import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/lib/theme/tokens';

/** The factor that the system's text size applies to body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
