import type { ReactNode } from 'react';
import { SyncTag } from '@/components/sync/SyncTag';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Tag } from '@/components/ui/Tag';
import type { Settlement } from '@/lib/api/generated';
import { formatDay } from '@/lib/dates';
import { getBalanceTone } from '@/lib/ledger/balances';
import { joinDetails } from '@/lib/ledger/joinDetails';
import {
  describeRecorder,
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
  /** Leads the title, in a list whose headings do not give the day. */
  day?: string;
  groupName?: string;
  /** The words below a counted amount. */
  caption?: string;
  /** Replaces the amount. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** The amount is signed as it moves the viewer's balance, and plain for a payment between others. */
export function SettlementRow(props: SettlementRowProps) {
  const { settlement, format, day, groupName, caption, trailing, onPress } = props;
  const { viewerId, formatAmount } = format;
  const { amountCents, currency, toUser } = settlement;
  const isCounted = isSettlementCounted(settlement);
  const isParty = isSettlementParty(settlement, viewerId);
  const netCents = toUser === viewerId ? -amountCents : amountCents;
  const laterEvents = listSettlementEvents(settlement, format, formatDay).slice(1);

  return (
    <ListRow
      testID="settlement-row"
      leading={
        <IconTile
          icon={isCounted ? 'check-decagram' : 'cancel'}
          tone={isCounted ? 'secondary' : 'muted'}
        />
      }
      title={joinDetails(day, describeSettlement(settlement, format))}
      titleTone={isCounted ? 'text' : 'muted'}
      tag={
        <>
          {settlement.voidedAt !== null && <Tag label="VOIDED" tone="muted" />}
          <SyncTag state={settlement.syncState} />
        </>
      }
      subtitle={[joinDetails(describeRecorder(settlement, format), groupName), ...laterEvents].join(
        '\n',
      )}
      trailing={
        trailing ?? (
          <RowAmount
            value={formatAmount(netCents, currency, { showSign: isParty })}
            caption={isCounted ? caption : 'not counted'}
            tone={isParty ? getBalanceTone(netCents) : 'text'}
            isStruck={!isCounted}
          />
        )
      }
      onPress={onPress}
    />
  );
}
