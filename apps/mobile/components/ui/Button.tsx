import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createGlowShadow, darkenColor } from '@/lib/theme/color';
import { getToneColor, type Theme, type Tone } from '@/lib/theme/themes';
import { MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { BodyText } from './BodyText';
import { ButtonLabel } from './ButtonLabel';
import { Icon, type IconName } from './Icon';

const PRESS_DEPTH = 4;
const PRESS_DURATION_MS = 70;

type ButtonVariant = 'filled' | 'outline' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  danger?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Overrides `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function getAppearance(
  theme: Theme,
  variant: ButtonVariant,
  danger: boolean,
  disabled: boolean,
): { labelTone: Tone; face?: ViewStyle; base?: ViewStyle } {
  const { colors } = theme;
  if (variant === 'filled') {
    const color = disabled ? colors.border : colors[danger ? 'danger' : 'primary'];
    return {
      labelTone: disabled ? 'muted' : 'onPrimary',
      face: { backgroundColor: color },
      base: {
        backgroundColor: darkenColor(color, 0.45),
        boxShadow: disabled ? undefined : createGlowShadow(color, 18),
      },
    };
  }
  const enabledTone = danger ? 'danger' : 'secondary';
  return {
    labelTone: disabled ? 'muted' : enabledTone,
    face: { borderColor: disabled ? colors.border : colors[enabledTone] },
  };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  danger = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const theme = useTheme();
  const { labelTone, face, base } = getAppearance(theme, variant, danger, disabled);
  const isFilled = variant === 'filled';

  const offsetY = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const animateOffset = (value: number) =>
    offsetY.set(withTiming(value, { duration: PRESS_DURATION_MS }));

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      onPressIn={() => animateOffset(isFilled ? PRESS_DEPTH : PRESS_DEPTH / 2)}
      onPressOut={() => animateOffset(0)}
      style={({ pressed }) => [isFilled ? styles.filledTarget : pressed && styles.pressed, style]}
      testID={testID}
    >
      {base && <View style={[styles.base, base]} />}
      <Animated.View style={[styles.face, styles[variant], face, offsetStyle]}>
        {loading && <ActivityIndicator aria-hidden color={getToneColor(theme, labelTone)} />}
        {icon && !loading && <Icon name={icon} size={20} tone={labelTone} />}
        {variant === 'text' ? (
          <BodyText bold tone={labelTone} align="center" style={styles.textLabel}>
            {label}
          </BodyText>
        ) : (
          <ButtonLabel label={label} size={isFilled ? 14 : 12} tone={labelTone} />
        )}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  filledTarget: { paddingBottom: PRESS_DEPTH },
  pressed: { opacity: PRESSED_OPACITY },
  base: {
    position: 'absolute',
    top: PRESS_DEPTH,
    bottom: 0,
    left: 0,
    right: 0,
    borderRadius: RADIUS,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: RADIUS,
    paddingVertical: spacing.sm,
  },
  filled: { minHeight: 52, paddingHorizontal: spacing.lg },
  outline: { minHeight: 48, paddingHorizontal: spacing.md, borderWidth: 1 },
  text: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  textLabel: { flexShrink: 1 },
});
