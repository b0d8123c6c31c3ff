import type { TicketOrderInput, TopupOrderInput, VipBookingInput } from '@/api/schema';

import { usePayment } from './usePayment';

export const useTicketPayment = (onPaid: () => void) =>
  usePayment<TicketOrderInput>(
    (api, body, header) => api.POST('/orders', { params: { header }, body }),
    onPaid,
  );

export const useTopUpPayment = (onPaid: () => void) =>
  usePayment<TopupOrderInput>(
    (api, body, header) => api.POST('/wallet/topup', { params: { header }, body }),
    onPaid,
  );

export const useDepositPayment = (onPaid: () => void) =>
  usePayment<VipBookingInput>(async (api, body, header) => {
    const { data } = await api.POST('/vip-bookings', { params: { header }, body });
    return { data: data?.order };
  }, onPaid);
