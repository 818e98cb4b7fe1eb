import polyline from '@mapbox/polyline';
import { screen, waitFor } from '@testing-library/react-native';
import {
  ACE,
  BEA,
  buildGroup,
  buildGroupMember,
  buildLedger,
  buildLedgerEntry,
  buildParticipant,
  buildSavedRoute,
  buildStoredTrip,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderScreen } from '@/test/renderScreen';
import { TripDetailScreen } from './TripDetailScreen';

function renderTrip(overrides, { replies = {}, ...options } = {}) {
  const trip = buildStoredTrip(overrides);
  return renderScreen(TripDetailScreen, {
    route: 'trips/[id]/index',
    url: `/trips/${trip.id}`,
    replies: { [`GET /trips/${trip.id}`]: trip, ...replies },
    ...options,
  });
}

async function renderGroupTrip(overrides, group = buildGroup()) {
  const replies = { 'GET /ledger': buildLedger([], { groups: [group] }) };
  const result = await renderTrip({ groupId: GROUP_ID, ...overrides }, { replies });
  await screen.findByText(group.name);
  return result;
}

const DRIVEN_BY_BEA = [buildParticipant(ACE), buildParticipant(BEA, { isDriver: true })];

describe('with a stop at which Bea joins', () => {
  const overrides = {
    isReturn: false,
    stops: [{ label: 'Schaan', lat: 45.05, lng: -29.9 }],
    legDistancesKm: [20, 30],
    polyline: polyline.encode(
      [
        [45, -30],
        [45.1, -29.8],
      ],
      6,
    ),
    participants: [
      buildParticipant(ACE, { isDriver: true }),
      buildParticipant(BEA, { riddenKm: 30 }),
    ],
  };

  it('lists the legs and the pick-up', async () => {
    await renderTrip(overrides);
    expect(
      await screen.findByLabelText('From Home to Schaan (20 km · picked up Bea) to Lake (30 km)'),
    ).toBeOnTheScreen();
  });

  it('names the part that Bea rode', async () => {
    await renderTrip(overrides);
    expect(await screen.findByText('Rider, Schaan to Lake')).toBeOnTheScreen();
  });

  it('passes the stop to the platform’s map', async () => {
    const RouteMap = jest.fn(() => null);
    await renderTrip(overrides, { adapters: { RouteMap } });
    await screen.findByRole('img', { name: 'Map of the route' });
    expect(RouteMap.mock.lastCall[0].stops).toEqual([{ lat: 45.05, lng: -29.9 }]);
  });
});

it('shows the route’s name and the note of a trip without places', async () => {
  const route = buildSavedRoute();
  await renderTrip(
    { originLabel: '', destLabel: '', routeId: route.id, note: 'Snow' },
    { replies: { 'GET /routes': { routes: [route] } } },
  );
  expect(await screen.findByText(route.name)).toBeOnTheScreen();
  expect(screen.getByText('Snow')).toBeOnTheScreen();
});

describe('in a group', () => {
  it('shows both figures of a conversion', async () => {
    await renderGroupTrip({ currency: 'EUR', convertedTotalCents: 1320 });
    expect(screen.getByText('Counted as $13.20')).toBeOnTheScreen();
    expect(screen.getByText('1 EUR = 1.1 USD')).toBeOnTheScreen();
    expect(screen.getAllByTestId('participant-row')[1]).toHaveTextContent(
      'BeaRider €6.00 before conversion$6.60share',
    );
  });

  it('shows distances where receipts count the fuel', async () => {
    await renderGroupTrip({ price: null });
    expect(screen.getAllByTestId('participant-row')[1]).toHaveTextContent('BeaRider100 kmon board');
  });

  it('names a vehicle’s owner who is not on the trip', async () => {
    await renderGroupTrip({ vehicleOwnerId: CAL.id });
    expect(screen.getByText(/^Cal’s car/)).toBeOnTheScreen();
  });

  it('shows how a deletion moves the nets', async () => {
    const members = [
      buildGroupMember(ACE, { netCents: 600 }),
      buildGroupMember(BEA, { netCents: -600 }),
    ];
    const { user } = await renderGroupTrip({}, buildGroup({ members }));
    await user.press(screen.getByRole('button', { name: 'Delete lap' }));
    expect(screen.getByText('Now: owes $6.00 After: all square')).toBeOnTheScreen();
  });

  it('offers no deletion that would move a former member’s net', async () => {
    const { user } = await renderGroupTrip({}, buildGroup({ members: [buildGroupMember(ACE)] }));
    await user.press(screen.getByRole('button', { name: 'Delete lap' }));
    expect(screen.getByText(/^Bea left the group/)).toBeOnTheScreen();
  });

  it('offers a former member no change', async () => {
    await renderTrip({ groupId: GROUP_ID });
    await screen.findByText('Crew');
    expect(screen.queryByRole('button', { name: /(Edit|Delete) lap/ })).toBeNull();
  });

  it('offers no decline to a member who is not on the trip', async () => {
    await renderGroupTrip({ creatorId: BEA.id, participants: DRIVEN_BY_BEA.slice(1) });
    expect(screen.queryByRole('button', { name: 'I wasn’t on this' })).toBeNull();
  });
});

describe('declining', () => {
  const overrides = { creatorId: BEA.id, participants: DRIVEN_BY_BEA };
  const replies = { 'GET /ledger': buildLedger([buildLedgerEntry(BEA, { netCents: -600 })]) };

  it('shows the effect before anything is queued', async () => {
    const { user, account } = await renderTrip(overrides, { replies });
    await user.press(await screen.findByRole('button', { name: 'I wasn’t on this' }));
    expect(screen.getByText('Now: you owe $6.00 After: all square')).toBeOnTheScreen();
    expect(listWrites(account)).toEqual([]);
  });

  it('queues the decline, and shows it at once', async () => {
    const { user, account } = await renderTrip(overrides, { replies });
    await user.press(await screen.findByRole('button', { name: 'I wasn’t on this' }));
    await user.press(screen.getByRole('button', { name: 'Decline lap' }));
    expect(await screen.findByText('You said you weren’t on this lap')).toBeOnTheScreen();
    expect(listWrites(account)).toMatchObject([{ kind: 'trip.decline' }]);
  });

  it('can be taken back', async () => {
    const { user, account } = await renderTrip({ ...overrides, declinedUserIds: [ACE.id] });
    await user.press(await screen.findByRole('button', { name: 'I was on this after all' }));
    await user.press(screen.getByRole('button', { name: 'Count me in' }));
    await waitFor(() => expect(listWrites(account)).toMatchObject([{ kind: 'trip.undecline' }]));
  });

  it('shows the creator who declined, and the share that is now theirs', async () => {
    await renderTrip({ declinedUserIds: [BEA.id] });
    expect(await screen.findByText('Bea declined this lap')).toBeOnTheScreen();
    expect(screen.getAllByTestId('participant-row')[0]).toHaveTextContent(/\$12\.00your share/);
  });
});
