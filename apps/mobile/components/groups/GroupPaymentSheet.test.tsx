import { screen } from '@testing-library/react-native';
import { ACE, BEA, buildLedger, buildSettlement, CAL, GROUP_ID } from '@/test/fixtures';
import { buildGroupWithNets, GUS, renderGroup } from '@/test/renderGroup';

const GROUP = buildGroupWithNets([1873, -1873, 0]);

async function openSuggestion(name, group = GROUP, options = {}) {
  const result = await renderGroup(group, options);
  await result.pressButtons(name);
  const listPayments = () => result.listPayloads('settlement.create').map(({ entity }) => entity);
  return { ...result, listPayments };
}

it('queues the whole suggested payment', async () => {
  const { pressButtons, listPayments } = await openSuggestion(/Bea pays you/);
  await pressButtons('Mark paid');
  expect(listPayments()).toMatchObject([
    { groupId: GROUP_ID, fromUser: BEA.id, toUser: ACE.id, amountCents: 1873 },
  ]);
});

it('keeps the rest of a part payment suggested', async () => {
  const { pressButtons, enterText } = await openSuggestion(/Bea pays you/);
  await enterText('Amount paid', '10');
  await pressButtons('Mark paid');
  expect(await screen.findByTestId('suggested-payment')).toHaveTextContent(/\$8\.73/);
});

it('offers the suggested amount when more is typed', async () => {
  const { pressButtons, enterText, listPayments } = await openSuggestion(/Bea pays you/);
  await enterText('Amount paid', '20.00');
  await pressButtons('Use $18.73', 'Mark paid');
  expect(listPayments()).toMatchObject([{ amountCents: 1873 }]);
});

it('keeps an unreadable amount, with its error', async () => {
  const { pressButtons, enterText, listPayments } = await openSuggestion(/Bea pays you/);
  await enterText('Amount paid', 'abc');
  await pressButtons('Mark paid');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('abc');
  expect(listPayments()).toEqual([]);
});

it('shows how to pay the payee', async () => {
  await openSuggestion(
    /You pay Bea/,
    buildGroupWithNets([-500, { netCents: 500, paymentDetails: 'IBAN 42' }]),
  );
  expect(screen.getByText('IBAN 42')).toBeOnTheScreen();
});

it('records a guest’s payment to another member', async () => {
  const { pressButtons, listPayments } = await openSuggestion(
    /Gus pays Bea/,
    buildGroupWithNets([0, 500, 0, -500]),
  );
  await pressButtons('Mark paid');
  expect(listPayments()).toMatchObject([{ fromUser: GUS.id, toUser: BEA.id }]);
});

it('leaves a payment between two other accounts to them', async () => {
  await openSuggestion(/Cal pays Bea/, buildGroupWithNets([0, 500, -500]));
  expect(screen.getByText(/Only Cal or Bea can/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark paid' })).toBeNull();
});

it('reminds a debtor of every creditor', async () => {
  const { pressButtons, adapters } = await openSuggestion(
    /Cal pays you/,
    buildGroupWithNets([200, 500, -700]),
  );
  await pressButtons('Share a reminder');
  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Hi Cal, you owe me $2.00 and Bea $5.00 for Alps.'),
  );
});

describe('a different payment', () => {
  it('records an advance to any member', async () => {
    const { user, pressButtons, enterText, listPayments } = await openSuggestion(
      'Record a different payment',
    );
    await user.press(screen.getAllByRole('radio', { name: 'Cal' })[1]);
    await enterText('Amount paid', '100');
    await pressButtons('Mark paid');
    expect(listPayments()).toMatchObject([
      { fromUser: ACE.id, toUser: CAL.id, amountCents: 10000 },
    ]);
  });

  it('asks for the payee', async () => {
    const { pressButtons } = await openSuggestion('Record a different payment');
    await pressButtons('Mark paid');
    expect(screen.getByText('Choose who was paid.')).toBeOnTheScreen();
  });
});

describe('when the other party has recorded a payment', () => {
  const buildRecent = (overrides) => [
    buildSettlement({ groupId: GROUP_ID, amountCents: 1873, ...overrides }),
  ];
  const openWithRecent = (recentSettlements) =>
    openSuggestion(/Bea pays you/, GROUP, {
      replies: { 'GET /ledger': buildLedger([], { groups: [GROUP], recentSettlements }) },
    });

  it('asks before an equal one is queued', async () => {
    const { pressButtons, listPayments } = await openWithRecent(buildRecent({}));
    await pressButtons('Mark paid');
    expect(listPayments()).toEqual([]);
    await pressButtons('Record another');
    expect(listPayments()).toHaveLength(1);
  });

  it('does not ask about one outside the group', async () => {
    const { pressButtons, listPayments } = await openWithRecent(buildRecent({ groupId: null }));
    await pressButtons('Mark paid');
    expect(listPayments()).toHaveLength(1);
  });

  it('asks about one that arrived while the sheet was open', async () => {
    const { pressButtons, syncGroups } = await openSuggestion(/Bea pays you/);
    await syncGroups([buildGroupWithNets([873, -873, 0])], {
      recentSettlements: buildRecent({ amountCents: 1000 }),
    });
    await pressButtons('Mark paid');
    expect(screen.getByText(/Bea already marked \$10\.00 as paid/)).toBeOnTheScreen();
  });

  it('has nothing to record once the suggestion is cleared', async () => {
    const { syncGroups } = await openSuggestion(/Bea pays you/);
    await syncGroups([buildGroupWithNets([0, 0, 0])], { recentSettlements: buildRecent({}) });
    expect(screen.getByText(/just changed. Before, it was \$18\.73/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark paid' })).toBeNull();
  });
});

it('records a payment between two members who can no longer record it themselves', async () => {
  const { pressButtons, listPayments } = await openSuggestion(
    /Cal pays Bea/,
    buildGroupWithNets([0, { netCents: 500, isFormer: true }, { netCents: -500, kind: 'deleted' }]),
  );
  await pressButtons('Mark paid');
  expect(listPayments()).toMatchObject([{ fromUser: CAL.id, toUser: BEA.id }]);
});

describe('with a former member who owes 5.00', () => {
  const group = buildGroupWithNets([500, { netCents: -500, isFormer: true }, 0]);

  it('refuses more than they owe', async () => {
    const { pressButtons, enterText, listPayments } = await openSuggestion(/Bea pays you/, group);
    await enterText('Amount paid', '5.01');
    await pressButtons('Mark paid');
    expect(screen.getByRole('alert')).toHaveTextContent(/Bea has left.*up to \$5\.00/);
    expect(listPayments()).toEqual([]);
  });

  it('refuses a payment to them', async () => {
    const { user } = await openSuggestion('Record a different payment', group);
    await user.press(screen.getAllByRole('radio', { name: 'Bea' })[1]);
    expect(screen.getByText(/Bea has left the group/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark paid' })).toBeDisabled();
  });
});
