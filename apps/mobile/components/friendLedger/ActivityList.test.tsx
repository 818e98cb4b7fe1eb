import { screen } from '@testing-library/react-native';
import { toItems } from '@/lib/sync/listItems';
import { createTrip } from '@/lib/sync/resources/trips';
import { buildErrorResponse } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildParticipant,
  buildSettlement,
  buildStoredTrip,
  buildTripDraft,
  CAL,
} from '@/test/fixtures';
import { renderFriendLedger } from '@/test/renderFriendLedger';

const getMarchTime = (day) => `2025-03-${day}T12:00:00+00:00`;
const buildTripOn = (day, overrides = {}) =>
  buildStoredTrip({ tripAt: getMarchTime(day), ...overrides });
const buildPaymentOn = (day, overrides) =>
  buildSettlement({ paidAt: getMarchTime(day), ...overrides });
const queueTripOn = (day) => (account) =>
  createTrip(account, buildTripDraft({ tripAt: getMarchTime(day) }));

const CAL_DRIVES = {
  participants: [
    buildParticipant(CAL, { isDriver: true }),
    buildParticipant(ACE),
    buildParticipant(BEA),
  ],
};

async function renderActivity(entry, records, { nextCursor = null, ...options } = {}) {
  const items = toItems({ trips: [], expenses: [], settlements: [], ...records });
  const result = await renderFriendLedger(entry, { page: { items, nextCursor }, ...options });
  await screen.findByTestId('month-heading');
  return result;
}

const listCaptions = () =>
  screen
    .getAllByText(/^(owes you .+|you owe .+|all square|not counted)$/)
    .map(({ props }) => props.children);

describe('the running balance', () => {
  it('follows trips and payments', async () => {
    const settlements = [
      buildPaymentOn(11, { amountCents: 600 }),
      buildPaymentOn(13, { amountCents: 800 }),
    ];
    await renderActivity(
      { netCents: -200 },
      { trips: [buildTripOn(10), buildTripOn(12)], settlements },
    );
    expect(listCaptions()).toEqual([
      'you owe $2.00',
      'owes you $6.00',
      'all square',
      'owes you $6.00',
    ]);
  });

  it('is separate for each currency', async () => {
    const balances = [
      { currency: 'EUR', netCents: 600 },
      { currency: 'USD', netCents: 1200 },
    ];
    const trips = [buildTripOn(12), buildTripOn(11, { currency: 'EUR' }), buildTripOn(10)];
    await renderActivity({ balances }, { trips });
    expect(listCaptions()).toEqual(['owes you $12.00', 'owes you €6.00', 'owes you $6.00']);
  });

  it('does not move for deleted, voided and declined rows', async () => {
    const trips = [
      buildTripOn(13, { status: 'deleted' }),
      buildTripOn(11, { declinedUserIds: [BEA.id] }),
      buildTripOn(10),
    ];
    const settlements = [buildPaymentOn(12, { voidedAt: getMarchTime(14), voidedBy: ACE.id })];
    await renderActivity({ netCents: 600 }, { trips, settlements });
    expect(listCaptions()).toEqual([
      'not counted',
      'not counted',
      'owes you $6.00',
      'owes you $6.00',
    ]);
  });

  it('counts a pending trip', async () => {
    await renderActivity(
      { netCents: 600 },
      { trips: [buildTripOn(10)] },
      { prepareAccount: queueTripOn(11) },
    );
    expect(listCaptions()).toEqual(['owes you $12.00', 'owes you $6.00']);
  });

  it('omits a refused trip', async () => {
    const replies = { 'POST /trips': buildErrorResponse(400, 'validation_failed') };
    await renderActivity(
      { netCents: 600 },
      { trips: [buildTripOn(10)] },
      { prepareAccount: queueTripOn(11), replies },
    );
    await screen.findByText('not counted');
    expect(listCaptions()).toEqual(['not counted', 'owes you $6.00']);
  });

  it('is unknown for a pending trip that is older than the loaded pages', async () => {
    await renderActivity(
      { netCents: 3000 },
      { trips: [buildTripOn(20)] },
      { prepareAccount: queueTripOn(10), nextCursor: 'next' },
    );
    expect(listCaptions()).toEqual(['owes you $36.00']);
  });
});

it('collapses the trips with nothing between the two, until asked', async () => {
  const trips = [buildTripOn(12, CAL_DRIVES), buildTripOn(11), buildTripOn(10, CAL_DRIVES)];
  const { pressButtons } = await renderActivity({ netCents: 600 }, { trips });
  expect(screen.getAllByTestId('trip-row')).toHaveLength(1);
  await pressButtons(/2 laps with nothing between you two/);
  expect(screen.getAllByTestId('trip-row')).toHaveLength(3);
});

it.each([
  [null, /3 laps · \$12\.00 to you/],
  ['next', /^March 2025\W*$/i],
])('totals a month only when all of it is loaded (nextCursor %s)', async (nextCursor, expected) => {
  const trips = [buildTripOn(12, CAL_DRIVES), buildTripOn(11), buildTripOn(10)];
  await renderActivity({ netCents: 1200 }, { trips }, { nextCursor });
  expect(screen.getByTestId('month-heading')).toHaveTextContent(expected);
});
