import { toUsualTrip } from '@pitsplit/shared';
import { buildErrorResponse, installFakeApi } from '@/test/fakeApi';
import {
  ACE,
  buildLedger,
  buildLedgerEntry,
  buildParticipant,
  buildSavedRoute,
  buildSettlement,
  buildTripDraft,
  CAL,
} from '@/test/fixtures';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import { createGuest, renameGuest } from './resources/guests';
import { createRoute } from './resources/routes';
import { recordSettlement } from './resources/settlements';
import { createTrip } from './resources/trips';

const STORED_GUEST = { id: CAL.id, displayName: 'Zoë' };
const GUEST_FIELDS = { kind: 'guest', isFriend: false, isOwnGuest: true };

let api;
let account;
let duplicate;

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi({
    'GET /ledger': buildLedger([buildLedgerEntry(STORED_GUEST, GUEST_FIELDS)]),
    'POST /guests': buildErrorResponse(409, 'duplicate_guest_name'),
    'POST /trips': ({ body }) => body,
    'POST /settlements': buildSettlement(),
  });
  api.isOffline = true;
  account = await openTestAccount();
  duplicate = await createGuest(account, 'zoë');
});

async function syncOnline() {
  api.isOffline = false;
  await account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);
}

function logTripWith(...guests) {
  const riders = guests.map((guest) => buildParticipant(guest, { kind: 'guest' }));
  const participants = [buildParticipant(ACE, { isDriver: true }), ...riders];
  return createTrip(account, buildTripDraft({ participants }));
}

it('drops the create of a guest that another phone has added', async () => {
  await syncOnline();

  expect(listWrites(account)).toEqual([]);
});

it('sends a queued trip with the stored guest', async () => {
  await logTripWith(duplicate);

  await syncOnline();

  expect(api.listRequests('POST /trips')).toMatchObject([
    { body: { participants: [{ userId: ACE.id }, { userId: STORED_GUEST.id }] } },
  ]);
});

it('sends a queued settlement with the stored guest', async () => {
  const entry = buildLedgerEntry(duplicate, { ...GUEST_FIELDS, netCents: 600 });
  await recordSettlement(account, entry, { currency: 'USD', amountCents: 600 });

  await syncOnline();

  expect(api.listRequests('POST /settlements')).toMatchObject([
    { body: { fromUser: STORED_GUEST.id } },
  ]);
});

it('sends a queued route with the stored guest in its usual trip', async () => {
  const usualTrip = toUsualTrip(await logTripWith(duplicate));
  await createRoute(account, buildSavedRoute({ usualTrip }));

  await syncOnline();

  expect(api.listRequests('POST /routes')[0].body.usualTrip.participants).toContainEqual(
    expect.objectContaining({ userId: STORED_GUEST.id }),
  );
});

it.each([
  ['the guest was renamed', () => renameGuest(account, duplicate.id, 'Zoe B')],
  ['a trip has both guests', () => logTripWith(duplicate, STORED_GUEST)],
])('leaves the create failed when %s', async (_, queueWrite) => {
  await queueWrite();

  await syncOnline();

  expect(listWrites(account)[0]).toMatchObject({ kind: 'guest.create', status: 'failed' });
});
