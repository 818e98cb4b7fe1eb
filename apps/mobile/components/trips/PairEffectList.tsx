import { BodyText } from '@/components/ui/BodyText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { describeBalanceDirection, getBalanceCents } from '@/lib/ledger/balances';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useAccount } from '@/lib/session/AccountContext';
import { listBalanceEffects, type BalanceEffect } from '@/lib/trips/balanceEffects';
import { useTripLabeler } from '@/lib/users/useTripLabeler';
import { UserAvatar } from './UserAvatar';

interface PairEffectListProps {
  before: Trip;
  /** Null for a deletion. */
  after: Trip | null;
}

/** How a change to a trip would move each pair's balance. */
export function PairEffectList({ before, after }: PairEffectListProps) {
  const { userId } = useAccount();
  const { ledger } = useLedger();
  const formatAmount = useMoneyFormatter();
  const labelTrip = useTripLabeler();
  const effects = listBalanceEffects(labelTrip(before), after && labelTrip(after), userId);

  function describeViewerEffect({ other, currency, changeCents }: BalanceEffect) {
    const entry = ledger?.entries.find(({ user }) => user.id === other.userId);
    const currentCents = getBalanceCents(entry, currency);
    const nextCents = currentCents + changeCents;
    const describeBalance = (cents: number) =>
      cents === 0
        ? describeBalanceDirection(cents)
        : `${describeBalanceDirection(cents)} ${formatAmount(Math.abs(cents), currency)}`;
    return {
      title: other.displayName,
      subtitle: `Now: ${describeBalance(currentCents)}\nAfter: ${describeBalance(nextCents)}`,
      tag: currentCents * nextCents < 0 ? <Tag label="REVERSES" /> : undefined,
    };
  }

  // The viewer cannot read the balance between two other users, so only its change is shown.
  function describeOtherEffect({ user, other, currency, changeCents }: BalanceEffect) {
    const amount = formatAmount(Math.abs(changeCents), currency);
    const beneficiary = changeCents > 0 ? user : other;
    return {
      title: `${other.displayName} and ${user.displayName}`,
      subtitle: `Moves ${amount} in ${beneficiary.displayName}’s favour`,
    };
  }

  if (effects.length === 0) {
    return (
      <BodyText tone="muted" align="center">
        No balance changes.
      </BodyText>
    );
  }
  return (
    <ListGroup>
      {effects.map((effect) => (
        <ListRow
          key={`${effect.user.userId}/${effect.other.userId}/${effect.currency}`}
          leading={<UserAvatar userId={effect.other.userId} kind={effect.other.kind} />}
          {...(ledger && effect.user.userId === userId
            ? describeViewerEffect(effect)
            : describeOtherEffect(effect))}
        />
      ))}
    </ListGroup>
  );
}
