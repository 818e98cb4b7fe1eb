import { SettlementSheet } from '@/components/friendLedger/SettlementSheet';
import type { Settlement } from '@/lib/api/generated';
import { findGroupVoidRestriction } from '@/lib/groups/restrictions';
import { findPairVoidRestriction } from '@/lib/ledger/settlements';
import { useCounterpartyLedger } from '@/lib/ledger/useCounterpartyLedger';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useGroup } from '@/lib/queries/groups';
import { useLedger } from '@/lib/queries/ledger';
import type { Projected } from '@/lib/sync/projection/overlayWrites';

interface HistorySettlementSheetProps {
  settlement: Projected<Settlement>;
  format: LedgerFormat;
  onDismissed: () => void;
}

function PairSettlementSheet(props: HistorySettlementSheetProps) {
  const { settlement, format } = props;
  const { viewerId } = format;
  const otherUserId = settlement.fromUser === viewerId ? settlement.toUser : settlement.fromUser;
  const { counterparty, isRemoved } = useCounterpartyLedger(otherUserId);
  const entries = useLedger().ledger?.entries ?? [];
  const restriction = findPairVoidRestriction(settlement, { viewerId, entries, isRemoved });
  return <SettlementSheet {...props} counterparty={counterparty} restriction={restriction} />;
}

/** One of the viewer's own settlements, under the void rules of its group or its pair. */
export function HistorySettlementSheet(props: HistorySettlementSheetProps) {
  const { settlement, format } = props;
  const { group } = useGroup(settlement.groupId);
  if (!group) return <PairSettlementSheet {...props} />;
  return (
    <SettlementSheet {...props} restriction={findGroupVoidRestriction(settlement, group, format)} />
  );
}
