import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/lib/theme/tokens';

import { IconButton } from './IconButton';
import { PixelNumber } from './PixelNumber';

interface ScreenHeaderProps {
  title: ReactNode;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <PixelNumber role="heading" size={16}>
            {title}
          </PixelNumber>
        ) : (
          title
        )}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
