import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { recordSettlement } from '@/lib/sync/resources/settlements';
import { createTrip, updateTrip } from '@/lib/sync/resources/trips';
import { buildErrorResponse } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildSettlement,
  buildStoredTrip,
  buildTripDraft,
  CAL,
} from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderScreen } from '@/test/renderScreen';
import { SyncScreen } from './SyncScreen';

const queueTrip = (account) => createTrip(account, buildTripDraft());
const queueSettlement = (account) =>
  recordSettlement(account, buildLedgerEntry(BEA, { netCents: 5000 }), {
    currency: 'USD',
    amountCents: 2000,
  });

const REFUSED_TRIP = {
  replies: { 'POST /trips': buildErrorResponse(409, 'participant_not_friend') },
  prepareAccount: queueTrip,
};

const findButton = (name) => screen.findByRole('button', { name });

test('shows the time of the last sync when nothing is waiting', async () => {
  await renderScreen(SyncScreen);
  expect(await screen.findByText(/Last synced: Today/)).toBeOnTheScreen();
  expect(screen.getByText('Everything is saved.')).toBeOnTheScreen();
});

test('describes a waiting write', async () => {
  await renderScreen(SyncScreen, { prepareAccount: queueTrip });
  expect(screen.getByTestId('unsent-write')).toHaveTextContent(
    /Home → Lake.*PENDING.*New lap.*\$12\.00/,
  );
});

test('opens the trip form to fix a refused trip', async () => {
  const { user, account } = await renderScreen(SyncScreen, REFUSED_TRIP);
  await user.press(await findButton('Fix'));
  expect(screen).toHavePathname(`/trips/${listWrites(account)[0].payload.entity.id}/edit`);
});

test('sends a refused write again', async () => {
  const { user, api } = await renderScreen(SyncScreen, REFUSED_TRIP);
  const retryButton = await findButton('Retry');
  api.replies['POST /trips'] = buildStoredTrip();
  await user.press(retryButton);
  expect(await screen.findByText('Everything is saved.')).toBeOnTheScreen();
});

test('discards a refused write only after confirmation', async () => {
  const { user, account } = await renderScreen(SyncScreen, REFUSED_TRIP);
  await user.press(await findButton('Discard'));
  expect(listWrites(account)).toHaveLength(1);

  await user.press(await findButton('Discard'));
  await waitFor(() => expect(listWrites(account)).toEqual([]));
});

test('does not hold a payment behind a refused trip', async () => {
  const prepareAccount = (account) => queueTrip(account).then(() => queueSettlement(account));
  await renderScreen(SyncScreen, { ...REFUSED_TRIP, prepareAccount });
  await screen.findByText('FAILED');
  expect(screen.getByText('PENDING')).toBeOnTheScreen();
});

test('lists the held edit that a discard also drops', async () => {
  const trip = buildStoredTrip();
  const { user } = await renderScreen(SyncScreen, {
    async prepareAccount(account, api) {
      await updateTrip(account, trip, { ...trip, price: 2 });
      await updateTrip(account, trip, { ...trip, destLabel: 'Airport' });
      api.replies[`PATCH /trips/${trip.id}`] = buildErrorResponse(409, 'stale_edit');
    },
  });
  await user.press(await findButton('Discard'));
  await findButton('Discard all');
  expect(screen.getByLabelText('Discard this?')).toHaveTextContent(
    /also discards 1.change.*Airport/,
  );
});

test('records a payment anyway after the balance has moved', async () => {
  const replies = {
    'GET /ledger': buildLedger([buildLedgerEntry(BEA, { netCents: -300 })]),
    'POST /settlements': buildErrorResponse(409, 'overpayment'),
  };
  const { user, api } = await renderScreen(SyncScreen, {
    replies,
    prepareAccount: queueSettlement,
  });
  await user.press(await findButton('Record anyway'));

  await waitFor(() => expect(api.listRequests('POST /settlements')).toHaveLength(2));
  expect(api.listRequests('POST /settlements')[1].body).toMatchObject({
    amountCents: 2000,
    allowOverpayment: true,
  });
});

test('distinguishes a payment’s counterparty from a friend of the same name', async () => {
  const entries = [BEA, { ...CAL, displayName: 'Bea' }].map((user) => buildLedgerEntry(user));
  const replies = { 'GET /ledger': buildLedger(entries) };
  await renderScreen(SyncScreen, { replies, prepareAccount: queueSettlement });
  expect(await screen.findByText(/^Bea #\d+ paid you/)).toBeOnTheScreen();
});

test('shows a stored write that cannot be read', async () => {
  await AsyncStorage.setItem(`account/${ACE.id}/queue/1`, '{"version":2,"wri');
  await renderScreen(SyncScreen);
  expect(screen.getByText('Unreadable change')).toBeOnTheScreen();
});

test('records a second payment on top of the newer settlement', async () => {
  const newerSettlement = buildSettlement();
  const lastSettlements = [{ currency: 'USD', settlementId: newerSettlement.id }];
  const replies = {
    'GET /ledger': buildLedger([buildLedgerEntry(BEA, { netCents: 3000, lastSettlements })]),
    'POST /settlements': buildErrorResponse(409, 'newer_settlement'),
  };
  const { user, api } = await renderScreen(SyncScreen, {
    replies,
    prepareAccount: queueSettlement,
  });
  await user.press(await findButton('It’s a second payment'));

  await waitFor(() => expect(api.listRequests('POST /settlements')).toHaveLength(2));
  expect(api.listRequests('POST /settlements')[1].body).toMatchObject({
    amountCents: 2000,
    lastSettlementId: newerSettlement.id,
  });
});
