import type { Dayjs } from 'dayjs';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { Trip } from '@/lib/api/generated';
import { useGroupEntries } from '@/lib/queries/groups';
import { useRecentTrips, useTripHistory } from '@/lib/queries/trips';
import { useAccount } from '@/lib/session/AccountContext';
import { isTripOfSource, type CatchUpSource } from './sources';
import { DAYS_PER_WEEK, toDateKey } from './weeks';

/**
 * Finds the trip of `source` on a day of the week. `isComplete` is false while some of the week's
 * trips are loading, or cannot be loaded.
 */
export function useLoggedTrips(source: CatchUpSource, weekStart: Dayjs) {
  const { userId } = useAccount();
  // A day on each side covers every UTC offset.
  const from = `${toDateKey(weekStart.subtract(1, 'day'))}T00:00:00Z`;
  const to = `${toDateKey(weekStart.add(DAYS_PER_WEEK + 1, 'day'))}T00:00:00Z`;
  const history = useTripHistory(useMemo(() => ({ from, to }), [from, to]));
  const { trips: recentTrips = [] } = useRecentTrips();

  // The history lacks the group's trips that the user was not on.
  const group = useGroupEntries(source.groupId);
  const groupTrips = group.knownItems.flatMap((item) => (item.type === 'trip' ? [item.trip] : []));
  const hasEarlierTrip = groupTrips.some(({ tripAt }) => Date.parse(tripAt) < Date.parse(from));
  const pagination = source.groupId === null ? history.pagination : group.pagination;
  const needsNextPage = pagination.hasNextPage && !hasEarlierTrip;
  const isIdle = !pagination.isFetchingNextPage && !pagination.isNextPageError;
  const loadNextPage = useEffectEvent(pagination.loadNextPage);
  useEffect(() => {
    if (needsNextPage && isIdle) loadNextPage();
  }, [needsNextPage, isIdle]);

  const isLoaded =
    source.groupId === null ? history.trips && !history.isPartial : group.items !== undefined;
  const trips: Trip[] = [...groupTrips, ...(history.trips ?? recentTrips)];
  return {
    isComplete: Boolean(isLoaded) && !needsNextPage,
    findLoggedTrip: (dateKey: string) =>
      trips.find((trip) => trip.tripAt.startsWith(dateKey) && isTripOfSource(trip, source, userId)),
  };
}
