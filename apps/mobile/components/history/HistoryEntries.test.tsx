import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { Text } from 'react-native';
import { toItems } from '@/lib/sync/listItems';
import { createTrip } from '@/lib/sync/resources/trips';
import {
  BEA,
  buildGroup,
  buildGroupReplies,
  buildLedgerEntry,
  buildSettlement,
  buildStoredExpense,
  buildStoredTrip,
  buildTripDraft,
} from '@/test/fixtures';
import { buildFeedLedger } from '@/test/ledgerFeed';
import { renderScreen } from '@/test/renderScreen';
import { HistoryScreen } from './HistoryScreen';

const group = buildGroup();
const buildTripAt = (tripAt, overrides = {}) => buildStoredTrip({ tripAt, ...overrides });
const MARCH_TRIP = buildTripAt('2025-03-14T09:00:00+00:00');
const MARCH_FIGURES = {
  month: '2025-03',
  tripCount: 40,
  driverTripCount: 0,
  totalKm: 4000,
  amounts: [{ currency: 'USD', shareCents: 24000, savedCents: 0, categories: [] }],
};

const MonthsStandIn = () => <Text>Month {useLocalSearchParams().month}</Text>;
const getLastQuery = (api) => api.listRequests('GET /history').at(-1).query;

async function renderHistory(records, { nextCursor = null, replies = {}, ...options } = {}) {
  const items = toItems({ trips: [], expenses: [], settlements: [], ...records });
  const result = await renderScreen(HistoryScreen, {
    replies: {
      ...buildGroupReplies(group, { entries: [buildLedgerEntry(BEA)] }),
      'GET /history': { items, nextCursor },
      'GET /months': { months: [MARCH_FIGURES] },
      ...replies,
    },
    otherRoutes: { months: MonthsStandIn },
    ...options,
  });
  await screen.findAllByTestId('month-heading');
  return result;
}

it('leads each kind of row with its day', async () => {
  await renderHistory({
    trips: [MARCH_TRIP],
    expenses: [
      buildStoredExpense({ groupId: group.id, title: 'Ferry', spentAt: '2025-03-13T09:00:00Z' }),
    ],
    settlements: [buildSettlement({ paidAt: '2025-03-12T12:00:00Z' })],
  });
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Fri 14 · You drove/);
  expect(screen.getByTestId('expense-row')).toHaveTextContent(/Thu 13 · Ferry/);
  expect(screen.getByTestId('settlement-row')).toHaveTextContent(/1[23] · Bea paid you/);
});

it('voids a payment', async () => {
  const { user } = await renderHistory({ settlements: [buildSettlement()] });
  for (const name of [/Bea paid you/, 'Void payment', 'Void it']) {
    await user.press(await screen.findByRole('button', { name }));
  }
  expect(await screen.findByText('VOIDED')).toBeOnTheScreen();
});

it('adds a payment from the change feed without a request', async () => {
  const { api, account } = await renderHistory({ trips: [MARCH_TRIP] });
  const requestCount = api.listRequests('GET /history').length;
  api.replies['GET /ledger'] = buildFeedLedger({
    settlements: [buildSettlement({ changeSequence: 2 })],
  });
  await act(() => account.engine.requestPartialSync('ledger'));
  expect(await screen.findByTestId('settlement-row')).toBeOnTheScreen();
  expect(api.listRequests('GET /history')).toHaveLength(requestCount);
});

it('shows the recent trips offline when the history was never fetched', async () => {
  const replies = {
    'GET /history': undefined,
    'GET /trips': { trips: [MARCH_TRIP], nextCursor: null },
  };
  await renderHistory({}, { replies });
  expect(screen.getByTestId('trip-row')).toBeOnTheScreen();
  expect(screen.getByText(/Only the recent entries/)).toBeOnTheScreen();
});

describe('a month heading', () => {
  const queueMarchTrip = (account) =>
    createTrip(account, buildTripDraft({ tripAt: '2025-03-20T09:00:00+00:00' }));

  it('totals the counted entries of a loaded month, by currency', async () => {
    const trips = [
      MARCH_TRIP,
      buildTripAt(MARCH_TRIP.tripAt, { currency: 'EUR' }),
      buildTripAt(MARCH_TRIP.tripAt, { status: 'deleted' }),
    ];
    await renderHistory({ trips }, { prepareAccount: queueMarchTrip });
    expect(screen.getByTestId('month-heading')).toHaveTextContent(
      /3 laps · share €6\.00 \+ \$12\.00/,
    );
  });

  it("takes the server's totals while the month continues on the next page", async () => {
    await renderHistory({ trips: [MARCH_TRIP] }, { nextCursor: 'next' });
    expect(await screen.findByText('40 laps · share $240.00')).toBeOnTheScreen();
  });

  it("has no total when the server's omits a queued trip", async () => {
    await renderHistory(
      { trips: [MARCH_TRIP] },
      { nextCursor: 'next', prepareAccount: queueMarchTrip },
    );
    expect(screen.getByTestId('month-heading')).not.toHaveTextContent(/lap/);
  });

  it('has no total while a filtered month continues on the next page', async () => {
    const { user } = await renderHistory({ trips: [MARCH_TRIP] }, { nextCursor: 'next' });
    await user.press(screen.getByRole('radio', { name: 'Driver' }));
    expect(await screen.findByTestId('month-heading')).not.toHaveTextContent(/lap/);
  });

  it('opens its month', async () => {
    const { user } = await renderHistory({ trips: [MARCH_TRIP] });
    await user.press(screen.getByTestId('month-heading'));
    expect(await screen.findByText('Month 2025-03')).toBeOnTheScreen();
  });
});

describe('the filters', () => {
  it('select a group', async () => {
    const { user, api } = await renderHistory({ trips: [MARCH_TRIP] });
    await user.press(await screen.findByRole('button', { name: /^Group:/ }));
    await user.press(await screen.findByRole('radio', { name: group.name }));
    expect(getLastQuery(api).groupId).toBe(group.id);
  });

  it("open on the address's month, by each entry's own date", async () => {
    const trips = [
      buildTripAt('2025-03-31T23:00:00-08:00', { destLabel: 'Inside' }),
      buildTripAt('2025-04-01T01:00:00+09:00', { destLabel: 'Outside' }),
    ];
    await renderHistory({ trips }, { url: '/?month=2025-03' });
    expect(screen.getByRole('button', { name: 'Dates: March 2025' })).toBeOnTheScreen();
    expect(screen.getByTestId('trip-row')).toHaveTextContent(/Inside/);
  });

  it('ignore a malformed month', async () => {
    await renderHistory({ trips: [MARCH_TRIP] }, { url: '/?month=2025-13' });
    expect(screen.getByRole('button', { name: 'Dates: Any date' })).toBeOnTheScreen();
  });

  it('select a range of days', async () => {
    const { user, api } = await renderHistory({ trips: [MARCH_TRIP] }, { url: '/?month=2025-03' });
    await user.press(screen.getByRole('button', { name: /^Dates:/ }));
    await user.press(await screen.findByRole('button', { name: /From/ }));
    fireEvent(
      screen.getByTestId('date-time-picker', { includeHiddenElements: true }),
      'confirm',
      new Date(2025, 2, 10, 12),
    );
    await user.press(screen.getByRole('button', { name: 'Show these dates' }));
    expect(getLastQuery(api)).toMatchObject({
      from: '2025-03-09T10:00:00.000Z',
      to: '2025-04-01T13:59:59.999Z',
    });
  });
});
