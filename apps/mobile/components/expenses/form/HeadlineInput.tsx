import type { Ref } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { PixelText } from '@/components/ui/PixelText';
import { getSelectionColors } from '@/components/ui/TextField';
import { useLayoutSize } from '@/components/ui/useLayoutSize';
import { useTextPrimitives } from '@/components/ui/textPrimitives';
import { applyAlpha } from '@/lib/theme/color';
import { PIXEL_LINE_HEIGHT_RATIO } from '@/lib/theme/pixelFont';
import { getToneColor, type Tone } from '@/lib/theme/themes';
import { fonts, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

/** Largest first. */
const FONT_SIZES = [32, 24, 20, 16, 14] as const;
/** A text that is too long for this size scrolls. */
const MIN_FONT_SIZE = 12;

interface HeadlineInputProps extends Omit<TextInputProps, 'style'> {
  prefix: string;
  value: string;
  placeholder: string;
  tone: Tone;
  ref: Ref<TextInput>;
}

/** A borderless number input in the pixel font, which shrinks as its text grows. */
export function HeadlineInput({ prefix, tone, ...inputProps }: HeadlineInputProps) {
  const theme = useTheme();
  const primitives = useTextPrimitives();
  const [rowSize, handleLayout] = useLayoutSize();
  // Each glyph of the pixel font is 1 em wide, and the caret needs a little more.
  const widthEm = prefix.length + (inputProps.value || inputProps.placeholder).length + 0.5;
  const fontSize =
    FONT_SIZES.find((size) => !rowSize || size * widthEm <= rowSize.width) ?? MIN_FONT_SIZE;
  const color = getToneColor(theme, tone);

  return (
    <View onLayout={handleLayout} style={styles.row}>
      <PixelText aria-hidden preserveCase allowFontScaling={false} size={fontSize} tone={tone}>
        {prefix}
      </PixelText>
      <primitives.TextInput
        allowFontScaling={false}
        keyboardAppearance="dark"
        keyboardType="decimal-pad"
        returnKeyType="done"
        placeholderTextColor={applyAlpha(color, 0.6)}
        {...getSelectionColors(theme.colors.primary)}
        {...inputProps}
        style={[styles.input, { color, fontSize }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The card's glow stands for focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Math.round(FONT_SIZES[0] * PIXEL_LINE_HEIGHT_RATIO) + spacing.sm,
    padding: 0,
    fontFamily: fonts.pixel,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
