import { router } from 'expo-router';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { getNotificationTitle } from '@/lib/notifications/describeNotification';
import { useUnreadNotifications } from '@/lib/queries/notifications';

const PREVIEW_COUNT = 2;

/** Summarises the unread items. Renders nothing when there are none. */
export function NewActivityRow() {
  const { unreadCount, items } = useUnreadNotifications();
  const format = useLedgerFormat();
  if (unreadCount === 0) return null;

  const titles = new Set(items.map((item) => getNotificationTitle(item, format)));
  return (
    <ListGroup>
      <ListRow
        chevron
        icon="bell-ring"
        iconTone="highlight"
        title={`${unreadCount} new since you last looked`}
        subtitle={[...titles].slice(0, PREVIEW_COUNT).join(' · ')}
        subtitleLineCount={2}
        onPress={() => router.push('/notifications')}
      />
    </ListGroup>
  );
}
