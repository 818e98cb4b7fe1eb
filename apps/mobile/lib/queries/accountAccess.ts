import { useMutation } from '@tanstack/react-query';
import { useAccount } from '@/lib/session/AccountContext';
import { createRecoveryCode, deleteOtherSessions } from '@/lib/api/generated';

export function useCreateRecoveryCode() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: async () => (await createRecoveryCode({ client })).data.recoveryCode,
    onSuccess: () => void engine.requestSync(),
    // The code is a secret, so the mutation cache drops it on reset.
    gcTime: 0,
  });
}

export function useDeleteOtherSessions() {
  const { client } = useAccount();
  return useMutation({ mutationFn: () => deleteOtherSessions({ client }) });
}
