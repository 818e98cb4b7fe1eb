import { useMutation } from '@tanstack/react-query';
import {
  addFriend,
  claimGuest,
  createClaimCode,
  joinGroup,
  previewInvite,
  type UserSummary,
} from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';

/** A claim rewrites the guest's whole history, which can outlast the default timeout. */
const CLAIM_TIMEOUT_MS = 30_000;

/** A mutation, because a query is refetched, and the server counts each lookup of a wrong code. */
export function usePreviewInvite() {
  const { client } = useAccount();
  return useMutation({
    mutationFn: async (code: string) => (await previewInvite({ client, body: { code } })).data,
  });
}

export function useAddFriend() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: async (code: string): Promise<UserSummary> =>
      (await addFriend({ client, body: { code } })).data.user,
    onSuccess: () => void engine.requestPartialSync('ledger'),
  });
}

/** Stays pending until the ledger includes the group, so that its screen can open. */
export function useJoinGroup() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: async (body: { code: string; guestId: string | null }) =>
      (await joinGroup({ client, body, timeout: CLAIM_TIMEOUT_MS })).data,
    onSuccess: () => engine.requestSync(),
  });
}

/** Stays pending until the cache includes the guest's balances and history. */
export function useClaimGuest() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: async (code: string) =>
      (await claimGuest({ client, body: { code }, timeout: CLAIM_TIMEOUT_MS })).data,
    onSuccess: () => engine.requestSync(),
  });
}

export function useCreateClaimCode() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: async (guestId: string) => {
      // The guest may still be in the queue.
      await engine.requestPartialSync();
      return (await createClaimCode({ client, path: { id: guestId } })).data.code;
    },
  });
}
