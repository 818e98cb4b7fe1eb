import { startTransition, useOptimistic, useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  View,
  type TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { applyAlpha, createGlowShadow } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';
import { fonts, MAX_FONT_SCALE, RADIUS, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { BodyText } from './BodyText';
import { FieldError } from './FieldError';
import { useRevealOnFocus } from './FormScrollView';
import { Icon, type IconName } from './Icon';
import { PixelText } from './PixelText';
import { useTextPrimitives } from './textPrimitives';

/** A larger prefix and suffix would leave no room for the value. */
export const MAX_AFFIX_SCALE = 1.3;

const MAX_PIXEL_INPUT_SCALE = 1.5;
/** The unscaled pixel glyphs that fit between a prefix and a suffix on the narrowest phone. */
const PIXEL_INPUT_LENGTH = 10;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  /** A unit as a string, or a control such as an `IconButton`. */
  suffix?: ReactNode;
  font?: 'body' | 'pixel';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** Android fills the selection with `selectionColor` as given, so an opaque colour hides the text. */
export function getSelectionColors(color: string): TextInputProps {
  return Platform.OS === 'android'
    ? { selectionColor: applyAlpha(color, 0.35), cursorColor: color, selectionHandleColor: color }
    : { selectionColor: color };
}

/** Lowers the text scale as `value` grows, so that a whole amount stays in view. */
function getPixelInputScale(value = ''): number {
  return Math.max(1, Math.min(MAX_PIXEL_INPUT_SCALE, PIXEL_INPUT_LENGTH / value.length));
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  prefix,
  suffix,
  font = 'body',
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const primitives = useTextPrimitives();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // In an overlay, `value` arrives one commit after the keystroke. React Native would write the old
  // text back meanwhile, which moves the caret to the end.
  const [text, showTypedText] = useOptimistic(value);
  const fieldRef = useRevealOnFocus(isFocused, error);
  const isPixel = font === 'pixel';
  // A decimal pad on iOS has no return key. With this type it gets a toolbar that closes it.
  const returnKeyType = inputProps.keyboardType === 'decimal-pad' ? 'done' : undefined;

  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      {!hideLabel && (
        <PixelText aria-hidden size={10} tone="muted">
          {label}
        </PixelText>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={20} tone="muted" />}
        {prefix && isPixel ? (
          <PixelText size={16} tone="muted" preserveCase maxFontSizeMultiplier={1}>
            {prefix}
          </PixelText>
        ) : null}
        {prefix && !isPixel ? (
          <BodyText size={17} tone="muted" maxFontSizeMultiplier={MAX_AFFIX_SCALE}>
            {prefix}
          </BodyText>
        ) : null}
        <primitives.TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={isPixel ? getPixelInputScale(text) : MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          returnKeyType={returnKeyType}
          {...getSelectionColors(colors.primary)}
          {...inputProps}
          value={text}
          onChangeText={(typedText) => {
            startTransition(() => showTypedText(typedText));
            onChangeText?.(typedText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[font]]}
        />
        {typeof suffix === 'string' ? (
          <BodyText
            size={13}
            tone="muted"
            align="right"
            maxFontSizeMultiplier={MAX_AFFIX_SCALE}
            style={styles.suffixText}
          >
            {suffix}
          </BodyText>
        ) : (
          suffix && <View style={styles.suffixControl}>{suffix}</View>
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <BodyText size={13} tone="muted">
          {hint}
        </BodyText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: createGlowShadow(colors.primary, 8) },
  invalid: { borderColor: colors.danger },
  // The box shows focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  body: { fontFamily: fonts.body, fontSize: 17 },
  pixel: { fontFamily: fonts.pixel, fontSize: 16, includeFontPadding: false },
  suffixText: { maxWidth: '50%' },
  suffixControl: { marginRight: -spacing.sm },
}));
