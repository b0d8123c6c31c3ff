import { timeoutManager, type Query, type QueryClient } from '@tanstack/react-query';

export const MINIMUM_REFETCH_INTERVAL_MS = 1000;

/** Resolves once the request that `query` has in flight, if any, has settled. */
export async function waitForFetch(query: Query): Promise<void> {
  // The query's own state reports a failure.
  if (query.state.fetchStatus !== 'idle') await query.promise?.catch(() => {});
}

/**
 * Returns a function that invalidates a query at once, and then at most once per
 * MINIMUM_REFETCH_INTERVAL_MS. It never cancels a request, so a burst of calls cannot starve the
 * query, and the last call is always followed by a request.
 */
export function createQueryRefresher(queryClient: QueryClient): (query: Query) => void {
  const outdatedQueries = new Set<Query>();
  const refreshingQueries = new Set<Query>();

  async function refreshUntilCurrent(query: Query) {
    refreshingQueries.add(query);
    while (outdatedQueries.has(query)) {
      // A request in flight may have been answered before the change.
      await waitForFetch(query);
      outdatedQueries.delete(query);
      await queryClient.invalidateQueries(
        { queryKey: query.queryKey, exact: true },
        { cancelRefetch: false },
      );
      await new Promise<void>((resolve) =>
        timeoutManager.setTimeout(resolve, MINIMUM_REFETCH_INTERVAL_MS),
      );
    }
    refreshingQueries.delete(query);
  }

  return (query) => {
    outdatedQueries.add(query);
    if (!refreshingQueries.has(query)) void refreshUntilCurrent(query);
  };
}
