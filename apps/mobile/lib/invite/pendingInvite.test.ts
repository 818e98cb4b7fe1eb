import AsyncStorage from '@react-native-async-storage/async-storage';
import { setPendingInviteCode, usePendingInviteStore } from './pendingInvite';

const STORAGE_KEY = 'pitsplit.pendingInvite';
const STORED_INVITE = '{"state":{"code":"K7QM2X"},"version":0}';

async function loadStoredInvite(json, currentCode = null) {
  setPendingInviteCode(currentCode);
  await AsyncStorage.setItem(STORAGE_KEY, json);
  await usePendingInviteStore.persist.rehydrate();
  return usePendingInviteStore.getState().code;
}

test('stores a code in version 0', async () => {
  setPendingInviteCode('K7QM2X');
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(STORED_INVITE);
});

test('loads the stored code', async () => {
  expect(await loadStoredInvite(STORED_INVITE)).toBe('K7QM2X');
});

test('prefers a code that arrived before the stored one loaded', async () => {
  expect(await loadStoredInvite(STORED_INVITE, 'NEW234')).toBe('NEW234');
});

test.each(['{"state":{"co', '{"state":{"code":7},"version":0}'])('ignores %s', async (json) => {
  expect(await loadStoredInvite(json)).toBeNull();
});
