import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useMarkNotificationsRead, useNotifications } from '@/lib/queries/notifications';

/**
 * The items in a New and an Earlier section. Showing them marks them as read, and they stay in
 * New until the screen closes.
 */
export function useNotificationSections() {
  const { items, readId, dataUpdatedAt, error, pagination } = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const isFocused = useIsFocused();
  const [initialReadId, setInitialReadId] = useState(readId);
  if (initialReadId === undefined && readId !== undefined) setInitialReadId(readId);

  const newestId = items?.[0]?.id ?? 0;
  const hasUnread = readId !== undefined && newestId > readId;
  // A failed request is retried after the next fetch of the items.
  useEffect(() => {
    if (isFocused && hasUnread) markRead(newestId);
  }, [isFocused, hasUnread, newestId, dataUpdatedAt, markRead]);

  const sections = useMemo(() => {
    if (!items || initialReadId === undefined) return undefined;
    const newItems = items.filter(({ id }) => id > initialReadId);
    return [
      { key: 'new', title: 'New', isHighlighted: true, data: newItems },
      { key: 'earlier', title: 'Earlier', data: items.slice(newItems.length) },
    ].filter(({ data }) => data.length > 0);
  }, [items, initialReadId]);

  return { sections, error, pagination };
}
