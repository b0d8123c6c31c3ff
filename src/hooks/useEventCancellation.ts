import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/AccountContext';
import type { ApiClient } from '@/api/client';
import { readData } from '@/api/readData';
import type { AdminOrderPage, EventSummary, Order } from '@/api/schema';
import { calculateCancellationImpact } from '@/utils/adminOrders';

import { ORDER_PATHS } from './useAdminOrders';
import { useApiMutation } from './useApiMutation';
import { useIsScreenActive } from './useIsScreenActive';

const POLL_INTERVAL_MS = 1500;

const sendCancellation = (api: ApiClient, eventId: string) =>
  api.POST('/admin/events/{id}/cancel', { params: { path: { id: eventId } } });

async function listEventOrders(api: ApiClient, eventId: string): Promise<Order[]> {
  const orders: Order[] = [];
  let cursor: string | undefined;
  do {
    const page: AdminOrderPage = await readData(
      api.GET('/admin/orders', { params: { query: { eventId, cursor } } }),
    );
    orders.push(...page.items.map(({ order }) => order));
    cursor = page.nextCursor;
  } while (cursor);
  return orders;
}

/** Reads every page of the event's orders. It is not cached, because a decision rests on it. */
export function useCancellationImpact(eventId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['cancellationImpact', eventId],
    queryFn: async () => calculateCancellationImpact(await listEventOrders(api, eventId)),
    gcTime: 0,
  });
}

export const useCancelEvent = (eventId: string) =>
  useApiMutation({ send: (api) => sendCancellation(api, eventId), invalidates: ORDER_PATHS });

/** Repeating a cancellation reports its progress, so this sends nothing for any other `event.status`. */
export function useRefundProgress(event: EventSummary) {
  const api = useApi();
  const isActive = useIsScreenActive();
  return useQuery({
    queryKey: ['refundProgress', event.id],
    queryFn: () => readData(sendCancellation(api, event.id)),
    enabled: isActive && event.status === 'cancelled',
    refetchInterval: ({ state }) =>
      state.data?.remainingOrderCount === 0 ? false : POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
