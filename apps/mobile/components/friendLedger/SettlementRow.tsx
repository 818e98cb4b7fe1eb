import { SyncTag } from '@/components/sync/SyncTag';
import { NetAmount } from '@/components/trips/NetAmount';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import type { Settlement, UserSummary } from '@/lib/api/generated';
import { formatDay } from '@/lib/dates';
import {
  describePayment,
  getSettlementNetCents,
  isSettlementCounted,
  listSettlementEvents,
} from '@/lib/ledger/settlements';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Projected } from '@/lib/sync/projection/overlayWrites';

interface SettlementRowProps {
  settlement: Projected<Settlement>;
  otherUser: UserSummary;
  format: LedgerFormat;
  onPress: () => void;
}

export function SettlementRow({ settlement, otherUser, format, onPress }: SettlementRowProps) {
  const { viewerId, formatAmount } = format;
  const isCounted = isSettlementCounted(settlement);
  const netCents = getSettlementNetCents(settlement, viewerId, otherUser.id);

  return (
    <ListRow
      testID="settlement-row"
      icon={isCounted ? 'check-decagram' : 'cancel'}
      iconTone={isCounted ? 'highlight' : 'muted'}
      title={describePayment(settlement.toUser === viewerId, otherUser)}
      titleTone={isCounted ? 'text' : 'muted'}
      tag={
        <>
          {settlement.voidedAt !== null && <Tag label="VOIDED" tone="muted" />}
          <SyncTag state={settlement.syncState} />
        </>
      }
      subtitle={listSettlementEvents(settlement, otherUser, formatDay).join('\n')}
      trailing={
        <NetAmount
          amount={formatAmount(netCents, settlement.currency, { showSign: true })}
          tone="highlight"
          isCounted={isCounted}
        />
      }
      onPress={onPress}
    />
  );
}
