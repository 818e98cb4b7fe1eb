import { act, screen } from '@testing-library/react-native';
import { FriendLedgerScreen } from '@/components/friendLedger/FriendLedgerScreen';
import { BEA, buildLedger, buildLedgerEntry } from './fixtures';
import { renderScreen } from './renderScreen';

export const ACTIVITY_ROUTE = `GET /ledger/${BEA.id}/activity`;

/** Renders the ledger with BEA. `page` overrides the fields of its only activity page. */
export async function renderFriendLedger(
  entryOverrides,
  { page = {}, replies = {}, ...options } = {},
) {
  const entry = buildLedgerEntry(BEA, entryOverrides);
  const emptyPage = { user: BEA, kind: entry.kind, isRemoved: false, items: [], nextCursor: null };
  const result = await renderScreen(FriendLedgerScreen, {
    route: 'users/[id]',
    url: `/users/${BEA.id}`,
    replies: {
      'GET /ledger': buildLedger([entry]),
      [ACTIVITY_ROUTE]: { ...emptyPage, ...page },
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
  async function syncLedger(ledger) {
    result.api.replies['GET /ledger'] = ledger;
    await act(() => result.account.engine.requestSync());
    await act(() => jest.runOnlyPendingTimersAsync());
  }
  return { ...result, pressButtons, enterAmount, syncLedger };
}
