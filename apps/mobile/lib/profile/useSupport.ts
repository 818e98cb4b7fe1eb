import { useQuery } from '@tanstack/react-query';
import { getSupport } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';

/** The operator's name and support contact, from the server's configuration. */
export function useSupport() {
  const { client } = useAccount();
  return useQuery({
    queryKey: ['support'],
    queryFn: async ({ signal }) => (await getSupport({ client, signal })).data,
  });
}
