import type { TextProps } from 'react-native';

import { getToneColor, type Tone } from '@/lib/theme/themes';
import { fonts, MAX_FONT_SCALE, type BodySize } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { useTextPrimitives } from './textPrimitives';

/** A word that may be wider than its line, such as a name or an email address. */
const LONG_WORD_PATTERN = /^[^\s-]{11,26}$/;
const FIT_TO_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

interface BodyTextProps extends TextProps {
  size?: BodySize;
  tone?: Tone;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
}

/** Text in the body font. A text of one long word shrinks to its line instead of breaking. */
export function BodyText({
  size = 15,
  tone = 'text',
  bold = false,
  align,
  style,
  ...textProps
}: BodyTextProps) {
  const theme = useTheme();
  const primitives = useTextPrimitives();
  const { children } = textProps;
  const isLongWord = typeof children === 'string' && LONG_WORD_PATTERN.test(children);
  return (
    <primitives.Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      {...(isLongWord && FIT_TO_LINE)}
      style={[
        {
          color: getToneColor(theme, tone),
          fontFamily: bold ? fonts.bodyBold : fonts.body,
          fontSize: size,
          lineHeight: Math.round(size * 1.4),
          textAlign: align,
          includeFontPadding: false,
        },
        style,
      ]}
    />
  );
}
