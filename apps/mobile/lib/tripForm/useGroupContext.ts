import { useMemo } from 'react';
import { useGroupDefaults, useGroupEntries } from '@/lib/queries/groups';
import type { TripFormContext } from './context';

/** `context` with the defaults of `groupId`. A group whose entries cannot be loaded has no trips. */
export function useGroupContext<Context extends TripFormContext | undefined>(
  context: Context,
  groupId: string | null,
): Context {
  const { drivers, rates } = useGroupDefaults(groupId);
  const { items, error } = useGroupEntries(groupId);

  return useMemo(() => {
    if (!context || groupId === null) return context;
    const recentTrips = (items ?? (error ? [] : undefined))?.flatMap((item) =>
      item.type === 'trip' && item.trip.status === 'active' ? [item.trip] : [],
    );
    return { ...context, groupDefaults: { groupId, drivers, rates, recentTrips } };
  }, [context, groupId, drivers, rates, items, error]);
}
