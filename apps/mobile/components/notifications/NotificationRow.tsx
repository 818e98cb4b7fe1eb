import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { BodyText } from '@/components/ui/BodyText';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Touchable } from '@/components/ui/Touchable';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import {
  getNotificationDetail,
  getNotificationPath,
  getNotificationTitle,
  isOwnEntryDeclined,
} from '@/lib/notifications/describeNotification';
import type { StoredNotification } from '@/lib/notifications/notificationSchema';

/** A title is a sentence, whose verb follows a name that may be long. */
const MAX_TITLE_LINE_COUNT = 5;

interface NotificationRowProps {
  item: StoredNotification;
  format: LedgerFormat;
  nowMs: number;
  /** Shown below the amount. */
  caption?: string;
}

/** A recorded payment reads as its plain amount, because its title gives the direction. */
function NotificationAmounts({ item, format, caption }: Omit<NotificationRowProps, 'nowMs'>) {
  const { type, settlement, changes } = item;
  if (type === 'settlement_recorded' && settlement) {
    const amount = format.formatAmount(settlement.amountCents, settlement.currency);
    return <RowAmount value={amount} tone="text" caption={caption} />;
  }
  return changes?.map(({ currency, netCents }, index) => (
    <RowAmount
      key={currency}
      value={format.formatAmount(netCents, currency, { showSign: true })}
      tone={getBalanceTone(netCents)}
      caption={index === changes.length - 1 ? caption : undefined}
    />
  ));
}

export const NotificationRow = memo(function NotificationRow(props: NotificationRowProps) {
  const { item, format, nowMs } = props;
  const path = getNotificationPath(item, format.viewerId);
  const isEditOffered = isOwnEntryDeclined(item, format.viewerId);

  return (
    <ListRow
      testID="notification-row"
      leading={<UserAvatar userId={item.actor.id} kind={item.actor.kind} size={36} />}
      title={getNotificationTitle(item, format)}
      titleLineCount={MAX_TITLE_LINE_COUNT}
      subtitle={getNotificationDetail(item, format, nowMs)}
      trailing={!isEditOffered && <NotificationAmounts {...props} />}
      control={
        isEditOffered && (
          <Touchable onPress={() => router.push(`${path}/edit`)} style={styles.editAction}>
            <NotificationAmounts item={item} format={format} />
            <BodyText size={13} bold tone="secondary">
              {item.trip ? 'Edit lap' : 'Edit cost'}
            </BodyText>
          </Touchable>
        )
      }
      onPress={path ? () => router.push(path) : undefined}
    />
  );
});

const styles = StyleSheet.create({
  editAction: { alignItems: 'flex-end', justifyContent: 'center' },
});
