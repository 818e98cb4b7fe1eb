import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useSyncSummary } from '@/lib/queries/useSyncSummary';
import { UpdateNotice } from './UpdateNotice';

function openSyncScreen() {
  router.push('/sync');
}

/** Reports failed writes and a lost connection, and links to the sync screen. */
export function SyncNotice() {
  const { failureMessage, connectionMessage } = useSyncSummary();
  return (
    <>
      {failureMessage && (
        <Notice
          kind="error"
          message={failureMessage}
          actions={[{ label: 'Review', onPress: openSyncScreen }]}
        />
      )}
      {connectionMessage && (
        <Card flush>
          <ListRow
            icon="cloud-off-outline"
            title={connectionMessage}
            titleTone="muted"
            chevron
            onPress={openSyncScreen}
          />
        </Card>
      )}
      <UpdateNotice />
    </>
  );
}
