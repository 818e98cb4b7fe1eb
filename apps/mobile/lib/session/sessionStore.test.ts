import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTrip } from '@/lib/sync/resources/trips';
import { getAccountKeyPrefix, listKeys } from '@/lib/sync/keyValueStorage';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { buildErrorResponse, FakeResponse, installFakeApi } from '@/test/fakeApi';
import { ACE, BEA, buildProfile, buildStoredTrip, buildTripDraft } from '@/test/fixtures';
import { CredentialStorageError, saveCredentials } from './credentialStorage';
import { createSessionStore } from './sessionStore';

const USER_BY_TOKEN = { old: ACE, recovered: ACE, new: BEA };

let api;
let secureStorage;
let store;
let refusedReply;

const getToken = ({ headers }) => headers.Authorization?.replace('Bearer ', '');

function createTestStore() {
  return createSessionStore({
    apiUrl: 'http://api.test',
    secureStorage,
    storage: AsyncStorage,
    createUuid: randomUUID,
    getNowMs: () => Date.now(),
  });
}

async function restartApp() {
  await store.getState().account?.close();
  store = createTestStore();
  await store.getState().startSession();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  refusedReply = undefined;
  api = installFakeApi({
    'POST /auth/anonymous': { token: 'new' },
    'POST /auth/recover': { token: 'recovered' },
    'GET /auth/account-status': { isDeleted: false },
    'DELETE /me': new FakeResponse(204),
    'GET /me': (request) =>
      (getToken(request) === 'old' && refusedReply) ||
      buildProfile(USER_BY_TOKEN[getToken(request)]),
  });
  ({ secureStorage } = createFakeAdapters());
  store = createTestStore();
});

afterEach(() => store.getState().account?.close());

async function syncAccount() {
  await store.getState().account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);
}

describe('without stored credentials', () => {
  it('creates an account', async () => {
    await store.getState().startSession();

    expect(store.getState().account).toMatchObject({ userId: BEA.id, token: 'new' });
  });

  it('opens an account whose currency this release does not know', async () => {
    api.replies['GET /me'] = buildProfile({ ...BEA, currency: 'XTS' });

    await store.getState().startSession();

    expect(store.getState().account).toMatchObject({ userId: BEA.id });
  });

  it('reports secure storage that refuses the new credentials', async () => {
    secureStorage.setItem.mockRejectedValueOnce(new Error('keychain locked'));

    await store.getState().startSession();

    expect(store.getState()).toMatchObject({ account: null, failure: { source: 'storage' } });
  });

  it('reports an unreachable server', async () => {
    api.isOffline = true;

    await store.getState().startSession();

    expect(store.getState()).toMatchObject({ account: null, failure: { source: 'server' } });
  });
});

it('creates no account when secure storage is unreadable', async () => {
  secureStorage.getItem.mockRejectedValueOnce(new Error('keychain locked'));

  await store.getState().startSession();

  expect(store.getState()).toMatchObject({ account: null, failure: { source: 'storage' } });
});

it.each(['{"isDele', '{"unsentWriteCount":"1"}'])('ignores the stored notice %s', async (json) => {
  jest.spyOn(console, 'warn').mockReturnValueOnce();
  await AsyncStorage.setItem('pitsplit.signOutNotice', json);

  await store.getState().startSession();

  expect(store.getState()).toMatchObject({ account: { token: 'new' }, signOutNotice: null });
});

