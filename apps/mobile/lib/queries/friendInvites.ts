import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/lib/session/AccountContext';
import { addFriend, type UserSummary } from '@/lib/api/generated';

export function useAddFriend() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: async (code: string): Promise<UserSummary> =>
      (await addFriend({ client, body: { code } })).data.user,
    onSuccess: () => void engine.requestPartialSync('ledger'),
  });
}
