import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '@/lib/api/createApiClient';
import * as api from '@/lib/api/generated';
import { getProfileQuery } from '@/lib/sync/queries';
import type { SecureStorage } from '@/lib/platform/adapters';
import { getAccountKeyPrefix, listKeys } from '@/lib/sync/keyValueStorage';
import { getCacheKey } from '@/lib/sync/queryCache';
import { profileSchema } from '@/lib/sync/records';
import { countUnsentWrites } from '@/lib/sync/writeQueue';
import { openAccount, type Account, type AccountDependencies, type Credentials } from './account';
import {
  CredentialStorageError,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from './credentialStorage';
import { loadSignOutNotice, saveSignOutNotice, type SignOutNotice } from './signOutNoticeStorage';

export interface SessionDependencies extends AccountDependencies {
  secureStorage: SecureStorage;
}

export interface SessionState {
  account: Account | null;
  /** Why no account is open: the phone's storage, or the server. */
  failure: { source: 'storage' | 'server'; error: unknown } | null;
  /** Set when the server refused the previous account's token. It persists across restarts. */
  signOutNotice: SignOutNotice | null;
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
  // One session change at a time: the 401s that follow a deletion then find the account closed.
  const runExclusively = pLimit(1);

  /** False when the request fails: without the server's confirmation, the queue must be kept. */
  async function isAccountDeleted(userId: string): Promise<boolean> {
    try {
      const { data } = await api.getAccountStatus({ client: anonymousClient, query: { userId } });
      return data.isDeleted;
    } catch (error) {
      console.warn('The account status request failed', error);
      return false;
    }
  }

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
      const client = createApiClient({ apiUrl, token });
      // `profileSchema` accepts a newer server's values, which the generated validator rejects.
      const { data } = await api.getProfile({ client, responseValidator: undefined });
      const profile = profileSchema.parse(data);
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
        setState({ signOutNotice: await loadSignOutNotice(storage) });
        const credentials = await loadCredentials(secureStorage);
        if (credentials) setState({ account: await openWithCredentials(credentials) });
        else await createAccount();
      });
    }

    function setSignOutNotice(signOutNotice: SignOutNotice | null): Promise<void> {
      setState({ signOutNotice });
      return saveSignOutNotice(storage, signOutNotice);
    }

    /**
     * Closes the open account and starts a new one. Unless `isDeleted`, the queue stays under the
     * old account's keys, and resumes if that account is recovered.
     */
    function endSession(
      { userId }: Account,
      { isDeleted, notice }: { isDeleted: boolean; notice: SignOutNotice | null },
    ): Promise<void> {
      return reportStorageFailure(async () => {
        await closeAccount();
        await setSignOutNotice(notice);
        if (isDeleted)
          await storage.multiRemove(await listKeys(storage, getAccountKeyPrefix(userId)));
        await deleteCredentials(secureStorage);
        await createAccount();
      });
    }

    /** A 401 follows a revoked session and a deletion alike, so the server is asked which it was. */
    async function handleUnauthorized(token: string) {
      const { account } = getState();
      if (account?.token !== token) return;
      const isDeleted = await isAccountDeleted(account.userId);
      const unsentWriteCount = countUnsentWrites(account.queue.store.getState());
      await endSession(account, { isDeleted, notice: { isDeleted, unsentWriteCount } });
    }

    async function recoverAccount(recoveryCode: string) {
      const { data } = await api.recoverAccount({
        client: anonymousClient,
        body: { recoveryCode },
      });
      await signIn(data.token);
      await reportStorageFailure(() => setSignOutNotice(null));
    }

    async function deleteAccount() {
      const { account } = getState();
      if (!account) throw new Error('deleteAccount was called with no open account');
      await api.deleteAccount({ client: account.client });
      await endSession(account, { isDeleted: true, notice: null });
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
