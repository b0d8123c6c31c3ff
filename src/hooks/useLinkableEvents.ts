import { useEffect } from 'react';

import type { EventSummary } from '@/api/schema';

import { useAdminEvents } from './useAdminContent';

/** Returns the events that a post can link to: every upcoming one, and the one it already links to. */
export function useLinkableEvents(linkedEvent: EventSummary | undefined) {
  const { data = [], error, hasNextPage, isFetching, fetchNextPage } = useAdminEvents('upcoming');
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage]);

  const otherEvents = data
    .map(({ event }) => event)
    .filter(({ id, status }) => id !== linkedEvent?.id && status !== 'cancelled');
  return { events: linkedEvent ? [linkedEvent, ...otherEvents] : otherEvents, error };
}
