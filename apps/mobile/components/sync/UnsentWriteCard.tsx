import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { formatDayAndTime } from '@/lib/dates';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { isWriteOf, type PendingWrite } from '@/lib/sync/pendingWrite';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import { describeWrite } from '@/lib/sync/describeWrite';
import { spacing } from '@/lib/theme/tokens';
import { SyncTag } from './SyncTag';
import { WriteResolutionNotice } from './WriteResolutionNotice';

function getWriteIcon(write: PendingWrite): IconName {
  if (isWriteOf('trip', write)) return 'flag-checkered';
  if (isWriteOf('settlement', write)) return 'check-decagram';
  if (isWriteOf('vehicle', write)) return 'car-side';
  return isWriteOf('route', write) ? 'map-marker-path' : 'account-outline';
}

interface UnsentWriteCardProps {
  write: TrackedWrite;
  formatAmount: MoneyFormatter;
}

export function UnsentWriteCard({ write, formatAmount }: UnsentWriteCardProps) {
  const { action, subject, amount } = describeWrite(write, formatAmount);
  return (
    <Card flush testID="unsent-write">
      <ListRow
        icon={getWriteIcon(write)}
        title={subject}
        tag={<SyncTag state={write.state} />}
        subtitle={`${action} · ${formatDayAndTime(dayjs(write.createdAt))}`}
        trailing={amount && <RowAmount value={amount} />}
      />
      {write.state === 'failed' && (
        <View style={styles.detail}>
          <WriteResolutionNotice write={write} />
        </View>
      )}
      {write.state === 'blocked' && (
        <BodyText size={13} tone="muted" style={styles.detail}>
          Sends once the failed change that it depends on is fixed or discarded.
        </BodyText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ detail: { padding: spacing.md, paddingTop: 0 } });
