import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { useSystemFontScale } from '@/components/ui/textPrimitives';

const DEFAULT_FONT_SIZE = 14;

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

/** Multiplies the font size and line height of `style` by the font scale, as iOS does. */
export function useScaledFont({
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
}: ScalingProps): TextStyle & { fontSize: number } {
  const systemScale = useSystemFontScale();
  const scale = allowFontScaling ? Math.min(systemScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
