import { act, screen } from '@testing-library/react-native';
import {
  ACE,
  BEA,
  buildGroup,
  buildGroupReplies,
  buildLedger,
  buildParticipant,
  buildStoredTrip,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderScreen } from '@/test/renderScreen';
import { buildUsedRoute, FRIEND_ENTRIES, VEHICLE } from '@/test/tripFormFixtures';
import { CatchUpScreen } from './CatchUpScreen';

/** A Sunday. */
const NOW_MS = Date.parse('2027-01-10T12:00:00Z');
const ROUTE = buildUsedRoute();

async function renderCatchUp(query: string, replies) {
  const context = await renderScreen(CatchUpScreen, {
    route: 'catch-up',
    url: `/catch-up?${query}`,
    replies: { 'GET /vehicles': { vehicles: [VEHICLE] }, ...replies },
    prepareAccount: () => jest.setSystemTime(NOW_MS),
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  const press = (name, role = 'button') => context.user.press(screen.getByRole(role, { name }));
  return {
    ...context,
    press,
    pressDay: (weekday: string) => press(new RegExp(`^${weekday}`), 'checkbox'),
    pressRole: (weekday: string, name: string) => press(new RegExp(`^${weekday}.*, ${name}:`)),
    listQueuedTrips: () => listWrites(context.account).map(({ payload }) => payload.entity),
  };
}

describe('from a saved route', () => {
  const renderRoute = (replies = {}) =>
    renderCatchUp(`routeId=${ROUTE.id}`, {
      'GET /ledger': buildLedger(FRIEND_ENTRIES),
      'GET /routes': { routes: [ROUTE] },
      ...replies,
    });

  test('ticked days of two weeks are logged as the usual trip, oldest first', async () => {
    const { press, pressDay, listQueuedTrips } = await renderRoute();
    await pressDay('Wed');
    await press('Previous week');
    await pressDay('Thu');
    await press(/^Log 2.laps/);
    const usualTrip = { routeId: ROUTE.id, totalCost: 1200, vehicleId: VEHICLE.id };
    expect(listQueuedTrips()).toMatchObject([
      { ...usualTrip, tripAt: expect.stringMatching(/^2026-12-31/) },
      { ...usualTrip, tripAt: expect.stringMatching(/^2027-01-06/) },
    ]);
  });

  test("the summary adds up the days and the user's part", async () => {
    const { pressDay, pressRole } = await renderRoute();
    await pressDay('Mon');
    await pressDay('Tue');
    await pressRole('Wed', 'Bea');
    expect(screen.getByTestId('catch-up-summary')).toHaveTextContent(
      '3 laps · $36.00Your share $18.00+$6.00you get back',
    );
  });

  test("another driver's days say whose vehicle prices them", async () => {
    const { pressRole } = await renderRoute();
    await pressRole('Mon', 'Bea');
    expect(screen.getByText('Bea’s laps are priced on your car, Red Baron.')).toBeOnTheScreen();
  });

  test('a day without a rider cannot be logged, and says why', async () => {
    const { pressRole } = await renderRoute();
    await pressRole('Mon', 'Bea');
    await pressRole('Mon', 'Bea');
    expect(screen.getByText(/Jan.4 needs someone besides the driver/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Log 1/ })).toBeDisabled();
  });

  test('a vehicle without a price stops the day', async () => {
    const vehicles = [{ ...VEHICLE, prices: [] }];
    const { pressDay } = await renderRoute({ 'GET /vehicles': { vehicles } });
    await pressDay('Mon');
    expect(screen.getByText(/has no fuel price/)).toBeOnTheScreen();
  });

  test('offline, Undo takes back every trip', async () => {
    const { api, press, pressDay, account } = await renderRoute();
    api.isOffline = true;
    await pressDay('Mon');
    await pressDay('Tue');
    await press(/^Log 2.laps/);
    await press('Undo');
    const countWrites = (kind) => listWrites(account).filter((write) => write.kind === kind).length;
    expect(screen.getByText(/2.laps undone/)).toBeOnTheScreen();
    expect(countWrites('trip.delete')).toBe(countWrites('trip.create'));
  });

  describe('with a trip logged on Tuesday', () => {
    const buildReplies = (overrides = {}) => {
      const trip = buildStoredTrip({ tripAt: '2027-01-05T23:30:00-08:00', ...overrides });
      return { 'GET /trips': { trips: [trip], nextCursor: null } };
    };

    test('the day is marked, and its roles take no press', async () => {
      await renderRoute(buildReplies({ routeId: ROUTE.id }));
      expect(screen.getByRole('checkbox', { name: /^Tue.*: Logged/ })).not.toBeChecked();
      expect(screen.getByRole('button', { name: /^Tue.*, You: drove/ })).toBeDisabled();
    });

    test('ticking it says that it adds a trip', async () => {
      const { pressDay } = await renderRoute(buildReplies({ routeId: ROUTE.id }));
      await pressDay('Tue');
      expect(screen.getByRole('checkbox', { name: /^Tue.*: Extra lap/ })).toBeChecked();
    });

    test.each([
      ['deleted', { routeId: ROUTE.id, status: 'deleted' }],
      ['of another length', { oneWayKm: 9 }],
    ])('the day is not marked if the trip is %s', async (_name, overrides) => {
      await renderRoute(buildReplies(overrides));
      expect(screen.getByRole('checkbox', { name: /^Tue.*: No lap/ })).toBeOnTheScreen();
    });
  });
});

describe('from a carpool', () => {
  const group = buildGroup({ currency: 'USD', fuelSource: 'distance' });
  const vehicleSnapshot = { ...buildStoredTrip().vehicleSnapshot, nickname: 'Van', efficiency: 12 };
  const trip = buildStoredTrip({
    groupId: GROUP_ID,
    creatorId: BEA.id,
    vehicleSnapshot,
    oneWayKm: 50,
    isReturn: true,
    price: 2,
    tripAt: '2027-01-04T07:45:00+00:00',
    participants: [buildParticipant(BEA, { isDriver: true }), buildParticipant(CAL)],
  });
  const drivers = [{ ...trip, userId: BEA.id, vehicleOwnerId: BEA.id }];
  const renderCarpool = (items = [{ type: 'trip', trip }], replies = {}) =>
    renderCatchUp(`groupId=${GROUP_ID}`, {
      ...buildGroupReplies(group, { items, drivers }),
      ...replies,
    });

  test("each day is priced on its driver's own vehicle and price", async () => {
    const { press, pressRole, listQueuedTrips } = await renderCarpool();
    await pressRole('Tue', 'Bea');
    await pressRole('Wed', 'You');
    await press(/^Log 2.laps/);
    expect(listQueuedTrips()).toMatchObject([
      { groupId: GROUP_ID, vehicleOwnerId: BEA.id, totalCost: 2400 },
      { groupId: GROUP_ID, vehicleOwnerId: null, totalCost: 1200 },
    ]);
  });

  test('a member who was off is not on the trip', async () => {
    const { press, pressRole, listQueuedTrips } = await renderCarpool();
    for (const name of ['You', 'Cal', 'Cal']) await pressRole('Tue', name);
    await press(/^Log 1.lap/);
    expect(listQueuedTrips()[0].participants).toMatchObject([
      { userId: ACE.id, isDriver: true },
      { userId: BEA.id, isDriver: false },
    ]);
  });

  test('a day that others logged without the user is marked', async () => {
    await renderCarpool();
    expect(screen.getByRole('checkbox', { name: /^Mon.*: Logged/ })).toBeOnTheScreen();
  });

  test('older pages of the timeline are read to mark an earlier week', async () => {
    const olderTrip = { ...trip, id: VEHICLE.id, tripAt: '2026-12-29T07:45:00+00:00' };
    const { press } = await renderCarpool(undefined, {
      [`GET /groups/${GROUP_ID}/entries`]: ({ query }) =>
        query.cursor
          ? { items: [{ type: 'trip', trip: olderTrip }], nextCursor: null }
          : { items: [{ type: 'trip', trip }], nextCursor: 'older' },
    });
    await press('Previous week');
    expect(await screen.findByRole('checkbox', { name: /^Tue.*: Logged/ })).toBeOnTheScreen();
  });

  test('without a trip, it offers to log the first', async () => {
    await renderCarpool([]);
    expect(screen.getByRole('button', { name: 'Log lap' })).toBeOnTheScreen();
  });
});
