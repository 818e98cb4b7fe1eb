import { act, screen, waitFor } from '@testing-library/react-native';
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
import { listWrites } from '@/test/openTestAccount';
import { renderScreen } from '@/test/renderScreen';
import { FriendLedgerScreen } from './FriendLedgerScreen';

const ACTIVITY_ROUTE = `GET /ledger/${BEA.id}/activity`;
const GUEST = { kind: 'guest', isFriend: false, isOwnGuest: true };

async function renderFriendLedger(entryOverrides, { items = [], replies = {}, ...options } = {}) {
  const entry = buildLedgerEntry(BEA, entryOverrides);
  const result = await renderScreen(FriendLedgerScreen, {
    route: 'users/[id]',
    url: `/users/${BEA.id}`,
    replies: {
      'GET /ledger': buildLedger([entry]),
      [ACTIVITY_ROUTE]: { user: BEA, kind: entry.kind, items, nextCursor: null },
      ...replies,
    },
    ...options,
  });

  async function pressButtons(...names) {
    for (const name of names) await result.user.press(await screen.findByRole('button', { name }));
  }
  async function enterAmount(text) {
    await result.user.clear(screen.getByLabelText('Amount paid'));
    await result.user.type(screen.getByLabelText('Amount paid'), text);
  }
  return { ...result, pressButtons, enterAmount };
}

describe('settling up', () => {
  it('queues the whole balance from the user who owes it', async () => {
    const { account, pressButtons } = await renderFriendLedger({ netCents: -600 });
    await pressButtons('Settle up', 'Mark paid', 'Yes, it’s paid');
    expect(listWrites(account)).toMatchObject([
      { payload: { entity: { fromUser: ACE.id, toUser: BEA.id, amountCents: 600 } } },
    ]);
  });

  it('records nothing when the confirmation is cancelled', async () => {
    const { account, pressButtons } = await renderFriendLedger({ netCents: 600 });
    await pressButtons('Settle up', 'Mark paid', 'Cancel');
    expect(listWrites(account)).toEqual([]);
  });

  it('leaves the remainder of a partial payment open', async () => {
    const { pressButtons, enterAmount } = await renderFriendLedger({ netCents: 600 });
    await pressButtons('Settle up');
    await enterAmount('2,50');
    await pressButtons('Mark paid', 'Yes, it’s paid');
    expect(await screen.findByLabelText('$3.50')).toBeOnTheScreen();
  });

  it('refuses an overpayment beside the field and keeps the text', async () => {
    const { pressButtons, enterAmount } = await renderFriendLedger({ netCents: 600 });
    await pressButtons('Settle up');
    await enterAmount('6.01');
    await pressButtons('Mark paid');
    expect(await screen.findByText('The most you can enter is $6.00.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('6.01')).toBeOnTheScreen();
  });

  it('settles only the selected currency', async () => {
    const balances = [
      { currency: 'EUR', netCents: 100 },
      { currency: 'JPY', netCents: -1138 },
    ];
    const { account, user, pressButtons } = await renderFriendLedger({ balances });
    await pressButtons('Settle up');
    await user.press(screen.getByRole('radio', { name: 'JPY' }));
    await pressButtons('Mark paid', 'Yes, it’s paid');
    expect(listWrites(account)).toMatchObject([
      { payload: { entity: { fromUser: ACE.id, currency: 'JPY', amountCents: 1138 } } },
    ]);
  });

  it('does not acknowledge a payment that arrived while the sheet was open', async () => {
    const { account, api, pressButtons } = await renderFriendLedger({ netCents: 600 });
    await pressButtons('Settle up');
    const lastSettlements = [{ currency: 'USD', settlementId: buildSettlement().id }];
    api.replies['GET /ledger'] = buildLedger([
      buildLedgerEntry(BEA, { netCents: 300, lastSettlements }),
    ]);
    await act(() => account.engine.requestSync());

    await pressButtons('Mark paid', 'Yes, it’s paid');

    expect(listWrites(account)).toMatchObject([{ payload: { lastSettlementId: null } }]);
  });

  it('does not count a payment that the server refused', async () => {
    const replies = { 'POST /settlements': buildErrorResponse(409, 'newer_settlement') };
    const { pressButtons } = await renderFriendLedger({ netCents: 600 }, { replies });
    await pressButtons('Settle up', 'Mark paid', 'Yes, it’s paid');
    expect(await screen.findByText(/a second payment\?/)).toBeOnTheScreen();
    expect(screen.getByTestId('settlement-row')).toHaveTextContent(/FAILED.*not counted/);
  });
});

describe('a settlement', () => {
  const items = [{ type: 'settlement', settlement: buildSettlement() }];

  it('shows both events once voided', async () => {
    const { pressButtons } = await renderFriendLedger({}, { items });
    await pressButtons(/Bea paid you/, 'Void payment', 'Void it');
    expect(await screen.findByTestId('settlement-row')).toHaveTextContent(
      /marked by Bea.*voided by you.*not counted/,
    );
  });

  it('cannot be voided after the other account was deleted', async () => {
    const { pressButtons } = await renderFriendLedger(
      { kind: 'deleted', isFriend: false },
      { items },
    );
    await pressButtons(/Bea paid you/);
    expect(screen.getByText(/retired player can’t be voided/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Void payment' })).toBeNull();
  });
});

it('marks a deleted trip as not counted', async () => {
  await renderFriendLedger(
    {},
    { items: [{ type: 'trip', trip: buildStoredTrip({ status: 'deleted' }) }] },
  );
  expect(await screen.findByTestId('trip-row')).toHaveTextContent(/DELETED.*\+\$6\.00not counted/);
});

it('marks a trip from which the friend was removed as not counted', async () => {
  const participants = [buildParticipant(ACE, { isDriver: true }), buildParticipant(CAL)];
  await renderFriendLedger(
    {},
    { items: [{ type: 'trip', trip: buildStoredTrip({ participants }) }] },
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

  it('removes a settled friend and leaves the screen', async () => {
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
