import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/AccountContext';
import { HOUR_MS } from '@/utils/time';

import { createEventQueryOptions, useEvents } from './useEvents';
import { useFaq } from './useFaq';
import { useImagePrefetch } from './useImagePrefetch';
import { useIsOnline } from './useIsOnline';
import { usePosts } from './usePosts';
import { useTickets } from './useTickets';
import { useVenues } from './useVenues';
import { useWallet, useWalletTransactions } from './useWallet';

/** Bounds the requests and the mobile data that a start costs. */
const PREFETCHED_ITEM_COUNT = 10;
const EVENT_STALE_TIME_MS = HOUR_MS;

/**
 * Observes what a guest reads offline, so that it is stored even if its screen is never opened. An
 * observed query is also refetched on reconnect and on foreground. The flyers of tickets are stored
 * with their entry codes.
 */
export function useOfflineCacheWarmup(): void {
  useFaq();
  useVenues();
  useWallet();
  useWalletTransactions();
  const { data: posts = [] } = usePosts();
  const { data: eventItems = [] } = useEvents();
  const tickets = useTickets().data?.tickets ?? [];

  const listedEvents = eventItems.map(({ event }) => event);
  const ticketEvents = tickets.map(({ event }) => event);
  useEventPrefetch(
    [...ticketEvents, ...listedEvents.slice(0, PREFETCHED_ITEM_COUNT)].map(({ id }) => id),
  );
  useImagePrefetch([
    ...listedEvents.map(({ flyer }) => flyer?.thumbnailPath),
    ...posts.map(({ image }) => image?.thumbnailPath),
    ...posts.slice(0, PREFETCHED_ITEM_COUNT).map(({ image }) => image?.path),
  ]);
}

function useEventPrefetch(eventIds: string[]): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  // A string keeps its identity between renders, which an array does not.
  const joinedIds = [...new Set(eventIds)].join(' ');
  useEffect(() => {
    if (!isOnline || !joinedIds) return;
    for (const id of joinedIds.split(' ')) {
      void queryClient.prefetchQuery({
        ...createEventQueryOptions(api, id),
        staleTime: EVENT_STALE_TIME_MS,
      });
    }
  }, [api, queryClient, isOnline, joinedIds]);
}
