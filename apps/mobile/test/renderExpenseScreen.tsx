import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ExpenseDetailScreen } from '@/components/expenses/detail/ExpenseDetailScreen';
import { EditExpenseScreen } from '@/components/expenses/form/EditExpenseScreen';
import { NewExpenseScreen } from '@/components/expenses/form/NewExpenseScreen';
import { buildGroupReplies } from './fixtures';
import { listWrites } from './openTestAccount';
import { renderScreen } from './renderScreen';

/** Opens an expense route over the index, so that it can go back. `items` are the timeline. */
export async function renderExpenseScreen(url, group, options = {}) {
  const { items, drivers, rates, replies, ...screenOptions } = options;
  const result = await renderScreen(NewExpenseScreen, {
    route: 'expenses/new',
    otherRoutes: {
      'expenses/[id]/index': ExpenseDetailScreen,
      'expenses/[id]/edit': EditExpenseScreen,
    },
    replies: { ...buildGroupReplies(group, { items, drivers, rates }), ...replies },
    ...screenOptions,
  });
  const listPayloads = () => listWrites(result.account).map(({ payload }) => payload.entity);
  const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(50));
  act(() => router.push(typeof url === 'function' ? url(listPayloads()) : url));
  await flushUpdates();

  async function pressControl(role, name) {
    await result.user.press(await screen.findByRole(role, { name }));
  }
  return {
    ...result,
    listPayloads,
    flushUpdates,
    pressControl,
    pressButton: (name) => pressControl('button', name),
    enterText: (label, text) => result.user.paste(screen.getByLabelText(label), text),
  };
}
