import { infiniteQueryOptions, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listNotifications, markNotificationsRead } from '@/lib/api/generated';
import { createNotificationPageSchema } from '@/lib/notifications/notificationSchema';
import { useAccount } from '@/lib/session/AccountContext';
import {
  CURSOR_PAGINATION,
  getPageParameters,
  getRequestOptions,
  type DataSource,
} from '@/lib/sync/queries';
import { keepFirstPage } from '@/lib/sync/queryCache';
import { getQueryKey } from '@/lib/sync/queryKeys';
import { usePagination, useTrimPagesOnUnmount } from './pagination';

function getNotificationsQuery(source: DataSource) {
  return infiniteQueryOptions({
    ...CURSOR_PAGINATION,
    queryKey: getQueryKey('notifications'),
    queryFn: async ({ pageParam: cursor }) => {
      const query = getPageParameters(cursor);
      const { data } = await listNotifications({ ...getRequestOptions(source), query });
      return createNotificationPageSchema(source.schemas.listOf).parse(data);
    },
  });
}

/** The number of unread items, and the newest of them. */
export function useUnreadNotifications() {
  const { data } = useInfiniteQuery({
    ...getNotificationsQuery(useAccount()),
    select: keepFirstPage,
  });
  const page = data?.pages[0];
  return {
    unreadCount: page?.unreadCount ?? 0,
    items: page?.items.filter(({ id }) => id > page.readId) ?? [],
  };
}

/** Every item, newest first, a page at a time. The first page opens offline. */
export function useNotifications() {
  const options = getNotificationsQuery(useAccount());
  const query = useInfiniteQuery(options);
  const pagination = usePagination(query);
  useTrimPagesOnUnmount(options.queryKey);

  const pages = query.data?.pages;
  // A page that was shortened for storage is followed by the newest items again.
  const items = useMemo(() => {
    const loadedItems = pages?.flatMap((page) => page.items);
    return loadedItems && [...new Map(loadedItems.map((item) => [item.id, item])).values()];
  }, [pages]);
  const { error, dataUpdatedAt } = query;
  return { items, readId: pages?.[0]?.readId, dataUpdatedAt, error, pagination };
}

/** Marks the items up to `readId` as read, for all of the user's phones. */
export function useMarkNotificationsRead() {
  const { client, engine } = useAccount();
  return useMutation({
    mutationFn: (readId: number) => markNotificationsRead({ client, body: { readId } }),
    onSuccess: () => void engine.requestPartialSync('ledger'),
  });
}
