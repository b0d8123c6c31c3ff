import { useMemo } from 'react';

import type { EventSummary } from '@/api/schema';
import { listHeldEvents } from '@/utils/reminders';

import { useTickets } from './useTickets';
import { useVipBookings } from './useVipBookings';

/** Returns the events that the user can enter, or undefined until tickets and bookings are known. */
export function useHeldEvents(): EventSummary[] | undefined {
  const tickets = useTickets().data?.tickets;
  const { data: bookings } = useVipBookings();
  return useMemo(
    () => tickets && bookings && listHeldEvents(tickets, bookings),
    [tickets, bookings],
  );
}
