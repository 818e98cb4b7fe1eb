import { requireFound } from '@pitsplit/shared/server';
import type {
  ActivityPage,
  GroupEntryPage,
  Ledger,
  LedgerEntry,
  NotificationPage,
} from '@/lib/api/generated';
import { createHistoryMatcher } from '@/lib/sync/projection/projectLists';
import { listBalances, listPairSettlements, SORTED_CURRENCY_CODES } from '../balances';
import type { Context } from '../context';
import { listPairActivity, listVisibleTrips, mergeItems } from '../history';
import { listOwnedValues } from '../ownedRows';
import { historyFilterSchema, ledgerQuerySchema } from '../schemas';
import { calculateTotals } from '../stats';
import { listActiveTrips, toUserSummary, type User } from '../store';

function buildEntry({ store, user }: Context, otherUser: User): LedgerEntry {
  const settlements = listPairSettlements(store, user.id, otherUser.id);
  return {
    user: toUserSummary(otherUser),
    kind: otherUser.kind,
    isFriend: user.friendIds.has(otherUser.id),
    isOwnGuest: false,
    isBlocked: false,
    paymentDetails: user.friendIds.has(otherUser.id) ? otherUser.paymentDetails : null,
    guestBalances: [],
    tripCount: listActiveTrips(store, user.id, otherUser.id).length,
    balances: listBalances(store, user.id, otherUser.id),
    lastSettlements: SORTED_CURRENCY_CODES.flatMap((currency) => {
      const newest = settlements.findLast((settlement) => settlement.currency === currency);
      return newest ? [{ currency, settlementId: newest.id }] : [];
    }),
  };
}

export function getLedger(context: Context): Ledger {
  const { store, user } = context;
  const { writeIds, recordIds } = ledgerQuerySchema.parse(context.query);
  const { tripCount, totalKm } = calculateTotals(store, user.id);
  return {
    entries: [...store.users.values()]
      .filter((otherUser) => otherUser !== user)
      .map((otherUser) => buildEntry(context, otherUser))
      .filter(({ isFriend, balances }) => isFriend || balances.length > 0)
      .sort((a, b) => a.user.displayName.localeCompare(b.user.displayName)),
    groups: [],
    claims: [],
    totals: { tripCount, totalKm },
    appliedWriteIds: writeIds.filter((id) => user.writeIds.has(id)),
    // There is no change feed. `changes: null` makes the app refetch its lists.
    changeSequence: 0,
    changes: null,
    records: {
      trips: listVisibleTrips(context).filter(({ id }) => recordIds.includes(id)),
      expenses: [],
      // Without voiding, no pending write changes a stored settlement.
      settlements: [],
    },
    recentSettlements: [],
  };
}

/** The pair's whole activity as one page. */
export function listActivity(context: Context): ActivityPage {
  const { store, user, pathId } = context;
  const items = listPairActivity(context, pathId);
  const isRelated = pathId !== user.id && (user.friendIds.has(pathId) || items.length > 0);
  const otherUser = requireFound(isRelated ? store.users.get(pathId) : undefined, 'user');
  return {
    user: toUserSummary(otherUser),
    kind: otherUser.kind,
    isRemoved: false,
    items,
    nextCursor: null,
  };
}

/** The caller's whole history as one page. This server has no groups, and so no expenses. */
export function listHistory(context: Context): GroupEntryPage {
  const { store, user, query } = context;
  const routes = listOwnedValues(store.routes, user.id);
  const isMatch = createHistoryMatcher(historyFilterSchema.parse(query), user.id, routes);
  const items = mergeItems(listVisibleTrips(context), [...store.settlements.values()]);
  return { items: items.filter(isMatch), nextCursor: null };
}

/** This server records no notifications. */
export function listNotifications(): NotificationPage {
  return { items: [], unreadCount: 0, readId: 0, nextCursor: null };
}
