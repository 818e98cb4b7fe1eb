import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createGlowShadow } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';

const SLIDE_DISTANCES = { bottom: 80, center: 16, fullscreen: 0 };

export type OverlayPlacement = keyof typeof SLIDE_DISTANCES;

interface OverlayPanelProps {
  label: string;
  placement: OverlayPlacement;
  /** 0 when hidden, 1 when fully shown. */
  progress: SharedValue<number>;
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop and the panel are siblings: a pressable ancestor would hide the panel from VoiceOver. */
export function OverlayPanel({ label, placement, progress, onClose, children }: OverlayPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideDistance = SLIDE_DISTANCES[placement];
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));

  const marginTop = insets.top + spacing.lg;
  const insetStyle = {
    bottom: { marginTop, paddingBottom: insets.bottom },
    center: { marginTop, marginBottom: insets.bottom + spacing.lg },
    fullscreen: undefined,
  }[placement];

  return (
    <>
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        testID="overlay-backdrop"
      />
      <View
        style={[styles.layer, placement === 'bottom' ? styles.alignBottom : styles.alignCenter]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles[placement], insetStyle, slideStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => {
  const panel = {
    flexShrink: 1,
    borderColor: colors.primary,
    backgroundColor: colors.background,
    boxShadow: createGlowShadow(colors.primary, 20),
  };
  return {
    backdrop: { backgroundColor: colors.backdrop },
    layer: { flex: 1, pointerEvents: 'box-none' },
    alignBottom: { justifyContent: 'flex-end' },
    alignCenter: { justifyContent: 'center' },
    bottom: {
      ...panel,
      borderTopWidth: 2,
      borderTopLeftRadius: RADIUS,
      borderTopRightRadius: RADIUS,
    },
    center: {
      ...panel,
      alignSelf: 'center',
      width: '90%',
      maxWidth: 400,
      borderWidth: 1,
      borderRadius: RADIUS,
    },
    fullscreen: { flex: 1, backgroundColor: colors.background },
  };
});
