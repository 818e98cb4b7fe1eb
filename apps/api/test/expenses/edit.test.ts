import { describe, expect, test } from 'vitest';
import { useTestApp } from '../support/app';
import { readAllPages } from '../support/fixtures';
import { createGroup, createGroupPayment, getGroup, leaveGroup } from '../support/groups';
import { createIdempotencyHeader, expectRefusal, expectSuccess } from '../support/users';
import { buildShares, createSharedExpense, getOwnTotals } from './fixtures';

const app = await useTestApp();

describe('editing', () => {
  test('moves the nets, the total and the spend to the new version', async () => {
    const { group, a, b, c, d, editExpense, readNets } = await createSharedExpense(app);
    const changes = { amountCents: 1000, payerId: b.id, shares: buildShares([a, d], [1, 3]) };
    expect(expectSuccess(await editExpense(changes)).changedAt).not.toBeNull();

    expect(await readNets()).toEqual([-250, 1000, 0, -750]);
    expect((await getGroup(a, group)).totalCents).toBe(1000);
    expect((await getOwnTotals(c)).spendCents).toBe(0);
    expect((await getOwnTotals(d)).spendCents).toBe(750);
  });

  test('an older edit is refused', async () => {
    const { editExpense } = await createSharedExpense(app);
    expectSuccess(await editExpense({ amountCents: 300, updatedAt: '2025-06-16T00:00:00Z' }));
    expectRefusal(await editExpense({ amountCents: 600 }), 409, 'stale_edit');
  });

  test('an updatedAt in the future does not block later edits', async () => {
    const { editExpense } = await createSharedExpense(app);
    expectSuccess(await editExpense({ amountCents: 300, updatedAt: '2999-01-01T00:00:00Z' }));
    expectSuccess(await editExpense({ amountCents: 600, updatedAt: new Date().toISOString() }));
  });

  test('a retried edit does not overwrite a newer one', async () => {
    const { editExpense } = await createSharedExpense(app);
    const headers = createIdempotencyHeader();
    const changes = { amountCents: 300, updatedAt: '2999-01-01T00:00:00Z' };
    expectSuccess(await editExpense(changes, headers));
    expectSuccess(await editExpense({ amountCents: 600, updatedAt: new Date().toISOString() }));
    expect(expectSuccess(await editExpense(changes, headers)).amountCents).toBe(600);
  });

  test('an edit that changes nothing is no revision, but reaches the change feed', async () => {
    const { a, b, url, editExpense } = await createSharedExpense(app);
    const { changeSequence } = await b.getBody('/ledger');
    const updatedAt = '2025-06-16T00:00:00.000Z';
    expect(expectSuccess(await editExpense({ updatedAt })).changedAt).toBeNull();

    expect((await a.getBody(`${url}/revisions`)).revisions).toEqual([]);
    const { changes } = await b.getBody(`/ledger?since=${changeSequence}`);
    expect(changes.expenses).toMatchObject([{ updatedAt }]);
  });

  test('only the creator edits or deletes', async () => {
    const { b, input, url } = await createSharedExpense(app);
    expectRefusal(await b.patch(url, { ...input, amountCents: 1 }), 404, 'not_found');
    expectRefusal(await b.delete(url), 404, 'not_found');
  });

  test('an expense cannot move to another group', async () => {
    const { a, b, c, editExpense } = await createSharedExpense(app);
    const otherGroup = await createGroup(a, [b, c], { currency: 'EUR' });
    expectRefusal(await editExpense({ groupId: otherGroup.id }), 400, 'validation_failed');
  });
});

describe('deleting', () => {
  test('undoes the nets and the spend, once, and keeps the record readable', async () => {
    const { a, b, url, readNets } = await createSharedExpense(app);
    expectSuccess(await a.delete(url));
    expectSuccess(await a.delete(url));

    expect(await readNets()).toEqual([0, 0, 0, 0]);
    expect((await getOwnTotals(b)).spendCents).toBe(0);
    expect(await b.getBody(url)).toMatchObject({ status: 'deleted', amountCents: 900 });
  });

  test('neither an edit nor a repeated create revives it', async () => {
    const { a, input, url, editExpense } = await createSharedExpense(app);
    expectSuccess(await a.delete(url));
    expectRefusal(await editExpense({ amountCents: 1 }), 409, 'expense_deleted');
    expect(expectSuccess(await a.post('/expenses', input)).status).toBe('deleted');
  });
});

describe('with a former member on the expense', () => {
  async function createExpenseWithFormerMember() {
    const shared = await createSharedExpense(app);
    await createGroupPayment(shared.group, shared.c, shared.a, 300);
    await leaveGroup(shared.c, shared.group);
    return shared;
  }

  test('an edit or a deletion may not move their net', async () => {
    const { a, url, editExpense } = await createExpenseWithFormerMember();
    expectRefusal(await editExpense({ amountCents: 600 }), 409, 'former_member_net_change');
    expectRefusal(await a.delete(url), 409, 'former_member_net_change');
    expect(await a.getBody(url)).toMatchObject({ status: 'active', amountCents: 900 });
  });

  test('an edit that keeps their net applies, and they are not told', async () => {
    const { c, editExpense } = await createExpenseWithFormerMember();
    expectSuccess(await editExpense({ title: 'Bridge' }));
    const { items } = await c.getBody('/notifications');
    expect(items.map(({ type }) => type)).not.toContain('expense_edited');
  });
});

test('every member reads the revisions, newest first, across pages', async () => {
  const { a, d, url, editExpense } = await createSharedExpense(app);
  expectSuccess(await editExpense({ amountCents: 600 }));
  expectSuccess(await editExpense({ amountCents: 300 }));
  expectSuccess(await a.delete(url));

  const revisions = await readAllPages(d, `${url}/revisions?limit=2`, 'revisions');
  expect(
    revisions.map(({ kind, before, after }) => [kind, before.amountCents, after.amountCents]),
  ).toEqual([
    ['deleted', 300, 300],
    ['edited', 600, 300],
    ['edited', 900, 600],
  ]);
});

test('each write tells a participant the change to their net', async () => {
  const { a, b, url, editExpense } = await createSharedExpense(app);
  expectSuccess(await editExpense({ amountCents: 600 }));
  expectSuccess(await a.delete(url));

  const { items } = await b.getBody('/notifications?limit=3');
  expect(items.map(({ type, changes }) => [type, changes])).toEqual([
    ['expense_deleted', [{ currency: 'EUR', netCents: 200 }]],
    ['expense_edited', [{ currency: 'EUR', netCents: 100 }]],
    ['expense_created', [{ currency: 'EUR', netCents: -300 }]],
  ]);
});

test("deleting the creator's account erases the title and the revisions, and keeps the nets", async () => {
  const { a, b, url, editExpense, readNets } = await createSharedExpense(app);
  expectSuccess(await editExpense({ title: 'Clinic parking' }));
  expectSuccess(await a.delete('/me'));

  expect(await b.getBody(url)).toMatchObject({ title: '', amountCents: 900 });
  expect((await b.getBody(`${url}/revisions`)).revisions).toEqual([]);
  expect(await readNets(b)).toEqual([600, -300, -300, 0]);
});
