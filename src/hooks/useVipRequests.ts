import type { VipBookingStatus } from '@/api/schema';

import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './useApiQuery';

export type VipDecision = 'approve' | 'decline';

export const useVipRequests = (status: VipBookingStatus) =>
  usePagedQuery('/admin/vip-bookings', { query: { status } }, { staleTime: 0 });

export const useDecideVipRequest = (bookingId: string, decision: VipDecision) =>
  useApiMutation({
    send: (api) =>
      api.POST(`/admin/vip-bookings/{id}/${decision}`, { params: { path: { id: bookingId } } }),
    invalidates: [
      '/admin/vip-bookings',
      '/admin/overview',
      '/events/{id}/vip-areas',
      '/vip-bookings',
      '/vip-bookings/{id}',
      '/wallet',
      '/wallet/transactions',
    ],
  });
