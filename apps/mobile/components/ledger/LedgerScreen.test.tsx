import { screen, within } from '@testing-library/react-native';
import { createTrip } from '@/lib/sync/resources/trips';
import { buildErrorResponse } from '@/test/fakeApi';
import { BEA, buildLedger, buildLedgerEntry, buildTripDraft, CAL } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { LedgerScreen } from './LedgerScreen';

function renderLedger(entries, { replies = {}, ...options } = {}) {
  return renderScreen(LedgerScreen, {
    replies: { 'GET /ledger': buildLedger(entries), ...replies },
    ...options,
  });
}

describe('with no entries', () => {
  it('shows the invite code', async () => {
    await renderLedger([]);
    expect(await screen.findByText('No player 2 yet')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Invite code/ })).toBeOnTheScreen();
  });

  it('opens the trip form after adding a guest', async () => {
    const { user } = await renderLedger([]);
    await user.press(await screen.findByRole('button', { name: /as a guest/ }));
    await user.type(screen.getByLabelText('Guest’s name'), 'Gus');
    await user.press(screen.getByRole('button', { name: 'Add guest' }));
    expect(screen).toHavePathname('/log');
  });
});

it('shows the ledger’s totals', async () => {
  const ledger = buildLedger([buildLedgerEntry(BEA)], {
    totals: { tripCount: 48, totalKm: 2316.2 },
  });
  await renderScreen(LedgerScreen, { replies: { 'GET /ledger': ledger } });
  expect(await screen.findByText('LAP 048')).toBeOnTheScreen();
  expect(screen.getByText('2,316 km')).toBeOnTheScreen();
});

it('totals two dollar currencies separately, by their codes', async () => {
  await renderLedger([
    buildLedgerEntry(BEA, { netCents: 1000 }),
    buildLedgerEntry(CAL, { balances: [{ currency: 'CAD', netCents: 500 }] }),
  ]);
  const total = within(await screen.findByTestId('total-owed'));
  expect(total.getByLabelText('USD 10.00')).toBeOnTheScreen();
  expect(total.getByLabelText('CAD 5.00')).toBeOnTheScreen();
});

it('shows a queued trip as a pending balance', async () => {
  await renderLedger([buildLedgerEntry(BEA)], {
    prepareAccount: (account) => createTrip(account, buildTripDraft()),
  });
  expect(await screen.findByTestId('ledger-entry')).toHaveTextContent(
    /BeaPENDING.*\$6\.00owes you/,
  );
});

it('distinguishes two deleted accounts', async () => {
  const overrides = { kind: 'deleted', isFriend: false, netCents: 600 };
  await renderLedger(
    [BEA, CAL].map(({ id }) => buildLedgerEntry({ id, displayName: 'RETIRED PLAYER' }, overrides)),
  );
  expect(await screen.findByText('RETIRED PLAYER #11')).toBeOnTheScreen();
  expect(screen.getByText('RETIRED PLAYER #12')).toBeOnTheScreen();
});

it('opens a friend ledger from its entry', async () => {
  const { user } = await renderLedger([buildLedgerEntry(BEA)]);
  await user.press(await screen.findByRole('button', { name: /Bea/ }));
  expect(screen).toHavePathname(`/users/${BEA.id}`);
});

it('offers a retry when the ledger cannot be loaded', async () => {
  await renderScreen(LedgerScreen, {
    replies: { 'GET /ledger': buildErrorResponse(500, 'internal_error') },
  });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
