import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import {
  blockUser,
  listBlockedUsers,
  previewBlockReversal,
  unblockUser,
  type BlockInput,
} from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { getRequestOptions } from '@/lib/sync/queries';
import { getQueryKey } from '@/lib/sync/queryKeys';
import { userSummarySchema } from '@/lib/sync/records';
import { useLedger } from './ledger';

/** Reversing thousands of trips takes longer than the default timeout allows. */
const BLOCK_TIMEOUT_MS = 120_000;

/** The users whom the signed-in user has blocked, most recent first. */
export function useBlockedUsers() {
  const account = useAccount();
  return useQuery({
    queryKey: getQueryKey('blocks'),
    queryFn: async () => {
      const { data } = await listBlockedUsers(getRequestOptions(account));
      return account.schemas.listOf(userSummarySchema).parse(data.users);
    },
  });
}

/** What blocking `userId` with `reverseEntries` would do. Each new ledger requests it again. */
export function useBlockReversal(userId: string) {
  const ledgerSequence = useLedger().ledger?.ledgerSequence;
  const { client } = useAccount();
  return useQuery({
    queryKey: ['blockReversal', userId, ledgerSequence],
    queryFn: async () => (await previewBlockReversal({ client, path: { userId } })).data,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useBlockUser() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: (body: BlockInput) => blockUser({ client, body, timeout: BLOCK_TIMEOUT_MS }),
    onSettled: () => void engine.requestPartialSync('ledger'),
  });
}

export function useUnblockUser() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: (userId: string) => unblockUser({ client, path: { userId } }),
    onSettled: () => void engine.requestPartialSync('ledger'),
  });
}
