import type { TicketOrderInput, TopupOrderInput, VipBookingInput } from '@/api/schema';

import { usePayment } from './usePayment';

export const useTicketPayment = (eventId: string, onPaid: () => void) =>
  usePayment<TicketOrderInput>(
    `tickets:${eventId}`,
    (api, body, header) => api.POST('/orders', { params: { header }, body }),
    onPaid,
  );

export const useTopUpPayment = (onPaid: () => void) =>
  usePayment<TopupOrderInput>(
    'top-up',
    (api, body, header) => api.POST('/wallet/topup', { params: { header }, body }),
    onPaid,
  );

export const useDepositPayment = (onPaid: () => void) =>
  usePayment<VipBookingInput>(
    'vip-deposit',
    async (api, body, header) => {
      const { data } = await api.POST('/vip-bookings', { params: { header }, body });
      return { data: data?.order };
    },
    onPaid,
  );
