import { act } from '@testing-library/react-native';
import { createExpense } from '@/lib/sync/resources/expenses';
import { buildExpenseDraft, buildGroup } from '@/test/fixtures';
import { listWrites } from '@/test/openTestAccount';
import { renderGroup } from '@/test/renderGroup';
import { useLedger } from './ledger';
import { useUnsentWrites } from './useUnsentWrites';

/** Renders the hooks with one unanswered expense in the queue. */
async function renderHooks() {
  const current = {};
  function Screen() {
    Object.assign(current, {
      ledger: useLedger().ledger,
      otherLedger: useLedger().ledger,
      unsentWrites: useUnsentWrites(),
    });
    return null;
  }
  const { account, api } = await renderGroup(buildGroup(), { Screen });
  api.replies['POST /expenses'] = () => new Promise(() => {});
  await act(() => createExpense(account, buildExpenseDraft()));
  await act(() => jest.advanceTimersByTimeAsync(0));

  const setProgress = (progress) =>
    act(() =>
      account.queue.applyChange(() => ({ put: [{ ...listWrites(account)[0], ...progress }] })),
    );
  return { current, setProgress };
}

it('shares one projection among its callers', async () => {
  const { current } = await renderHooks();
  expect(current.ledger.groups[0].totalCents).toBe(900);
  expect(current.otherLedger).toBe(current.ledger);
});

it('keeps the projection when a write is acknowledged', async () => {
  const { current, setProgress } = await renderHooks();
  const { ledger } = current;
  await setProgress({ status: 'acknowledged' });
  expect(current.unsentWrites).toEqual([]);
  expect(current.ledger).toBe(ledger);
});

it('projects again when a write fails', async () => {
  const { current, setProgress } = await renderHooks();
  await setProgress({ status: 'failed', failureCode: 'not_group_member' });
  expect(current.ledger.groups[0].totalCents).toBe(0);
});
