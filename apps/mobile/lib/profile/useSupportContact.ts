import { useQuery } from '@tanstack/react-query';
import { getSupport } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { getRequestOptions } from '@/lib/sync/queries';
import { getQueryKey } from '@/lib/sync/queryKeys';
import { supportSchema } from '@/lib/sync/records';

/** The operator's email address, or null if none is configured. It is cached for offline use. */
export function useSupportContact() {
  const account = useAccount();
  return useQuery({
    queryKey: getQueryKey('support'),
    queryFn: async () => supportSchema.parse((await getSupport(getRequestOptions(account))).data),
    select: ({ supportContact }) => supportContact,
  });
}
