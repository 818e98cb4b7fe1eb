import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toTripItem } from '@/lib/sync/listItems';
import {
  ACE,
  BEA,
  buildGroup,
  buildLedger,
  buildLedgerEntry,
  buildParticipant,
  buildStoredTrip,
  CAL,
} from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { HistoryScreen } from './HistoryScreen';

const TRIPS = [buildStoredTrip({ destLabel: 'Lake' }), buildStoredTrip({ destLabel: 'Airport' })];

async function renderHistory(
  tripsReply: object = { trips: TRIPS, nextCursor: null },
  otherReplies = {},
) {
  const replies = {
    'GET /trips': tripsReply,
    'GET /history': (request) => {
      const { trips, nextCursor } =
        typeof tripsReply === 'function' ? tripsReply(request) : tripsReply;
      return { items: trips.map(toTripItem), nextCursor };
    },
    'GET /ledger': buildLedger([buildLedgerEntry(BEA)]),
    ...otherReplies,
  };
  const result = await renderScreen(HistoryScreen, { replies });
  await screen.findAllByTestId('trip-row');
  return result;
}

it('names the group of a trip that is in one', async () => {
  const group = buildGroup();
  await renderHistory(
    { trips: [buildStoredTrip({ groupId: group.id })], nextCursor: null },
    { 'GET /ledger': buildLedger([], { groups: [group] }) },
  );
  expect(await screen.findByText(new RegExp(group.name))).toBeOnTheScreen();
});

it('mounts only the first screen of 2,000 trips', async () => {
  await renderHistory({
    trips: Array.from({ length: 2000 }, () => buildStoredTrip()),
    nextCursor: null,
  });
  const list = screen.getByTestId('month-list');
  expect(list.props.data[0].data).toHaveLength(2000);

  fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getAllByTestId('trip-row').length).toBeLessThanOrEqual(20);
});

it('loads the next page at the end of the list', async () => {
  await renderHistory(({ query }) =>
    query.cursor
      ? { trips: [TRIPS[1]], nextCursor: null }
      : { trips: [TRIPS[0]], nextCursor: 'next' },
  );
  fireEvent(screen.getByTestId('month-list'), 'endReached');
  expect(await screen.findByText(/Home → Airport/)).toBeOnTheScreen();
});

it('searches once, after typing pauses', async () => {
  const { user, api } = await renderHistory();
  await user.type(screen.getByLabelText('Search by place or cost'), ' lake ');
  await act(() => jest.advanceTimersByTimeAsync(300));
  const listSearches = () => api.listRequests('GET /history').flatMap(({ query }) => query.q ?? []);
  await waitFor(() => expect(listSearches()).toEqual(['lake']));
});

it('combines the role and friend filters', async () => {
  const { user, api } = await renderHistory();
  await user.press(screen.getByRole('radio', { name: 'Rider' }));
  await user.press(screen.getByRole('radio', { name: 'Bea' }));
  expect(api.listRequests('GET /history').at(-1).query).toMatchObject({
    role: 'rider',
    userId: BEA.id,
  });
});

describe('the user filter', () => {
  it('offers a former friend', async () => {
    await renderHistory(undefined, { 'GET /contacts': { contacts: [BEA, CAL] } });
    expect(await screen.findByRole('radio', { name: 'Cal' })).toBeOnTheScreen();
  });

  it('offers a participant of a cached trip when the contacts cannot be loaded', async () => {
    const participants = [buildParticipant(ACE, { isDriver: true }), buildParticipant(CAL)];
    await renderHistory({ trips: [buildStoredTrip({ participants })], nextCursor: null });
    expect(await screen.findByRole('radio', { name: 'Cal' })).toBeOnTheScreen();
  });

  it('distinguishes two users of one name', async () => {
    const contacts = [{ ...CAL, displayName: 'Bea' }];
    await renderHistory(undefined, { 'GET /contacts': { contacts } });
    expect(await screen.findAllByRole('radio', { name: /^Bea #1[12]$/ })).toHaveLength(2);
  });
});

it('shows a partial result from the cached trips while offline', async () => {
  const { user, api } = await renderHistory({ trips: TRIPS, nextCursor: 'next' });
  api.isOffline = true;
  await user.type(screen.getByLabelText('Search by place or cost'), 'air');
  expect(await screen.findByText(/Only the recent entries saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Airport/);
});

it('ignores accents in an offline search', async () => {
  const trips = [...TRIPS, buildStoredTrip({ destLabel: 'Café Lumière' })];
  const { user, api } = await renderHistory({ trips, nextCursor: 'next' });
  api.isOffline = true;
  await user.type(screen.getByLabelText('Search by place or cost'), 'cafe');
  await screen.findByText(/Only the recent entries saved on this phone/);
  expect(screen.getByTestId('trip-row')).toHaveTextContent(/Café Lumière/);
});

it('clears a filter that matches nothing', async () => {
  const { user } = await renderHistory(({ query }) => ({
    trips: query.role ? [] : TRIPS,
    nextCursor: null,
  }));
  await user.press(screen.getByRole('radio', { name: 'Rider' }));
  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));
  expect(await screen.findAllByTestId('trip-row')).toHaveLength(2);
});
