import { formatDistance, LIMITS } from '@pitsplit/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NextPageStatus } from '@/components/trips/NextPageStatus';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { Trip } from '@/lib/api/generated';
import { formatDay, parseTripAt } from '@/lib/dates';
import { buildTripSelection } from '@/lib/expenses/tripSelection';
import type { ExpenseForm } from '@/lib/expenses/useExpenseForm';
import { useTripPicker } from '@/lib/expenses/useTripPicker';
import { formatCount } from '@/lib/formatCount';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { spacing } from '@/lib/theme/tokens';
import { getVehicleKey, getVehicleOwnerId } from '@/lib/trips/tripVehicle';

interface TripSelectionSheetProps {
  form: ExpenseForm;
  format: LedgerFormat;
  onDismissed: () => void;
}

/** Chooses the trips of a split by distance. Opens when mounted. */
export function TripSelectionSheet({ form, format, onDismissed }: TripSelectionSheetProps) {
  const [isOpen, setIsOpen] = useState(true);
  const picker = useTripPicker(form);
  const { choice, trips, vehicleTrips, selectedTrips, status } = picker;
  const isOverLimit = selectedTrips.length > LIMITS.expenseTripIds;
  const isSinceFillUp = (vehicleKey?: string) =>
    choice.type === 'sinceFillUp' && choice.vehicleKey === vehicleKey;

  function getVehicleName(trip: Trip): string {
    const owner = form.users.find(({ id }) => id === getVehicleOwnerId(trip));
    const nickname = trip.vehicleSnapshot.nickname || 'car';
    if (!owner) return nickname;
    return `${owner.id === format.viewerId ? 'Your' : `${format.getUserLabel(owner)}’s`} ${nickname}`;
  }

  function applySelection() {
    const tripSelection = isSinceFillUp() ? null : buildTripSelection(selectedTrips);
    form.setValues({ splitMode: 'distance', tripSelection });
    setIsOpen(false);
  }

  return (
    <Sheet
      visible={isOpen}
      title="Choose laps"
      onClose={() => setIsOpen(false)}
      onDismissed={onDismissed}
      footer={
        <>
          {isOverLimit && <FieldError message={`Choose at most ${LIMITS.expenseTripIds} laps.`} />}
          <Button
            label={
              selectedTrips.length > 0
                ? `Use ${formatCount(selectedTrips.length, 'lap')}`
                : 'No laps chosen'
            }
            loading={status === 'loading'}
            disabled={selectedTrips.length === 0 || isOverLimit}
            onPress={applySelection}
          />
        </>
      }
    >
      {status === 'failed' && (
        <Notice
          kind="warning"
          message="Only the laps on this phone are listed, and only they will count."
        />
      )}
      {trips.length > 0 && (
        <>
          <Section title="Since the last fill-up">
            <View role="radiogroup" aria-label="Since the last fill-up" style={styles.chips}>
              <Chip
                role="radio"
                label="All laps"
                selected={isSinceFillUp()}
                onPress={() => picker.selectSinceFillUp()}
              />
              {vehicleTrips.length > 1 &&
                vehicleTrips.map((trip) => (
                  <Chip
                    key={trip.id}
                    role="radio"
                    icon="car-side"
                    label={getVehicleName(trip)}
                    selected={isSinceFillUp(getVehicleKey(trip))}
                    onPress={() => picker.selectSinceFillUp(getVehicleKey(trip))}
                  />
                ))}
            </View>
          </Section>
          <Section title="Laps" action={{ label: 'Untick all', onPress: picker.clearSelection }}>
            <ListGroup>
              {trips.map((trip) => (
                <CheckboxRow
                  key={trip.id}
                  label={format.getTripTitle(trip)}
                  subtitle={`${formatDay(parseTripAt(trip.tripAt))} · ${getVehicleName(trip)}`}
                  trailing={formatDistance(trip.totalKm, format.distanceUnit)}
                  value={selectedTrips.includes(trip)}
                  onValueChange={(isSelected) => picker.toggleTrip(trip.id, isSelected)}
                />
              ))}
            </ListGroup>
          </Section>
        </>
      )}
      {trips.length === 0 && status === 'loading' && <SkeletonRows />}
      {trips.length === 0 && status === 'complete' && !form.timeline.pagination.hasNextPage && (
        <BodyText tone="muted" align="center">
          This group has no laps yet. Log one first, or split this cost another way.
        </BodyText>
      )}
      <NextPageStatus pagination={form.timeline.pagination} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
