import type { FetchQueryOptions, InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import { getServerTimeMs } from '@/stores/serverClock';
import { applyStock } from '@/utils/stock';

import type { EventDetail, EventPage, RealtimeStock } from '../schema';
import { referencesEvent } from './affectedQueries';
import { waitForFetch } from './queryRefresher';

/**
 * Writes `stock` into the cached event and into every list that contains it. A list item has no
 * ticket types to compute its summary from, so a missing or invalidated event is fetched once with
 * `detailOptions`; further messages need no request.
 */
export async function patchStock(
  queryClient: QueryClient,
  detailOptions: Pick<FetchQueryOptions<EventDetail>, 'queryKey' | 'queryFn' | 'meta' | 'gcTime'>,
  eventId: string,
  stock: readonly RealtimeStock[],
): Promise<void> {
  const cache = queryClient.getQueryCache();
  const findLists = () =>
    cache.findAll({ queryKey: ['/events'], predicate: (query) => referencesEvent(query, eventId) });
  const detailQuery = cache.find({ queryKey: detailOptions.queryKey });
  const queries = [...findLists(), ...(detailQuery ? [detailQuery] : [])];
  if (queries.length === 0) return;

  // A response in flight may predate the message, and would overwrite the patch.
  await Promise.all(queries.map(waitForFetch));
  // Retrying a failed request on each message would flood a server that is already struggling.
  if (detailQuery?.state.status === 'error') return;
  await queryClient.prefetchQuery({ ...detailOptions, staleTime: Infinity });
  const loadedQuery = cache.find<EventDetail>({ queryKey: detailOptions.queryKey });
  if (loadedQuery?.state.status !== 'success' || !loadedQuery.state.data) return;

  const detail = applyStock(loadedQuery.state.data, stock, getServerTimeMs());
  loadedQuery.setState({ data: detail });
  for (const listQuery of findLists()) patchList(listQuery, detail);
}

/** Uses `setState`, because `setQueryData` would also mark the rest of the list as fresh. */
function patchList(query: Query, { event, sale }: EventDetail): void {
  const list = query.state.data as InfiniteData<EventPage>;
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.event.id === event.id ? { ...item, sale } : item)),
  }));
  query.setState({ data: { ...list, pages } });
}
