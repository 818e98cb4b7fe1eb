import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { BodyText } from './BodyText';
import { Button } from './Button';
import { HoldToConfirmButton } from './HoldToConfirmButton';
import { Notice } from './Notice';
import { Overlay, type OverlayProps } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

interface ConfirmDialogProps extends Pick<OverlayProps, 'visible' | 'onDismissed'> {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  danger?: boolean;
  holdToConfirm?: boolean;
  /** Disables both buttons and ignores close requests. */
  loading?: boolean;
  /** Stays above the buttons, outside the scrolling content. */
  error?: string;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  danger = false,
  holdToConfirm = false,
  loading = false,
  error,
  children,
  ...overlayProps
}: ConfirmDialogProps) {
  function handleClose() {
    if (!loading) onCancel();
  }

  return (
    <Overlay {...overlayProps} label={title} placement="center" onClose={handleClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <OverlayTitle align="center" tone="highlight">
          {title}
        </OverlayTitle>
        {message ? (
          <BodyText align="center" tone="muted">
            {message}
          </BodyText>
        ) : null}
        {children}
      </ScrollView>
      {error ? (
        <View style={styles.error}>
          <Notice kind="error" message={error} />
        </View>
      ) : null}
      <View style={styles.actions}>
        {holdToConfirm ? (
          <HoldToConfirmButton label={confirmLabel} loading={loading} onConfirm={onConfirm} />
        ) : (
          <Button label={confirmLabel} danger={danger} loading={loading} onPress={onConfirm} />
        )}
        <Button variant="text" label={cancelLabel} disabled={loading} onPress={onCancel} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
  error: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
