import { act, screen } from '@testing-library/react-native';
import { createExpense } from '@/lib/sync/resources/expenses';
import { buildTripItem } from '@/test/expenseFixtures';
import { buildErrorResponse } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildExpenseDraft,
  buildGroup,
  buildGroupMember,
  buildStoredExpense,
  CAL,
} from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderExpenseScreen } from '@/test/renderExpenseScreen';

const GROUP_WITHOUT_CAL = buildGroup({ members: [ACE, BEA].map((user) => buildGroupMember(user)) });

function openEditor(expense, group = buildGroup(), options = {}) {
  const replies = { [`GET /expenses/${expense.id}`]: expense };
  return renderExpenseScreen(`/expenses/${expense.id}/edit`, group, { replies, ...options });
}

const buildShares = (aceWeight, calWeight) => [
  { userId: ACE.id, weight: aceWeight },
  { userId: CAL.id, weight: calWeight },
];

it.each([
  ['Equal', { splitMode: 'equal', shares: buildShares(1, 1) }],
  ['Km', { splitMode: 'distance', shares: buildShares(4000, 1000), tripIds: [ACE.id] }],
  ['Shares', { splitMode: 'shares', shares: buildShares(2, 1) }],
  ['Exact', { splitMode: 'exact', shares: buildShares(650, 250), amountCents: -900 }],
  ['Equal', { currency: 'CHF', amountCents: 4000, convertedTotalCents: 4254 }],
])('reopens as %s, and a new title changes nothing else', async (modeLabel, overrides) => {
  const expense = buildStoredExpense(overrides);
  const items = [buildTripItem(9, 500, [BEA])];
  const { enterText, pressButton, listPayloads } = await openEditor(expense, undefined, { items });

  expect(screen.getByRole('radio', { name: modeLabel })).toBeChecked();
  await enterText('Title', 'Tunnel');
  await pressButton('Save changes');

  const { updatedAt, changedAt, ...unchangedFields } = expense;
  expect(listPayloads()).toMatchObject([{ ...unchangedFields, title: 'Tunnel' }]);
});

it('queues nothing when nothing changed', async () => {
  const { pressButton, listPayloads } = await openEditor(buildStoredExpense());
  await pressButton('Save changes');
  expect(listPayloads()).toEqual([]);
  expect(screen).toHavePathname('/');
});

it('shows the effect on each net before saving', async () => {
  const { pressControl } = await openEditor(buildStoredExpense());
  await pressControl('checkbox', /^Cal/);
  expect(screen.getByText(/After: gets back \$3\.00/)).toBeOnTheScreen();
});

it("refuses to move a former member's net", async () => {
  const form = await openEditor(buildStoredExpense(), GROUP_WITHOUT_CAL);

  await form.enterText('Amount', '12');
  await form.pressButton('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(/Cal has left the group/);
  expect(form.listPayloads()).toEqual([]);
});

it('offers the newer version when another phone edits the expense', async () => {
  const expense = buildStoredExpense();
  const { api, account, pressButton } = await openEditor(expense);

  const newer = buildStoredExpense({ id: expense.id, amountCents: 1500, changeSequence: 1 });
  const changes = { trips: [], expenses: [newer], settlements: [] };
  api.replies['GET /ledger'] = { ...api.replies['GET /ledger'], changeSequence: 1, changes };
  await act(() => account.engine.requestPartialSync('ledger'));
  await pressButton('Edit the newer one');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('15.00');
});

it("does not edit someone else's expense", async () => {
  await openEditor(buildStoredExpense({ creatorId: BEA.id }));
  expect(screen.getByText('Only the player who added a cost can edit it.')).toBeOnTheScreen();
});

it('reopens a refused create with its content, and replaces it', async () => {
  const form = await renderExpenseScreen(([{ id }]) => `/expenses/${id}/edit`, GROUP_WITHOUT_CAL, {
    replies: { 'POST /expenses': buildErrorResponse(409, 'not_group_member') },
    async prepareAccount(account, api) {
      await createExpense(account, buildExpenseDraft({ title: 'Tunnel' }));
      await account.engine.requestSync();
      delete api.replies['POST /expenses'];
    },
  });

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText('Cal has left the group. Take them off this cost.')).toBeOnTheScreen();
  await form.pressControl('checkbox', /^Cal/);
  await form.pressButton('Save changes');

  const shares = [{ shareCents: 450 }, { shareCents: 450 }];
  expect(listWrites(form.account)).toMatchObject([
    { kind: 'expense.create', payload: { entity: { title: 'Tunnel', shares } } },
  ]);
});

it('shows the shares after a decline', async () => {
  await openEditor(buildStoredExpense({ declinedUserIds: [CAL.id] }));

  expect(screen.getByRole('checkbox', { name: 'You, $6.00' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Cal (declined), $0.00' })).toBeChecked();
});

it('does not report a decline as a newer version', async () => {
  const expense = buildStoredExpense();
  const { api, account, flushUpdates } = await openEditor(expense);

  const declined = { ...expense, declinedUserIds: [CAL.id], changeSequence: 1 };
  const changes = { trips: [], expenses: [declined], settlements: [] };
  api.replies['GET /ledger'] = { ...api.replies['GET /ledger'], changeSequence: 1, changes };
  await act(() => account.engine.requestPartialSync('ledger'));
  await flushUpdates();

  expect(screen.getByRole('checkbox', { name: /^Cal \(declined\)/ })).toBeOnTheScreen();
  expect(screen.queryByText('Changed on another phone')).toBeNull();
});
