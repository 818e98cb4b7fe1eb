import { act } from '@testing-library/react-native';
import { createTrip } from '@/lib/sync/resources/trips';
import { buildTripDraft } from '@/test/fixtures';
import { buildFeedLedger } from '@/test/ledgerFeed';
import { renderScreen } from '@/test/renderScreen';

/** Logs a trip. During the refresh, an event arrives with the id that `getWriteId` gives. */
async function countLedgerReads(getWriteId) {
  const { api, account, sockets } = await renderScreen(() => null);
  api.replies['POST /trips'] = ({ body }) => body;
  api.replies['GET /ledger'] = () => {
    const writeId = getWriteId(api.listRequests('POST /trips')[0]);
    sockets[0].receiveEvent('ledger.changed', { resource: 'ledger', writeId });
    api.replies['GET /ledger'] = buildFeedLedger();
    return buildFeedLedger();
  };
  api.requests.length = 0;

  await act(() => createTrip(account, buildTripDraft()));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return api.listRequests('GET /ledger').length;
}

it('starts no second sync for the event of this phone’s write', async () => {
  expect(await countLedgerReads(({ headers }) => headers['idempotency-key'])).toBe(1);
});

it('syncs again for the event of another phone’s write', async () => {
  expect(await countLedgerReads(() => 'other-write')).toBe(2);
});
