import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { toTripAt } from '@/lib/dates';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { describeRepeat } from '@/lib/repeat/describeRepeat';
import { planRepeat, type RepeatPlan } from '@/lib/repeat/planRepeat';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { spacing } from '@/lib/theme/tokens';
import type { TripFormContext } from '@/lib/tripForm/context';
import { useGroupContext } from '@/lib/tripForm/useGroupContext';

interface RepeatTripCardProps {
  route: StoredRoute;
  context: TripFormContext;
  formatAmount: MoneyFormatter;
  /** Receives the plan as of the press. */
  onPress: (plan: RepeatPlan) => void;
}

export function RepeatTripCard({
  route,
  context: accountContext,
  formatAmount,
  onPress,
}: RepeatTripCardProps) {
  const isLargeText = useIsLargeText();
  const context = useGroupContext(accountContext, route.usualTrip?.groupId ?? null);
  const planNow = () => planRepeat({ route }, context, { tripAt: toTripAt(new Date()) });
  const plan = planNow();
  const details = describeRepeat(route, plan, context, formatAmount);
  return (
    <Card
      accessibilityLabel={`Repeat ${route.name}: ${details.join(', ')}`}
      onPress={() => onPress(planNow())}
      style={styles.card}
    >
      <Icon name={'trip' in plan ? 'replay' : 'pencil-outline'} tone="highlight" />
      <View style={styles.text}>
        <BodyText bold numberOfLines={isLargeText ? undefined : 1}>
          {route.name}
        </BodyText>
        {details.map((detail) => (
          <BodyText key={detail} size={13} tone="muted" numberOfLines={isLargeText ? undefined : 2}>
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
