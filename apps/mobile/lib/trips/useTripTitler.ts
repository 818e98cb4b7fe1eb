import { useCallback } from 'react';
import type { Trip } from '@/lib/api/generated';
import { useRoutes } from '@/lib/queries/routes';
import { getTripTitle, type TitledTrip } from './describeTrip';

export type TripTitler = (trip: TitledTrip & Pick<Trip, 'routeId'>) => string;

/** Returns `getTripTitle` with the names of the user's saved routes. A list calls it once. */
export function useTripTitler(): TripTitler {
  const { routes } = useRoutes();
  return useCallback(
    (trip) => getTripTitle(trip, routes?.find(({ id }) => id === trip.routeId)?.name),
    [routes],
  );
}
