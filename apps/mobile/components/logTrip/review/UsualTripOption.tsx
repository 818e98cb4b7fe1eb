import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import type { Trip } from '@/lib/api/generated';
import { findRouteWithOtherUsual } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';

/** Renders nothing unless `trip` differs from the usual trip of its saved route. */
export function UsualTripOption({ form, trip }: { form: TripForm; trip: Trip }) {
  const route = findRouteWithOtherUsual(trip, form.context);
  if (!route) return null;
  return (
    <Card flush>
      <CheckboxRow
        label="Make this the usual"
        subtitle={`${route.name} repeats with this car, crew and extra costs from now on.`}
        value={form.values.shouldSetUsualTrip}
        onValueChange={(shouldSetUsualTrip) => form.setValues({ shouldSetUsualTrip })}
      />
    </Card>
  );
}
