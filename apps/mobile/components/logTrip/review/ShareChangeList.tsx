import { getUserAmounts, listParticipantIds, listTripAmounts } from '@pitsplit/shared';
import { View } from 'react-native';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Section } from '@/components/ui/Section';
import type { Trip } from '@/lib/api/generated';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { getCandidateName, type TripFormContext } from '@/lib/tripForm/context';

interface ShareChangeListProps {
  before: Trip;
  after: Trip;
  context: TripFormContext;
}

/** The share of each participant of `before`, and what it becomes in `after`. */
export function ShareChangeList({ before, after, context }: ShareChangeListProps) {
  const formatAmount = useMoneyFormatter();
  const formatShare = (trip: Trip, userId: string) =>
    formatAmount(getUserAmounts(listTripAmounts(trip), userId).shareCents, trip.currency);

  const participants = [...before.participants].sort(
    (a, b) => Number(b.userId === context.userId) - Number(a.userId === context.userId),
  );

  function renderNewShare(userId: string) {
    if (!listParticipantIds(after).includes(userId)) return 'Taken off';
    return <RowAmount value={formatShare(after, userId)} tone="highlight" />;
  }

  return (
    <Section title="New shares">
      <View testID="share-changes">
        <ListGroup>
          {participants.map((participant) => (
            <ListRow
              key={participant.userId}
              leading={<UserAvatar userId={participant.userId} kind={participant.kind} />}
              title={getCandidateName(participant, context)}
              subtitle={`Was ${formatShare(before, participant.userId)}`}
              trailing={renderNewShare(participant.userId)}
            />
          ))}
        </ListGroup>
      </View>
    </Section>
  );
}
