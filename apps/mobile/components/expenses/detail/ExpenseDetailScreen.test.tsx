import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/test/fakeApi';
import { ACE, BEA, buildGroup, buildGroupMember, buildStoredExpense, CAL } from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderExpenseScreen } from '@/test/renderExpenseScreen';

const buildGroupWithNets = (nets) =>
  buildGroup({
    members: nets.map((netCents, index) => buildGroupMember([ACE, BEA, CAL][index], { netCents })),
  });

function openDetail(expense, group = buildGroup(), replies = {}) {
  return renderExpenseScreen(`/expenses/${expense.id}`, group, {
    replies: { [`GET /expenses/${expense.id}`]: expense, ...replies },
  });
}

it('shows both figures and the rate of a converted expense', async () => {
  const conversion = { currency: 'CHF', amountCents: 4000, convertedTotalCents: 4254 };
  await openDetail(buildStoredExpense(conversion));

  expect(screen.getByText('$42.54')).toBeOnTheScreen();
  expect(screen.getByText('You paid CHF 40.00 1 CHF = 1.0635 USD')).toBeOnTheScreen();
  expect(screen.getAllByTestId('share-row')[1]).toHaveTextContent(/Bea.*\$14\.18.*CHF.13\.33/);
});

it('lists what an edit changed', async () => {
  const before = buildStoredExpense();
  const changedAt = '2027-01-06T10:00:00.000Z';
  const after = buildStoredExpense({ id: before.id, changedAt, amountCents: 1200 });
  const revisions = [{ kind: 'edited', createdAt: changedAt, before, after }];
  await openDetail(after, undefined, {
    [`GET /expenses/${after.id}/revisions`]: { revisions, nextCursor: null },
  });

  expect(await screen.findByLabelText('Amount changed from $9.00 to $12.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your share changed from $3.00 to $4.00')).toBeOnTheScreen();
});

describe('the creator', () => {
  it('sees the effect of a deletion, then deletes', async () => {
    const detail = await openDetail(buildStoredExpense(), buildGroupWithNets([600, -300, -300]));

    await detail.pressButton('Delete cost');
    expect(screen.getByText('Now: you get back $6.00 After: all square')).toBeOnTheScreen();
    await detail.user.longPress(screen.getByRole('button', { name: 'Hold to delete' }), {
      duration: 2000,
    });
    await detail.flushUpdates();

    expect(listWrites(detail.account)).toMatchObject([{ kind: 'expense.delete' }]);
  });

  it("cannot delete an expense that is in a former member's net", async () => {
    const { pressButton } = await openDetail(buildStoredExpense(), buildGroupWithNets([0, 0]));
    await pressButton('Delete cost');
    expect(screen.getByText(/Cal has left the group/)).toBeOnTheScreen();
  });

  it('is told of a decline, and cannot decline', async () => {
    await openDetail(buildStoredExpense({ declinedUserIds: [CAL.id] }));
    expect(screen.getByText('Cal declined this cost')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'I wasn’t on this' })).toBeNull();
  });
});

describe('another member', () => {
  const expense = buildStoredExpense({ creatorId: BEA.id, payerId: BEA.id });

  it('sees the effect of a decline, then declines', async () => {
    const detail = await openDetail(expense, buildGroupWithNets([-300, 600, -300]));

    await detail.pressButton('I wasn’t on this');
    expect(screen.getByText('Now: you owe $3.00 After: all square')).toBeOnTheScreen();
    await detail.pressButton('Decline cost');

    expect(listWrites(detail.account)).toMatchObject([{ kind: 'expense.decline' }]);
    expect(await screen.findByText('You declined this cost')).toBeOnTheScreen();
  });

  it('has no edit or delete button', async () => {
    await openDetail(expense);
    expect(screen.queryAllByRole('button', { name: /^(Edit|Delete) cost/ })).toEqual([]);
  });
});

it('says that a deleted expense no longer counts', async () => {
  await openDetail(buildStoredExpense({ status: 'deleted' }));
  expect(screen.getByText('This cost was deleted by you')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit cost' })).toBeNull();
});

it('says when the expense cannot be read', async () => {
  const expense = buildStoredExpense();
  await openDetail(expense, undefined, {
    [`GET /expenses/${expense.id}`]: buildErrorResponse(404, 'not_found'),
  });
  expect(await screen.findByText('Cost not found')).toBeOnTheScreen();
});
