import { calculateDebts } from '@pitsplit/shared';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Tag } from '@/components/ui/Tag';
import type { Trip, TripParticipant } from '@/lib/api/generated';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { sortViewerFirst } from '@/lib/trips/describeTrip';
import { describeParticipantNet, describeParticipantShare } from '@/lib/trips/describeParticipant';
import { labelParticipants } from '@/lib/users/userLabels';
import { UserAvatar } from './UserAvatar';

interface ParticipantListProps {
  trip: Trip;
  /** `net` states debts, so it suits only a trip that is not logged yet and cannot have been paid. */
  figure?: 'net' | 'share';
  /** Makes the rows of the other participants pressable. */
  onSelectUser?: (userId: string) => void;
}

/** Each participant's role, share and payment. The caller supplies the heading. */
export function ParticipantList({ trip, figure = 'net', onSelectUser }: ParticipantListProps) {
  const format = useLedgerFormat();
  const { viewerId, getUserLabel } = format;
  const labeledTrip = labelParticipants(trip, viewerId, getUserLabel);
  const debts = calculateDebts(trip.participants);
  const describeParticipant = figure === 'net' ? describeParticipantNet : describeParticipantShare;

  function renderParticipant(participant: TripParticipant) {
    const { userId, kind, displayName } = participant;
    const isViewer = userId === viewerId;
    const ownDebts = debts.filter(({ debtorId }) => debtorId === userId);
    const { subtitle, ...amount } = describeParticipant(participant, ownDebts, labeledTrip, format);

    return (
      <ListRow
        key={userId}
        testID="participant-row"
        leading={<UserAvatar userId={userId} kind={kind} />}
        title={isViewer ? 'You' : displayName}
        tag={kind === 'guest' ? <Tag label="GUEST" tone="muted" /> : undefined}
        subtitle={subtitle}
        onPress={onSelectUser && !isViewer ? () => onSelectUser(userId) : undefined}
        trailing={<RowAmount {...amount} />}
      />
    );
  }

  return (
    <ListGroup>
      {sortViewerFirst(labeledTrip.participants, viewerId).map(renderParticipant)}
    </ListGroup>
  );
}
