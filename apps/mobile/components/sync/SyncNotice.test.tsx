import { act, screen } from '@testing-library/react-native';
import { createTrip } from '@/lib/sync/resources/trips';
import { buildErrorResponse } from '@/test/fakeApi';
import { buildStoredTrip, buildTripDraft } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { SyncNotice } from './SyncNotice';

test('shows the offline notice beside a failed write', async () => {
  const { api, adapters } = await renderScreen(SyncNotice, {
    replies: { 'POST /trips': buildErrorResponse(409, 'participant_not_friend') },
    prepareAccount: (account) => createTrip(account, buildTripDraft()),
  });
  await screen.findByText(/couldn’t be saved/);

  api.isOffline = true;
  await act(async () => adapters.setOnline(false));

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test('names the server as the cause when the phone has a network', async () => {
  await renderScreen(SyncNotice, { replies: { 'GET /ledger': undefined } });

  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
});

test('asks for an update when a row cannot be read', async () => {
  const trips = [{ ...buildStoredTrip(), currency: 'XTS' }];

  await renderScreen(SyncNotice, { replies: { 'GET /trips': { trips, nextCursor: null } } });

  expect(await screen.findByText('Update PitSplit')).toBeOnTheScreen();
});
