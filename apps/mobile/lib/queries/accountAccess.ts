import { useMutation } from '@tanstack/react-query';
import {
  confirmRecoveryCode,
  createPendingRecoveryCode,
  deleteOtherSessions,
} from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { getProfileQuery, getRequestOptions } from '@/lib/sync/queries';
import { profileSchema } from '@/lib/sync/records';

/** A recovery code is a secret, so the mutation cache drops it on reset. */
const SECRET_MUTATION_OPTIONS = { gcTime: 0 };

/** The current code stays valid until `useConfirmRecoveryCode` succeeds with the new one. */
export function useCreatePendingRecoveryCode() {
  const { client } = useAccount();
  return useMutation({
    ...SECRET_MUTATION_OPTIONS,
    mutationFn: async () => (await createPendingRecoveryCode({ client })).data.recoveryCode,
  });
}

export function useConfirmRecoveryCode() {
  const account = useAccount();
  return useMutation({
    ...SECRET_MUTATION_OPTIONS,
    mutationFn: (recoveryCode: string) =>
      confirmRecoveryCode({ ...getRequestOptions(account), body: { recoveryCode } }),
    onSuccess: ({ data }) =>
      account.queryClient.setQueryData(
        getProfileQuery(account).queryKey,
        profileSchema.parse(data),
      ),
  });
}

export function useDeleteOtherSessions() {
  const { client } = useAccount();
  return useMutation({ mutationFn: () => deleteOtherSessions({ client }) });
}
