import { useMemo, useState } from 'react';
import { useRecentTrips } from '@/lib/queries/trips';
import type { ProjectedLedger } from '@/lib/sync/projection/projectLedger';
import type { FormUser } from './context';

/** Everyone on a recent trip, and everyone whom `ledger` has listed since the first render. */
export function useKnownUsers(ledger: ProjectedLedger | undefined): FormUser[] {
  const { trips } = useRecentTrips();
  const [seenUsers, setSeenUsers] = useState<FormUser[]>([]);
  const seenIds = new Set(seenUsers.map(({ userId }) => userId));
  const members = ledger?.groups.flatMap((group) => group.members) ?? [];
  const newUsers = [...(ledger?.entries ?? []), ...members]
    .filter(({ user }) => !seenIds.has(user.id))
    .map(({ user, kind }) => ({ userId: user.id, displayName: user.displayName, kind }));
  if (newUsers.length > 0) setSeenUsers([...seenUsers, ...newUsers]);

  return useMemo(
    () => [...(trips?.flatMap((trip) => trip.participants) ?? []), ...seenUsers],
    [trips, seenUsers],
  );
}
