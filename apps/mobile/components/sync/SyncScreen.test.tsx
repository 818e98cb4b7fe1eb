import { screen, waitFor } from '@testing-library/react-native';
import { recordSettlement } from '@/lib/sync/resources/settlements';
import { createTrip } from '@/lib/sync/resources/trips';
import { buildErrorResponse } from '@/test/fakeApi';
import {
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildSettlement,
  buildStoredTrip,
  buildTripDraft,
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

test('holds a payment that depends on a refused trip', async () => {
  const prepareAccount = (account) => queueTrip(account).then(() => queueSettlement(account));
  await renderScreen(SyncScreen, { ...REFUSED_TRIP, prepareAccount });
  expect(await screen.findByText('ON HOLD')).toBeOnTheScreen();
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
