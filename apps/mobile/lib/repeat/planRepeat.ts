import type { Trip } from '@/lib/api/generated';
import type { StoredRoute } from '@/lib/sync/resources/routes';
import type { TripFormContext } from '@/lib/tripForm/context';
import { createRouteValues } from '@/lib/tripForm/initialValues';
import { parseTripForm } from '@/lib/tripForm/parseTripForm';

/** Either the trip that one tap logs, or what the user has to check in the form first. */
export type RepeatPlan = { trip: Trip } | { missing: 'vehicle' | 'participant' | 'price' };

/** The route's usual trip, at `tripAt` and at the vehicle's remembered price. */
export function planRepeat(
  route: StoredRoute,
  context: TripFormContext,
  tripAt: string,
): RepeatPlan {
  const values = createRouteValues(route, context);
  if (values.removals.includes('vehicle')) return { missing: 'vehicle' };
  if (values.removals.includes('participant')) return { missing: 'participant' };
  const { trip } = parseTripForm(values, context, tripAt);
  return trip ? { trip } : { missing: 'price' };
}
