import { useMemo, useState } from 'react';
import type { LedgerEntry } from '@/lib/api/generated';
import { useRecentTrips } from '@/lib/queries/trips';
import type { KnownUser } from './context';

/** Everyone on a recent trip, and everyone whom `entries` has held since the first render. */
export function useKnownUsers(entries: readonly LedgerEntry[] = []): KnownUser[] {
  const { trips } = useRecentTrips();
  const [seenUsers, setSeenUsers] = useState<KnownUser[]>([]);
  const newUsers = entries
    .filter(({ user }) => !seenUsers.some(({ userId }) => userId === user.id))
    .map(({ user, kind }) => ({ userId: user.id, displayName: user.displayName, kind }));
  if (newUsers.length > 0) setSeenUsers([...seenUsers, ...newUsers]);

  return useMemo(
    () => [...(trips?.flatMap((trip) => trip.participants) ?? []), ...seenUsers],
    [trips, seenUsers],
  );
}