describe('with stored credentials', () => {
  beforeEach(async () => {
    await saveCredentials(secureStorage, { userId: ACE.id, token: 'old' });
    await store.getState().startSession();
  });

  it('opens the account without a request', () => {
    expect(store.getState().account.userId).toBe(ACE.id);
    expect(api.requests).toEqual([]);
  });

  it.each([
    ['a 401 page from a proxy', new FakeResponse(401, '<html></html>', 'text/html')],
    ['a database failure', buildErrorResponse(503, 'database_unavailable')],
  ])('stays signed in after %s', async (_, reply) => {
    refusedReply = reply;

    await syncAccount();

    expect(store.getState().account.token).toBe('old');
  });

  it('keeps the account when secure storage refuses the recovered credentials', async () => {
    secureStorage.setItem.mockRejectedValueOnce(new Error('keychain locked'));

    await expect(store.getState().recoverAccount('CODE')).rejects.toThrow(CredentialStorageError);

    expect(store.getState().account.token).toBe('old');
  });

  it('keeps only the queue when another account is recovered', async () => {
    await createTrip(store.getState().account, buildTripDraft());
    await syncAccount();
    api.replies['POST /auth/recover'] = { token: 'new' };

    await store.getState().recoverAccount('CODE');

    expect(await listKeys(AsyncStorage, getAccountKeyPrefix(ACE.id))).toEqual([
      expect.stringContaining('/queue/'),
    ]);
  });

  it('sends a queued trip once when the open account is recovered', async () => {
    await createTrip(store.getState().account, buildTripDraft());
    await syncAccount();
    await store.getState().recoverAccount('CODE');
    api.requests.length = 0;
    api.replies['POST /trips'] = buildStoredTrip();

    await syncAccount();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(api.listRequests('POST /trips').map(getToken)).toEqual(['recovered']);
  });

  it('erases all of its keys when the account is deleted', async () => {
    await createTrip(store.getState().account, buildTripDraft());
    await syncAccount();

    await store.getState().deleteAccount();

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(ACE.id))).toEqual([]);
  });

  describe('when a deletion gets no reply and a 401 follows', () => {
    const listAccountKeys = () => listKeys(AsyncStorage, getAccountKeyPrefix(ACE.id));

    beforeEach(async () => {
      await createTrip(store.getState().account, buildTripDraft());
      api.replies['DELETE /me'] = undefined;
      await expect(store.getState().deleteAccount()).rejects.toThrow('Network Error');
      refusedReply = buildErrorResponse(401, 'unauthorized');
    });

    it('erases the queue if the server deleted the account', async () => {
      api.replies['GET /auth/account-status'] = { isDeleted: true };

      await syncAccount();

      expect(await listAccountKeys()).toEqual([]);
    });

    it('reports the deletion if the server deleted the account', async () => {
      api.replies['GET /auth/account-status'] = { isDeleted: true };

      await syncAccount();

      expect(store.getState().signOutNotice).toEqual({ isDeleted: true, unsentWriteCount: 1 });
    });

    it('keeps the queue if the account still exists', async () => {
      await syncAccount();

      expect(await listAccountKeys()).toHaveLength(1);
    });

    it('keeps the queue if the account status is unavailable', async () => {
      jest.spyOn(console, 'warn').mockReturnValueOnce();
      api.replies['GET /auth/account-status'] = undefined;

      await syncAccount();

      expect(await listAccountKeys()).toHaveLength(1);
    });
  });

  it('keeps the queue when the deletion itself gets a 401 for a revoked session', async () => {
    await createTrip(store.getState().account, buildTripDraft());
    api.replies['DELETE /me'] = buildErrorResponse(401, 'unauthorized');

    await expect(store.getState().deleteAccount()).rejects.toThrow('401');
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().signOutNotice).toEqual({ isDeleted: false, unsentWriteCount: 1 });
  });

  it('counts an unreadable write as unsent after a 401', async () => {
    await createTrip(store.getState().account, buildTripDraft());
    const [writeKey] = await listKeys(AsyncStorage, `${getAccountKeyPrefix(ACE.id)}queue/`);
    await store.getState().account.close();
    await AsyncStorage.setItem(writeKey, '{"truncated');
    await restartApp();
    refusedReply = buildErrorResponse(401, 'unauthorized');

    await syncAccount();

    expect(store.getState().signOutNotice.unsentWriteCount).toBe(1);
  });

  describe('after a 401 from the API, with a queued trip', () => {
    beforeEach(async () => {
      await createTrip(store.getState().account, buildTripDraft());
      await syncAccount();
      refusedReply = buildErrorResponse(401, 'unauthorized');
      await syncAccount();
      api.requests.length = 0;
      api.replies['POST /trips'] = buildStoredTrip();
    });

    it('starts a new account', () => {
      expect(store.getState().account.token).toBe('new');
    });

    it('reports the unsent write', () => {
      expect(store.getState().signOutNotice).toEqual({ isDeleted: false, unsentWriteCount: 1 });
    });

    it('keeps the notice across a restart', async () => {
      await restartApp();

      expect(store.getState().signOutNotice).toEqual({ isDeleted: false, unsentWriteCount: 1 });
    });

    it('removes the stored notice once an account is recovered', async () => {
      await store.getState().recoverAccount('CODE');
      await restartApp();

      expect(store.getState().signOutNotice).toBeNull();
    });

    it('does not send the trip as the new account', async () => {
      await syncAccount();

      expect(api.listRequests('POST /trips')).toEqual([]);
    });

    it('sends the trip once the old account is recovered', async () => {
      await store.getState().recoverAccount('CODE');
      await syncAccount();

      expect(api.listRequests('POST /trips').map(getToken)).toEqual(['recovered']);
    });
  });
});
