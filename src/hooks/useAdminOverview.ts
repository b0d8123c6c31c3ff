import { useApiQuery } from './useApiQuery';
import { useIsScreenActive } from './useIsScreenActive';

const POLL_INTERVAL_MS = 30_000;

/** Refetches on every return to the screen, because most admin screens change one of its figures. */
export const useAdminOverview = () =>
  useApiQuery(
    '/admin/overview',
    {},
    {
      isPersisted: true,
      enabled: useIsScreenActive(),
      staleTime: 0,
      refetchInterval: POLL_INTERVAL_MS,
    },
  );
