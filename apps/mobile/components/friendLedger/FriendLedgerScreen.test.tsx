import { screen, waitFor } from '@testing-library/react-native';
import { createGuest } from '@/lib/sync/resources/guests';
import { buildErrorResponse, FakeResponse } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildLedger,
  buildLedgerEntry,
  buildParticipant,
  buildSettlement,
  buildStoredTrip,
  CAL,
} from '@/test/fixtures';
import { ACTIVITY_ROUTE, renderFriendLedger } from '@/test/renderFriendLedger';

const GUEST = { kind: 'guest', isFriend: false, isOwnGuest: true };

describe('a refused payment', () => {
  it('is not counted', async () => {
    const replies = { 'POST /settlements': buildErrorResponse(409, 'newer_settlement') };
    const { pressButtons } = await renderFriendLedger({ netCents: 600 }, { replies });
    await pressButtons('Settle up', 'Mark paid', 'Yes, it’s paid');
    expect(await screen.findByText(/a second payment\?/)).toBeOnTheScreen();
    expect(screen.getByTestId('settlement-row')).toHaveTextContent(/FAILED.*not counted/);
  });

  it('does not block removing the friend', async () => {
    const replies = { 'POST /settlements': buildErrorResponse(409, 'newer_settlement') };
    const { pressButtons, syncLedger } = await renderFriendLedger({ netCents: 600 }, { replies });
    await pressButtons('Settle up', 'Mark paid', 'Yes, it’s paid');
    await syncLedger(buildLedger([buildLedgerEntry(BEA)]));
    await pressButtons('More actions');
    expect(screen.getByRole('button', { name: /Remove friend/ })).toBeOnTheScreen();
  });
});

