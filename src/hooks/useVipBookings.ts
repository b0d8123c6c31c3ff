import { usePagedQuery } from './useApiQuery';

/** The caller's bookings, newest first. */
export const useVipBookings = () => usePagedQuery('/vip-bookings', {}, { isPersisted: true });
