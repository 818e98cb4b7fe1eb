import { useMemo } from 'react';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { useProfile } from '@/lib/queries/profile';
import { useRoutes } from '@/lib/queries/routes';
import { useVehicles } from '@/lib/queries/vehicles';
import { useUserLabeler } from '@/lib/users/useUserLabeler';
import { listContacts } from './candidates';
import { buildUserLabels, type TripFormContext } from './context';
import { useKnownUsers } from './useKnownUsers';

/** `context` is undefined until all of its data has loaded, from the cache or the server. */
export function useTripFormContext(previousTrip: Trip | null = null, editedTrip = previousTrip) {
  const { data: profile, error: profileError } = useProfile();
  const { ledger, error: ledgerError } = useLedger();
  const { vehicles, error: vehiclesError } = useVehicles();
  const { routes, error: routesError } = useRoutes();
  const knownUsers = useKnownUsers(ledger);
  const getUserLabel = useUserLabeler();

  const context = useMemo((): TripFormContext | undefined => {
    if (!profile || !ledger || !vehicles || !routes) return undefined;
    const self = { userId: profile.id, displayName: profile.displayName ?? '' };
    const members = ledger.groups.flatMap((group) => group.members);
    const users = [...ledger.entries, ...members].map(({ user }) => user);
    return {
      userId: profile.id,
      distanceUnit: profile.distanceUnit,
      defaultCurrency: profile.currency,
      vehicles,
      routes,
      groups: ledger.groups,
      groupDefaults: null,
      contacts: listContacts(self, ledger.entries),
      knownUsers,
      userLabels: buildUserLabels(profile.id, users, [previousTrip, editedTrip], getUserLabel),
      previousTrip,
      editedTrip,
    };
  }, [profile, ledger, vehicles, routes, knownUsers, getUserLabel, previousTrip, editedTrip]);

  return { context, error: profileError ?? ledgerError ?? vehiclesError ?? routesError };
}
