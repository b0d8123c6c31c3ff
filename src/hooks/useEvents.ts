import { useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useApi } from '@/api/AccountContext';
import type { ApiClient } from '@/api/client';
import type { EventListItem, EventPage } from '@/api/schema';
import { hasEnded } from '@/utils/event';
import { isFilterActive, matchesEventFilter, type EventFilter } from '@/utils/eventFilter';

import { createQueryOptions, usePagedQuery } from './useApiQuery';
import { useIsOnline } from './useIsOnline';
import { useServerTime } from './useServerTime';

/**
 * Lists the upcoming events that match `filter`. Only the unfiltered list is persisted. It is
 * filtered on the phone while offline, and until the server's result arrives.
 */
export function useEvents(filter: EventFilter = {}) {
  const nowMs = useServerTime();
  const isOnline = useIsOnline();
  const isServerFiltered = isOnline && isFilterActive(filter);
  const unfilteredQuery = usePagedQuery('/events', {}, { isPersisted: true });
  const filteredQuery = usePagedQuery(
    '/events',
    {
      query: {
        venueId: filter.venueId,
        hasTickets: filter.hasTickets || undefined,
        search: filter.search?.trim() || undefined,
      },
    },
    { enabled: isServerFiltered },
  );

  function selectItems(): EventListItem[] | undefined {
    const cachedItems = unfilteredQuery.data?.filter((item) => matchesEventFilter(item, filter));
    if (!isServerFiltered) return cachedItems;
    if (filteredQuery.data) return filteredQuery.data;
    // A page that is not loaded may hold a match, so an empty result would be premature.
    return cachedItems?.length === 0 && unfilteredQuery.hasNextPage ? undefined : cachedItems;
  }

  return {
    ...(isServerFiltered ? filteredQuery : unfilteredQuery),
    data: selectItems()
      ?.filter(({ event }) => !hasEnded(event, nowMs))
      .map((item) => ({ ...item, id: item.event.id })),
  };
}

export const createEventQueryOptions = (api: ApiClient, id: string) =>
  createQueryOptions(api, '/events/{id}', { path: { id } }, { isPersisted: true });

/** Reads an event with its ticket types and DJ program. It waits while `eventId` is undefined. */
export function useEvent(eventId: string | undefined) {
  return useQuery({
    ...createEventQueryOptions(useApi(), eventId ?? ''),
    enabled: Boolean(eventId),
  });
}

/** Returns the event's item from any loaded list, without a request. */
export function useCachedEventListItem(eventId: string): EventListItem | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<EventPage>>({
      predicate: ({ queryKey }) => queryKey[0] === '/events' && queryKey[2] === 'pages',
    })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(({ event }) => event.id === eventId);
}
