import { View } from 'react-native';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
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

  function describeNewShare(userId: string): string {
    const participant = after.participants.find((other) => other.userId === userId);
    return participant ? formatAmount(participant.shareCents, after.currency) : 'Taken off';
  }

  return (
    <Section title="New shares">
      <View testID="share-changes">
        <ListGroup>
          {before.participants.map((participant) => (
            <ListRow
              key={participant.userId}
              leading={<UserAvatar userId={participant.userId} kind={participant.kind} />}
              title={getCandidateName(participant, context)}
              subtitle={`Was ${formatAmount(participant.shareCents, before.currency)}`}
              trailing={describeNewShare(participant.userId)}
            />
          ))}
        </ListGroup>
      </View>
    </Section>
  );
}
