import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { FakeResponse } from '@/test/fakeApi';
import { BEA } from '@/test/fixtures';
import { renderFriendLedger } from '@/test/renderFriendLedger';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const REVERSAL_ROUTE = `GET /blocks/${BEA.id}/reversal`;
const REVERSAL = {
  tripCount: 3,
  expenseCount: 0,
  settlementCount: 1,
  groupCount: 0,
  changes: [{ currency: 'USD', netCents: 1800 }],
  remainingBalances: [],
};

async function openBlockDialog(overrides = {}) {
  const replies = {
    [REVERSAL_ROUTE]: REVERSAL,
    'POST /blocks': new FakeResponse(204),
    ...overrides,
  };
  const view = await renderFriendLedger({ netCents: -1800 }, { replies });
  await view.pressButtons('More actions', 'Block');
  return view;
}

it('keeps the balance by default', async () => {
  const { api, pressButtons } = await openBlockDialog();
  await screen.findByRole('checkbox');
  await pressButtons('Block');
  expect(api.listRequests('POST /blocks')).toMatchObject([
    { body: { userId: BEA.id, reverseEntries: false } },
  ]);
});

it('shows the effect of a reversal first', async () => {
  await openBlockDialog();
  expect(await screen.findByRole('checkbox')).toHaveTextContent(
    /decline their 3\slaps and void their 1\spayment\+\$18\.00 for you, and you two would be all square/,
  );
});

it('blocks and reverses in one request', async () => {
  const { api, user, pressButtons } = await openBlockDialog();
  await user.press(await screen.findByRole('checkbox'));
  await pressButtons('Block');
  expect(api.listRequests('POST /blocks')).toMatchObject([{ body: { reverseEntries: true } }]);
});

it('offers no reversal when the user logged nothing', async () => {
  await openBlockDialog({ [REVERSAL_ROUTE]: { ...REVERSAL, tripCount: 0, settlementCount: 0 } });
  await screen.findByText('Any balance stays in your Ledger.');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('retries a failed preview', async () => {
  const { api, pressButtons } = await openBlockDialog({ [REVERSAL_ROUTE]: undefined });
  await screen.findByText(/Couldn’t check/);
  api.replies[REVERSAL_ROUTE] = REVERSAL;
  await pressButtons('Try again');
  expect(await screen.findByRole('checkbox')).toBeOnTheScreen();
});

it('stays open with the cause when the request fails', async () => {
  const { pressButtons } = await openBlockDialog({ 'POST /blocks': undefined });
  await screen.findByRole('checkbox');
  await pressButtons('Block');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

it('drafts a report to the operator with the user’s id', async () => {
  const replies = { 'GET /support': { operatorName: null, supportContact: 'help@example.com' } };
  const { user, pressButtons } = await renderFriendLedger({}, { replies });
  await pressButtons('More actions');
  await user.press(await screen.findByRole('link', { name: /Report/ }));
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(new RegExp(`^mailto:help@example.com\\?subject=.*${BEA.id}`)),
  );
});
