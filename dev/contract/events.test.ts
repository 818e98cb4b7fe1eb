import { UNAUTHORIZED_CLOSE_CODE } from '@pitsplit/shared';
import { beforeEach, expect, test } from 'vitest';
import { expectEvent } from './test/expectEvent';
import {
  apiUrl,
  buildVehicle,
  createFriends,
  editTrip,
  listParticipants,
  logTrip,
  payDebt,
} from './test/fixtures';
import { openSocket, subscribeUser } from './test/sockets';

let ace, bea, cal;

beforeEach(async () => {
  [ace, bea, cal] = await createFriends('Ace', 'Bea', 'Cal');
});

test('a valid token is answered with ready', async () => {
  expect((await subscribeUser(apiUrl, ace)).eventTypes[0]).toBe('ready');
});

test('an unknown token closes the socket as unauthorized', async () => {
  const { closeCode } = await openSocket(apiUrl, { type: 'authenticate', token: 'unknown' });
  expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('another first message closes the socket as a policy violation', async () => {
  const { closeCode } = await openSocket(apiUrl, { type: 'subscribe' });
  expect(await closeCode).toBe(1008);
});

test('deleting the account closes its socket as unauthorized', async () => {
  const { closeCode } = await subscribeUser(apiUrl, ace);
  await ace.api.deleteAccount();
  expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('the owner of an invite code receives friend.added', async () => {
  await expectEvent(bea, 'friend.added', () =>
    cal.api.addFriend({ body: { code: bea.inviteCode } }),
  );
});

test('a participant of a new trip receives ledger.changed', async () => {
  await expectEvent(bea, 'ledger.changed', () => logTrip(ace, [bea]));
});

test('a user whom an edit removes receives ledger.changed', async () => {
  const trip = await logTrip(ace, [bea]);
  const participants = listParticipants(ace, [cal]);
  await expectEvent(bea, 'ledger.changed', () => editTrip(ace, trip, { participants }));
});

test('the payee of a settlement receives ledger.changed', async () => {
  await logTrip(ace, [bea]);
  await expectEvent(ace, 'ledger.changed', () => payDebt(bea, ace, 100));
});

test('the friend of a renamed user receives ledger.changed', async () => {
  await expectEvent(bea, 'ledger.changed', () =>
    ace.api.updateProfile({ body: { displayName: 'Max' } }),
  );
});

test('the owner of a new vehicle receives ledger.changed', async () => {
  await expectEvent(ace, 'ledger.changed', () => ace.api.createVehicle({ body: buildVehicle() }));
});