describe('a settlement', () => {
  const items = [{ type: 'settlement', settlement: buildSettlement() }];

  it('shows both events once voided', async () => {
    const { pressButtons } = await renderFriendLedger({}, { page: { items } });
    await pressButtons(/Bea paid you/, 'Void payment', 'Void it');
    expect(await screen.findByTestId('settlement-row')).toHaveTextContent(
      /marked by Bea.*voided by you.*not counted/,
    );
  });

  it('is listed under paidAt', async () => {
    const settlement = buildSettlement({ paidAt: '2024-12-30T12:00:00.000Z' });
    await renderFriendLedger({}, { page: { items: [{ type: 'settlement', settlement }] } });
    expect(await screen.findByTestId('month-list')).toHaveTextContent(
      /December 2024.*(Mon 30|Tue 31) · Bea paid you/,
    );
  });

  it('cannot be voided after the guest was removed', async () => {
    const page = { items, kind: 'guest', isRemoved: true };
    const replies = { 'GET /ledger': buildLedger() };
    const { pressButtons } = await renderFriendLedger({}, { page, replies });
    await pressButtons(/Bea paid you/);
    expect(screen.getByText(/removed guest can’t be voided/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Void payment' })).toBeNull();
  });

  it('cannot be voided after the other account was deleted', async () => {
    const { pressButtons } = await renderFriendLedger(
      { kind: 'deleted', isFriend: false },
      { page: { items } },
    );
    await pressButtons(/Bea paid you/);
    expect(screen.getByText(/retired player can’t be voided/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Void payment' })).toBeNull();
  });
});

it('marks a deleted trip as not counted', async () => {
  await renderFriendLedger(
    {},
    { page: { items: [{ type: 'trip', trip: buildStoredTrip({ status: 'deleted' }) }] } },
  );
  expect(await screen.findByTestId('trip-row')).toHaveTextContent(/DELETED.*\+\$6\.00not counted/);
});

it('marks a trip from which the friend was removed as not counted', async () => {
  const participants = [buildParticipant(ACE, { isDriver: true }), buildParticipant(CAL)];
  await renderFriendLedger(
    {},
    { page: { items: [{ type: 'trip', trip: buildStoredTrip({ participants }) }] } },
  );
  expect(await screen.findByTestId('trip-row')).toHaveTextContent(/took them off.*not counted/);
});

it('opens for a guest who is only in the queue', async () => {
  await renderFriendLedger(
    {},
    {
      replies: {
        'GET /ledger': buildLedger(),
        [ACTIVITY_ROUTE]: buildErrorResponse(404, 'not_found'),
      },
      prepareAccount: (account) => createGuest({ ...account, createUuid: () => BEA.id }, 'Gus'),
    },
  );
  expect(await screen.findByText('No laps together yet')).toBeOnTheScreen();
});

describe('when the history cannot be loaded', () => {
  const replies = { [ACTIVITY_ROUTE]: undefined };

  it('shows the empty state for a friend with no trips', async () => {
    await renderFriendLedger({}, { replies });
    expect(await screen.findByText('No laps together yet')).toBeOnTheScreen();
  });

  it('offers a retry for a friend with trips', async () => {
    await renderFriendLedger({ tripCount: 1 }, { replies });
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

it('distinguishes the friend from another of the same name', async () => {
  const entries = [BEA, { ...CAL, displayName: 'Bea' }].map((user) => buildLedgerEntry(user));
  await renderFriendLedger({}, { replies: { 'GET /ledger': buildLedger(entries) } });
  expect(await screen.findByRole('heading', { name: 'Bea #11' })).toBeOnTheScreen();
});

describe('the menu', () => {
  it('blocks removal while a balance is open', async () => {
    const { pressButtons } = await renderFriendLedger({ netCents: 600 });
    await pressButtons('More actions');
    expect(screen.getByText(/Settle up first/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Remove friend/ })).toBeNull();
  });

  it('blocks removal while the settling payment is unsent', async () => {
    const { pressButtons } = await renderFriendLedger({ netCents: 600 });
    await pressButtons('Settle up', 'Mark paid', 'Yes, it’s paid', 'More actions');
    expect(screen.getByText('Changes with Bea still have to sync.')).toBeOnTheScreen();
  });

  it('leaves the screen after removing a settled friend', async () => {
    const replies = { [`DELETE /friends/${BEA.id}`]: new FakeResponse(204) };
    const { pressButtons } = await renderFriendLedger({}, { replies });
    await pressButtons('More actions', /Remove friend/, 'Remove');
    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  it('explains that a guest still owes someone else', async () => {
    const replies = { [`DELETE /guests/${BEA.id}`]: buildErrorResponse(409, 'open_balance') };
    const { pressButtons } = await renderFriendLedger(GUEST, { replies });
    await pressButtons('More actions', /Remove guest/, 'Remove');
    expect(await screen.findByText(/balance open with another player/)).toBeOnTheScreen();
  });

  it('exports only the ledger with this user', async () => {
    const replies = {
      'GET /export': ({ query }) => new FakeResponse(200, query.userId, 'text/csv'),
    };
    const { adapters, pressButtons } = await renderFriendLedger({}, { replies });
    await pressButtons('More actions', /Export CSV/);
    await waitFor(() =>
      expect(adapters.sharing.shareTextFile).toHaveBeenCalledWith(
        expect.objectContaining({ content: `\ufeff${BEA.id}` }),
      ),
    );
  });

  it('renames a guest', async () => {
    const { user, pressButtons } = await renderFriendLedger(GUEST);
    await pressButtons('More actions', /Rename guest/);
    await user.type(await screen.findByLabelText('Guest’s name'), 'trix');
    await pressButtons('Save name');
    expect(await screen.findByRole('heading', { name: 'Beatrix' })).toBeOnTheScreen();
  });

  it('shares a reminder with the exact amount that a guest owes', async () => {
    const { adapters, pressButtons } = await renderFriendLedger({ ...GUEST, netCents: 1234 });
    await pressButtons('More actions', /Share a reminder/);
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('$12.34'));
  });
});
