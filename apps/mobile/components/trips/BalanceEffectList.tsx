import { Section } from '@/components/ui/Section';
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

  return (
    <>
      {groupIds.includes(null) && <PairEffectList before={before} after={after} />}
      {groups.map((group) => (
        <Section key={group.id} title={`In ${group.name}`}>
          <GroupEffectList
            group={group}
            before={listCountedGroupAmounts(before, group.id)}
            after={listCountedGroupAmounts(after, group.id)}
          />
        </Section>
      ))}
    </>
  );
}
