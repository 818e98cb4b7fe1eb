import { MAX_FONT_SCALE } from '@/lib/theme/tokens';
import { useSystemFontScale } from './textPrimitives';

/** The factor that the system's text size applies to body text. */
export function useFontScale(): number {
  return Math.min(useSystemFontScale(), MAX_FONT_SCALE);
}
