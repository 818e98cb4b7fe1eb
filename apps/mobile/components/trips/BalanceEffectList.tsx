import { Fragment } from 'react';
import { BodyText } from '@/components/ui/BodyText';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { listCountedGroupAmounts } from '@/lib/trips/balanceEffects';
import { GroupEffectList } from './GroupEffectList';
import { PairEffectList } from './PairEffectList';

interface BalanceEffectListProps {
  before: Trip;
  /** Null for a deletion. */
  after: Trip | null;
}

/** How an edit, a deletion or a decline would move each balance, between pairs and in groups. */
export function BalanceEffectList({ before, after }: BalanceEffectListProps) {
  const { ledger } = useLedger();
  const groupIds = (after ? [before, after] : [before]).map(({ groupId }) => groupId);
  const groups = ledger?.groups.filter(({ id }) => groupIds.includes(id)) ?? [];
  const isMoved = new Set(groupIds).size > 1;

  return (
    <>
      {groupIds.includes(null) && <PairEffectList before={before} after={after} />}
      {groups.map((group) => (
        <Fragment key={group.id}>
          {isMoved && <BodyText bold>In {group.name}</BodyText>}
          <GroupEffectList
            group={group}
            before={listCountedGroupAmounts(before, group.id)}
            after={listCountedGroupAmounts(after, group.id)}
          />
        </Fragment>
      ))}
    </>
  );
}
