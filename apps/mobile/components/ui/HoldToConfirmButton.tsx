import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { playSelectionHaptic } from '@/lib/haptics';
import { applyAlpha } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';
import { DISABLED_OPACITY, RADIUS, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { BodyText } from './BodyText';
import { ButtonLabel } from './ButtonLabel';

const HOLD_DURATION_MS = 1200;
// The bar reports progress, so it also runs under reduced motion.
const HOLD_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldToConfirmButtonProps {
  label: string;
  onConfirm: () => void;
  loading?: boolean;
  disabled?: boolean;
}

/** Confirms a destructive action after a long press, or on a screen reader's activate action. */
export function HoldToConfirmButton({
  label,
  onConfirm,
  loading = false,
  disabled = false,
}: HoldToConfirmButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [wasReleasedEarly, setWasReleasedEarly] = useState(false);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const isInactive = disabled || loading;

  function handleConfirm() {
    if (isInactive) return;
    playSelectionHaptic();
    onConfirm();
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={loading}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={handleConfirm}
        onAccessibilityTap={handleConfirm}
        disabled={isInactive}
        delayLongPress={HOLD_DURATION_MS}
        onLongPress={handleConfirm}
        onPress={() => setWasReleasedEarly(true)}
        onPressIn={() => progress.set(withTiming(1, HOLD_TIMING))}
        onPressOut={() => progress.set(withTiming(0, { duration: 150 }))}
        style={[styles.button, disabled && styles.disabled]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.progress, progressStyle]} />
        {loading && <ActivityIndicator aria-hidden color={colors.danger} />}
        <ButtonLabel label={label} size={12} tone="danger" />
      </Pressable>
      <BodyText
        aria-hidden
        size={13}
        align="center"
        tone={wasReleasedEarly ? 'highlight' : 'muted'}
      >
        {wasReleasedEarly ? 'Keep holding until the bar fills' : 'Press and hold to confirm'}
      </BodyText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.danger,
    overflow: 'hidden',
  },
  disabled: { opacity: DISABLED_OPACITY },
  progress: { backgroundColor: applyAlpha(colors.danger, 0.35), transformOrigin: 'left' },
}));
