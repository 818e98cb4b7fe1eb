import { Text, type TextProps } from 'react-native';

import { getToneColor, type Tone } from '@/lib/theme/themes';
import { fonts, MAX_FONT_SCALE, type BodySize } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface BodyTextProps extends TextProps {
  size?: BodySize;
  tone?: Tone;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function BodyText({
  size = 15,
  tone = 'text',
  bold = false,
  align,
  style,
  ...textProps
}: BodyTextProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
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
