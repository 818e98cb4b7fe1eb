import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { toTripItem } from '@/lib/sync/listItems';
import { buildStoredTrip } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { HistoryScreen } from './HistoryScreen';

const PAGE_SIZE = 2;
const LATENCY_MS = 100;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const finishRequests = () => advanceTime(5 * LATENCY_MS);
const reachEnd = () => fireEvent(screen.getByTestId('month-list'), 'endReached');
const listDestinations = () =>
  screen.getAllByText(/^Home → /).map(({ props }) => props.children.match(/→ (\w)/)[1]);

/** Opens History on the first page of the trips to A, B, C, D and E. */
async function openHistory() {
  const trips = [...'ABCDE'].map((destLabel) => buildStoredTrip({ destLabel }));
  async function listHistory({ query }) {
    const start = trips.findIndex(({ id }) => id === query.cursor) + 1;
    const page = trips.slice(start, start + PAGE_SIZE);
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    return {
      items: page.map(toTripItem),
      nextCursor: start + PAGE_SIZE < trips.length ? page.at(-1).id : null,
    };
  }
  const { account, api } = await renderScreen(() => null, {
    replies: { 'GET /history': listHistory },
    otherRoutes: { history: HistoryScreen },
  });
  await act(async () => router.push('/history'));
  await finishRequests();

  async function startSync() {
    void account.engine.requestSync();
    await advanceTime(LATENCY_MS / 2);
  }
  return { api, trips, startSync };
}

it('resumes a next-page fetch that a sync cancelled', async () => {
  const { startSync } = await openHistory();
  reachEnd();
  await startSync();
  await finishRequests();
  await finishRequests();
  expect(listDestinations()).toEqual([...'ABCD']);
});

it('loads a page that was requested during a sync', async () => {
  const { startSync } = await openHistory();
  await startSync();
  reachEnd();
  await finishRequests();
  await finishRequests();
  expect(listDestinations()).toEqual([...'ABCD']);
});

it('loads a page that failed offline after the next successful sync', async () => {
  const { api, startSync } = await openHistory();
  api.isOffline = true;
  reachEnd();
  await screen.findByText(/Older entries couldn’t be loaded/);
  api.isOffline = false;
  await startSync();
  await finishRequests();
  await finishRequests();
  expect(listDestinations()).toEqual([...'ABCD']);
});

it('neither repeats nor omits a trip when a new one shifts the loaded pages', async () => {
  const { trips, startSync } = await openHistory();
  reachEnd();
  await finishRequests();
  trips.unshift(buildStoredTrip({ destLabel: 'N' }));
  await startSync();
  await finishRequests();
  reachEnd();
  await finishRequests();
  expect(listDestinations()).toEqual([...'NABCDE']);
});

it('keeps one page after History was closed during a sync', async () => {
  const { startSync } = await openHistory();
  reachEnd();
  await finishRequests();
  await startSync();
  await act(async () => router.back());
  await finishRequests();

  await act(async () => router.push('/history'));
  await startSync();
  await finishRequests();
  expect(listDestinations()).toEqual([...'AB']);
});
