import { screen, within } from '@testing-library/react-native';
import { addMonths, formatMonth, getCurrentMonth } from '@/lib/months/calendarMonths';
import { createTrip } from '@/lib/sync/resources/trips';
import { ACE, BEA, buildBadges, buildLeaderboardEntry, buildTripDraft, CAL } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { LeaderboardScreen } from './LeaderboardScreen';

const ENTRIES = [
  buildLeaderboardEntry(ACE, { totalKm: 640, driverKm: 600, tripCount: 2, spendCents: 900 }),
  buildLeaderboardEntry(BEA, { totalKm: 300, tripCount: 5, driverTripCount: 1, spendCents: 1250 }),
];

const BADGES = buildBadges({
  road_warrior: { progress: 640 },
  iron_butt: { progress: 210, earnedAt: '2026-03-15T12:00:00.000Z' },
});

/** The month's leaderboard holds only a distance of 12 km for BEA. */
async function renderLeaderboard(entries = ENTRIES, options = {}) {
  const monthEntries = [buildLeaderboardEntry(ACE), buildLeaderboardEntry(BEA, { totalKm: 12 })];
  const context = await renderScreen(LeaderboardScreen, {
    ...options,
    replies: {
      'GET /leaderboard': ({ query }) => ({
        currency: 'EUR',
        entries: query.month ? monthEntries : entries,
      }),
      'GET /badges': { badges: BADGES },
    },
  });
  await screen.findByText('You');
  return context;
}

function listRowLabels() {
  return screen
    .getAllByRole('listitem')
    .map((row) => row.props['aria-label'].replace(/\u00a0/g, ' '));
}

function buildLargeGroup() {
  const friends = Array.from({ length: 49 }, (_, index) => {
    const id = `00000000-0000-4000-8000-0000000001${index + 10}`;
    return buildLeaderboardEntry({ id, displayName: `Friend ${index}` }, { totalKm: 1000 + index });
  });
  return [ENTRIES[0], ...friends];
}

