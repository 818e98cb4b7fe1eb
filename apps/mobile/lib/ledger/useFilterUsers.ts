import { useMemo } from 'react';
import type { UserSummary } from '@/lib/api/generated';
import { useContacts } from '@/lib/queries/contacts';
import { useLedger } from '@/lib/queries/ledger';
import { useRecentTrips } from '@/lib/queries/trips';
import { useAccount } from '@/lib/session/AccountContext';
import { createUserLabeler } from '@/lib/users/userLabels';
import { sortLedgerEntries } from './balances';

/**
 * The labelled users by whom History can filter: the ledger's entries, then everyone else who
 * shared a trip. Offline, those others are the participants of the cached trips.
 */
export function useFilterUsers(): UserSummary[] {
  const { userId: viewerId } = useAccount();
  const { ledger } = useLedger();
  const { trips } = useRecentTrips();
  const { data: contacts } = useContacts();

  return useMemo(() => {
    const participants = (trips ?? [])
      .flatMap((trip) => trip.participants)
      .map(({ userId, displayName }) => ({ id: userId, displayName }));
    const entryUsers = sortLedgerEntries(ledger?.entries ?? []).map(({ user }) => user);
    const usersById = new Map<string, UserSummary>();
    for (const user of [...entryUsers, ...participants, ...(contacts ?? [])]) {
      if (user.id !== viewerId && !usersById.has(user.id)) usersById.set(user.id, user);
    }

    const users = [...usersById.values()];
    const getUserLabel = createUserLabeler(users);
    return users.map((user) => ({ id: user.id, displayName: getUserLabel(user) }));
  }, [ledger, trips, contacts, viewerId]);
}
