import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Sheet } from '@/components/ui/Sheet';
import { dismissToast, showToast } from '@/components/ui/toast';
import { setTripCompleteVisible } from '@/lib/trips/tripCompleteStore';
import { FakeResponse } from '@/test/fakeApi';
import { buildBadges } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { BadgeCelebrationHost } from './BadgeCelebrationHost';

const REPORT_ROUTE = 'POST /badges/celebrations';
const LEDGER_DELAY_MS = 2500;
const EARNED = { earnedAt: '2027-01-05T09:41:00.000Z' };
const ONE_BADGE = { iron_butt: EARNED };
const TWO_BADGES = { driving_hero: EARNED, iron_butt: EARNED };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const queryCelebration = () => screen.queryByText('Badge unlocked');

/** The report of a celebration fails as a lost connection does, unless a test sets its reply. */
async function mountHost(badgeOverrides, { Screen = BadgeCelebrationHost, ...options } = {}) {
  const replies = { 'GET /badges': { badges: buildBadges(badgeOverrides) }, ...options.replies };
  const context = await renderScreen(Screen, { ...options, replies });
  await advanceTime(100);
  return context;
}

/** Mounts the host, and waits until it may celebrate. */
async function renderHost(badgeOverrides, options?) {
  const context = await mountHost(badgeOverrides, options);
  await advanceTime(LEDGER_DELAY_MS);
  return context;
}

afterEach(() => {
  act(() => {
    setTripCompleteVisible(false);
    dismissToast();
  });
});

test('the next badge replaces the current one after a timeout', async () => {
  await renderHost(TWO_BADGES);
  expect(screen.getByText('Driving Hero')).toBeOnTheScreen();
  expect(screen.queryByText('Iron Butt')).toBeNull();

  await advanceTime(4100);
  expect(screen.getByText('Iron Butt')).toBeOnTheScreen();
  await advanceTime(4100);
  expect(queryCelebration()).toBeNull();
});

test('skipping marks every queued badge as celebrated', async () => {
  const { user, api } = await renderHost(TWO_BADGES);
  await user.press(screen.getByRole('button', { name: 'Skip all' }));
  await advanceTime(100);
  expect(api.listRequests(REPORT_ROUTE)).toMatchObject([
    { body: { badgeKeys: ['driving_hero', 'iron_butt'] } },
  ]);
});

test('a badge that the server has recorded as celebrated does not appear', async () => {
  await renderHost({ iron_butt: { ...EARNED, isCelebrated: true } });
  expect(queryCelebration()).toBeNull();
});

test('a badge does not replay after a failed request and a restart', async () => {
  const { user } = await renderHost(ONE_BADGE);
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  screen.unmount();

  await renderHost(ONE_BADGE);
  expect(queryCelebration()).toBeNull();
});

test('a failed request is retried after the next sync', async () => {
  const { user, api, account } = await renderHost(ONE_BADGE);
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime(100);
  api.replies[REPORT_ROUTE] = new FakeResponse(204);
  await act(() => account.engine.requestSync());
  await advanceTime(100);
  expect(api.listRequests(REPORT_ROUTE)).toHaveLength(2);
});

test('a badge waits for the trip celebration', async () => {
  setTripCompleteVisible(true);
  await renderHost(ONE_BADGE);
  expect(queryCelebration()).toBeNull();

  act(() => setTripCompleteVisible(false));
  await advanceTime(LEDGER_DELAY_MS);
  expect(queryCelebration()).toBeOnTheScreen();
});

test('a badge leaves the Ledger uncovered at first', async () => {
  await mountHost(ONE_BADGE);
  await advanceTime(LEDGER_DELAY_MS - 500);
  expect(queryCelebration()).toBeNull();

  await advanceTime(500);
  expect(queryCelebration()).toBeOnTheScreen();
});

test('a badge waits until the Ledger has loaded', async () => {
  await renderHost(ONE_BADGE, { replies: { 'GET /ledger': undefined } });
  expect(queryCelebration()).toBeNull();
});

test('a badge does not appear on the Leaderboard before the Ledger was shown', async () => {
  await renderHost(ONE_BADGE, { route: 'leaderboard', url: '/leaderboard' });
  expect(queryCelebration()).toBeNull();
});

test('a badge does not interrupt an open sheet', async () => {
  await renderHost(ONE_BADGE, {
    Screen: () => (
      <>
        <Sheet visible title="Settle up" onClose={jest.fn()} />
        <BadgeCelebrationHost />
      </>
    ),
  });
  expect(queryCelebration()).toBeNull();
});

test('a badge does not appear over a form', async () => {
  await renderHost(ONE_BADGE);
  await act(async () => router.push('/log'));
  await advanceTime(1000);
  expect(queryCelebration()).toBeNull();
});

test('an Undo toast outlasts the celebrations', async () => {
  showToast({ message: 'Lap logged', actions: [{ label: 'Undo', onPress: jest.fn() }] });
  await renderHost(TWO_BADGES);
  for (const durationMs of [4100, 4100, 8000]) await advanceTime(durationMs);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