describe('rankings', () => {
  test.each([
    ['Distance', ['1st, You, 640 km, 600 km driven', '2nd, Bea, 300 km, 0 km driven']],
    ['Laps', ['1st, Bea, 5 laps, 1 driven', '2nd, You, 2 laps, 0 driven']],
    ['Spend', ['1st, Bea, €12.50', '2nd, You, €9.00']],
  ])('the %s tab ranks by its own figure', async (name, expectedLabels) => {
    const { user } = await renderLeaderboard();
    await user.press(screen.getByRole('tab', { name }));
    expect(listRowLabels()).toEqual(expectedLabels);
  });

  test('spend is labelled as shares in one currency', async () => {
    const { user } = await renderLeaderboard();
    await user.press(screen.getByRole('tab', { name: 'Spend' }));
    expect(screen.getByText('Each player’s own shares, on laps in EUR.')).toBeOnTheScreen();
  });

  test('spend names its currency when every trip is in another one', async () => {
    const { user } = await renderLeaderboard(ENTRIES.map((entry) => ({ ...entry, spendCents: 0 })));
    await user.press(screen.getByRole('tab', { name: 'Spend' }));
    expect(screen.getByText(/^No spend in EUR yet/)).toBeOnTheScreen();
  });

  test('a period without trips offers to log one', async () => {
    await renderLeaderboard([buildLeaderboardEntry(ACE), buildLeaderboardEntry(BEA)]);
    expect(screen.getByText(/^Everyone is on the start line/)).toBeOnTheScreen();
  });

  test('this month opens offline from the cache', async () => {
    const { user, api } = await renderLeaderboard();
    api.isOffline = true;
    await user.press(screen.getByRole('radio', { name: 'By month' }));
    expect(listRowLabels()).toEqual(['1st, Bea, 12 km, 0 km driven', 'You, 0 km']);
  });

  test('stepping back requests the month before, and names it', async () => {
    const { user, api } = await renderLeaderboard();
    const previousMonth = addMonths(getCurrentMonth(), -1);
    await user.press(screen.getByRole('radio', { name: 'By month' }));
    await user.press(screen.getByRole('button', { name: 'Previous month' }));
    expect(api.listRequests('GET /leaderboard').at(-1).query).toEqual({ month: previousMonth });
    expect(
      await screen.findByText(`Nobody logged a lap in ${formatMonth(previousMonth)}.`),
    ).toBeOnTheScreen();
  });

  test('the stepper stops at the current month', async () => {
    const { user } = await renderLeaderboard();
    await user.press(screen.getByRole('radio', { name: 'By month' }));
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('a group of 50 shows the top five and the viewer', async () => {
    await renderLeaderboard(buildLargeGroup());
    expect(listRowLabels().slice(5)).toEqual(['50th, You, 640 km, 600 km driven']);
  });

  test('every entry of a large group opens in a sheet', async () => {
    const { user } = await renderLeaderboard(buildLargeGroup());
    await user.press(screen.getByText('All 50 players'));
    expect(listRowLabels()).toHaveLength(50);
  });

  test('a user without friends is offered to add one', async () => {
    const { user } = await renderLeaderboard([ENTRIES[0]]);
    await user.press(screen.getByRole('button', { name: 'Add a friend' }));
    expect(screen).toHavePathname('/add-friend');
  });

  test('a notice states that pending trips are excluded', async () => {
    const prepareAccount = (account) => createTrip(account, buildTripDraft());
    await renderLeaderboard(ENTRIES, { prepareAccount });
    expect(screen.getByText('Pending laps count here once they sync.')).toBeOnTheScreen();
  });
});

describe('badges', () => {
  test.each([
    ['condition', 'Drive 1,000 km in total.'],
    ['progress', '640 of 1,000 km'],
  ])('a locked badge shows its %s', async (_description, expectedText) => {
    const { user } = await renderLeaderboard();
    await user.press(screen.getByRole('button', { name: 'Road Warrior, locked' }));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an unlocked badge shows its date', async () => {
    const { user } = await renderLeaderboard();
    await user.press(screen.getByRole('button', { name: 'Iron Butt, unlocked' }));
    expect(screen.getByText(/Earned on Mar.1[56],.2026/)).toBeOnTheScreen();
  });
});

describe('share card', () => {
  function getCardText(text) {
    const options = { includeHiddenElements: true };
    return within(screen.getByTestId('share-card', options)).getByText(text, options);
  }

  test('one tap shares a PNG that is 1080 pixels wide', async () => {
    const { user, adapters } = await renderLeaderboard();
    await user.press(screen.getByRole('button', { name: 'Share card' }));
    expect(adapters.sharing.shareViewAsPng.mock.calls[0][1]).toMatchObject({ widthPx: 1080 });
  });

  test('the card follows the tab', async () => {
    const { user } = await renderLeaderboard();
    await user.press(screen.getByRole('tab', { name: 'Laps' }));
    expect(getCardText('Top laps')).toBeOnTheScreen();
  });

  test('the card names the viewer', async () => {
    await renderLeaderboard();
    expect(getCardText('Ace')).toBeOnTheScreen();
  });

  test('the card lists all three users who tie for second', async () => {
    const tiedUsers = [
      BEA,
      CAL,
      { id: '00000000-0000-4000-8000-000000000099', displayName: 'Zed' },
    ];
    const tiedEntries = tiedUsers.map((user) => buildLeaderboardEntry(user, { totalKm: 300 }));
    await renderLeaderboard([ENTRIES[0], ...tiedEntries]);
    expect(getCardText('Zed')).toBeOnTheScreen();
  });

  test('the card counts the tied users who do not fit', async () => {
    await renderLeaderboard(buildLargeGroup().map((entry) => ({ ...entry, totalKm: 300 })));
    expect(getCardText('+44 more tied for 1st')).toBeOnTheScreen();
  });

  test('the card is hidden from screen readers', async () => {
    await renderLeaderboard();
    expect(screen.queryByText('Top distance')).toBeNull();
  });

  test('a failure shows a message', async () => {
    const { user, adapters } = await renderLeaderboard();
    adapters.sharing.shareViewAsPng.mockRejectedValue(new Error('Capture failed'));
    await user.press(screen.getByRole('button', { name: 'Share card' }));
    expect(await screen.findByText('Couldn’t share the card. Try again.')).toBeOnTheScreen();
  });
});
