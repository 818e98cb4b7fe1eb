import polyline from '@mapbox/polyline';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '@/test/fakeApi';
import { BEA, buildLedger, buildLedgerEntry, buildStoredTrip } from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderScreen } from '@/test/renderScreen';
import { TripDetailScreen } from './TripDetailScreen';

const CHANGED_AT = '2025-01-06T10:00:00.000Z';
const ROUTE_POLYLINE = polyline.encode(
  [
    [45, -30],
    [45.1, -29.8],
  ],
  6,
);

function renderTrip(trip, { replies = {}, ...options } = {}) {
  return renderScreen(TripDetailScreen, {
    route: 'trips/[id]/index',
    url: `/trips/${trip.id}`,
    replies: { [`GET /trips/${trip.id}`]: trip, ...replies },
    ...options,
  });
}

it('shows each participant’s payment, share and net effect', async () => {
  await renderTrip(buildStoredTrip());
  const [viewerRow, otherRow] = await screen.findAllByTestId('participant-row');
  expect(viewerRow).toHaveTextContent('YouDriver · paid $12.00 Share $6.00+$6.00you get back');
  expect(otherRow).toHaveTextContent('BeaRider · share $6.00$6.00owes you');
});

describe('the route preview', () => {
  it('hands the route to the platform’s map', async () => {
    const RouteMap = jest.fn(() => null);
    await renderTrip(buildStoredTrip({ polyline: ROUTE_POLYLINE }), { adapters: { RouteMap } });
    await screen.findByRole('img', { name: 'Map of the route' });
    expect(RouteMap.mock.lastCall[0].coordinates).toEqual([
      { lat: 45, lng: -30 },
      { lat: 45.1, lng: -29.8 },
    ]);
  });

  it('credits OpenStreetMap for a drawn route', async () => {
    await renderTrip(buildStoredTrip({ polyline: ROUTE_POLYLINE }));
    expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('mounts no map for a manual distance', async () => {
    const RouteMap = jest.fn(() => null);
    await renderTrip(buildStoredTrip(), { adapters: { RouteMap } });
    expect(await screen.findByRole('img', { name: 'Sketch of a track' })).toBeOnTheScreen();
    expect(RouteMap).not.toHaveBeenCalled();
  });
});

it.each([
  ['a trip that someone else created', { creatorId: BEA.id }],
  ['a deleted trip', { status: 'deleted' }],
])('offers neither edit nor delete for %s', async (_title, overrides) => {
  await renderTrip(buildStoredTrip(overrides));
  await screen.findByText('Crew');
  expect(screen.queryByRole('button', { name: /(Edit|Delete) lap/ })).toBeNull();
});

describe('deleting', () => {
  it('warns that a partly settled balance reverses', async () => {
    const replies = { 'GET /ledger': buildLedger([buildLedgerEntry(BEA, { netCents: 200 })]) };
    const { user } = await renderTrip(buildStoredTrip(), { replies });
    await user.press(await screen.findByRole('button', { name: 'Delete lap' }));
    expect(screen.getByText('Now: owes you $2.00 After: you owe $4.00')).toBeOnTheScreen();
    expect(screen.getByText('REVERSES')).toBeOnTheScreen();
  });

  it('queues the deletion after the hold', async () => {
    const trip = buildStoredTrip();
    const { user, account } = await renderTrip(trip);
    await user.press(await screen.findByRole('button', { name: 'Delete lap' }));
    fireEvent(screen.getByRole('button', { name: 'Hold to delete' }), 'longPress');
    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(listWrites(account)).toMatchObject([
      { kind: 'trip.delete', payload: { entity: { id: trip.id } } },
    ]);
  });
});

it('shows what an edit changed and when', async () => {
  const before = buildStoredTrip({ creatorId: BEA.id });
  const after = buildStoredTrip({
    id: before.id,
    creatorId: BEA.id,
    isReturn: false,
    changedAt: CHANGED_AT,
  });
  const revisions = [{ kind: 'edited', createdAt: CHANGED_AT, before, after }];
  await renderTrip(after, { replies: { [`GET /trips/${after.id}/revisions`]: { revisions } } });
  expect(await screen.findByTestId('trip-revision')).toHaveTextContent(
    /Edited by Bea\d Jan 2025.*Return trip: yes → no/,
  );
});

it('tells a removed participant what happened', async () => {
  const trip = buildStoredTrip({ creatorId: BEA.id, status: 'removed', changedAt: CHANGED_AT });
  await renderTrip(trip);
  expect(await screen.findByText('Bea removed you from this lap')).toBeOnTheScreen();
});

it('says so when the trip does not exist', async () => {
  const trip = buildStoredTrip();
  await renderTrip(trip, {
    replies: { [`GET /trips/${trip.id}`]: buildErrorResponse(404, 'not_found') },
  });
  expect(await screen.findByText('Lap not found')).toBeOnTheScreen();
});
