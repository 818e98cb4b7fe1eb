import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

interface SheetProps extends Omit<OverlayProps, 'label' | 'placement'> {
  title: string;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** When false, only the Close button calls `onClose`; the backdrop and Back do nothing. */
  dismissible?: boolean;
}

export function Sheet({
  title,
  footer,
  dismissible = true,
  onClose,
  children,
  ...overlayProps
}: SheetProps) {
  function handleDismissRequest() {
    if (dismissible) onClose();
  }

  return (
    <Overlay {...overlayProps} label={title} placement="bottom" onClose={handleDismissRequest}>
      <View style={styles.header}>
        <OverlayTitle style={styles.title}>{title}</OverlayTitle>
        <IconButton plain icon="close" tone="muted" label="Close" onPress={onClose} />
      </View>
      <FormScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
