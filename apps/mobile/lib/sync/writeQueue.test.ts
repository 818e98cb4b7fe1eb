import AsyncStorage from '@react-native-async-storage/async-storage';
import { installFakeApi } from '@/test/fakeApi';
import { ACE, buildTripDraft } from '@/test/fixtures';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import { createTrip } from './resources/trips';

const SECOND_WRITE_KEY = `account/${ACE.id}/queue/2`;

let account;

const logTrip = (destLabel) => createTrip(account, buildTripDraft({ destLabel }));
const listLabels = () => listWrites(account).map((write) => write.payload.entity.destLabel);
const listUnreadableWrites = () => account.queue.store.getState().unreadableWrites;

beforeEach(async () => {
  jest.useFakeTimers();
  installFakeApi();
  account = await openTestAccount();
  await logTrip('first');
  await account.engine.requestSync();
});

describe.each([
  ['truncated', (json) => json.slice(0, 100)],
  ['of an unknown kind', (json) => json.replace('trip.create', 'unknown.create')],
  ['from a newer release', (json) => json.replace(/"version":\d+/, '"version":99')],
])('a stored write that is %s', (_, changeJson) => {
  let storedJson;

  beforeEach(async () => {
    await logTrip('second');
    await account.close();
    storedJson = changeJson(await AsyncStorage.getItem(SECOND_WRITE_KEY));
    await AsyncStorage.setItem(SECOND_WRITE_KEY, storedJson);
    account = await openTestAccount();
  });

  it('leaves the other writes readable', () => {
    expect(listLabels()).toEqual(['first']);
  });

  it('is listed as unreadable', () => {
    expect(listUnreadableWrites()).toMatchObject([{ sequence: 2 }]);
  });

  it('is not overwritten by a later write', async () => {
    await logTrip('third');

    expect(await AsyncStorage.getItem(SECOND_WRITE_KEY)).toBe(storedJson);
  });

  it('is erased when it is discarded', async () => {
    await account.queue.discardUnreadableWrite(listUnreadableWrites()[0]);

    expect(await AsyncStorage.getItem(SECOND_WRITE_KEY)).toBeNull();
  });
});

describe('a kill during a storage write', () => {
  it.each([
    ['before the value is stored', false, ['first']],
    ['after the value is stored', true, ['first', 'second']],
  ])('%s leaves a whole queue', async (_, isStored, expectedLabels) => {
    AsyncStorage.setItem.mockImplementationOnce(async (key, value) => {
      if (isStored) await AsyncStorage.multiSet([[key, value]]);
      return new Promise(() => undefined);
    });
    void logTrip('second');
    await jest.advanceTimersByTimeAsync(0);

    account = await openTestAccount();

    expect(listLabels()).toEqual(expectedLabels);
  });
});
