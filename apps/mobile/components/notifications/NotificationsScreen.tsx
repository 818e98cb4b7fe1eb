import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { SectionedList } from '@/components/trips/SectionedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { describeCurrentBalances } from '@/lib/notifications/currentBalances';
import type { StoredNotification } from '@/lib/notifications/notificationSchema';
import { useNotificationSections } from '@/lib/notifications/useNotificationSections';
import { useLedger } from '@/lib/queries/ledger';
import { useAccount } from '@/lib/session/AccountContext';
import { NotificationRow } from './NotificationRow';

function getItemKey({ id }: StoredNotification): string {
  return String(id);
}

export function NotificationsScreen() {
  const { sections, error, pagination } = useNotificationSections();
  const { ledger } = useLedger();
  const format = useLedgerFormat();
  const nowMs = useAccount().getNowMs();
  const newItems = sections?.find(({ key }) => key === 'new')?.data ?? [];
  // A narrow row has no room for a caption beside its title.
  const captionsById =
    useIsNarrowWindow() || !ledger
      ? undefined
      : describeCurrentBalances(newItems, ledger, format.formatAmount);

  function renderStatus() {
    if (!sections) return error ? <LoadError error={error} /> : <SkeletonRows rowCount={5} />;
    if (sections.length > 0) return null;
    return (
      <EmptyState
        scene="city"
        title="All quiet"
        message="Laps, costs and payments that other people add or change for you show up here."
        action={{ label: 'Back to Ledger', onPress: navigateBack }}
      />
    );
  }

  return (
    <Screen scroll={false} title="Activity">
      <SectionedList
        testID="notification-list"
        sections={sections ?? []}
        getKey={getItemKey}
        renderRow={(item) => (
          <NotificationRow
            item={item}
            format={format}
            nowMs={nowMs}
            caption={captionsById?.get(item.id)}
          />
        )}
        pagination={pagination}
        header={sections && <ConnectionNotice />}
        status={renderStatus()}
      />
    </Screen>
  );
}
