import { useSystemFontScale } from './textPrimitives';

const LARGE_FONT_SCALE = 1.5;

/** True when the system's text size leaves no room for two texts side by side. */
export function useIsLargeText(): boolean {
  return useSystemFontScale() >= LARGE_FONT_SCALE;
}
