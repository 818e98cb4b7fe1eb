import { emitNativeEvent, launchNativeApp } from './launchNativeApp';
import { screen } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { BEA, buildLedger, buildLedgerEntry } from '../fixtures';

const OFFLINE_NOTICE = /^Offline/;
const buildLedgerWithDebt = (netCents) => buildLedger([buildLedgerEntry(BEA, { netCents })]);

const launchApp = () => launchNativeApp({ replies: { 'GET /ledger': buildLedgerWithDebt(600) } });
const setAppState = (state) => emitNativeEvent(AppState.addEventListener, state, 'change');

function setConnected(api, isConnected) {
  api.isOffline = !isConnected;
  return emitNativeEvent(addNetworkStateListener, { isConnected });
}

test('losing the network shows the offline notice', async () => {
  const { api } = await launchApp();
  await setConnected(api, false);
  expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
});

test('regaining the network removes the offline notice', async () => {
  const { api } = await launchApp();
  await setConnected(api, false);
  await setConnected(api, true);
  expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull();
});

test('regaining the network shows a balance that changed meanwhile', async () => {
  const { api } = await launchApp();
  await setConnected(api, false);
  api.replies['GET /ledger'] = buildLedgerWithDebt(900);
  await setConnected(api, true);
  expect(screen.getByRole('button', { name: /Bea/ })).toHaveTextContent(/\$9\.00/);
});

test('returning to the foreground shows a balance that changed meanwhile', async () => {
  const { api } = await launchApp();
  await setAppState('background');
  api.replies['GET /ledger'] = buildLedgerWithDebt(900);
  await setAppState('active');
  expect(screen.getByRole('button', { name: /Bea/ })).toHaveTextContent(/\$9\.00/);
});

test('returning to the foreground replaces the event socket', async () => {
  const { sockets } = await launchApp();
  await setAppState('background');
  await setAppState('active');
  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});
