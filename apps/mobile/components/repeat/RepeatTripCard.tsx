import { formatDistance, getTotalKm } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { SavedRoute } from '@/lib/api/generated';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { RepeatPlan } from '@/lib/repeat/planRepeat';
import { spacing } from '@/lib/theme/tokens';
import type { TripFormContext } from '@/lib/tripForm/context';
import { listParticipantNames } from '@/lib/trips/describeTrip';

const MISSING_MESSAGES = {
  vehicle: 'Pick a ride first',
  participant: 'Check the crew first',
  price: 'Enter the price first',
};

interface RepeatTripCardProps {
  route: SavedRoute;
  plan: RepeatPlan;
  context: TripFormContext;
  formatAmount: MoneyFormatter;
  onPress: () => void;
}

function listDetails({ route, plan, context, formatAmount }: RepeatTripCardProps): string[] {
  const { userId, distanceUnit } = context;
  if ('missing' in plan) {
    const totalKm = getTotalKm(route.distanceKm, route.lastTrip?.isReturn ?? false);
    return [formatDistance(totalKm, distanceUnit), MISSING_MESSAGES[plan.missing]];
  }
  const { trip } = plan;
  return [
    `${formatDistance(trip.totalKm, distanceUnit)} · ${formatAmount(trip.totalCost, trip.currency)}`,
    `With ${listParticipantNames(trip, userId, (participant) => participant.userId !== userId)}`,
  ];
}

export function RepeatTripCard(props: RepeatTripCardProps) {
  const { route, plan, onPress } = props;
  const details = listDetails(props);
  return (
    <Card
      accessibilityLabel={`Repeat ${route.name}: ${details.join(', ')}`}
      onPress={onPress}
      style={styles.card}
    >
      <Icon name={'trip' in plan ? 'replay' : 'pencil-outline'} tone="highlight" />
      <View style={styles.text}>
        <BodyText bold numberOfLines={1}>
          {route.name}
        </BodyText>
        {details.map((detail) => (
          <BodyText key={detail} size={13} tone="muted" numberOfLines={2}>
            {detail}
          </BodyText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: 170,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flexShrink: 1 },
});
