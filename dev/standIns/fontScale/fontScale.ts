import { useSyncExternalStore } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

const listeners = new Set<() => void>();
let fontScale = 1;

window.addEventListener('fontscalechange', (event) => {
  fontScale = (event as CustomEvent<number>).detail;
  listeners.forEach((listener) => listener());
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The phone's text size setting: the `detail` of the window's last `fontscalechange` event. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => fontScale);
}

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

/** Multiplies the font size and line height of `style` by the font scale, as iOS does. */
export function useScaledFont({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
}: ScalingProps): TextStyle & { fontSize: number } {
  const systemScale = useFontScale();
  const scale = allowFontScaling ? Math.min(systemScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
