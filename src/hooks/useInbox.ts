import { useEffect, useState } from 'react';

import type { Notification } from '@/api/schema';
import { MINUTE_MS } from '@/utils/time';

import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useIsOnline } from './useIsOnline';
import { useIsScreenActive } from './useIsScreenActive';

export function useUnreadCount(): number {
  const refetchInterval = useIsScreenActive() && MINUTE_MS;
  const { data } = useApiQuery('/me/notifications', {}, { isPersisted: true, refetchInterval });
  return data?.unreadCount ?? 0;
}

export const useNotifications = () =>
  usePagedQuery('/me/notifications', {}, { isPersisted: true, staleTime: 0 });

/** Marks `notifications` as read while they are visible, and returns the IDs that were unread during this visit. */
export function useMarkAsRead(notifications: readonly Notification[] = []): readonly string[] {
  const isOnline = useIsOnline();
  const isActive = useIsScreenActive();
  const { mutate: markAsRead } = useApiMutation({
    send: (api, id: string) =>
      api.POST('/me/notifications/{id}/read', { params: { path: { id } } }),
    invalidates: ['/me/notifications'],
  });
  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const newestUnreadId = unreadIds[0];
  useEffect(() => {
    if (newestUnreadId && isActive && isOnline) markAsRead(newestUnreadId);
  }, [newestUnreadId, isActive, isOnline, markAsRead]);

  const [highlightedIds, setHighlightedIds] = useState<string[]>([]);
  const addedIds = unreadIds.filter((id) => !highlightedIds.includes(id));
  if (addedIds.length > 0) setHighlightedIds([...highlightedIds, ...addedIds]);
  return highlightedIds;
}
