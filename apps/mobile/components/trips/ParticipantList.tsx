import { hasDeclined, listTripAmounts } from '@pitsplit/shared';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Tag } from '@/components/ui/Tag';
import type { Trip } from '@/lib/api/generated';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useGroup } from '@/lib/queries/groups';
import { getParticipantSubjectName, sortViewerFirst } from '@/lib/trips/describeTrip';
import { describeParticipant, type ParticipantRowContext } from '@/lib/trips/describeParticipant';
import { labelParticipants } from '@/lib/users/userLabels';
import { UserAvatar } from './UserAvatar';

interface ParticipantListProps {
  trip: Trip;
  figure?: ParticipantRowContext['figure'];
  /** Makes the rows of the other participants pressable, except those of a group's guests. */
  onSelectUser?: (userId: string) => void;
}

/** Each participant's role, share and payment. The caller supplies the heading. */
export function ParticipantList({ trip, figure = 'net', onSelectUser }: ParticipantListProps) {
  const format = useLedgerFormat();
  const { group } = useGroup(trip.groupId);
  const { viewerId, getUserLabel } = format;
  const labeledTrip = labelParticipants(trip, viewerId, getUserLabel);
  const context = { ...format, trip: labeledTrip, figure, groupCurrency: group?.currency };

  function renderRow({ userId }: { userId: string }) {
    const kind = trip.participants.find((item) => item.userId === userId)?.kind ?? 'account';
    const isSelectable = userId !== viewerId && !(kind === 'guest' && trip.groupId !== null);
    const { subtitle, ...amount } = describeParticipant(userId, context);

    return (
      <ListRow
        key={userId}
        testID="participant-row"
        leading={<UserAvatar userId={userId} kind={kind} />}
        title={getParticipantSubjectName(labeledTrip, userId, viewerId)}
        titleTone={hasDeclined(trip, userId) ? 'muted' : 'text'}
        tag={kind === 'guest' ? <Tag label="GUEST" tone="muted" /> : undefined}
        subtitle={subtitle}
        onPress={onSelectUser && isSelectable ? () => onSelectUser(userId) : undefined}
        trailing={<RowAmount {...amount} />}
      />
    );
  }

  return <ListGroup>{sortViewerFirst(listTripAmounts(trip), viewerId).map(renderRow)}</ListGroup>;
}
