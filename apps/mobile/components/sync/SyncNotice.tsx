import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useSyncSummary } from '@/lib/queries/useSyncSummary';

function openSyncScreen() {
  router.push('/sync');
}

/** Reports failed writes or a lost connection, and links to the sync screen. */
export function SyncNotice() {
  const { kind, message } = useSyncSummary();
  if (kind === 'synced' || kind === 'sending') return null;
  if (kind === 'failed') {
    return (
      <Notice
        kind="error"
        message={message}
        actions={[{ label: 'Review', onPress: openSyncScreen }]}
      />
    );
  }
  return (
    <Card flush>
      <ListRow
        icon="cloud-off-outline"
        title={message}
        titleTone="muted"
        chevron
        onPress={openSyncScreen}
      />
    </Card>
  );
}
