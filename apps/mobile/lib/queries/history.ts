import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { EARLIEST_DAY, isInDayRange, type DayRange } from '@/lib/history/dayRange';
import { findLastIncompleteDay, getEntryDate } from '@/lib/ledger/entries';
import { useAccount } from '@/lib/session/AccountContext';
import { toTripItem } from '@/lib/sync/listItems';
import {
  createHistoryMatcher,
  projectHistory,
  type HistoryFilter,
} from '@/lib/sync/projection/projectLists';
import { getHistoryQuery, getTripsQuery } from '@/lib/sync/queries';
import { usePagination, useTrimPagesOnUnmount } from './pagination';
import { useRoutes } from './routes';
import { usePendingWrites } from './usePendingWrites';

/**
 * What the phone holds of the unfiltered history, with queued entries. Until that has been fetched
 * once, it holds only the recent trips, and no day is complete.
 */
function useCachedHistory(isNeeded: boolean) {
  const account = useAccount();
  const writes = usePendingWrites();
  const history = useInfiniteQuery({ ...getHistoryQuery(account), enabled: false });
  const trips = useInfiniteQuery({ ...getTripsQuery(account), enabled: false });
  const [historyPages, tripPages] = [history.data?.pages, trips.data?.pages];

  return useMemo(() => {
    if (!isNeeded) return undefined;
    const loadedItems =
      historyPages?.flatMap((page) => page.items) ??
      tripPages?.flatMap((page) => page.trips.map(toTripItem));
    if (!loadedItems) return undefined;
    const items = projectHistory(loadedItems, writes, createHistoryMatcher({}, account.userId));
    const isComplete = historyPages?.at(-1)?.nextCursor === null;
    return {
      items,
      lastIncompleteDay: findLastIncompleteDay(historyPages ? items : [], isComplete),
    };
  }, [isNeeded, historyPages, tripPages, writes, account.userId]);
}

/**
 * The user's trips, expenses and settlements that match `filter` and are dated within `dayRange`, a
 * page at a time. Pass both memoized. When the server cannot answer, `items` holds the matches among
 * the cached entries, and `isPartial` tells whether there may be more.
 */
export function useHistory(filter: HistoryFilter, dayRange?: DayRange) {
  const account = useAccount();
  const writes = usePendingWrites();
  const { routes } = useRoutes();
  const query = useInfiniteQuery(getHistoryQuery(account, filter));
  const pagination = usePagination(query);
  useTrimPagesOnUnmount(getHistoryQuery(account).queryKey);

  const pages = query.data?.pages;
  // `error` is null again during each retry, whereas `errorUpdateCount` stays.
  const cached = useCachedHistory(!pages && query.errorUpdateCount > 0);
  const { items, lastIncompleteDay } = useMemo(() => {
    const isMatch = createHistoryMatcher(filter, account.userId, routes);
    const loadedItems = pages?.flatMap((page) => page.items);
    const matches = loadedItems
      ? projectHistory(loadedItems, writes, isMatch)
      : cached?.items.filter(isMatch);
    const isComplete = pages?.at(-1)?.nextCursor === null;
    return {
      items: matches?.filter((item) => !dayRange || isInDayRange(getEntryDate(item), dayRange)),
      lastIncompleteDay:
        cached?.lastIncompleteDay ?? findLastIncompleteDay(matches ?? [], isComplete),
    };
  }, [pages, cached, writes, filter, dayRange, routes, account.userId]);

  const isPartial =
    cached !== undefined && (dayRange?.firstDay ?? EARLIEST_DAY) <= lastIncompleteDay;
  return { items, lastIncompleteDay, isPartial, error: query.error, pagination };
}
