import { useQuery } from '@tanstack/react-query';
import { listContacts } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { getRequestOptions } from '@/lib/sync/queries';
import { getQueryKey } from '@/lib/sync/queryKeys';

/** The users who have been on a trip with the signed-in user, former friends included. */
export function useContacts() {
  const account = useAccount();
  return useQuery({
    queryKey: getQueryKey('contacts'),
    queryFn: async () => (await listContacts(getRequestOptions(account))).data.contacts,
    gcTime: 0,
  });
}
