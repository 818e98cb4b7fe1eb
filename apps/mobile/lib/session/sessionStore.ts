import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '@/lib/api/createApiClient';
import * as api from '@/lib/api/generated';
import { getProfileQuery } from '@/lib/sync/queries';
import type { SecureStorage } from '@/lib/platform/adapters';
import { getAccountKeyPrefix, listKeys } from '@/lib/sync/keyValueStorage';
import { getCacheKey } from '@/lib/sync/queryCache';
import { openAccount, type Account, type AccountDependencies, type Credentials } from './account';
import {
  CredentialStorageError,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from './credentialStorage';

export interface SessionDependencies extends AccountDependencies {
  secureStorage: SecureStorage;
}

export interface SessionState {
  account: Account | null;
  /** Why no account is open: the phone's storage, or the server. */
  failure: { source: 'storage' | 'server'; error: unknown } | null;
  /** Set when the server refused the previous account's token. */
  signOutNotice: { unsentWriteCount: number } | null;
  /** Opens the stored account without the network, or creates one. A failure goes to `failure`. */
  startSession: () => Promise<void>;
  /** Switches to the account of `recoveryCode`. Rejects with the request's error or a `CredentialStorageError`. */
  recoverAccount: (recoveryCode: string) => Promise<void>;
  /** Deletes the account on the server and on this phone, then starts a new one. */
  deleteAccount: () => Promise<void>;
}

export function createSessionStore(dependencies: SessionDependencies): StoreApi<SessionState> {
  const { secureStorage, ...accountDependencies } = dependencies;
  const { apiUrl, storage } = accountDependencies;
  const anonymousClient = createApiClient({ apiUrl });
  // One session change at a time: the 401s that follow a deletion then find the account gone.
  const runExclusively = pLimit(1);
  /** The latest deletion that was requested. If its reply is lost, the next 401 confirms it. */
  let deletionRequest: { token: string; requestedAtMs: number } | null = null;

  return createStore<SessionState>((setState, getState) => {
    function openWithCredentials(credentials: Credentials): Promise<Account> {
      return openAccount(credentials, accountDependencies, () => {
        void runExclusively(handleUnauthorized, credentials.token);
      });
    }

    /** Closes the open account, if there is one, and erases its cache. Its queue stays. */
    async function closeAccount() {
      const { account } = getState();
      if (!account) return;
      setState({ account: null });
      await account.close();
      await storage.multiRemove([getCacheKey(account.userId)]);
    }

    /** Runs `task`, and reports its rejection in `failure`. */
    function reportStorageFailure(task: () => Promise<void>): Promise<void> {
      return task().catch((error: unknown) => setState({ failure: { source: 'storage', error } }));
    }

    /** Rejects, with the open account unchanged, unless the credentials of `token` are stored. */
    async function signIn(token: string) {
      const { data: profile } = await api.getProfile({
        client: createApiClient({ apiUrl, token }),
      });
      const credentials = { userId: profile.id, token };
      await saveCredentials(secureStorage, credentials);

      await reportStorageFailure(async () => {
        // Closes first, because `token` may belong to the open account, and so share its queue.
        await closeAccount();
        const account = await openWithCredentials(credentials);
        account.queryClient.setQueryData(getProfileQuery(account).queryKey, profile);
        setState({ account });
      });
    }

    async function createAccount() {
      try {
        const { data } = await api.createAnonymousAccount({ client: anonymousClient });
        await signIn(data.token);
      } catch (error) {
        const source = error instanceof CredentialStorageError ? 'storage' : 'server';
        setState({ failure: { source, error } });
      }
    }

    async function startSession() {
      if (getState().account) return;
      setState({ failure: null });
      await reportStorageFailure(async () => {
        const credentials = await loadCredentials(secureStorage);
        if (credentials) setState({ account: await openWithCredentials(credentials) });
        else await createAccount();
      });
    }

    /** Closes the open account, erases every key under `prefixToErase`, and starts a new account. */
    async function endSession(prefixToErase?: string) {
      await reportStorageFailure(async () => {
        await closeAccount();
        if (prefixToErase) await storage.multiRemove(await listKeys(storage, prefixToErase));
        await deleteCredentials(secureStorage);
        await createAccount();
      });
    }

    function finishDeletion({ userId }: Account): Promise<void> {
      setState({ signOutNotice: null });
      return endSession(getAccountKeyPrefix(userId));
    }

    /** A write made after the request means that the user went on using the account. */
    function isAwaitingDeletion({ token, queue }: Account): boolean {
      if (deletionRequest?.token !== token) return false;
      const { requestedAtMs } = deletionRequest;
      const { writes } = queue.store.getState();
      return writes.every((write) => Date.parse(write.createdAt) <= requestedAtMs);
    }

    /** The queue stays under the old account's keys, and resumes if that account is recovered. */
    async function handleUnauthorized(token: string) {
      const { account } = getState();
      if (account?.token !== token) return;
      if (isAwaitingDeletion(account)) return finishDeletion(account);
      const { writes } = account.queue.store.getState();
      const unsentWrites = writes.filter((write) => write.status !== 'acknowledged');
      setState({ signOutNotice: { unsentWriteCount: unsentWrites.length } });
      await endSession();
    }

    async function recoverAccount(recoveryCode: string) {
      const { data } = await api.recoverAccount({
        client: anonymousClient,
        body: { recoveryCode },
      });
      await signIn(data.token);
      setState({ signOutNotice: null });
    }

    async function deleteAccount() {
      const { account } = getState();
      if (!account) throw new Error('deleteAccount was called with no open account');
      deletionRequest = { token: account.token, requestedAtMs: account.getNowMs() };
      await api.deleteAccount({ client: account.client });
      await finishDeletion(account);
    }

    return {
      account: null,
      failure: null,
      signOutNotice: null,
      startSession: () => runExclusively(startSession),
      recoverAccount: (recoveryCode) => runExclusively(recoverAccount, recoveryCode),
      deleteAccount: () => runExclusively(deleteAccount),
    };
  });
}
