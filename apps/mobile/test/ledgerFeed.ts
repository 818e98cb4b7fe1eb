import { QueryObserver } from '@tanstack/react-query';
import { projectLedger } from '@/lib/sync/projection/projectLedger';
import { trackWrites } from '@/lib/sync/projection/trackWrites';
import { getLedgerQuery } from '@/lib/sync/queries';
import { BEA, buildLedger, buildLedgerEntry } from './fixtures';
import { listWrites } from './openTestAccount';

/** A reply to GET /ledger from a server that can list its changes. BEA owes `netCents`. */
export function buildFeedLedger({
  netCents = 0,
  trips = [],
  expenses = [],
  settlements = [],
  ...overrides
} = {}) {
  const sequences = [...trips, ...expenses, ...settlements].map((record) => record.changeSequence);
  return buildLedger([buildLedgerEntry(BEA, { netCents, tripCount: 1 })], {
    changeSequence: Math.max(0, ...sequences),
    changes: { trips, expenses, settlements },
    ...overrides,
  });
}

export function buildActivityPage(user, items = [], nextCursor = null) {
  return { user, kind: 'account', isRemoved: false, items, nextCursor };
}

/** The ledger that screens show: the cached one with the queue applied. */
export function getShownLedger(account) {
  const ledger = account.queryClient.getQueryData(getLedgerQuery(account).queryKey);
  return projectLedger(ledger, trackWrites(listWrites(account)), account.userId);
}

export function getShownBalanceCents(account) {
  return getShownLedger(account).entries[0].balances[0]?.netCents ?? 0;
}

/** Uses a query as a mounted screen does. Returns the function that unmounts it. */
export function observeQuery(account, query) {
  return new QueryObserver(account.queryClient, query).subscribe(() => undefined);
}
