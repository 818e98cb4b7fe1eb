import polyline from '@mapbox/polyline';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildParticipant,
  buildStoredTrip,
  CAL,
} from '@/test/fixtures';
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

it('shows each participant’s share instead of a debt', async () => {
  await renderTrip(buildStoredTrip());
  const [viewerRow, otherRow] = await screen.findAllByTestId('participant-row');
  expect(viewerRow).toHaveTextContent('YouDriver · paid $12.00$6.00your share');
  expect(otherRow).toHaveTextContent('BeaRider$6.00share');
});

it('shows who fronted a share that two drivers paid', async () => {
  const drivers = [ACE, BEA].map((user) => buildParticipant(user, { isDriver: true }));
  await renderTrip(buildStoredTrip({ participants: [...drivers, buildParticipant(CAL)] }));
  expect(await screen.findByText(/Fronted: \$2\.00 by you and \$2\.00 by Bea/)).toBeOnTheScreen();
});

describe('the route preview', () => {
  it('passes the route to the platform’s map', async () => {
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
    await screen.findByText('Total cost');
    expect(screen.queryByRole('img', { name: 'Map of the route' })).toBeNull();
    expect(RouteMap).not.toHaveBeenCalled();
  });

  it('leads with the cost for a manual distance', async () => {
    await renderTrip(buildStoredTrip());
    await screen.findByText('Total cost');
    expect(screen.getAllByText(/Total cost|each way|logged by/)[0]).toHaveTextContent('Total cost');
  });

  it('invents no end point for a trip with one location', async () => {
    await renderTrip(buildStoredTrip({ originLabel: '' }));
    expect(await screen.findByText('Lake')).toBeOnTheScreen();
    expect(screen.queryByText('Start')).toBeNull();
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

  it('is unavailable when a former friend would lose a credit', async () => {
    const participants = [buildParticipant(ACE), buildParticipant(BEA, { isDriver: true })];
    const { user } = await renderTrip(buildStoredTrip({ participants }));
    await user.press(await screen.findByRole('button', { name: 'Delete lap' }));
    expect(screen.getByText(/would leave Bea worse off/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Hold to delete' })).toBeNull();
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

describe('the revisions', () => {
  const before = buildStoredTrip({ creatorId: BEA.id });
  const after = buildStoredTrip({
    id: before.id,
    creatorId: BEA.id,
    isReturn: false,
    changedAt: CHANGED_AT,
  });
  const revision = { kind: 'edited', createdAt: CHANGED_AT, before, after };
  const addition = { createdAt: '2025-01-05T10:00:00.000Z' };

  /** `getPage` returns the fields of the page for a cursor. */
  function renderRevisions(getPage) {
    const reply = ({ query }) => ({
      revisions: [],
      additions: [],
      nextCursor: null,
      ...getPage(query.cursor),
    });
    return renderTrip(after, { replies: { [`GET /trips/${after.id}/revisions`]: reply } });
  }

  it('show what an edit changed', async () => {
    await renderRevisions(() => ({ revisions: [revision] }));
    expect(await screen.findByTestId('trip-revision')).toHaveTextContent(
      /Edited by BeaJan \d, 2025.*Return trip: yes → no/,
    );
  });

  it('show when the viewer was added, below later edits', async () => {
    await renderRevisions(() => ({ revisions: [revision], additions: [addition] }));
    const [, additionCard] = await screen.findAllByTestId('trip-revision');
    expect(additionCard).toHaveTextContent(
      /^Bea added you to this lapJan \d, 2025, \d+:\d\d\s[AP]M$/,
    );
  });

  it('load the next page on request', async () => {
    const { user } = await renderRevisions((cursor) =>
      cursor ? { additions: [addition] } : { revisions: [revision], nextCursor: '7' },
    );
    await user.press(await screen.findByRole('button', { name: 'Load older' }));
    await waitFor(() => expect(screen.getAllByTestId('trip-revision')).toHaveLength(2));
  });
});

it('shows a removed participant who removed them', async () => {
  const trip = buildStoredTrip({ creatorId: BEA.id, status: 'removed', changedAt: CHANGED_AT });
  await renderTrip(trip);
  expect(await screen.findByText('Bea removed you from this lap')).toBeOnTheScreen();
});

it('shows the not-found state for a 404', async () => {
  const trip = buildStoredTrip();
  await renderTrip(trip, {
    replies: { [`GET /trips/${trip.id}`]: buildErrorResponse(404, 'not_found') },
  });
  expect(await screen.findByText('Lap not found')).toBeOnTheScreen();
});
