import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  getMaxPixelFontScale,
  measureTextEm,
  normalizePixelText,
  PIXEL_LINE_HEIGHT_RATIO,
  selectDisplayFont,
} from '@/lib/theme/pixelFont';
import { MIN_FONT_SIZE } from '@/lib/theme/tokens';

import { CompactText } from './CompactText';
import { getGlowRadius, PixelText, type PixelTextProps } from './PixelText';
import { useLayoutSize } from './useLayoutSize';
import { useSystemFontScale } from './textPrimitives';

export interface PixelNumberProps extends Omit<PixelTextProps, 'children' | 'style'> {
  children: string;
  style?: StyleProp<ViewStyle>;
}

/** The most that layout's rounding to device pixels takes from a width, in points. */
const LAYOUT_ROUNDING = 0.5;
const JUSTIFY_CONTENT = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

/**
 * One line of pixel text that shrinks to the available width and is never truncated. The inner
 * box requests the text's natural width, and the width that flexbox grants sets the font size.
 * Below `MIN_FONT_SIZE`, the text is set in the narrower body font.
 */
export function PixelNumber({
  children,
  size = 14,
  align = 'left',
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: PixelNumberProps) {
  const fontScale = useSystemFontScale();
  const [boxSize, handleLayout] = useLayoutSize();

  const text = normalizePixelText(children);
  const font = selectDisplayFont(text, textProps.preserveCase);
  const widthEm = Math.max(1, measureTextEm(text, font));
  const maxScale = maxFontSizeMultiplier ?? getMaxPixelFontScale(size);
  const scale = allowFontScaling ? Math.min(fontScale, maxScale) : 1;
  const preferredFontSize = size * font.sizeRatio * scale;
  const naturalWidth = Math.ceil(widthEm * preferredFontSize);
  // A fractional size would be rounded up for each glyph, which adds up to an overflow.
  const fittedSize = Math.floor(((boxSize?.width ?? naturalWidth) + LAYOUT_ROUNDING) / widthEm);
  const fontSize = Math.min(preferredFontSize, fittedSize);
  const lineHeight = Math.round(preferredFontSize * PIXEL_LINE_HEIGHT_RATIO);
  // Android rounds font sizes up to whole pixels; half a point per glyph prevents wrapping.
  const glowWidth = textProps.glow ? 2 * getGlowRadius(size) : 0;
  const textWidth = widthEm * (fontSize + 0.5) + glowWidth + 1;
  const justifyContent = JUSTIFY_CONTENT[align];

  return (
    <View style={[styles.row, styles.container, { justifyContent, minHeight: lineHeight }, style]}>
      <View onLayout={handleLayout} style={[styles.row, { justifyContent, width: naturalWidth }]}>
        {boxSize && fontSize < MIN_FONT_SIZE ? (
          <CompactText
            {...textProps}
            align={align}
            allowFontScaling={allowFontScaling}
            width={boxSize.width}
          >
            {text}
          </CompactText>
        ) : (
          <PixelText
            {...textProps}
            size={size}
            align={align}
            allowFontScaling={false}
            style={[styles.text, { fontSize, lineHeight, width: textWidth }]}
          >
            {text}
          </PixelText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  container: { maxWidth: '100%' },
  text: { flexShrink: 0 },
});
