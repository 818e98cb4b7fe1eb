import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { useAccount } from '@/lib/session/AccountContext';
import type { UnreadableWrite } from '@/lib/sync/writeQueue';
import { spacing } from '@/lib/theme/tokens';
import { SyncTag } from './SyncTag';

export function UnreadableWriteCard({ write }: { write: UnreadableWrite }) {
  const { queue } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const discarding = useMutation({ mutationFn: () => queue.discardUnreadableWrite(write) });

  return (
    <Card flush>
      <ListRow icon="alert-outline" title="Unreadable change" tag={<SyncTag state="failed" />} />
      <View style={styles.detail}>
        <Notice
          kind="error"
          title="Not sent"
          message="This change is damaged, or was made with a newer PitSplit. Update the app to send it, or check your history for what’s missing and discard it."
          actions={[{ label: 'Discard', onPress: () => setIsConfirming(true) }]}
        />
      </View>
      <ConfirmDialog
        danger
        visible={isConfirming}
        title="Discard this?"
        message="It will be gone from this phone for good."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        loading={discarding.isPending}
        error={discarding.isError ? STORAGE_ERROR_MESSAGE : undefined}
        onConfirm={() => discarding.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ detail: { padding: spacing.md, paddingTop: 0 } });
