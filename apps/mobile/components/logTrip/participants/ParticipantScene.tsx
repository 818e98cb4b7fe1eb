import { StyleSheet, View } from 'react-native';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { Card } from '@/components/ui/Card';
import { PixelText } from '@/components/ui/PixelText';
import { spacing } from '@/lib/theme/tokens';
import { listParticipants } from '@/lib/tripForm/candidates';
import type { TripForm } from '@/lib/tripForm/useTripForm';

const MAX_HELMET_COUNT = 6;

/** The participants so far. Its height is fixed, so the rows below never move. */
export function ParticipantScene({ form }: { form: TripForm }) {
  const participants = listParticipants(form.values, form.context);
  const helmets = participants
    .slice(0, MAX_HELMET_COUNT)
    .map(({ userId, kind }) => <UserAvatar key={userId} userId={userId} kind={kind} size={28} />);

  return (
    <Card glow flush>
      <SunsetScene height={104} horizon={0.58} sunScale={0.8} vehicle={helmets}>
        <View style={styles.label}>
          <PixelText size={10}>{`${participants.length}P`}</PixelText>
        </View>
      </SunsetScene>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.md },
});
