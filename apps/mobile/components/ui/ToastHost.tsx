import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';

import { BodyText } from './BodyText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useHasOpenOverlay } from './overlayStore';
import { dismissToast, useToastStore, type Toast } from './toast';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

const ICONS = {
  success: { name: 'check-circle', tone: 'success' },
  info: { name: 'information', tone: 'secondary' },
  error: { name: 'alert-circle', tone: 'danger' },
} as const;

function ToastCard({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { message, kind = 'success', actions = [] } = toast;
  const durationMs = actions.length > 0 || kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      role="status"
      style={[styles.card, actions.length === 0 && styles.inert]}
    >
      <View style={styles.messageRow}>
        <Icon {...ICONS[kind]} size={20} />
        <BodyText style={styles.message}>{message}</BodyText>
      </View>
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          variant="text"
          label={label}
          onPress={() => {
            dismissToast();
            onPress();
          }}
        />
      ))}
    </Animated.View>
  );
}

/** Shows the toast above the screen's footer, or at the top while a sheet or dialog is open. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, bottomOffset } = useToastStore();
  const hasOpenOverlay = useHasOpenOverlay();

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      {toast && (
        <View
          style={[
            styles.layer,
            styles.area,
            {
              marginTop: insets.top,
              marginBottom: Math.max(bottomOffset, insets.bottom),
              justifyContent: hasOpenOverlay ? 'flex-start' : 'flex-end',
            },
          ]}
        >
          <ToastCard toast={toast} />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: { pointerEvents: 'box-none' },
  area: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
  inert: { pointerEvents: 'none' },
  messageRow: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
}));
