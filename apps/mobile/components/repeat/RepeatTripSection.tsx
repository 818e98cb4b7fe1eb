import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { describeDuplicate, DUPLICATE_TITLE } from '@/components/logTrip/describeDuplicate';
import { TripCompleteOverlay } from '@/components/logTrip/TripCompleteOverlay';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Section } from '@/components/ui/Section';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import { spacing } from '@/lib/theme/tokens';
import type { TripFormContext } from '@/lib/tripForm/context';
import { useTripFormContext } from '@/lib/tripForm/useTripFormContext';
import { RepeatTripCard } from './RepeatTripCard';
import { useRepeatTrip } from './useRepeatTrip';

const MAX_CARD_COUNT = 8;

function RepeatTripList({ routes, context }: { routes: StoredRoute[]; context: TripFormContext }) {
  const format = useLedgerFormat();
  const { repeatRoute, logTrip, duplicate, dismissDuplicate, loggedTrip, closeCelebration } =
    useRepeatTrip();

  function openDuplicate() {
    dismissDuplicate();
    if (duplicate) router.push(`/trips/${duplicate.trip.id}`);
  }

  return (
    <Section title="One-tap laps">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {routes.map((route) => (
          <RepeatTripCard
            key={route.id}
            route={route}
            context={context}
            formatAmount={format.formatAmount}
            onPress={(plan) => repeatRoute(route, plan)}
          />
        ))}
      </ScrollView>
      <ConfirmDialog
        visible={duplicate !== null}
        title={DUPLICATE_TITLE}
        message={duplicate ? describeDuplicate(duplicate.trip, format) : undefined}
        confirmLabel="Log anyway"
        onConfirm={() => duplicate && logTrip(duplicate.plannedTrip)}
        onCancel={dismissDuplicate}
      >
        <Button variant="outline" label="Open it" onPress={openDuplicate} />
      </ConfirmDialog>
      <TripCompleteOverlay trip={loggedTrip} onClose={closeCelebration} />
    </Section>
  );
}

/** The most recently used saved routes. Renders nothing until one has a usual trip. */
export function RepeatTripSection() {
  const { context } = useTripFormContext();
  const routes =
    context?.routes.filter(({ usualTrip }) => usualTrip).slice(0, MAX_CARD_COUNT) ?? [];
  return context && routes.length > 0 ? <RepeatTripList routes={routes} context={context} /> : null;
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
