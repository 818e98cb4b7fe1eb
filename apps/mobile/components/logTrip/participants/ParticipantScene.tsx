import { StyleSheet, View } from 'react-native';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { Card } from '@/components/ui/Card';
import { PixelText } from '@/components/ui/PixelText';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { spacing } from '@/lib/theme/tokens';
import { listParticipants } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';

const MAX_HELMET_COUNT = 6;

/** The participants so far, with the running total. Its height is fixed, so the rows below never move. */
export function ParticipantScene({ form }: { form: TripForm }) {
  const formatAmount = useMoneyFormatter();
  const participants = listParticipants(form.values, form.context);
  const { trip } = form.parsed;
  const helmets = participants
    .slice(0, MAX_HELMET_COUNT)
    .map(({ userId, kind }) => <UserAvatar key={userId} userId={userId} kind={kind} size={28} />);

  return (
    <Card glow flush>
      <SunsetScene height={104} horizon={0.58} sunScale={0.8} vehicle={helmets}>
        <View style={styles.labels}>
          <PixelText size={10}>{`${participants.length}P`}</PixelText>
          {trip && (
            <PixelText size={10} tone="highlight" preserveCase>
              {formatAmount(trip.totalCost, trip.currency)}
            </PixelText>
          )}
        </View>
      </SunsetScene>
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
});
