import { useQuery } from '@tanstack/react-query';
import { listContacts } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { getQueryKey } from '@/lib/sync/queryKeys';

/** The users who have been on a trip with the signed-in user, former friends included. */
export function useContacts() {
  const { client } = useAccount();
  return useQuery({
    queryKey: getQueryKey('contacts'),
    queryFn: async ({ signal }) => (await listContacts({ client, signal })).data.contacts,
    gcTime: 0,
  });
}
