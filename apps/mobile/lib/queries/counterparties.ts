import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/lib/session/AccountContext';
import { deleteGuest, removeFriend, type LedgerEntry } from '@/lib/api/generated';

/** Ends a friendship, or deletes one of the user's guests. */
export function useRemoveCounterparty({ user, isOwnGuest }: LedgerEntry) {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: async () => {
      if (isOwnGuest) await deleteGuest({ client, path: { id: user.id } });
      else await removeFriend({ client, path: { userId: user.id } });
    },
    onSettled: () => void engine.requestPartialSync('ledger'),
  });
}
