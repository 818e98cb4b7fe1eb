import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/lib/session/AccountContext';
import {
  addContactAsFriend,
  deleteGuest,
  removeFriend,
  type LedgerEntry,
} from '@/lib/api/generated';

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

/** Befriends a user with whom the signed-in user has shared a trip or a group. */
export function useAddContactAsFriend() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: (userId: string) => addContactAsFriend({ client, path: { userId } }),
    onSettled: () => void engine.requestPartialSync('ledger'),
  });
}
