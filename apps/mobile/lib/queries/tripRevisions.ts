import { useQuery } from '@tanstack/react-query';
import { listTripChanges, listTripRevisions, type Trip } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { getQueryKey } from '@/lib/sync/queryKeys';

/** The trips that someone else most recently edited or deleted, or removed the user from. */
export function useTripChanges() {
  const { client } = useAccount();
  return useQuery({
    queryKey: getQueryKey('tripChanges'),
    queryFn: async ({ signal }) => (await listTripChanges({ client, signal })).data.trips,
  });
}

export function useTripRevisions({ id, changedAt, status }: Trip) {
  const { client } = useAccount();
  return useQuery({
    queryKey: getQueryKey('tripRevisions', id),
    queryFn: async ({ signal }) =>
      (await listTripRevisions({ client, path: { id }, signal })).data.revisions,
    enabled: changedAt !== null && status !== 'removed',
    gcTime: 0,
  });
}
