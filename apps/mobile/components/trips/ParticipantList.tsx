import { calculateDebts, type Debt } from '@pitsplit/shared';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Tag } from '@/components/ui/Tag';
import type { Trip, TripParticipant } from '@/lib/api/generated';
import { getBalanceTone } from '@/lib/ledger/balances';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useAccount } from '@/lib/session/AccountContext';
import { isTripCounted } from '@/lib/trips/balanceEffects';
import { getParticipantName, joinNames, sortViewerFirst } from '@/lib/trips/describeTrip';
import { UserAvatar } from './UserAvatar';

interface ParticipantListProps {
  trip: Trip;
  /** Makes the rows of the other participants pressable. */
  onSelectUser?: (userId: string) => void;
}

/** Each participant's role, share, payment and net effect. The caller supplies the heading. */
export function ParticipantList({ trip, onSelectUser }: ParticipantListProps) {
  const { userId: viewerId } = useAccount();
  const formatAmount = useMoneyFormatter();
  const debts = calculateDebts(trip.participants);
  const isCounted = isTripCounted(trip);

  function describeRole({ isDriver, isOneWay, paidCents, shareCents }: TripParticipant): string {
    const role = `${isDriver ? 'Driver' : 'Rider'}${isOneWay ? ', one\u00a0way' : ''}`;
    const share = formatAmount(shareCents, trip.currency);
    if (paidCents === 0) return `${role} · share ${share}`;
    return `${role} · paid ${formatAmount(paidCents, trip.currency)}\nShare ${share}`;
  }

  function describeDebts(ownDebts: Debt[]): string[] {
    if (ownDebts.length < 2 || !isCounted) return [];
    const parts = ownDebts.map(
      ({ creditorId, amountCents }) =>
        `${formatAmount(amountCents, trip.currency)} to ${getParticipantName(trip, creditorId, viewerId)}`,
    );
    return [joinNames(parts)];
  }

  function describeNet(isViewer: boolean, netCents: number, ownDebts: Debt[]): string {
    if (!isCounted) return 'not counted';
    if (netCents === 0) return 'even';
    if (netCents > 0) return isViewer ? 'you get back' : 'gets back';
    const verb = isViewer ? 'you owe' : 'owes';
    const [debt] = ownDebts;
    if (!debt || ownDebts.length > 1) return verb;
    return `${verb} ${getParticipantName(trip, debt.creditorId, viewerId)}`;
  }

  function renderParticipant(participant: TripParticipant) {
    const { userId, shareCents, paidCents } = participant;
    const isViewer = userId === viewerId;
    const netCents = paidCents - shareCents;
    const ownDebts = debts.filter((debt) => debt.debtorId === userId);
    const ownTone = isViewer ? getBalanceTone(netCents) : 'text';

    return (
      <ListRow
        key={userId}
        testID="participant-row"
        leading={<UserAvatar userId={userId} kind={participant.kind} />}
        title={isViewer ? 'You' : participant.displayName}
        tag={participant.kind === 'guest' ? <Tag label="GUEST" tone="muted" /> : undefined}
        subtitle={[describeRole(participant), ...describeDebts(ownDebts)].join('\n')}
        onPress={onSelectUser && !isViewer ? () => onSelectUser(userId) : undefined}
        trailing={
          <RowAmount
            value={formatAmount(Math.abs(netCents), trip.currency, { showSign: netCents > 0 })}
            caption={describeNet(isViewer, netCents, ownDebts)}
            tone={isCounted ? ownTone : 'muted'}
          />
        }
      />
    );
  }

  return (
    <ListGroup>{sortViewerFirst(trip.participants, viewerId).map(renderParticipant)}</ListGroup>
  );
}
