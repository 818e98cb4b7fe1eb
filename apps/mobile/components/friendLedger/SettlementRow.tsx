import type { ReactNode } from 'react';
import { SyncTag } from '@/components/sync/SyncTag';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Tag } from '@/components/ui/Tag';
import type { Settlement } from '@/lib/api/generated';
import { formatDay } from '@/lib/dates';
import { getBalanceTone } from '@/lib/ledger/balances';
import {
  describeSettlement,
  isSettlementCounted,
  isSettlementParty,
  listSettlementEvents,
} from '@/lib/ledger/settlements';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Projected } from '@/lib/sync/projection/overlayWrites';

interface SettlementRowProps {
  settlement: Projected<Settlement>;
  format: LedgerFormat;
  /** Replaces the amount. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** The amount is signed as it moves the viewer's balance, and plain for a payment between others. */
export function SettlementRow({ settlement, format, trailing, onPress }: SettlementRowProps) {
  const { viewerId, formatAmount } = format;
  const { amountCents, currency, toUser } = settlement;
  const isCounted = isSettlementCounted(settlement);
  const isParty = isSettlementParty(settlement, viewerId);
  const netCents = toUser === viewerId ? -amountCents : amountCents;

  return (
    <ListRow
      testID="settlement-row"
      leading={
        <IconTile
          icon={isCounted ? 'check-decagram' : 'cancel'}
          tone={isCounted ? 'secondary' : 'muted'}
        />
      }
      title={describeSettlement(settlement, format)}
      titleTone={isCounted ? 'text' : 'muted'}
      tag={
        <>
          {settlement.voidedAt !== null && <Tag label="VOIDED" tone="muted" />}
          <SyncTag state={settlement.syncState} />
        </>
      }
      subtitle={listSettlementEvents(settlement, format, formatDay).join('\n')}
      trailing={
        trailing ?? (
          <RowAmount
            value={formatAmount(netCents, currency, { showSign: isParty })}
            caption={isCounted ? undefined : 'not counted'}
            tone={isParty ? getBalanceTone(netCents) : 'text'}
            isStruck={!isCounted}
          />
        )
      }
      onPress={onPress}
    />
  );
}
