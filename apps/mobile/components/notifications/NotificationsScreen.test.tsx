import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeResponse } from '@/test/fakeApi';
import { ACE, BEA, buildLedger, buildLedgerEntry } from '@/test/fixtures';
import { buildNotification, buildNotificationPage } from '@/test/notificationFixtures';
import { renderScreen } from '@/test/renderScreen';
import { NewActivityRow } from './NewActivityRow';
import { NotificationBell } from './NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';

const LIST_ROUTE = 'GET /notifications';
const READ_ROUTE = 'POST /notifications/read';
const ITEMS = [
  buildNotification({ id: 2 }),
  buildNotification({ id: 1, type: 'friend_added', trip: null, changes: [] }),
];

function renderItems(items, { readId = 0, replies = {}, Screen = NotificationsScreen } = {}) {
  const page = buildNotificationPage(items, { readId });
  return renderScreen(Screen, { replies: { [LIST_ROUTE]: page, ...replies } });
}

it('shows a new item with its change and today’s balance', async () => {
  const replies = { 'GET /ledger': buildLedger([buildLedgerEntry(BEA, { netCents: -1873 })]) };
  await renderItems(ITEMS, { readId: 1, replies });
  await screen.findByText('you owe $18.73');
  expect(screen.getByTestId('notification-list')).toHaveTextContent(
    /^NewBea added you to a lap.*\$6\.00you owe \$18\.73EarlierBea added you as a friend/,
  );
});

it('opens an item’s subject', async () => {
  const { user } = await renderItems(ITEMS);
  await user.press(await screen.findByRole('button', { name: /added you to a lap/ }));
  expect(screen).toHavePathname('/trips/trip-1');
});

it('offers to edit the viewer’s trip that someone declined', async () => {
  const trip = { ...ITEMS[0].trip, creatorId: ACE.id };
  const { user } = await renderItems([buildNotification({ type: 'trip_declined', trip })]);
  await user.press(await screen.findByRole('button', { name: /Edit lap/ }));
  expect(screen).toHavePathname('/trips/trip-1/edit');
});

it('keeps the items in New after marking them as read', async () => {
  const { api } = await renderItems(ITEMS, { replies: { [READ_ROUTE]: new FakeResponse(204) } });
  await screen.findByText('New');
  api.replies[LIST_ROUTE] = buildNotificationPage(ITEMS, { readId: 2 });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(api.listRequests(READ_ROUTE)[0].body).toEqual({ readId: 2 });
  expect(screen.queryByText('Earlier')).toBeNull();
});

it('retries a failed read position after the next sync', async () => {
  const { api, account } = await renderItems(ITEMS);
  await waitFor(() => expect(api.listRequests(READ_ROUTE)).not.toEqual([]));
  const requestCount = api.listRequests(READ_ROUTE).length;
  await act(() => jest.advanceTimersByTimeAsync(10));
  await act(() => account.engine.requestSync());
  await waitFor(() => expect(api.listRequests(READ_ROUTE).length).toBeGreaterThan(requestCount));
});

it('degrades only the row of an unknown type', async () => {
  const unknownItem = buildNotification({ id: 3, type: 'route_shared', trip: { future: true } });
  await renderItems([unknownItem, ...ITEMS]);
  const rows = await screen.findAllByTestId('notification-row');
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(/Bea made a changeUpdate PitSplit to see more.*\$6\.00/);
});

it('explains the empty list', async () => {
  await renderItems([]);
  expect(await screen.findByText('All quiet')).toBeOnTheScreen();
});

it('offers a retry when nothing could be loaded', async () => {
  await renderItems([], { replies: { [LIST_ROUTE]: undefined } });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('on Ledger', () => {
  const Screen = () => (
    <>
      <NotificationBell />
      <NewActivityRow />
    </>
  );

  it('the bell counts the unread items, and opens Activity', async () => {
    const { user } = await renderItems(ITEMS, { Screen });
    await user.press(await screen.findByRole('button', { name: 'Activity, 2 new' }));
    expect(screen).toHavePathname('/notifications');
  });

  it('the row names only the unread items', async () => {
    await renderItems(ITEMS, { Screen, readId: 1 });
    await screen.findByText('1 new since you last looked');
    expect(screen.getByText('Bea added you to a lap')).toBeOnTheScreen();
  });

  it('the row disappears when another phone has read the items', async () => {
    const { api, account } = await renderItems(ITEMS, { Screen });
    await screen.findByText(/since you last looked/);
    api.replies[LIST_ROUTE] = buildNotificationPage(ITEMS, { readId: 2 });
    await act(() => account.engine.requestPartialSync('ledger'));
    await waitFor(() => expect(screen.queryByText(/since you last looked/)).toBeNull());
  });
});
