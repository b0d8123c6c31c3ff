import type { GetPath } from '@/api/operations';
import type { ComplimentaryTicketsInput } from '@/api/schema';

import { useApiMutation, useIdempotentMutation } from './useApiMutation';
import { usePagedQuery } from './useApiQuery';

/** The reads that issuing or refunding an order changes. The admin may be its purchaser. */
export const ORDER_PATHS: readonly GetPath[] = [
  '/admin/orders',
  '/admin/overview',
  '/admin/events',
  '/admin/events/{id}',
  '/admin/vip-bookings',
  '/events',
  '/events/{id}',
  '/tickets',
  '/vip-bookings',
  '/wallet',
  '/wallet/transactions',
];

export const useAdminOrders = (search: string, eventId: string | undefined) =>
  usePagedQuery(
    '/admin/orders',
    { query: { search: search || undefined, eventId } },
    { keepsPreviousData: true, staleTime: 0 },
  );

export const useRefundOrder = (orderId: string) =>
  useApiMutation({
    send: (api) => api.POST('/admin/orders/{id}/refund', { params: { path: { id: orderId } } }),
    invalidates: ORDER_PATHS,
  });

export const useIssueComplimentaryTickets = () =>
  useIdempotentMutation({
    send: (api, body: ComplimentaryTicketsInput, header) =>
      api.POST('/admin/complimentary-tickets', { params: { header }, body }),
    invalidates: ORDER_PATHS,
  });
