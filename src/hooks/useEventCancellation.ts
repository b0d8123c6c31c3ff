import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/AccountContext';
import type { ApiClient } from '@/api/client';

import { ORDER_PATHS } from './useAdminOrders';
import { useApiMutation } from './useApiMutation';
import { createQueryOptions } from './useApiQuery';
import { useIsScreenActive } from './useIsScreenActive';

const POLL_INTERVAL_MS = 1500;

/** The totals are not kept once their screen closes, because a decision rests on them. */
const createCancellationOptions = (api: ApiClient, eventId: string) => ({
  ...createQueryOptions(api, '/admin/events/{id}/cancellation', { path: { id: eventId } }),
  gcTime: 0,
});

export const useCancellationImpact = (eventId: string) =>
  useQuery(createCancellationOptions(useApi(), eventId));

export const useCancelEvent = (eventId: string) =>
  useApiMutation({
    send: (api) => api.POST('/admin/events/{id}/cancel', { params: { path: { id: eventId } } }),
    invalidates: [...ORDER_PATHS, '/admin/events/{id}/cancellation'],
  });

/** Polls a cancelled event until its last order is refunded. */
export function useRefundProgress(eventId: string) {
  return useQuery({
    ...createCancellationOptions(useApi(), eventId),
    enabled: useIsScreenActive(),
    refetchInterval: ({ state }) =>
      state.data?.remainingOrderCount === 0 ? false : POLL_INTERVAL_MS,
  });
}
