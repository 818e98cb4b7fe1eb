import { useEffect } from 'react';
import type { useGroupEntries } from '@/lib/queries/groups';

export type GroupTimeline = ReturnType<typeof useGroupEntries>;

/** `failed`: the timeline has older entries that are needed and could not be loaded. */
export type TimelineStatus = 'complete' | 'loading' | 'failed';

/** Loads the timeline's next pages for as long as `needsOlderEntries` is true. */
export function useTimelineLoading(
  { items, error, pagination }: GroupTimeline,
  needsOlderEntries: boolean,
): TimelineStatus {
  const { hasNextPage, isFetchingNextPage, isNextPageError, loadNextPage } = pagination;
  const needsNextPage = needsOlderEntries && hasNextPage;
  const shouldRequestPage = needsNextPage && !isFetchingNextPage && !isNextPageError;

  useEffect(() => {
    if (shouldRequestPage) loadNextPage();
  }, [shouldRequestPage, loadNextPage]);

  if (!items) return error ? 'failed' : 'loading';
  if (!needsNextPage) return 'complete';
  return isNextPageError && !isFetchingNextPage ? 'failed' : 'loading';
}
