import { useApiQuery } from './useApiQuery';
import { useVipBookings } from './useVipBookings';

/** One booking in any status. It also opens offline, from the cached list. */
export function useVipBooking(bookingId: string) {
  const listQuery = useVipBookings();
  const listedBooking = listQuery.data?.find(({ id }) => id === bookingId);
  const detailQuery = useApiQuery(
    '/vip-bookings/{id}',
    { path: { id: bookingId } },
    { enabled: !listedBooking },
  );
  return listedBooking ? { ...listQuery, data: listedBooking } : detailQuery;
}
