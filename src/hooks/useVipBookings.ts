import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { ORDER_DEPENDENT_PATHS } from './useReceiptSubmission';

/** The caller's bookings, newest first. */
export const useVipBookings = () => usePagedQuery('/vip-bookings', {}, { isPersisted: true });

/** Keeps the previous event's areas while another's load, so that the form keeps what was typed. */
export const useEventVipAreas = (eventId = '') =>
  useApiQuery(
    '/events/{id}/vip-areas',
    { path: { id: eventId } },
    { enabled: eventId !== '', keepsPreviousData: true },
  );

/** Takes the refund that the guest was shown. The server refuses to refund less. */
export const useCancelVipBooking = (bookingId: string) =>
  useApiMutation({
    send: (api, expectedRefundCents: number) =>
      api.POST('/vip-bookings/{id}/cancel', {
        params: { path: { id: bookingId } },
        body: { expectedRefundCents },
      }),
    invalidates: ORDER_DEPENDENT_PATHS,
  });
