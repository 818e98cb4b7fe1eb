import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { getItemRecord, toRecordSet, toTripItem } from '@/lib/sync/listItems';
import { matchQueries } from '@/lib/sync/queryKeys';
import type { GroupEntryPage, RecordSet, TripPage } from '@/lib/sync/documents';

/** The copies of a record in the cached lists. The ledger's changes keep all copies equal. */
export function findListedRecords(queryClient: QueryClient, id: string): RecordSet {
  const items = queryClient
    .getQueriesData<InfiniteData<TripPage | GroupEntryPage>>(
      matchQueries([
        'trips',
        'activity',
        'groupEntries',
        'filteredTrips',
        'history',
        'filteredHistory',
      ]),
    )
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => ('trips' in page ? page.trips.map(toTripItem) : page.items));
  return toRecordSet(items.filter((item) => getItemRecord(item).id === id));
}
