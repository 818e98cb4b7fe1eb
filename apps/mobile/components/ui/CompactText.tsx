import { measureLongestWordEm } from '@/lib/theme/bodyFont';
import { fonts, MIN_FONT_SIZE } from '@/lib/theme/tokens';

import { PixelText, type PixelTextProps } from './PixelText';
import { useFontScale } from './useFontScale';

const PREFERRED_FONT_SIZE = 15;
const MAX_SCALE = 1.3;
const LINE_HEIGHT_RATIO = 1.25;

interface CompactTextProps extends Omit<PixelTextProps, 'children' | 'style'> {
  children: string;
  /** The available width, in points. */
  width: number;
}

/** Pixel text in the body font, which wraps, at a size where its longest word fits `width`. */
export function CompactText({ width, allowFontScaling, ...textProps }: CompactTextProps) {
  const fittedSize = Math.floor(width / measureLongestWordEm(textProps.children));
  const fontScale = useFontScale();
  const scale = allowFontScaling ? Math.min(fontScale, MAX_SCALE) : 1;
  const fontSize = Math.min(PREFERRED_FONT_SIZE * scale, Math.max(MIN_FONT_SIZE, fittedSize));
  return (
    <PixelText
      {...textProps}
      glow={false}
      preserveCase
      allowFontScaling={false}
      style={{
        flex: 1,
        top: 0,
        fontFamily: fonts.bodyBold,
        fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
      }}
    />
  );
}
