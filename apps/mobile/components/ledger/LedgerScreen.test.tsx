import { screen, within } from '@testing-library/react-native';
import { createTrip } from '@/lib/sync/resources/trips';
import { buildErrorResponse } from '@/test/fakeApi';
import {
  ACE,
  buildGroupMember,
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildTripDraft,
  CAL,
} from '@/test/fixtures';
import { buildGroupWithNets, GUS } from '@/test/renderGroup';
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

it('omits the zero totals when there are two currencies', async () => {
  await renderLedger([
    buildLedgerEntry(BEA, { netCents: 1000 }),
    buildLedgerEntry(CAL, { balances: [{ currency: 'EUR', netCents: -500 }] }),
  ]);
  expect(
    within(await screen.findByTestId('total-owed')).getByLabelText('$10.00'),
  ).toBeOnTheScreen();
  expect(within(screen.getByTestId('total-owing')).getByLabelText('€5.00')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^[$€]0\.00$/)).toBeNull();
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

it('shows what an own guest owes someone else', async () => {
  const guestBalances = [
    { user: CAL, kind: 'account', balances: [{ currency: 'USD', netCents: -400 }] },
  ];
  await renderLedger([
    buildLedgerEntry(BEA, { kind: 'guest', isFriend: false, isOwnGuest: true, guestBalances }),
  ]);
  const row = await screen.findByTestId('ledger-entry');
  expect(row).toHaveTextContent(/\$4\.00owes others/);
  expect(row).not.toHaveTextContent(/all square/);
});

describe('with a group', () => {
  function renderGroups(groups, entries = []) {
    return renderLedger([], { replies: { 'GET /ledger': buildLedger(entries, { groups }) } });
  }

  it('includes its net in the totals', async () => {
    await renderGroups(
      [buildGroupWithNets([500, -500])],
      [buildLedgerEntry(BEA, { netCents: 1000 })],
    );
    const total = within(await screen.findByTestId('total-owed'));
    expect(total.getByLabelText('$15.00')).toBeOnTheScreen();
  });

  it('lists it for a user with no friends', async () => {
    await renderGroups([buildGroupWithNets([-500, 500])]);
    expect(await screen.findByTestId('ledger-group')).toHaveTextContent(/Alps.*\$5\.00you owe/);
    expect(screen.queryByText('No player 2 yet')).toBeNull();
  });

  it('keeps an archived one behind a row', async () => {
    const { user } = await renderGroups([buildGroupWithNets([0], { isArchived: true })]);
    const archiveRow = await screen.findByRole('button', { name: /Show 1 archived/ });
    expect(screen.queryByTestId('ledger-group')).toBeNull();
    await user.press(archiveRow);
    expect(screen.getByTestId('ledger-group')).toBeOnTheScreen();
  });

  it('does not number a guest beside the group guest made from them', async () => {
    const ownGuest = buildLedgerEntry(
      { ...CAL, displayName: 'Gus' },
      { kind: 'guest', isOwnGuest: true },
    );
    await renderGroups(
      [
        buildGroupWithNets([0, 0, 0, 0], {
          members: [ACE, GUS].map((member) => buildGroupMember(member)),
        }),
      ],
      [ownGuest],
    );
    expect(await screen.findByText('Gus')).toBeOnTheScreen();
  });
});
