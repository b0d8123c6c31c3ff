import { useMemo } from 'react';

import { listBookedEvents } from '@/utils/entries';
import { isTonight } from '@/utils/event';

import { useServerTime } from './useServerTime';
import { useTickets } from './useTickets';
import { useVipBookings } from './useVipBookings';

/** Returns every upcoming event with the guest's tickets and confirmed VIP bookings, by door time. */
export function useBookedEvents() {
  const ticketsQuery = useTickets();
  const bookingsQuery = useVipBookings();
  const nowMs = useServerTime();
  const tickets = ticketsQuery.data?.tickets;
  const bookings = bookingsQuery.data;

  const data = useMemo(() => {
    const bookedEvents = listBookedEvents(tickets ?? [], bookings ?? [], nowMs);
    // One list is enough to show an entry, but only both can show that there is none.
    return bookedEvents.length > 0 || (tickets && bookings) ? bookedEvents : undefined;
  }, [tickets, bookings, nowMs]);

  return {
    data,
    /** Whether `data` rests on both the tickets and the bookings. */
    isComplete: Boolean(tickets && bookings),
    dataUpdatedAt: ticketsQuery.dataUpdatedAt,
    error: ticketsQuery.error ?? bookingsQuery.error,
    isFetching: ticketsQuery.isFetching || bookingsQuery.isFetching,
    refetch: () => Promise.all([ticketsQuery.refetch(), bookingsQuery.refetch()]),
  };
}

/** Returns tonight's booked events. They derive from cached data, so they are also right after a week offline. */
export function useCheckIn() {
  const query = useBookedEvents();
  const nowMs = useServerTime();
  return { ...query, data: query.data?.filter(({ event }) => isTonight(event, nowMs)) };
}
