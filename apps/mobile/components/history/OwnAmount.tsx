import { RowAmount } from '@/components/ui/RowAmount';
import { useCaptionSeparator } from '@/components/ui/useCaptionSeparator';
import { getOwnAmounts, type CostEntry, type HistoryGroup } from '@/lib/history/ownAmounts';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';

interface OwnAmountProps {
  entry: CostEntry;
  group: HistoryGroup | undefined;
  isCounted: boolean;
  format: LedgerFormat;
}

/** How a trip or an expense moves the viewer's balance, above their share of it. */
export function OwnAmount({ entry, group, isCounted, format }: OwnAmountProps) {
  const { viewerId, formatAmount } = format;
  const separator = useCaptionSeparator();
  const { currency, shareCents, netCents } = getOwnAmounts(entry, viewerId, group?.currency);
  const shareCaption =
    shareCents === 0 ? undefined : `share${separator}${formatAmount(shareCents, currency)}`;
  return (
    <RowAmount
      value={formatAmount(netCents, currency, { showSign: true })}
      caption={isCounted ? shareCaption : 'not counted'}
      tone={getBalanceTone(netCents)}
      isStruck={!isCounted}
    />
  );
}
