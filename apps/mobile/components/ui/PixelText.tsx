import { Children, type Ref } from 'react';
import {
  PixelRatio,
  Platform,
  useWindowDimensions,
  type Text,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { applyAlpha } from '@/lib/theme/color';
import {
  getMaxPixelFontScale,
  getUnbrokenFontSize,
  normalizePixelText,
  PIXEL_LINE_HEIGHT_RATIO,
  selectDisplayFont,
} from '@/lib/theme/pixelFont';
import { preventLocaleCasing } from '@/lib/theme/textCase';
import { getToneColor, type Tone } from '@/lib/theme/themes';
import { fonts, type PixelSize } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { useTextPrimitives } from './textPrimitives';

/** The part of the window's width that the screen's and a card's padding take, in points. */
const CARD_INSETS = 68;

export interface PixelTextProps extends TextProps {
  size?: PixelSize;
  tone?: Tone;
  /** A `#rrggbb` colour that overrides `tone`, such as a user's colour. */
  color?: string;
  glow?: boolean;
  align?: 'left' | 'center' | 'right';
  preserveCase?: boolean;
  ref?: Ref<Text>;
}

export function getGlowRadius(size: PixelSize): number {
  return Math.min(16, Math.round(size * 0.6));
}

// A native text view clips its shadow to its bounds. The padding enlarges the bounds, and the
// negative margin cancels its effect on layout.
function createGlowStyle(color: string, radius: number): TextStyle {
  return {
    textShadowColor: applyAlpha(color, 0.7),
    textShadowOffset: { width: 0, height: 0 },
    // Android reads this one length in physical pixels.
    textShadowRadius: Platform.OS === 'android' ? radius * PixelRatio.get() : radius,
    padding: radius,
    margin: -radius,
    pointerEvents: 'none',
  };
}

/**
 * Wrapping text in the pixel font, at a size where its longest word fits a card. Use `PixelNumber`
 * for text that must stay on one line.
 */
export function PixelText({
  size = 12,
  tone = 'text',
  color,
  glow = false,
  align,
  preserveCase = false,
  style,
  children,
  ...textProps
}: PixelTextProps) {
  const theme = useTheme();
  const primitives = useTextPrimitives();
  const textColor = color ?? getToneColor(theme, tone);
  const strings = Children.toArray(children).filter((child) => typeof child === 'string');
  const font = selectDisplayFont(strings.join(''), preserveCase);
  const { fontFamily, sizeRatio, isUpperCase } = font;
  const lineWidth = useWindowDimensions().width - CARD_INSETS;
  const maxFontSize = getUnbrokenFontSize(strings.join(''), font, lineWidth);
  const fontSize = Math.min(size * sizeRatio, maxFontSize);
  const prepareText = (text: string) =>
    normalizePixelText(isUpperCase ? preventLocaleCasing(text) : text);

  return (
    <primitives.Text
      maxFontSizeMultiplier={Math.min(getMaxPixelFontScale(size), maxFontSize / fontSize)}
      {...textProps}
      style={[
        {
          color: textColor,
          fontFamily,
          fontSize,
          lineHeight: Math.round(fontSize * PIXEL_LINE_HEIGHT_RATIO),
          textAlign: align,
          textTransform: isUpperCase ? 'uppercase' : 'none',
          includeFontPadding: false,
          // Pixel capitals leave the bottom eighth of the em square empty; this centres them.
          top: fontFamily === fonts.pixel ? Math.round(size / 14) : 0,
        },
        glow && createGlowStyle(textColor, getGlowRadius(size)),
        style,
      ]}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? prepareText(child) : child))}
    </primitives.Text>
  );
}
