import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useApi } from '@/api/AccountContext';
import { useServices } from '@/services/ServicesContext';
import { HOUR_MS } from '@/utils/time';

import { createQueryOptions } from './useApiQuery';
import { useEvents } from './useEvents';
import { useFaq } from './useFaq';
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

/** Joins the distinct values, so that an effect runs again only when they change. */
const joinValues = (values: (string | undefined)[]) =>
  Array.from(new Set(values)).filter(Boolean).join(' ');

function useEventPrefetch(eventIds: string[]): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const joinedIds = joinValues(eventIds);
  useEffect(() => {
    if (!isOnline || !joinedIds) return;
    for (const id of joinedIds.split(' ')) {
      const options = { isPersisted: true, staleTime: EVENT_STALE_TIME_MS };
      void queryClient.prefetchQuery(
        createQueryOptions(api, '/events/{id}', { path: { id } }, options),
      );
    }
  }, [api, queryClient, isOnline, joinedIds]);
}

function useImagePrefetch(paths: (string | undefined)[]): void {
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const joinedPaths = joinValues(paths);
  useEffect(() => {
    if (!isOnline || !joinedPaths) return;
    // A failed image resolves with false, and is tried again on the next reconnect.
    for (const path of joinedPaths.split(' ')) void Image.prefetch(apiUrl + path, 'disk');
  }, [apiUrl, isOnline, joinedPaths]);
}
