import AsyncStorage from '@react-native-async-storage/async-storage';
import { formatMoney } from '@pitsplit/shared';
import { buildErrorResponse, installFakeApi } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildExpenseDraft,
  buildGroup,
  buildGroupReplies,
  buildParticipant,
  buildStoredExpense,
  buildStoredTrip,
  buildTripDraft,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { buildFeedLedger, getShownLedger } from '@/test/ledgerFeed';
import { listWrites, openTestAccount } from '@/test/openTestAccount';
import { findResolution } from './findResolution';
import { trackWrites } from './projection/trackWrites';
import { getGroupEntriesQuery, getTripsQuery } from './queries';
import { createExpense } from './resources/expenses';
import { createGroup } from './resources/groups';
import { createGuest } from './resources/guests';
import { recordGroupPayment } from './resources/settlements';
import { createTrips } from './resources/trips';

const group = buildGroup();
const storedItem = { type: 'expense', expense: buildStoredExpense({ changeSequence: 1 }) };

let api;
let account;

async function syncAccount() {
  await account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(2000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi({
    ...buildGroupReplies(group, { items: [storedItem] }),
    'GET /ledger': buildFeedLedger({ groups: [group], changeSequence: 1 }),
  });
  account = await openTestAccount();
  await syncAccount();
});

const getFirstPage = (query) => account.queryClient.getQueryData(query.queryKey)?.pages[0];
const listTimeline = () => getFirstPage(getGroupEntriesQuery(account, GROUP_ID)).items;

function receiveChanges(records) {
  api.replies['GET /ledger'] = buildFeedLedger({ groups: [group], ...records });
  return account.engine.requestPartialSync('ledger');
}

describe('the timeline', () => {
  const participants = [buildParticipant(BEA, { isDriver: true }), buildParticipant(CAL)];
  const otherTrip = buildStoredTrip({ groupId: GROUP_ID, participants, changeSequence: 2 });

  it('opens offline after a restart', async () => {
    api.isOffline = true;

    account = await openTestAccount();

    expect(listTimeline()).toEqual([storedItem]);
  });

  it('gains an expense from the change feed', async () => {
    const expense = buildStoredExpense({ spentAt: '2027-01-06T09:00:00Z', changeSequence: 2 });

    await receiveChanges({ expenses: [expense] });

    expect(listTimeline()).toEqual([{ type: 'expense', expense }, storedItem]);
  });

  it('gains a trip that the user is not on', async () => {
    await receiveChanges({ trips: [otherTrip] });

    expect(listTimeline()).toContainEqual({ type: 'trip', trip: otherTrip });
  });

  it('does not share that trip with History', async () => {
    await receiveChanges({ trips: [otherTrip] });

    expect(getFirstPage(getTripsQuery(account)).trips).toEqual([]);
  });
});

describe('a group that the server refuses', () => {
  beforeEach(async () => {
    api.replies['POST /groups'] = buildErrorResponse(400, 'participant_not_friend');
    const settings = { name: 'Coast', currency: 'USD', fuelSource: 'receipts' };
    const { id } = await createGroup(account, { ...settings, self: ACE, friends: [BEA, CAL] });
    await createExpense(account, buildExpenseDraft({ groupId: id }));
    await syncAccount();
  });

  it('holds the writes that go into it', () => {
    expect(trackWrites(listWrites(account)).map(({ state }) => state)).toEqual([
      'failed',
      'blocked',
    ]);
  });

  it('can be created without the user who is not a friend', async () => {
    const [write] = listWrites(account);
    const { fixes } = findResolution(write, getShownLedger(account), formatMoney);

    await account.submitWrite(fixes[0].operation);
    await syncAccount();

    expect(api.listRequests('POST /groups').at(-1).body.memberIds).toEqual([BEA.id]);
  });
});

it('asks the ledger whether the guests in the queue have been claimed', async () => {
  const guest = await createGuest(account, 'Dot', { groupId: GROUP_ID });

  await syncAccount();

  expect(api.listRequests('GET /ledger').at(-1).query.guestIds).toBe(guest.id);
});

it('makes a second payment of a pair follow the pending first one', async () => {
  const payment = { fromUser: BEA.id, toUser: ACE.id, amountCents: 100 };
  const recordPayment = () =>
    recordGroupPayment(account, getShownLedger(account).groups[0], payment);

  const firstId = await recordPayment();
  await recordPayment();

  expect(listWrites(account)[1].payload.lastSettlementId).toBe(firstId);
});

it('queues none of several trips when storage fails', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Storage is full'));

  await expect(createTrips(account, [buildTripDraft(), buildTripDraft()])).rejects.toThrow();

  expect(listWrites(account)).toEqual([]);
});

it('drops a write that was applied before the user left its group', async () => {
  api.replies['POST /expenses'] = buildErrorResponse(409, 'already_applied');
  await createExpense(account, buildExpenseDraft());

  await syncAccount();

  expect(listWrites(account)).toEqual([]);
});
