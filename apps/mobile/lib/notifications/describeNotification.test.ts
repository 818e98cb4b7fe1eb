import { ACE, BEA, buildKnownUser, CAL } from '@/test/fixtures';
import { buildNotification } from '@/test/notificationFixtures';
import {
  getNotificationDetail,
  getNotificationPath,
  getNotificationTitle,
} from './describeNotification';

const FORMAT = { viewerId: ACE.id, getUserLabel: (user) => user.displayName };
const CREATED_AT = '2027-01-10T12:00:00.000Z';
const GROUP = { id: 'group-1', name: 'Alps' };
const TRIP = { id: 'trip-1', creatorId: BEA.id, tripAt: CREATED_AT };
const OWN_TRIP = { ...TRIP, creatorId: ACE.id };
const EXPENSE = {
  id: 'expense-1',
  creatorId: BEA.id,
  kind: 'ferry',
  title: '',
  spentAt: CREATED_AT,
};

const buildPayment = (fromUser, toUser) => ({ settlement: { id: 'payment-1', fromUser, toUser } });
const buildItem = (type, fields) =>
  buildNotification({ type, createdAt: CREATED_AT, trip: null, ...fields });

it.each([
  ['trip_created', { trip: TRIP }, 'Bea added you to a lap', '/trips/trip-1'],
  ['trip_user_added', { trip: TRIP }, 'Bea added you to a lap', '/trips/trip-1'],
  ['trip_user_removed', { trip: TRIP }, 'Bea took you off a lap', '/trips/trip-1'],
  ['trip_edited', { trip: TRIP }, 'Bea edited a lap', '/trips/trip-1'],
  ['trip_deleted', { trip: TRIP }, 'Bea deleted a lap', '/trips/trip-1'],
  ['trip_declined', { trip: OWN_TRIP }, 'Bea wasn’t on your lap', '/trips/trip-1'],
  ['trip_undeclined', { trip: OWN_TRIP }, 'Bea was on your lap after all', '/trips/trip-1'],
  ['expense_created', { expense: EXPENSE }, 'Bea added Ferry', '/expenses/expense-1'],
  ['expense_declined', { expense: EXPENSE }, 'Bea wasn’t part of Ferry', '/expenses/expense-1'],
  ['expense_edited', {}, 'Bea edited a cost', null],
  [
    'settlement_recorded',
    buildPayment(BEA, ACE),
    'Bea paid you',
    `/users/${BEA.id}?settlementId=payment-1`,
  ],
  [
    'settlement_recorded',
    buildPayment(CAL, BEA),
    'Cal paid Bea',
    `/users/${CAL.id}?settlementId=payment-1`,
  ],
  [
    'settlement_voided',
    { ...buildPayment(ACE, BEA), group: GROUP },
    'Bea voided a payment',
    '/groups/group-1?tab=timeline',
  ],
  ['friend_added', {}, 'Bea added you as a friend', `/users/${BEA.id}`],
  ['member_joined', { group: GROUP }, 'Bea joined Alps', '/groups/group-1'],
  ['member_added', { group: GROUP, user: CAL }, 'Bea added Cal to Alps', '/groups/group-1'],
  ['member_left', { group: GROUP }, 'Bea left Alps', '/groups/group-1'],
  ['member_removed', { user: ACE }, 'Bea removed you from a group', null],
  [
    'guest_claimed',
    { user: buildKnownUser(CAL) },
    'Bea took over from guest Cal',
    `/users/${BEA.id}`,
  ],
])('titles and links an item of type %s (%#)', (type, fields, title, path) => {
  const item = buildItem(type, fields);
  expect([getNotificationTitle(item, FORMAT), getNotificationPath(item, ACE.id)]).toEqual([
    title,
    path,
  ]);
});

it.each([
  ['expense_created', { expense: EXPENSE, group: GROUP }, /^Alps · 5\smin\sago$/],
  [
    'trip_created',
    { trip: { ...TRIP, tripAt: '2024-12-12T09:00:00Z' } },
    /^Dated Dec\s12,\s2024 ·/,
  ],
  ['trip_edited', { trip: TRIP, changes: [] }, /^Your balance is the same ·/],
  ['trip_declined', { trip: OWN_TRIP }, /^That share is now yours ·/],
  ['settlement_recorded', buildPayment(ACE, BEA), /^Marked by Bea ·/],
  ['member_joined', { group: GROUP, changes: [] }, /^5\smin\sago$/],
])('details an item of type %s (%#)', (type, fields, expected) => {
  const nowMs = Date.parse(CREATED_AT) + 5 * 60_000;
  expect(getNotificationDetail(buildItem(type, fields), FORMAT, nowMs)).toMatch(expected);
});
