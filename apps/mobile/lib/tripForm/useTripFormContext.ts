import { useMemo } from 'react';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { useProfile } from '@/lib/queries/profile';
import { useRoutes } from '@/lib/queries/routes';
import { useVehicles } from '@/lib/queries/vehicles';
import { buildUserLabels, listCandidates, type TripFormContext } from './context';
import { useKnownUsers } from './useKnownUsers';

/** `context` is undefined until all of its data has loaded, from the cache or the server. */
export function useTripFormContext(previousTrip: Trip | null = null, editedTrip = previousTrip) {
  const { data: profile, error: profileError } = useProfile();
  const { ledger, error: ledgerError } = useLedger();
  const { vehicles, error: vehiclesError } = useVehicles();
  const { routes, error: routesError } = useRoutes();
  const knownUsers = useKnownUsers(ledger?.entries);

  const context = useMemo((): TripFormContext | undefined => {
    if (!profile || !ledger || !vehicles || !routes) return undefined;
    const self = { userId: profile.id, displayName: profile.displayName ?? '' };
    return {
      userId: profile.id,
      distanceUnit: profile.distanceUnit,
      defaultCurrency: profile.currency,
      vehicles,
      routes,
      candidates: listCandidates(self, ledger.entries, previousTrip),
      knownUsers,
      userLabels: buildUserLabels(profile.id, ledger.entries, [previousTrip, editedTrip]),
      previousTrip,
      editedTrip,
    };
  }, [profile, ledger, vehicles, routes, knownUsers, previousTrip, editedTrip]);

  return { context, error: profileError ?? ledgerError ?? vehiclesError ?? routesError };
}
