import { screen, within } from '@testing-library/react-native';
import { createTrip } from '@/lib/sync/resources/trips';
import { BEA, buildTripDraft, CAL } from '@/test/fixtures';
import { buildCategory, buildMonth } from '@/test/monthFixtures';
import { renderScreen } from '@/test/renderScreen';
import { MonthsScreen } from './MonthsScreen';

const CATEGORIES = [
  buildCategory({ type: 'route', id: 'route', name: 'Office run', tripCount: 18 }),
  buildCategory({ type: 'group', id: 'alps', name: 'Alps', expenseCount: 2 }),
  buildCategory({ type: 'group', id: 'former' }),
  buildCategory({ companions: [BEA, CAL].map((user) => ({ ...user, kind: 'account' })) }),
  buildCategory({ type: 'other' }),
];

const MONTHS = [
  buildMonth('2024-12', { USD: 7576 }, { savedCents: 16820, categories: CATEGORIES }),
  buildMonth('2024-11', { EUR: 4000, USD: 5900 }),
  buildMonth('2024-10', { USD: 8800 }, { categories: null }),
];

function renderMonths({ month = '2024-12', replies = {}, ...options } = {}) {
  return renderScreen(MonthsScreen, {
    route: 'months',
    url: `/months?month=${month}`,
    replies: { 'GET /months': { months: MONTHS }, ...replies },
    ...options,
  });
}

const findHeadline = () => screen.findByTestId('month-share');

test('the headline compares the share with the month before', async () => {
  await renderMonths();
  expect(await findHeadline()).toHaveTextContent('$75.76Your share · $16.76 more than November');
});

test('the month says what sharing saved', async () => {
  await renderMonths();
  expect(await screen.findByText('Sharing saved you $168.20')).toBeOnTheScreen();
});

test.each([
  [0, 'Office run18 laps$1.00'],
  [1, 'Alps1 lap · 2 costs$1.00'],
  [2, 'A group you left1 lap$1.00'],
  [3, 'With Bea and Cal1 lap$1.00'],
  [4, 'Everything else1 lap$1.00'],
])('category %i reads "%s"', async (index, expectedText) => {
  await renderMonths();
  const rows = await screen.findAllByTestId('month-category');
  expect(rows[index]).toHaveTextContent(expectedText, { exact: false });
});

test.each(['Previous month', 'November 2024, $59.00'])('"%s" selects November', async (name) => {
  const { user } = await renderMonths();
  await user.press(await screen.findByRole('button', { name }));
  expect(await findHeadline()).toHaveTextContent('$59.00Your share · $29.00 less than October');
});

test('the stepper stops at the first month', async () => {
  await renderMonths({ month: '2024-10' });
  expect(await screen.findByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('a second currency has a headline of its own', async () => {
  const { user } = await renderMonths({ month: '2024-11' });
  await user.press(await screen.findByRole('radio', { name: '€40.00' }));
  expect(await findHeadline()).toHaveTextContent('€40.00Your share');
});

test("an older month's categories are requested", async () => {
  const october = buildMonth('2024-10', { USD: 8800 }, { categories: CATEGORIES });
  const replyWithMonths = ({ query }) => ({ months: query.month ? [october] : MONTHS });
  await renderMonths({ month: '2024-10', replies: { 'GET /months': replyWithMonths } });
  expect(await screen.findByText('Office run')).toBeOnTheScreen();
});

test('an older month keeps its figures when its categories fail to load', async () => {
  const { user, api } = await renderMonths({ month: '2024-11' });
  await findHeadline();
  api.isOffline = true;
  await user.press(screen.getByRole('button', { name: 'Previous month' }));
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(await findHeadline()).toHaveTextContent('$88.00Your share');
});

test('a month without entries has nothing to share or list', async () => {
  await renderMonths({ month: '2025-01' });
  expect(await findHeadline()).toHaveTextContent('$0.00No laps or costs');
  expect(screen.queryByRole('button', { name: /Share recap|See/ })).toBeNull();
});

test('the button opens History on the month', async () => {
  const { user } = await renderMonths();
  await user.press(await screen.findByRole('button', { name: 'See all 21 laps' }));
  expect(screen).toHavePathnameWithParams('/history?month=2024-12');
});

test('a notice states that queued trips are excluded', async () => {
  await renderMonths({ prepareAccount: (account) => createTrip(account, buildTripDraft()) });
  expect(await screen.findByText(/^Pending laps and costs count here/)).toBeOnTheScreen();
});

test('a user without months is offered to log a trip', async () => {
  await renderMonths({ replies: { 'GET /months': { months: [] } } });
  expect(await screen.findByRole('button', { name: 'Log a lap' })).toBeOnTheScreen();
});

test('a failed first load offers a retry', async () => {
  await renderMonths({ replies: { 'GET /months': undefined } });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('the recap', () => {
  async function openRecap(month: string) {
    const context = await renderMonths({ month });
    await context.user.press(await screen.findByRole('button', { name: 'Share recap' }));
    return context;
  }

  test('is shared as a PNG named after the month', async () => {
    const { user, adapters } = await openRecap('2024-12');
    await user.press(screen.getByRole('button', { name: 'Share image' }));
    expect(adapters.sharing.shareViewAsPng.mock.calls[0][1].fileName).toBe('pitsplit-2024-12.png');
  });

  test('lists a second currency apart', async () => {
    await openRecap('2024-11');
    expect(within(screen.getByTestId('recap-card')).getByText('and €40.00')).toBeOnTheScreen();
  });
});
