import { act, screen } from '@testing-library/react-native';
import { useToastStore } from '@/components/ui/toast';
import { OUTCOME_TIMEOUT_MS } from '@/lib/ledger/writeOutcome';
import { buildErrorResponse } from '@/test/fakeApi';
import { ACE, BEA, buildLedger, buildLedgerEntry, buildSettlement } from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderFriendLedger } from '@/test/renderFriendLedger';

const PAY_IN_FULL = ['Settle up', 'Mark paid', 'Yes, it’s paid'];

/** The ledger after BEA recorded `settlement`, which left `netCents` open. */
function buildLedgerAfter(settlement, netCents: number) {
  const lastSettlements = [{ currency: 'USD', settlementId: settlement.id }];
  return buildLedger([buildLedgerEntry(BEA, { netCents, lastSettlements })], {
    recentSettlements: [settlement],
  });
}

const buildLedgerOwing = (netCents: number) => buildLedger([buildLedgerEntry(BEA, { netCents })]);

it('queues the whole balance from the user who owes it', async () => {
  const { account, pressButtons } = await renderFriendLedger({ netCents: -600 });
  await pressButtons(...PAY_IN_FULL);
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

it('asks before it discards a typed amount', async () => {
  const { pressButtons, enterAmount } = await renderFriendLedger({ netCents: 600 });
  await pressButtons('Settle up');
  await enterAmount('2,50');
  await pressButtons('Close');
  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

describe('an overpayment', () => {
  beforeEach(async () => {
    const { pressButtons, enterAmount } = await renderFriendLedger({ netCents: 600 });
    await pressButtons('Settle up');
    await enterAmount('6.01');
    await pressButtons('Mark paid');
  });

  it('is refused beside the field', () => {
    expect(screen.getByText('The most you can enter is $6.00.')).toBeOnTheScreen();
  });

  it('stays in the field', () => {
    expect(screen.getByDisplayValue('6.01')).toBeOnTheScreen();
  });
});

it('offers to record the balance when the amount was rounded up', async () => {
  const { account, pressButtons, enterAmount } = await renderFriendLedger({ netCents: -1873 });
  await pressButtons('Settle up');
  await enterAmount('20.00');
  await pressButtons('Record $18.73', 'Yes, it’s paid');
  expect(listWrites(account)).toMatchObject([{ payload: { entity: { amountCents: 1873 } } }]);
});

it.each([
  ['shows how to pay a user whom the viewer owes', -600, 1],
  ['leaves out how to pay a user who owes the viewer', 600, 0],
])('%s', async (_title, netCents, expectedCount) => {
  const { pressButtons } = await renderFriendLedger({ netCents, paymentDetails: 'IBAN LI21' });
  await pressButtons('Settle up');
  // The ledger behind the sheet is hidden from queries.
  expect(screen.queryAllByText('IBAN LI21')).toHaveLength(expectedCount);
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

describe('the toast', () => {
  /** The messages of the toasts shown for a full payment that the API answers with `reply`. */
  async function listToastMessages(reply) {
    const messages = [];
    const replies = { 'POST /settlements': reply };
    const { pressButtons } = await renderFriendLedger({ netCents: 600 }, { replies });
    const unsubscribe = useToastStore.subscribe(({ toast }, previous) => {
      if (toast && toast !== previous.toast) messages.push(toast.message);
    });
    await pressButtons(...PAY_IN_FULL);
    await act(() => jest.advanceTimersByTimeAsync(OUTCOME_TIMEOUT_MS));
    unsubscribe();
    return messages;
  }

  it('reports an acknowledged payment as recorded', async () => {
    expect(await listToastMessages(buildSettlement())).toEqual(['Payment recorded.']);
  });

  it('reports an unsent payment as saved on the phone', async () => {
    expect(await listToastMessages(undefined)).toEqual([
      expect.stringContaining('saved on this phone'),
    ]);
  });

  it('is omitted for a refused payment', async () => {
    expect(await listToastMessages(buildErrorResponse(409, 'overpayment'))).toEqual([]);
  });
});

describe('when the other user recorded the same amount today', () => {
  const settlement = buildSettlement({ amountCents: 1000 });

  async function requestEqualPayment() {
    const replies = { 'GET /ledger': buildLedgerAfter(settlement, 2000) };
    const result = await renderFriendLedger({}, { replies });
    await result.pressButtons('Settle up');
    await result.enterAmount('10');
    await result.pressButtons('Mark paid');
    return result;
  }

  it('asks whether this is a second payment', async () => {
    await requestEqualPayment();
    expect(await screen.findByText(/Bea already marked \$10\.00 as paid/)).toBeOnTheScreen();
  });

  it('records nothing when the answer is no', async () => {
    const { account, pressButtons } = await requestEqualPayment();
    await pressButtons('No, don’t record it');
    expect(listWrites(account)).toEqual([]);
  });

  it('queues the payment after the first one when the answer is yes', async () => {
    const { account, pressButtons } = await requestEqualPayment();
    await pressButtons('Record another');
    expect(listWrites(account)).toMatchObject([
      { payload: { entity: { amountCents: 1000 }, lastSettlementId: settlement.id } },
    ]);
  });
});

describe('when the balance changes while the sheet is open', () => {
  async function openSheet() {
    const result = await renderFriendLedger({ netCents: 600 });
    await result.pressButtons('Settle up');
    return result;
  }

  it('moves an untouched amount to the new balance', async () => {
    const { syncLedger } = await openSheet();
    await syncLedger(buildLedgerOwing(900));
    expect(await screen.findByDisplayValue('9.00')).toBeOnTheScreen();
  });

  it('shows the previous balance', async () => {
    const { syncLedger } = await openSheet();
    await syncLedger(buildLedgerOwing(900));
    expect(await screen.findByText(/Before, Bea owed you \$6\.00/)).toBeOnTheScreen();
  });

  it('keeps a typed amount, even one equal to the former balance', async () => {
    const { enterAmount, pressButtons, syncLedger } = await openSheet();
    await enterAmount('6.00');
    await syncLedger(buildLedgerOwing(900));
    await pressButtons('Mark paid');
    expect(await screen.findByText(/^\$3\.00 stays open\. PitSplit/)).toBeOnTheScreen();
  });

  it('closes an open confirmation', async () => {
    const { pressButtons, syncLedger } = await openSheet();
    await pressButtons('Mark paid');
    await syncLedger(buildLedgerOwing(900));
    expect(screen.queryByText(/That clears this balance/)).toBeNull();
  });

  it('takes the payer from the new direction', async () => {
    const { account, pressButtons, syncLedger } = await openSheet();
    await syncLedger(buildLedgerOwing(-300));
    await pressButtons('Mark paid', 'Yes, it’s paid');
    expect(listWrites(account)).toMatchObject([
      { payload: { entity: { fromUser: ACE.id, amountCents: 300 } } },
    ]);
  });

  it('offers no payment once the balance is cleared', async () => {
    const { syncLedger } = await openSheet();
    await syncLedger(buildLedgerOwing(0));
    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount paid')).toBeNull();
  });

  it('asks about a payment of any amount that the other user just recorded', async () => {
    const { pressButtons, syncLedger } = await openSheet();
    await syncLedger(buildLedgerAfter(buildSettlement({ amountCents: 200 }), 400));
    await pressButtons('Mark paid');
    expect(await screen.findByText(/Bea already marked \$2\.00 as paid/)).toBeOnTheScreen();
  });

  it('does not acknowledge a payment about which it did not ask', async () => {
    const { account, pressButtons, syncLedger } = await openSheet();
    await syncLedger({ ...buildLedgerAfter(buildSettlement(), 300), recentSettlements: [] });
    await pressButtons('Mark paid', 'Yes, it’s paid');
    expect(listWrites(account)).toMatchObject([{ payload: { lastSettlementId: null } }]);
  });
});
